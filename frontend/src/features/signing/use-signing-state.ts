import { useEffect, useState } from 'react';
import { useAccount } from '@/src/data/use-account';
import { authenticator } from '@/src/device/authenticator';
import type { SigningStatus } from '@/src/device/authenticator-types';
import { onForegroundChange } from '@/src/device/connectivity';
import { crashReports } from '@/src/device/crash-reports';
import { loadCredential, onCredentialChange } from '@/src/device/signing-credential';

export interface SigningState {
  status: SigningStatus | 'unavailable';
  /** Whether this account has been through set-up on this device. */
  enrolled: boolean;
  hasAuthenticator: boolean;
}

async function inspect(account: string): Promise<SigningState> {
  try {
    const [status, credential, hasAuthenticator] = await Promise.all([
      authenticator.status(account),
      loadCredential(account),
      authenticator.isAvailable(),
    ]);
    return { status, enrolled: credential?.method === status, hasAuthenticator };
  } catch (error) {
    crashReports.reportError(error);
    return { status: 'unavailable', enrolled: false, hasAuthenticator: false };
  }
}

/** How the signed-in user can sign here. It looks again when they come back, perhaps from setting a screen lock. */
export function useSigningState(): SigningState | undefined {
  const account = useAccount().key;
  const [state, setState] = useState<SigningState>();

  useEffect(() => {
    const look = (): void => void inspect(account).then(setState);
    look();
    const stops = [onCredentialChange(look), onForegroundChange(look)];
    return () => stops.forEach((stop) => stop());
  }, [account]);

  return state;
}

import type { Signature } from '@millwright/domain';
import { authenticator } from '@/src/device/authenticator';
import type { Prompt, SigningFailure, SigningMethod } from '@/src/device/authenticator-types';
import { crashReports } from '@/src/device/crash-reports';
import { PinSheet } from './pin-sheet';
import { SetUpSheet } from './set-up-sheet';
import { showDialog } from './signing-host';

export interface SigningResult {
  signature?: Signature;
  failure?: SigningFailure;
}

let prompting = false;

function signedBy(method: SigningMethod | undefined): SigningResult {
  return method ? { signature: { method, at: new Date().toISOString() } } : { failure: 'cancelled' };
}

async function provePresence(prompt: Prompt): Promise<SigningResult> {
  const status = await authenticator.status(prompt.account);
  switch (status) {
    case 'noLock':
    case 'insecure':
      return { failure: status };
    case 'notSetUp':
      // Setting up proves presence too, so it is not followed by a second prompt.
      return signedBy(
        await showDialog<SigningMethod>((finish) => <SetUpSheet prompt={prompt} onFinish={finish} />),
      );
    case 'pin':
      return signedBy(
        await showDialog<SigningMethod>((finish) => <PinSheet prompt={prompt} onFinish={finish} />),
      );
    case 'device':
    case 'passkey': {
      const outcome = await authenticator.verify(prompt);
      return outcome === 'verified' ? signedBy(status) : { failure: outcome };
    }
  }
}

/** A request made while another is open gets neither a signature nor a failure: on Android it would cancel the first. */
export async function requestSignature(prompt: Prompt): Promise<SigningResult> {
  if (prompting) return {};
  prompting = true;
  try {
    return await provePresence(prompt);
  } catch (error) {
    crashReports.reportError(error);
    return { failure: 'unavailable' };
  } finally {
    prompting = false;
  }
}

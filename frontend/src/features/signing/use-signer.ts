import type { Signature } from '@millwright/domain';
import { useState } from 'react';
import type { SigningFailure } from '@/src/device/authenticator-types';
import { requestSignature } from './request-signature';
import { useSignatory } from './use-signatory';

export interface Signer {
  /** Prompts once. Anything short of a verified user gives `undefined`, and nothing may be saved. */
  sign(reason: string): Promise<Signature | undefined>;
  failure?: SigningFailure;
}

export function useSigner(): Signer {
  const signatory = useSignatory();
  const [failure, setFailure] = useState<SigningFailure>();

  async function sign(reason: string): Promise<Signature | undefined> {
    setFailure(undefined);
    const result = await requestSignature({ ...signatory, title: reason });
    setFailure(result.failure);
    return result.signature;
  }

  return { sign, failure };
}

import type { Signature } from '@millwright/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SigningFailure } from '@/src/device/authenticator-types';
import { requestSignature } from './request-signature';
import { useSignatory } from './use-signatory';

export interface Signer {
  /** Prompts once. Anything short of a verified user gives `undefined`, and nothing may be saved. */
  sign(reason: string): Promise<Signature | undefined>;
  failure?: SigningFailure;
  /** `failure` in words. */
  problem?: string;
}

export function useSigner(): Signer {
  const { t } = useTranslation('signing');
  const signatory = useSignatory();
  const [failure, setFailure] = useState<SigningFailure>();

  async function sign(reason: string): Promise<Signature | undefined> {
    setFailure(undefined);
    const result = await requestSignature({ ...signatory, title: reason });
    setFailure(result.failure);
    return result.signature;
  }

  return { sign, failure, problem: failure && t(`failure.${failure}`) };
}

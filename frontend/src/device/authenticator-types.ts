import type { Signature } from '@millwright/domain';

export type SigningMethod = Signature['method'];

/** How an account can sign here now, or why it cannot. */
export type SigningStatus = SigningMethod | 'notSetUp' | 'noLock' | 'insecure';

export type PromptFailure = 'cancelled' | 'notRecognised' | 'lockout' | 'timeout' | 'noLock' | 'unavailable';
export type PromptOutcome = 'verified' | PromptFailure;

export type SigningFailure = PromptFailure | 'insecure';

export interface Prompt {
  account: string;
  userName: string;
  /** What is being signed, and who as. Browsers word their prompts themselves. */
  title: string;
  subtitle: string;
}

/** The platform's own check that the device's owner is present. It needs no network. */
export interface Authenticator {
  status(account: string): Promise<SigningStatus>;
  /** False where the only way to sign is a signing PIN. */
  isAvailable(): Promise<boolean>;
  /** Whether a signing PIN may stand in for the platform's check. */
  allowsPin: boolean;
  enrol(prompt: Prompt): Promise<PromptOutcome>;
  verify(prompt: Prompt): Promise<PromptOutcome>;
}

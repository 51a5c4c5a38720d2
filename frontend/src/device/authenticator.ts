import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import type { Authenticator, Prompt, PromptFailure, PromptOutcome } from './authenticator-types';
import { saveCredential } from './signing-credential';

/** iOS also reports errors that the library's type leaves out; any not listed here is `unavailable`. */
const FAILURES: Readonly<Record<string, PromptFailure>> = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  user_fallback: 'cancelled',
  authentication_failed: 'notRecognised',
  unable_to_process: 'notRecognised',
  lockout: 'lockout',
  timeout: 'timeout',
  not_enrolled: 'noLock',
  passcode_not_set: 'noLock',
};

async function verify({ title, subtitle }: Prompt): Promise<PromptOutcome> {
  const result = await authenticateAsync({
    promptMessage: title,
    promptSubtitle: subtitle,
    disableDeviceFallback: false,
    // `strong` together with the PIN fallback crashes Android 9 and 10.
    biometricsSecurityLevel: 'weak',
  });
  return result.success ? 'verified' : (FAILURES[result.error] ?? 'unavailable');
}

export const authenticator: Authenticator = {
  // `isEnrolledAsync` would turn away a phone that has a PIN but no fingerprint.
  status: async () => ((await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'noLock' : 'device'),
  isAvailable: async () => true,
  allowsPin: false,
  verify,
  async enrol(prompt) {
    const outcome = await verify(prompt);
    if (outcome === 'verified') await saveCredential(prompt.account, { method: 'device' });
    return outcome;
  },
};

import { authenticator } from '@/src/device/authenticator';
import { loadCredential } from '@/src/device/signing-credential';
import { authenticateAsync, failNextPrompt, getEnrolledLevelAsync, SecurityLevel } from '../hardware/lock';

const prompt = { account: 'erin', userName: 'Erin', title: 'Complete WO-1042', subtitle: 'Signing as Erin' };

describe('the lock', () => {
  test('prompts with the PIN as a fallback, at the level that does not crash Android 9', async () => {
    expect(await authenticator.verify(prompt)).toBe('verified');
    expect(authenticateAsync).toHaveBeenCalledWith({
      promptMessage: 'Complete WO-1042',
      promptSubtitle: 'Signing as Erin',
      disableDeviceFallback: false,
      biometricsSecurityLevel: 'weak',
    });
  });

  test.each([
    ['user_cancel', 'cancelled'],
    ['system_cancel', 'cancelled'],
    ['app_cancel', 'cancelled'],
    ['user_fallback', 'cancelled'],
    ['authentication_failed', 'notRecognised'],
    ['unable_to_process', 'notRecognised'],
    ['lockout', 'lockout'],
    ['timeout', 'timeout'],
    ['not_enrolled', 'noLock'],
    ['passcode_not_set', 'noLock'],
    ['not_available', 'unavailable'],
    ['invalid_context', 'unavailable'],
    ['no_space', 'unavailable'],
    ['unknown', 'unavailable'],
    ['unknown: -1004, User interaction required.', 'unavailable'],
  ])('the error %s is %s', async (error, outcome) => {
    failNextPrompt(error);
    expect(await authenticator.verify(prompt)).toBe(outcome);
  });

  test('a PIN alone can sign, and no lock cannot', async () => {
    getEnrolledLevelAsync
      .mockResolvedValueOnce(SecurityLevel.SECRET)
      .mockResolvedValueOnce(SecurityLevel.NONE);
    expect(await authenticator.status('erin')).toBe('device');
    expect(await authenticator.status('erin')).toBe('noLock');
  });

  test('enrolment is remembered only once it succeeds, and only for that account', async () => {
    failNextPrompt('user_cancel');
    await authenticator.enrol(prompt);
    expect(await loadCredential('erin')).toBeUndefined();
    await authenticator.enrol(prompt);
    expect(await loadCredential('erin')).toEqual({ method: 'device' });
    expect(await loadCredential('eddie')).toBeUndefined();
  });
});

export const signing = {
  title: 'Signing',
  signingAs: 'Signing as {{name}}',
  status: {
    device: 'With this phone’s fingerprint, face or PIN',
    passkey: 'With this device’s fingerprint, face or PIN',
    pin: 'With a signing PIN',
    notSetUp: 'Not set up yet',
    noLock: 'This phone needs a screen lock',
    insecure: 'Needs an HTTPS address',
    unavailable: 'Not available just now',
  },
  failure: {
    cancelled: 'Not signed, so nothing was saved. Your draft is kept.',
    notRecognised: 'You were not recognised, so nothing was saved. Try again, or use the device’s PIN.',
    lockout: 'Too many tries. Lock the phone, unlock it with its PIN, then sign again. Your draft is kept.',
    timeout: 'The prompt timed out, so nothing was saved. Try again.',
    noLock:
      'This phone has no screen lock, so it cannot sign. In Settings, open Security (Android) or Face ID & Passcode (iPhone) and set one.',
    insecure:
      'Browsers cannot sign on a page served over plain HTTP. Open Millwright at its HTTPS address, or on localhost.',
    unavailable:
      'This device could not check who you are, so nothing was saved. Try again, or see Signing under More.',
  },
  setUp: {
    title: 'Set up signing',
    change: 'Change how you sign',
    fingerprint:
      'You sign the work that you save with this device’s fingerprint, face or PIN. It works without a signal.',
    pin: 'Choose a PIN to sign the work that you save. It stays in this browser and works without a signal.',
    thenSigns: 'This will also sign “{{reason}}” as {{name}}.',
    useFingerprint: 'Use fingerprint',
    usePin: 'Use a signing PIN instead',
    notNow: 'Not now',
    cancelled: 'Set-up was not finished. Try again.',
    done: 'Signing is set up',
  },
  pin: {
    label: 'Signing PIN',
    repeat: 'Repeat PIN',
    rule: 'Use {{min}} to {{max}} digits.',
    mismatch: 'The two PINs differ. Enter the same one twice.',
    save: 'Save PIN',
    saveAndSign: 'Save PIN and sign',
    sign: 'Sign',
    forgotten: 'Forgotten it? Choose a new one under More.',
    wrong_one: 'Wrong PIN. One more wrong try signs you out.',
    wrong_other: 'Wrong PIN. {{count}} tries left.',
    signedOut: 'Too many wrong PINs. Sign in again to choose a new one. Your work is kept.',
  },
  password: {
    why: 'Enter your account’s password first. This needs a connection.',
    label: 'Password',
    missing: 'Enter your password.',
    continue: 'Continue',
  },
} as const;

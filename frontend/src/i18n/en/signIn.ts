export const signIn = {
  title: 'Sign in',
  tagline: 'Maintenance work, with or without signal.',
  email: 'E-mail',
  password: 'Password',
  showPassword: 'Show what I typed',
  hidePassword: 'Hide what I typed',
  server: 'Server address',
  serverHint: 'Your administrator has it, and can reset a forgotten password.',
  serverExample: 'maintenance.example.com',
  submit: 'Sign in',
  errors: {
    email: 'Enter your e-mail address, such as name@example.com.',
    password: 'Enter your password.',
    server: 'Enter the address of your organisation’s server.',
  },
  expired: {
    title: 'Your session has ended',
    message: 'Sign in again. Your drafts and unsent work are still on this device.',
  },
  emptied: {
    title: 'This device’s storage was cleared',
    message: 'Work that had been sent is safe on the server. Anything unsent has to be entered again.',
  },
} as const;

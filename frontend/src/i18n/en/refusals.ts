import { refusalMessages } from '@millwright/domain';

export const refusals = {
  ...refusalMessages,

  unreachable: 'The server cannot be reached. Check the connection and the address.',
  timeout: 'The server took too long to answer.',
  notOurServer: 'Something other than Millwright answered. Check the address, or sign in to this Wi-Fi.',
  serverError: 'The server had a problem. Try again in a moment.',
  too_large: 'This is too large for the server to take.',
  bad_address: 'Enter a server address, such as https://millwright.example.com.',
  wrong_password: 'That password is not right.',

  storage_full: 'Not saved: this device is full. Free some space and try again.',
  storage_tooLarge: 'Not saved: this is too large to keep on the device.',
  storage_failed: 'The storage on this device failed. Close the app, open it and try again.',
  not_ready: 'Not saved: this device has not fetched your site yet.',
  not_refused: 'This change is no longer waiting for you.',
  sign_again: 'Something that your signature covered has changed. Review it and sign again.',

  terms: {
    asset: 'asset',
    handoverNote: 'note',
    meterReading: 'reading',
    partLine: 'part line',
    sop: 'procedure',
    timeEntry: 'time entry',
    transaction: 'stock movement',
    workHistory: 'history',
    workOrder: 'job',
    workRequest: 'request',
    in_progress: 'in progress',
    pending_approval: 'sent for approval',
  },
} as const;

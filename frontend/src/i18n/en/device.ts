export const device = {
  notificationChannel: 'New work orders',
  choose: { date: 'Choose a date', datetime: 'Choose a date and time' },
  clearField: 'Clear {{field}}',
  openSettings: 'Open Settings',
  torchOn: 'Turn torch on',
  torchOff: 'Turn torch off',
  camera: {
    allow: 'Allow camera',
    starting: 'Starting the camera',
    denied: 'The camera needs your permission',
    blocked: 'The camera is turned off for Millwright',
    blockedInBrowser: 'Allow it in this site’s settings, beside the address bar.',
    missing: 'This device has no camera',
    insecure: 'Browsers allow the camera only over HTTPS',
    failed: 'The camera did not start',
  },
} as const;

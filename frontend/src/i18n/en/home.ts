export const home = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  pill: {
    synced: 'Synced',
    sending: 'Sending',
    offline: 'Offline · saved here',
    attention: 'Needs attention',
  },
  scan: 'Scan a tag',
  workingNow: 'Working now',
  openJobs: {
    label: 'Open jobs',
    overdue: '{{count}} overdue',
    onTime: 'None overdue',
    none: 'Nothing assigned',
  },
  approvals: {
    label: 'Pending approval',
    toReview: 'For you to review',
    yours: 'Your completed work',
    none: 'Nothing waiting',
  },
  requests: { label: 'Open requests', waiting: 'Waiting for an answer', none: 'Nothing waiting' },
  unsynced: {
    label: 'Unsynced',
    none: 'Nothing to send',
    sending: 'On its way',
    offline: 'Sent on reconnect',
    refused: '{{count}} refused',
  },
} as const;

export const home = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  pill: {
    synced: 'Synced',
    sending: 'Sending',
    offline: 'Offline · saved here',
    attention: 'Needs attention',
  },
  scan: 'Scan a tag',
  workingNow: 'Working now',
  openJobs: { label: 'Open jobs', overdue: '{{count}} overdue', yours: 'Assigned' },
  approvals: { label: 'Approvals', toReview: 'To review', yours: 'Pending' },
  requests: { label: 'Requests', waiting: 'Waiting for an answer' },
  unsynced: {
    label: 'Unsynced',
    synced: 'All sent',
    sending: 'On its way',
    offline: 'Saved here',
    attention: '{{count}} refused',
  },
} as const;

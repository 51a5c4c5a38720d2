/** Every stated limit, shared by the forms that warn and the server that refuses. */
export const limits = {
  downtimeMinutes: 10_080,
  timeEntryMinutes: 10_080,
  longTimerMinutes: 12 * 60,
  scanValidMinutes: 10,
  requestPhotos: 5,
  photoLongEdge: 1600,
  attachmentBytes: 20 * 1024 * 1024,
  shortText: 500,
  longText: 4000,
  linesPerChange: 500,
  changesPerPush: 1000,
  dependencies: 2000,
  pushBytes: 4 * 1024 * 1024,
} as const;

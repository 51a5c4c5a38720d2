export const scanner = {
  aim: 'Point at the tag',
  frame: {
    none: 'Camera, looking for a barcode',
    right: 'Camera, tag accepted',
    wrong: 'Camera, tag not accepted',
  },
  withoutCamera: 'You can enter the code from the tag, or use a handheld reader.',
  enterCode: 'Enter code',
  useCamera: 'Scan instead',
  code: 'Tag code',
  codeHint: 'As printed on the tag',
  codeMissing: 'Enter the code that is printed on the tag.',
  submit: 'Submit',
  nfc: {
    start: 'Tap NFC',
    stop: 'Stop NFC',
    reading: 'Hold the phone against the tag.',
    off: 'NFC is turned off. Turn it on in Settings, or enter the code.',
    timeout: 'No tag was found. Try again closer to it, or enter the code.',
    failed: 'The tag could not be read. Hold the phone still against it, or enter the code.',
  },
} as const;

/** Readers send a key every 0 to 30 ms, while a quick typist needs 80 or more. */
const MAX_READER_GAP_MS = 45;
const MIN_READER_LENGTH = 3;
/** How long the keys must rest before what has arrived counts as everything. */
const REST_MS = 200;

/** Whether `length` characters in `elapsedMs` is faster than a person types. */
export function isReaderPace(length: number, elapsedMs: number): boolean {
  return length >= MIN_READER_LENGTH && elapsedMs / (length - 1) <= MAX_READER_GAP_MS;
}

export interface KeyBurst {
  /** Enter and Tab appear as line breaks, so several tags from a UHF reader are several lines. */
  text: string;
  fromReader: boolean;
}

export interface KeyCollector {
  add(text: string, atMs: number): void;
  isCollecting(): boolean;
  stop(): void;
}

/** Gathers keystrokes until they rest, since a reader may end with Enter, with Tab or with nothing. */
export function collectKeys(onBurst: (burst: KeyBurst) => void): KeyCollector {
  let text = '';
  let firstAtMs = 0;
  let rest: ReturnType<typeof setTimeout> | undefined;

  return {
    add(keys, atMs) {
      if (text === '') firstAtMs = atMs;
      text += keys;
      clearTimeout(rest);
      rest = setTimeout(() => {
        const burst = { text, fromReader: isReaderPace(text.length, atMs - firstAtMs) };
        text = '';
        if (burst.text.trim() !== '') onBurst(burst);
      }, REST_MS);
    },
    isCollecting: () => text !== '',
    stop: () => clearTimeout(rest),
  };
}

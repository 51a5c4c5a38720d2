const MAX_LENGTH = 300;
const REMOVED = '[removed]';

const PRIVATE_PARTS: readonly RegExp[] = [
  // A payload or a quoted value, to the end: parsers quote the text that they failed on.
  /[{"].*/gs,
  /\b(?:data|blob|file|content):\S+/gi,
  /\bBearer\s+\S+/gi,
  /\b(?:password|token|pin|secret)\s*[=:].*/gis,
  /[^\s@]+@[^\s@]+/g,
  /[\w+/=-]{40,}/g,
];

/** An error's message without the things that users typed, signed in with or photographed. */
export function scrubText(text: string): string {
  return PRIVATE_PARTS.reduce((scrubbed, part) => scrubbed.replace(part, REMOVED), text.slice(0, MAX_LENGTH));
}

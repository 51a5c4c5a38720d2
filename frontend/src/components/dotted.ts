/** The parts that are present, on one line. */
export const dotted = (parts: readonly (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

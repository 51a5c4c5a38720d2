const aimPrefix = /^\][a-z][0-9a-z]/;
const separatedHexBytes = /^[0-9a-f]{2}([:\s-])[0-9a-f]{2}(?:\1[0-9a-f]{2}){2,}$/;
const groupSeparator = '\u001d';

function isValidGtin(digits: string): boolean {
  if (!/^\d{12,14}$/.test(digits)) return false;
  const weighted = [...digits].reverse().map((digit, place) => Number(digit) * (place % 2 ? 3 : 1));
  return weighted.reduce((total, value) => total + value) % 10 === 0;
}

/** The form in which tags are compared: two spellings of one physical tag give the same key. */
export function tagKey(value: string): string {
  const text = value.replaceAll(groupSeparator, '').trim().toLowerCase().replace(aimPrefix, '').trim();
  const joined = separatedHexBytes.test(text) ? text.replace(/[:\s-]/g, '') : text;
  return isValidGtin(joined) ? joined.padStart(14, '0') : joined;
}

export function hasTag(tagged: { tagValues: readonly string[] }, scanned: string): boolean {
  const key = tagKey(scanned);
  return key !== '' && tagged.tagValues.some((tag) => tagKey(tag) === key);
}

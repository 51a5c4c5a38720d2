import { type Decimal, toQuantity } from './decimal';

export type TypedNumber =
  | { ok: true; value: Decimal }
  | { ok: false; problem: 'empty' | 'not_a_number' }
  | { ok: false; problem: 'ambiguous'; readings: [asDecimal: Decimal, asThousands: Decimal] };

export type DecimalMark = '.' | ',';

const longestNumber = 40;

/** Lakhs (1,23,456) are grouped in twos, so only the last group must have three digits. */
const groupedBy = (separator: string): string => `[1-9]\\d{0,2}(?:${separator}\\d{2,3})*${separator}\\d{3}`;

const spelling = (mark: string, separator: string): RegExp =>
  new RegExp(`^(\\d*|${groupedBy(separator)}|${groupedBy("[\\s'’]")})(?:${mark}(\\d*))?$`);

const spellings: Record<DecimalMark, RegExp> = { '.': spelling('\\.', ','), ',': spelling(',', '\\.') };

function readWith(mark: DecimalMark, digits: string, sign: string): Decimal | undefined {
  const match = spellings[mark].exec(digits);
  if (!match) return undefined;
  return toQuantity(`${sign}${match[1]?.replace(/\D/g, '') || '0'}.${match[2] || '0'}`);
}

/**
 * Reads a number as people type it: "1,5", "1 234.50", "1.234,50". One that could mean two things,
 * such as "1,234" or "1.234", is ambiguous unless the caller knows the writer's decimal mark.
 */
export function parseTypedNumber(text: string, knownMark?: DecimalMark): TypedNumber {
  const trimmed = text.trim();
  if (trimmed === '') return { ok: false, problem: 'empty' };
  if (trimmed.length > longestNumber || !/\d/.test(trimmed)) return { ok: false, problem: 'not_a_number' };

  const sign = /^[-−]/.test(trimmed) ? '-' : '';
  const digits = trimmed.replace(/^[-−+]\s*/, '');
  const byPoint = readWith('.', digits, sign);
  const byComma = readWith(',', digits, sign);

  if (byPoint !== undefined && byComma !== undefined && byPoint !== byComma) {
    if (knownMark) return { ok: true, value: knownMark === '.' ? byPoint : byComma };
    return {
      ok: false,
      problem: 'ambiguous',
      readings: digits.includes('.') ? [byPoint, byComma] : [byComma, byPoint],
    };
  }
  const value = byPoint ?? byComma;
  return value === undefined ? { ok: false, problem: 'not_a_number' } : { ok: true, value };
}

import { type Decimal, limits, parseTypedNumber } from '@millwright/domain';
import { fields } from '@millwright/domain/schemas';
import { z } from 'zod';
import { i18n } from '@/src/i18n';

/** Reads a number as people type it. One that could mean two things is asked about, never guessed. */
const typedNumber = z.string().transform((text, context): Decimal => {
  const typed = parseTypedNumber(text);
  if (typed.ok) return typed.value;
  context.addIssue(
    typed.problem === 'ambiguous'
      ? i18n.t('work:form.ambiguous', {
          typed: text.trim(),
          whole: typed.readings[1],
          // A fourth place cannot be a group of thousands.
          decimal: `${text.trim()}0`,
        })
      : i18n.t(typed.problem === 'empty' ? 'work:form.numberMissing' : 'work:form.notANumber'),
  );
  return z.NEVER;
});

/** A typed number that the change's own field accepts, with that field's refusals put in plain words. */
function typedAs(field: z.ZodType<Decimal, string>): z.ZodType<Decimal, string> {
  return typedNumber.transform((value, context) => {
    const parsed = field.safeParse(value);
    if (parsed.success) return parsed.data;
    const problem = value.startsWith('-') ? 'negative' : value === '0' ? 'notPositive' : 'tooPrecise';
    context.addIssue(i18n.t(`work:form.${problem}`));
    return z.NEVER;
  });
}

export const typedQuantity = typedAs(fields.quantity);
export const typedPrice = typedAs(fields.price);
export const typedReading = typedAs(fields.reading);

export function typedMinutes(min: number, max: number): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const typed = parseTypedNumber(text);
    // Minutes are whole, so "10,080" has only one reading that could be meant. "1,000" has two.
    const readings = typed.ok ? [typed.value] : typed.problem === 'ambiguous' ? typed.readings : [];
    const [minutes, rival] = readings.map(Number).filter(Number.isInteger);
    if (minutes !== undefined && rival === undefined && minutes >= min && minutes <= max) return minutes;
    const ambiguity = rival === undefined ? undefined : typedNumber.safeParse(text).error?.issues[0]?.message;
    context.addIssue(ambiguity ?? i18n.t('work:form.minutes', { min, max }));
    return z.NEVER;
  });
}

export const optionalText = (max: number = limits.longText): z.ZodString =>
  z
    .string()
    .trim()
    .max(max, { error: () => i18n.t('work:form.tooLong', { max }) });

export const requiredText = (message: () => string, max: number = limits.longText): z.ZodString =>
  optionalText(max).min(1, { error: message });

export const typedDowntime: z.ZodType<number, string> = requiredText(() =>
  i18n.t('work:downtime.required'),
).pipe(typedMinutes(0, limits.downtimeMinutes));

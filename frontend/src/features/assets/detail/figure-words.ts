import { type AssetFigures, compare } from '@millwright/domain';
import { i18n } from '@/src/i18n';
import type { Format } from '@/src/data/format';

const t = i18n.getFixedT(null, 'assets');
const dayMinutes = 24 * 60;

/** A mean of two days or more is given in whole days. */
export const meanTime = (minutes: number, format: Format): string =>
  minutes >= 2 * dayMinutes
    ? t('figures.days', { count: Math.round(minutes / dayMinutes) })
    : format.minutes(minutes);

/** What the cost is made of. */
export function costLines(figures: AssetFigures, format: Format): string[] {
  const lines = (['labourCost', 'partsCost', 'importedCost'] as const)
    .filter((share) => compare(figures[share], '0') !== 0)
    .map((share) => t(`figures.${share}`, { cost: format.money(figures[share]) }));
  return lines.length > 0 ? lines : [t('figures.noCost')];
}

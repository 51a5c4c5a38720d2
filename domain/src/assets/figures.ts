import type { WorkHistory } from '../histories/records';
import { sum, toMoney } from '../values/decimal';
import { type Instant, minuteMs, msBetween } from '../values/instant';
import { addDays, siteClock, siteDay } from '../values/site-time';
import type { AssetFigures, AssetSummary } from './records';
import { recentRepairDays, SummaryBuilder } from './summary';

const monthsCharted = 12;
const repeatFailureRepairs = 3;
const repairsForMeanGap = 3;
const repairsForMeanRepair = 2;

/**
 * The figures of one or several assets. Cost is approved work alone; the other figures also count
 * work that awaits approval. Approved `histories` are skipped, as the summaries hold them already.
 */
export function figuresOf(
  summaries: readonly (AssetSummary | undefined)[],
  histories: readonly WorkHistory[],
  now: Instant,
  timeZone: string,
): AssetFigures {
  const builder = new SummaryBuilder(timeZone);
  for (const summary of summaries) builder.addSummary(summary);
  const { labourCost, partsCost, importedCost, historyCount } = builder.build('');

  const pending = histories.filter(({ status }) => status === 'pending_approval');
  for (const history of pending) builder.addHistory(history);
  const all = builder.build('');

  const recentSince = addDays(siteDay(now, timeZone), 1 - recentRepairDays);
  const recentRepairs = Object.entries(all.repairsByDay).reduce(
    (total, [day, repairs]) => (day >= recentSince ? total + repairs : total),
    0,
  );
  const thisMonth = siteClock(now, timeZone).startOf('month');

  return {
    cost: toMoney(sum([labourCost, partsCost, importedCost])),
    labourCost,
    partsCost,
    importedCost,
    pendingCost: toMoney(sum(pending.map(({ cost }) => cost))),
    historyCount: historyCount + histories.filter(({ status }) => status !== 'approved').length,
    downtimeMinutes: all.downtimeMinutes,
    downtimeByMonth: Array.from({ length: monthsCharted }, (_, index) => {
      const month = thisMonth.subtract(monthsCharted - 1 - index, 'month').format('YYYY-MM');
      return { month, minutes: all.downtimeByMonth[month] ?? 0 };
    }),
    repairCount: all.repairCount,
    recentRepairs,
    recentSince,
    repeatFailure: recentRepairs >= repeatFailureRepairs,
    meanMinutesBetweenFailures:
      all.repairCount >= repairsForMeanGap && all.firstRepairAt && all.lastFix
        ? Math.round(msBetween(all.firstRepairAt, all.lastFix.at) / minuteMs / (all.repairCount - 1))
        : undefined,
    meanMinutesToRepair:
      all.timedRepairCount >= repairsForMeanRepair
        ? Math.round(all.repairMinutes / all.timedRepairCount)
        : undefined,
    lastFix: all.lastFix,
    parts: all.parts,
    causes: all.causes,
    actions: all.actions,
  };
}

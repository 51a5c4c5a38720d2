import Big from 'big.js';

import { isRepair } from '../histories/kinds';
import type { WorkHistory } from '../histories/records';
import { add, toMoney } from '../values/decimal';
import { compareText, earlier, type Instant } from '../values/instant';
import { addDays, siteDay } from '../values/site-time';
import type { AssetSummary } from './records';

export const recentRepairDays = 90;
const monthsKept = 24;
const partsKept = 50;
const wordingKept = 5;

type Wording = AssetSummary['causes'];
type Tally = Map<string, number>;

const count = (tally: Tally, key: string, amount: number): Tally =>
  tally.set(key, (tally.get(key) ?? 0) + amount);

const newestFirst = (tally: Tally): [string, number][] => [...tally].sort(([a], [b]) => compareText(b, a));

function withWording(kept: Wording, text: string | undefined, at: Instant): Wording {
  if (!text || at < (kept[wordingKept - 1]?.at ?? '')) return kept;
  if (kept.some((other) => other.text === text && other.at >= at)) return kept;
  return [...kept.filter((other) => other.text !== text), { text, at }]
    .sort((a, b) => compareText(b.at, a.at) || compareText(a.text, b.text))
    .slice(0, wordingKept);
}

/** Folds histories and other summaries, in any order, into one summary of bounded size. */
export class SummaryBuilder {
  private readonly counts = {
    historyCount: 0,
    downtimeMinutes: 0,
    repairCount: 0,
    timedRepairCount: 0,
    repairMinutes: 0,
  };
  private readonly costs = { labourCost: Big(0), partsCost: Big(0), importedCost: Big(0) };
  private readonly downtimeByMonth: Tally = new Map();
  private readonly repairsByDay: Tally = new Map();
  private readonly parts = new Map<string, AssetSummary['parts'][number]>();
  private firstRepairAt?: Instant;
  private lastFix: AssetSummary['lastFix'];
  private causes: Wording = [];
  private actions: Wording = [];

  constructor(private readonly timeZone: string) {}

  addHistory(history: WorkHistory): this {
    const { counts, costs } = this;
    const { id, completedAt: at, description, cause, actionTaken, downtimeMinutes } = history;
    counts.historyCount += 1;
    counts.downtimeMinutes += downtimeMinutes;
    if (history.imported) costs.importedCost = costs.importedCost.plus(history.cost);
    else {
      costs.labourCost = costs.labourCost.plus(history.labourCost);
      costs.partsCost = costs.partsCost.plus(history.partsCost);
    }
    if (downtimeMinutes > 0)
      count(this.downtimeByMonth, siteDay(at, this.timeZone).slice(0, 7), downtimeMinutes);
    if (isRepair(history)) {
      const minutes = downtimeMinutes || history.minutes;
      counts.repairCount += 1;
      counts.timedRepairCount += minutes > 0 ? 1 : 0;
      counts.repairMinutes += minutes;
      count(this.repairsByDay, siteDay(at, this.timeZone), 1);
      this.noteRepairs(at, { historyId: id, at, description, cause, actionTaken, by: history.completedBy });
    }
    for (const { partId, name, qty } of history.parts)
      if (partId) this.usePart({ partId, name, qty, times: 1 });
    this.causes = withWording(this.causes, cause, at);
    this.actions = withWording(this.actions, actionTaken, at);
    return this;
  }

  addSummary(summary: AssetSummary | undefined): this {
    if (!summary) return this;
    const { counts, costs } = this;
    for (const key of Object.keys(counts) as (keyof typeof counts)[]) counts[key] += summary[key];
    for (const key of Object.keys(costs) as (keyof typeof costs)[])
      costs[key] = costs[key].plus(summary[key]);
    for (const [month, minutes] of Object.entries(summary.downtimeByMonth))
      count(this.downtimeByMonth, month, minutes);
    for (const [day, repairs] of Object.entries(summary.repairsByDay)) count(this.repairsByDay, day, repairs);
    if (summary.firstRepairAt && summary.lastFix) this.noteRepairs(summary.firstRepairAt, summary.lastFix);
    for (const part of summary.parts) this.usePart(part);
    for (const { text, at } of summary.causes) this.causes = withWording(this.causes, text, at);
    for (const { text, at } of summary.actions) this.actions = withWording(this.actions, text, at);
    return this;
  }

  build(assetId: string): AssetSummary {
    const repairDays = newestFirst(this.repairsByDay);
    // Two days spare, since a history may be dated a little ahead of today.
    const oldestDayKept = repairDays[0] ? addDays(repairDays[0][0], -recentRepairDays - 2) : '';
    return {
      id: assetId,
      ...this.counts,
      labourCost: toMoney(this.costs.labourCost),
      partsCost: toMoney(this.costs.partsCost),
      importedCost: toMoney(this.costs.importedCost),
      downtimeByMonth: Object.fromEntries(newestFirst(this.downtimeByMonth).slice(0, monthsKept)),
      repairsByDay: Object.fromEntries(repairDays.filter(([day]) => day >= oldestDayKept)),
      firstRepairAt: this.firstRepairAt,
      lastFix: this.lastFix,
      parts: [...this.parts.values()]
        .sort((a, b) => b.times - a.times || compareText(a.name, b.name))
        .slice(0, partsKept),
      causes: this.causes,
      actions: this.actions,
    };
  }

  private noteRepairs(firstAt: Instant, fix: NonNullable<AssetSummary['lastFix']>): void {
    this.firstRepairAt = earlier(this.firstRepairAt ?? firstAt, firstAt);
    const last = this.lastFix;
    if (!last || (compareText(fix.at, last.at) || compareText(fix.historyId, last.historyId)) > 0)
      this.lastFix = fix;
  }

  private usePart(use: AssetSummary['parts'][number]): void {
    const before = this.parts.get(use.partId);
    this.parts.set(
      use.partId,
      before ? { ...use, times: before.times + use.times, qty: add(before.qty, use.qty) } : use,
    );
  }
}

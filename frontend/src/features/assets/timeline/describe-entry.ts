import { foldText, hasKnownCost, isRepair, type TimelineEntry } from '@millwright/domain';
import type { Href } from 'expo-router';
import type { IconName } from '@/src/components/icon';
import type { Format } from '@/src/data/format';
import { failedChecks } from '@/src/features/inspections/failed-checks';
import { i18n } from '@/src/i18n';
import type { Tone } from '@/src/theme/tokens';
import { dotted } from '@/src/components/dotted';
import { isHistory, type HistoryEntry } from './merge-timeline';

export interface EntryWords {
  icon: IconName;
  tone: Tone;
  title: string;
  /** What was wrong and what was done about it. */
  story?: string;
  /** Who, how long and how much. */
  facts: string;
}

const partsNamed = 2;
const t = i18n.getFixedT(null, 'assets');

/** Logs from other systems often repeat the cause in the description, and then it is not said twice. */
export function causeAndAction(work: Pick<HistoryEntry, 'description' | 'cause' | 'actionTaken'>): string {
  const { description, cause, actionTaken } = work;
  if (cause && !actionTaken && foldText(description).includes(foldText(cause))) return '';
  return [cause, actionTaken].filter(Boolean).join(' → ');
}

function partsUsed({ parts }: HistoryEntry, format: Format): string {
  const named = parts
    .slice(0, partsNamed)
    .map(({ name, qty }) => `${name} × ${format.quantity(qty)}`)
    .join(', ');
  const count = parts.length - partsNamed;
  return count > 0 ? t('entry.moreParts', { parts: named, count }) : named;
}

export const costOfEntry = (entry: TimelineEntry, format: Format): string =>
  isHistory(entry) && hasKnownCost(entry) ? format.money(entry.cost) : '';

function describeHistory(history: HistoryEntry, format: Format): EntryWords {
  const { description, downtimeMinutes, engineerIds, completedBy, number, reference } = history;
  const repair = isRepair(history);
  const people = engineerIds.length > 0 || !completedBy ? engineerIds : [completedBy];
  return {
    icon: history.planned ? 'calendar' : 'build',
    tone: repair ? 'amber' : 'green',
    title: description,
    story: causeAndAction(history),
    facts: dotted([
      t(history.supplements ? 'entry.supplement' : repair ? 'entry.repair' : 'entry.planned'),
      number ?? reference,
      people.map((id) => format.personName(id)).join(', '),
      downtimeMinutes > 0 && t('entry.down', { time: format.minutes(downtimeMinutes) }),
      partsUsed(history, format),
    ]),
  };
}

export function describeEntry(entry: TimelineEntry, format: Format): EntryWords {
  switch (entry.kind) {
    case 'inspection': {
      const failed = failedChecks(entry.answers);
      return {
        icon: 'clipboard',
        tone: failed ? 'red' : 'green',
        title: t(failed ? 'entry.inspectionFailed' : 'entry.inspectionPassed'),
        story: failed,
        facts: dotted([entry.title, format.personName(entry.createdBy)]),
      };
    }
    case 'request':
      return {
        icon: 'megaphone',
        tone: 'neutral',
        title: entry.description,
        story: entry.declineReason,
        facts: t('entry.requestedBy', { who: format.personName(entry.createdBy) }),
      };
    case 'reading':
      return {
        icon: 'speedometer',
        tone: 'blue',
        title: `${entry.meterName} ${format.quantity(entry.value, entry.unit)}`,
        facts: dotted([
          entry.reset && t('entry.reset'),
          entry.workOrderId && t('entry.triggered'),
          format.personName(entry.userId),
        ]),
      };
    default:
      return describeHistory(entry, format);
  }
}

export function screenOfEntry(entry: TimelineEntry): Href {
  if (isHistory(entry)) return `/history/${entry.id}?assetId=${entry.assetId}`;
  if (entry.kind === 'reading') return `/meter/${entry.meterId}`;
  // Devices drop old requests and inspections, so the link says where the server can find them.
  const { id, assetId, at } = entry;
  return { pathname: `/${entry.kind}/[id]`, params: { id, assetId, at } };
}

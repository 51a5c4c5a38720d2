import type { Context } from '../changes/context';
import { partUses } from '../parts/quantities';
import type { RecordReader } from '../records/reader';
import { isLong, totalMinutes } from '../time/duration';
import { costOf } from './cost';
import { linesOf, type WorkLines } from './detail';
import { linesParentOf } from './kinds';
import type { HistoryFlag, HistorySignature, TrailStep, WorkHistory } from './records';

const distinct = (values: readonly (string | undefined)[]): string[] => [
  ...new Set(values.filter((value): value is string => Boolean(value))),
];

/** Each signer's latest wording, so that nobody's account replaces a colleague's. */
function accountOf(
  signatures: readonly HistorySignature[],
  field: 'cause' | 'actionTaken',
): string | undefined {
  const bySigner = new Map<string, string>();
  for (const { userId, [field]: text } of signatures) if (text !== undefined) bySigner.set(userId, text);
  return distinct([...bySigner.values()]).join('\n') || undefined;
}

function flagsOf(history: WorkHistory, { timeEntries }: WorkLines): HistoryFlag[] {
  const methods = history.signatures.map(({ confirmation }) => confirmation?.method);
  const submission = history.trail
    .map(({ event }) => event === 'submitted' || event === 'resubmitted')
    .lastIndexOf(true);
  const sinceSubmission = history.trail.slice(submission + 1);
  const raised: Record<HistoryFlag, boolean> = {
    unsigned: history.signatures.length === 0,
    amended: sinceSubmission.some(
      (step, index) =>
        step.event === 'amended' &&
        !sinceSubmission
          .slice(index)
          .some(({ event, userId }) => event === 'cosigned' && userId === step.userId),
    ),
    override: methods.includes('override'),
    typed_tag: methods.includes('typed'),
    no_time: timeEntries.length === 0 && !history.supplements,
    time_overlap: timeEntries.some(({ overlaps }) => overlaps),
    long_time: timeEntries.some(isLong),
    downtime_differs: new Set(history.downtimeEntries?.map(({ minutes }) => minutes)).size > 1,
  };
  return (Object.keys(raised) as HistoryFlag[]).filter((flag) => raised[flag]);
}

function partsOf(records: RecordReader, { partLines }: WorkLines): WorkHistory['parts'] {
  return partUses(partLines)
    .filter(({ qty }) => qty !== '0')
    .map(({ partId, nonStockDescription, qty }) => {
      const part = partId ? records.get('part', partId) : undefined;
      return { partId, code: part?.code, name: part?.name ?? nonStockDescription ?? '', qty };
    });
}

type Step = Pick<TrailStep, 'event' | 'reason' | 'method'>;

export function withStep({ user, at }: Context, history: WorkHistory, step: Step): WorkHistory {
  const last = history.trail.at(-1);
  const continuesLast = step.event === 'amended' && last?.event === 'amended' && last.userId === user.id;
  const trail = continuesLast ? history.trail.slice(0, -1) : history.trail;
  return { ...history, trail: [...trail, { ...step, userId: user.id, at, cost: history.cost }] };
}

/** Stores the next revision of an unapproved history, with everything that follows from its lines. */
export function reviseHistory(context: Context, history: WorkHistory, step?: Step): void {
  const { records } = context;
  const lines = linesOf(records, linesParentOf(history));
  const cause = accountOf(history.signatures, 'cause');
  const totalled: WorkHistory = {
    ...history,
    ...costOf(lines.timeEntries, lines.partLines),
    revision: history.revision + 1,
    cause,
    actionTaken: accountOf(history.signatures, 'actionTaken'),
    // Planned work that found a fault is a repair.
    planned: history.planned && !cause,
    minutes: totalMinutes(lines.timeEntries),
    engineerIds: distinct([
      history.completedBy,
      ...[...history.signatures, ...lines.timeEntries].map(({ userId }) => userId),
    ]),
    parts: partsOf(records, lines),
    notes:
      distinct([...lines.tasks.map(({ note }) => note), ...lines.handoverNotes.map(({ text }) => text)]).join(
        '\n',
      ) || undefined,
    thumbnailKey: lines.attachments.find(({ mime }) => mime.startsWith('image/'))?.storageKey,
  };
  const revised = step ? withStep(context, totalled, step) : totalled;
  records.put('workHistory', { ...revised, flags: flagsOf(revised, lines) });
}

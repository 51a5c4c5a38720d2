import { type Context, type Handler, requireOwner } from '../changes/context';
import { refuse } from '../changes/refusal';
import { amendOn, recordOn, type Work } from '../histories/work';
import { limits } from '../limits';
import { dayMs, minuteMs } from '../values/instant';
import { minutesOf, overlappingEntries, type Span } from './duration';
import type { TimeEntry } from './records';

type Logged = Omit<TimeEntry, 'minutes' | 'overlaps'>;

/** An overlap is kept and flagged: the form has refused those that the device could see. */
export const measured = ({ records }: Context, entry: Logged): TimeEntry => ({
  ...entry,
  minutes: minutesOf(entry),
  overlaps: overlappingEntries(records, entry.userId, entry).length > 0 ? true : undefined,
});

/** Logs time at the person's present rate, which later changes of rate leave alone. */
export function writeTime(
  context: Context,
  work: Work,
  entry: Omit<Logged, 'parentId' | 'labourRate'>,
): void {
  const { labourRate = '0.00' } = context.records.need('user', entry.userId);
  context.records.create('timeEntry', measured(context, { ...entry, parentId: work.id, labourRate }));
}

function requireSaneSpan(span: Span): void {
  if (span.endAt <= span.startAt) refuse('end_before_start');
  if (minutesOf(span) > limits.timeEntryMinutes) {
    refuse('time_too_long', { days: String((limits.timeEntryMinutes * minuteMs) / dayMs) });
  }
}

export function writeTypedTime(
  context: Context,
  work: Work,
  { id, startAt, endAt }: Span & { id: string },
): void {
  requireSaneSpan({ startAt, endAt });
  writeTime(context, work, { id, startAt, endAt, userId: context.user.id });
}

export const addTimeEntry: Handler<'timeEntry.create'> = (context, entry) =>
  recordOn(context, entry.parentId, (work) => writeTypedTime(context, work, entry));

export const correctTimeEntry: Handler<'timeEntry.update'> = (context, { id, startAt, endAt }) => {
  const entry = context.records.need('timeEntry', id);
  requireOwner(context, entry);
  requireSaneSpan({ startAt, endAt });
  amendOn(context, entry.parentId, () =>
    context.records.put('timeEntry', measured(context, { ...entry, startAt, endAt, stoppedBy: undefined })),
  );
};

export const removeTimeEntry: Handler<'timeEntry.delete'> = (context, { id }) => {
  const entry = context.records.get('timeEntry', id);
  if (!entry) return;
  requireOwner(context, entry);
  amendOn(context, entry.parentId, () => context.records.remove('timeEntry', id));
};

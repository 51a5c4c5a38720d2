import { type Context, type Handler, requireOwner } from '../changes/context';
import { refuse } from '../changes/refusal';
import { findWork, isClosed, recordOn } from '../histories/work';
import { derivedId } from '../records/lookups';
import { type Instant, minuteMs, msBetween, shift } from '../values/instant';
import { measured, writeTime } from './entries';
import type { TimeEntry, Timer } from './records';
import { fairStart } from './spans';

/** A clock that was put back can end a timer before its start, and that must not lose the entry. */
const saneEnd = (startAt: Instant, endAt: Instant): Instant =>
  endAt > startAt ? endAt : shift(startAt, minuteMs);

function logTimer(
  context: Context,
  timer: Omit<Timer, 'clockLeadMs'>,
  end: Instant,
  stoppedBy?: string,
): void {
  const { id: userId, entryId: id, parentId, startAt } = timer;
  const entry = { id, userId, startAt, endAt: saneEnd(startAt, end), stoppedBy };
  recordOn(context, parentId, (work) => writeTime(context, work, entry), userId);
}

export function stopTimersOn(context: Context, workId: string): void {
  for (const timer of context.records.list('timer', 'parent', workId)) {
    // A change made offline may arrive after a colleague has begun, and theirs is later work.
    if (timer.id !== context.user.id && fairStart(timer) > context.at) continue;
    context.records.remove('timer', timer.id);
    logTimer(context, timer, shift(context.at, timer.clockLeadMs), context.user.id);
  }
}

export const startTimer: Handler<'timer.create'> = (context, { id: entryId, parentId, startAt }) => {
  const { records, user, now } = context;
  const work = findWork(context, parentId);
  const running = records.get('timer', user.id);
  if (running?.entryId === entryId || records.get('timeEntry', entryId))
    refuse('already_exists', { entity: 'timer' });

  const timer = {
    id: user.id,
    entryId,
    parentId: work.id,
    startAt,
    clockLeadMs: Math.max(0, msBetween(now, startAt)),
  };
  if (running && running.startAt > startAt) {
    // Another of their devices started a later timer, and got through first.
    logTimer(context, timer, running.startAt, user.id);
  } else {
    if (running) logTimer(context, running, startAt, user.id);
    records.put('timer', timer);
  }

  const { job } = findWork(context, work.id);
  if (!job || isClosed(work)) return;
  records.put('workOrder', {
    ...job,
    status: job.status === 'open' ? 'in_progress' : job.status,
    acknowledgedBy: [...new Set([...(job.acknowledgedBy ?? []), user.id])],
  });
};

/** The owner's own stop replaces the guess that was made without them. */
function correctStop(context: Context, guessed: TimeEntry, endAt: Instant): void {
  if (!isClosed(findWork(context, guessed.parentId))) {
    const corrected = measured(context, {
      ...guessed,
      endAt: saneEnd(guessed.startAt, endAt),
      stoppedBy: undefined,
    });
    return recordOn(context, guessed.parentId, () => context.records.put('timeEntry', corrected));
  }
  const rest = {
    id: guessed.userId,
    entryId: derivedId(guessed.id, 'rest'),
    parentId: guessed.parentId,
    startAt: guessed.endAt,
  };
  const worthLogging = msBetween(guessed.endAt, endAt) >= minuteMs / 2;
  if (worthLogging && !context.records.get('timeEntry', rest.entryId)) logTimer(context, rest, endAt);
}

export const stopTimer: Handler<'timer.delete'> = (context, { id: entryId, parentId, startAt, endAt }) => {
  const { records, user } = context;
  if (records.get('timer', user.id)?.entryId === entryId) records.remove('timer', user.id);

  const logged = records.get('timeEntry', entryId);
  if (!logged) return logTimer(context, { id: user.id, entryId, parentId, startAt }, endAt);
  requireOwner(context, logged);
  if (logged.stoppedBy) correctStop(context, logged, endAt);
};

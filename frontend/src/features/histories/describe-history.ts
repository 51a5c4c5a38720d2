import { isRepair, type Confirmation, type HistoryDetail, type WorkHistory } from '@millwright/domain';
import type { IconName } from '@/src/components/icon';
import { dotted } from '@/src/components/dotted';
import type { Tone } from '@/src/theme/tokens';
import type { Wording } from './use-wording';

export interface HistoryEvent {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  at: string;
  /** The screen that tells the rest. */
  link?: `/request/${string}` | `/job/${string}`;
}

export function historyName({ t }: Pick<Wording, 't'>, history: WorkHistory): string {
  const { number } = history;
  if (history.imported) return history.reference ?? t('kind.imported');
  if (history.supplements) return number ? t('kind.supplementTo', { number }) : t('kind.supplement');
  return number ?? t(`kind.${history.type}`);
}

export function historyFacts(
  { t, format, nameOf }: Wording,
  history: WorkHistory,
): { label: string; value: string }[] {
  const { supplements, approvedAt } = history;
  const work = supplements ? 'late' : isRepair(history) ? 'repair' : 'planned';
  return [
    { label: t('record.work'), value: t(`record.${work}`) },
    {
      label: t(supplements ? 'record.recorded' : 'record.completed'),
      value: history.imported ? format.day(history.completedAt) : format.dateTime(history.completedAt),
    },
    {
      label: t(supplements ? 'record.recordedBy' : 'record.completedBy'),
      value: nameOf(history.completedBy),
    },
    { label: t('record.approved'), value: approvedAt ? format.dateTime(approvedAt) : '' },
    { label: t('record.approvedBy'), value: nameOf(history.approvedBy) },
  ].filter(({ value }) => value);
}

export function flagSentences({ t, format, nameOf }: Wording, history: WorkHistory): string[] {
  const figures = (history.downtimeEntries ?? [])
    .map(({ userId, minutes }) => t('flags.figure', { name: nameOf(userId), time: format.minutes(minutes) }))
    .join(', ');
  return history.flags.map((flag) => t(`flags.${flag}`, { figures }));
}

const scanIcons = { camera: 'scan', nfc: 'radio', reader: 'barcode', typed: 'keypad' } as const;

function confirmationEvent({ t, nameOf }: Wording, confirmation: Confirmation): HistoryEvent {
  const { at, method } = confirmation;
  if (method === 'override') {
    const title = t('overriddenBy', { name: nameOf(confirmation.by) });
    return { icon: 'key', tone: 'amber', title, detail: confirmation.reason, at };
  }
  const tone = method === 'typed' ? 'amber' : 'green';
  return {
    icon: scanIcons[method],
    tone,
    title: t('assetConfirmed'),
    detail: t(`confirmedBy.${method}`),
    at,
  };
}

/** Each signature, after the way in which its signer confirmed the asset. */
export function signatureEvents(wording: Wording, { signatures }: WorkHistory): HistoryEvent[] {
  const { t, nameOf } = wording;
  return signatures.flatMap(({ confirmation, userId, method, at }): HistoryEvent[] => [
    ...(confirmation ? [confirmationEvent(wording, confirmation)] : []),
    {
      icon: 'finger-print',
      tone: 'green',
      title: t('record.signedBy', { name: nameOf(userId) }),
      detail: t(`signedWith.${method}`),
      at,
    },
  ]);
}

const stepLooks = {
  opened: { icon: 'add', tone: 'blue' },
  submitted: { icon: 'paper-plane', tone: 'blue' },
  cosigned: { icon: 'people', tone: 'blue' },
  amended: { icon: 'create', tone: 'amber' },
  rejected: { icon: 'arrow-undo', tone: 'red' },
  resubmitted: { icon: 'paper-plane', tone: 'blue' },
  approved: { icon: 'checkmark-done', tone: 'green' },
} as const;

/** The whole thread, oldest first: the request, the job that it became, and each step of the history. */
export function trailEvents({ t, format, records, nameOf }: Wording, history: HistoryDetail): HistoryEvent[] {
  const { request, workOrderId, number } = history;
  const job = workOrderId ? records.get('workOrder', workOrderId) : undefined;
  const raisedAt = job?.createdAt ?? request?.decidedBy?.at;
  const events: HistoryEvent[] = [];
  if (request) {
    events.push({
      icon: 'megaphone',
      tone: 'amber',
      title: t('record.requested', { name: nameOf(request.createdBy) }),
      detail: request.description,
      at: request.createdAt,
      link: `/request/${request.id}?assetId=${request.assetId}&at=${request.createdAt}`,
    });
  }
  if (raisedAt && number) {
    events.push({
      icon: 'construct',
      tone: 'amber',
      title: t('record.raised', { number }),
      detail: (job?.sopId && records.get('sop', job.sopId)?.title) || '',
      at: raisedAt,
      link: job && `/job/${job.id}`,
    });
  }
  for (const { event, userId, at, cost, reason, method } of history.trail) {
    const decides = event === 'approved' || event === 'rejected';
    events.push({
      ...stepLooks[event],
      title: t(`step.${event}`, { name: nameOf(userId) }),
      detail: dotted([
        reason,
        event !== 'opened' && format.money(cost),
        decides && method && t(`signedWith.${method}`),
      ]),
      at,
    });
  }
  return events;
}

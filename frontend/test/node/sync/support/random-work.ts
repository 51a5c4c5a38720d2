import { dayMs, minuteMs, type MemoryRecords, toInstant } from '@millwright/domain';
import * as make from '../../../../../domain/test/support/intents';
import type { Device } from './device';

export type Dice = ReturnType<typeof diceFor>;

/** Park and Miller's generator, so that a seed names a run. */
export function diceFor(seed: number) {
  let state = 1 + ((seed * 7919 + 104_729) % 2_147_483_646);
  const roll = (sides: number) => (state = (state * 48_271) % 2_147_483_647) % sides;
  return { roll, pick: <T>(items: readonly T[]) => items[roll(items.length)] };
}

const { change, newId, signature } = make;

type Scene = { device: Device; records: MemoryRecords; dice: Dice; now: number; jobId: string };
type Action = (scene: Scene) => object[];

const moveStock: Action = ({ dice, jobId }) => [
  change('transaction.create', {
    id: newId(),
    partId: dice.pick(['seal', 'oil'])!,
    storeId: 'main',
    type: dice.pick(['issue', 'issue', 'receipt', 'return'] as const)!,
    qty: dice.pick(['1', '2'])!,
    jobId: dice.pick([jobId, undefined]),
    signature: signature(),
  }),
];

const logRequest: Action = ({ device, dice }) => [
  make.logRequest({ photoKeys: dice.roll(2) ? [device.takePhoto()] : [] }),
];

const usePart: Action = ({ dice, jobId }) => [
  make.usePart(
    dice.pick(['issue', 'issue', 'return'] as const)!,
    dice.pick(['1', '2'])!,
    dice.pick(['seal', 'seal', 'oil']),
    jobId,
  ),
];

const complete: Action = ({ records, jobId, dice }) => {
  const value = records.get('asset', records.get('workOrder', jobId)?.assetId ?? '')?.tagValues[0] ?? '';
  const ticks = records.list('task', 'parent', jobId).map(({ id }) => make.tick(id));
  return [
    ...ticks,
    make.complete({ workOrderId: jobId, downtimeMinutes: dice.roll(90), scan: { value, method: 'nfc' } }),
  ];
};

const engineering: Action[] = [
  usePart,
  usePart,
  complete,
  ({ jobId, dice }) => [make.tick(`${jobId}~${dice.roll(3)}`, dice.roll(4) > 0)],
  ({ jobId, dice, now }) => [make.logTime(1 + dice.roll(90), jobId, toInstant(now - dice.roll(3) * dayMs))],
  ({ jobId }) => [change('handoverNote.create', { id: newId(), parentId: jobId, text: 'Guard is off' })],
  ({ jobId, dice }) => [change('workOrder.update', { id: jobId, downtimeMinutes: dice.roll(120) })],
  ({ jobId, device }) => [
    change('attachment.create', { id: newId(), parentId: jobId, storageKey: device.takePhoto() }),
  ],
  ({ dice, now }) => [make.readMeter(String(900 + dice.roll(1500)), { readAt: toInstant(now) })],
  ({ dice }) => [
    make.directHistory({ partLines: [make.usePart(dice.pick(['issue', 'reserve'] as const)!, '1').payload] }),
  ],
  ({ records, device, jobId, now, dice }) => {
    const timer = records.get('timer', device.userId);
    if (!timer)
      return [
        change('timer.create', {
          id: newId(),
          parentId: jobId,
          startAt: toInstant(now - dice.roll(60) * minuteMs),
        }),
      ];
    return [change('timer.delete', { ...timer, id: timer.entryId, endAt: toInstant(now) })];
  },
];

const decide: Action = ({ records, dice }) => {
  const history = dice.pick(records.all('workHistory').filter(({ status }) => status === 'pending_approval'));
  return history ? [(dice.roll(3) ? make.approve : make.reject)(history)] : [];
};

const supervising: Action[] = [
  decide,
  decide,
  decide,
  usePart,
  () => [
    change('workOrder.create', {
      id: newId(),
      assetId: 'pump',
      sopId: 'seal-sop',
      description: 'Reseal',
      assigneeIds: ['erin'],
      signature: signature(),
    }),
  ],
  ({ jobId, dice }) => [
    change('workOrder.update', {
      id: jobId,
      assigneeIds: [dice.pick(['erin', 'eddie'])!],
      signature: signature(),
    }),
  ],
  ({ jobId }) => [
    change('workOrder.update', {
      id: jobId,
      status: 'cancelled',
      cancelReason: 'Not needed',
      signature: signature(),
    }),
  ],
  ({ records, dice }) => {
    const request = dice.pick(records.all('workRequest'));
    return request
      ? [change('workRequest.update', { id: request.id, status: 'accepted', signature: signature() })]
      : [];
  },
];

const byRole = {
  engineer: engineering,
  supervisor: supervising,
  storeperson: [moveStock],
  requester: [logRequest],
};

/** Something that this person might do next, going by what their device shows. */
export function randomWork(device: Device, dice: Dice) {
  const { records } = device.engine;
  const jobId = dice.pick(records.all('workOrder'))?.id ?? 'job1';
  const action = dice.pick(byRole[records.get('user', device.userId)?.role ?? 'requester'])!;
  return action({ device, records, dice, jobId, now: Date.now() + device.clockErrorMs });
}

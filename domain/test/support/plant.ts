import { dayMs, shift, stockLevelId, tasksFromSop, type Entity, type RecordOf, type Write } from '../../src';

/** A small site with readable ids, shared by the tests of every workspace. */
export const password = 'correct horse battery';
export const emailOf = (userId: string) => `${userId}@example.com`;

export const riverside = {
  id: 'riv',
  code: 'RIV',
  name: 'Riverside Bakery',
  timeZone: 'Europe/London',
  currency: 'GBP',
};
export const hilltop = {
  id: 'hil',
  code: 'HIL',
  name: 'Hilltop Dairy',
  timeZone: 'America/Chicago',
  currency: 'USD',
};

export const put = <E extends Entity>(entity: E, record: RecordOf<E>) =>
  ({ entity, id: record.id, record }) as Write;

export const user = (
  id: string,
  name: string,
  role: RecordOf<'user'>['role'],
  labourRate?: string,
  siteId = riverside.id,
) => put('user', { id, name, role, siteId, labourRate, active: true, biometricEnrolled: false });

export const asset = (id: string, code: string, name: string, rest: Partial<RecordOf<'asset'>> = {}) =>
  put('asset', {
    id,
    code,
    name,
    location: 'Basement',
    tagValues: [],
    warnings: [],
    status: 'active',
    ...rest,
  });

const sealSop = {
  id: 'seal-sop',
  code: 'SEAL',
  title: 'Pump seal change',
  checklist: false,
  steps: [
    { text: 'Isolate and lock off', mandatory: true },
    { text: 'Fit new seal', mandatory: true },
    { text: 'Wipe down the baseplate', mandatory: false },
  ],
};

/** A job and its tasks, whose ids are `${id}~0`, `${id}~1` and so on. */
export function job(
  id: string,
  number: string,
  rest: Partial<RecordOf<'workOrder'>> = {},
  steps = sealSop.steps,
) {
  const createdAt = new Date().toISOString();
  return [
    put('workOrder', {
      id,
      number,
      assetId: 'pump',
      description: 'Replace drive-end seal',
      sopId: sealSop.id,
      assigneeIds: ['erin', 'eddie'],
      priority: 1,
      dueAt: shift(createdAt, 2 * dayMs),
      status: 'open',
      origin: 'planned',
      createdAt,
      ...rest,
    }),
    ...tasksFromSop(id, { steps }).map((task) => put('task', task)),
  ];
}

/** A stock level and the adjustment that accounts for it in the ledger. */
export function stock(partId: string, storeId: string, onHand: string) {
  const id = stockLevelId(partId, storeId);
  return [
    put('stockLevel', { id, partId, storeId, onHand, reserved: '0' }),
    put('transaction', {
      id,
      partId,
      storeId,
      type: 'adjustment',
      qty: onHand,
      at: new Date().toISOString(),
    }),
  ];
}

export const riversideRecords = (): Write[] => [
  put('site', riverside),
  user('erin', 'Erin Walsh', 'engineer', '40.00'),
  user('eddie', 'Eddie Okafor', 'engineer', '40.00'),
  user('nina', 'Nina Novak', 'engineer', '40.00'),
  user('sam', 'Sam Patel', 'supervisor', '55.00'),
  user('sofia', 'Sofia Marin', 'supervisor', '55.00'),
  user('rita', 'Rita Gomez', 'requester'),
  user('stan', 'Stan Kowalski', 'storeperson'),
  put('sop', sealSop),
  put('sop', {
    id: 'service-sop',
    code: 'SVC500',
    title: '500 h service',
    checklist: false,
    steps: [{ text: 'Change oil and filter', mandatory: true }],
  }),
  put('sop', {
    id: 'walk-sop',
    code: 'WALK',
    title: 'Daily walk-round',
    checklist: true,
    steps: [
      { text: 'Guards are in place', mandatory: true },
      { text: 'No leaks under the machine', mandatory: true },
    ],
  }),
  asset('line', 'L1', 'Line 1', { location: 'Hall A', tagValues: ['TAG-LINE'] }),
  asset('pump', 'P-101', 'Feed pump', {
    parentId: 'line',
    tagValues: ['TAG-PUMP', '04:A2:1B:3C:4D:5E:6F'],
    warnings: ['Isolate at panel MCC-4 first.', 'Casing stays hot for 30 min.'],
    inspectionSopId: 'walk-sop',
  }),
  asset('standby', 'P-102', 'Standby pump', { parentId: 'line', tagValues: ['TAG-STANDBY'] }),
  asset('compressor', 'AC-1', 'Compressor', { location: 'Plant room', tagValues: ['TAG-COMPRESSOR'] }),
  put('store', { id: 'main', code: 'MAIN', name: 'Main store' }),
  put('part', {
    id: 'seal',
    code: 'SEAL-35',
    name: 'Mechanical seal 35 mm',
    unitCost: '10.00',
    uom: 'each',
    tagValues: ['036000291452'],
  }),
  put('part', {
    id: 'oil',
    code: 'OIL-46',
    name: 'Compressor oil, ISO 46',
    unitCost: '2.01',
    uom: 'litre',
    tagValues: ['012345'],
  }),
  ...stock('seal', 'main', '3'),
  ...stock('oil', 'main', '20.5'),
  put('meter', {
    id: 'hours',
    code: 'AC-1-HRS',
    assetId: 'compressor',
    name: 'Run hours',
    unit: 'h',
    tagValues: ['TAG-HOURS'],
    lastValue: '900',
    lastAt: '2026-05-01T08:00:00.000Z',
    triggerInterval: '500',
    nextTriggerAt: '1000',
    sopId: 'service-sop',
  }),
  ...job('job1', 'WO-1042'),
  ...job('job2', 'WO-1043', {
    assetId: 'standby',
    description: 'Replace non-drive-end seal',
    assigneeIds: ['erin'],
    priority: 3,
  }),
];

export const hilltopRecords = (): Write[] => [
  put('site', hilltop),
  user('hugo', 'Hugo Lind', 'supervisor', '48.00', hilltop.id),
  asset('separator', 'SEP-1', 'Séparateur de crème', { location: 'Intake', tagValues: ['TAG-SEPARATOR'] }),
];

import type { StandIn } from '../../backend/test/support/stand-in';
import {
  approve,
  change,
  complete,
  directHistory,
  logRequest,
  logTime,
  newId,
  readMeter,
  signature,
  tickMandatory,
  usePart,
} from '../../domain/test/support/intents';
import { asset, job, put, riverside, stock, user } from '../../domain/test/support/plant';

const wordy = 'Wastewater neutralisation and flocculation dosing skid, northern effluent building';
const unbroken = 'Hochdruckreinigungsanlagenkreiselpumpenlaufradgehäuse';

/** Gives every screen something to show, under names as long as a real site's worst. */
export async function seedBusySite(server: StandIn) {
  const pump = (await server.records()).get('asset', 'pump')!;
  await server.write(riverside.id, [
    user('erin', 'Erin Wolfeschlegelsteinhausen-Bergerdorff de la Cruz', 'engineer', '140.00'),
    asset('pump', 'WWTP-NEUT-DOS-P-101-A', wordy, {
      ...pump,
      code: 'WWTP-NEUT-DOS-P-101-A',
      name: wordy,
      location: `${unbroken}, mezzanine`,
    }),
    put('store', { id: 'van', code: 'VAN', name: 'Night shift breakdown van, northern effluent building' }),
    put('part', {
      id: 'seal',
      code: 'SEAL-35-SIC-SIC-EPDM-316L',
      name: `${unbroken} seal`,
      unitCost: '12345.67',
      uom: 'each',
      tagValues: [],
    }),
    ...stock('seal', 'van', '12000'),
    ...job('job1', 'WO-1042', {
      description: `Replace the drive-end seal of the ${unbroken} and realign it`,
    }),
    ...job('job3', 'WO-1044'),
    ...job('job4', 'WO-1045', { assigneeIds: [], description: wordy }),
  ]);

  const repair = directHistory({
    description: wordy,
    cause: unbroken,
    actionTaken: wordy,
    downtimeMinutes: 10_080,
  });
  const completion = complete({ workOrderId: 'job3', cause: unbroken });
  const request = logRequest({ description: `${unbroken} is leaking. ${wordy}` });
  const inspection = change('inspection.create', {
    id: newId(),
    assetId: 'pump',
    sopId: 'walk-sop',
    answers: [
      { stepIndex: 0, result: 'fail', note: wordy },
      { stepIndex: 1, result: 'pass', note: '' },
    ],
    signature: signature(),
  });
  const work = [...tickMandatory('job3'), logTime(95, 'job3'), usePart('issue', '1', 'seal', 'job3')];
  await server.push(
    'erin',
    ...tickMandatory(),
    usePart('issue', '1'),
    ...work,
    completion,
    repair,
    readMeter('950'),
  );
  await server.push('sam', approve({ id: repair.payload.id, revision: 1 }));
  await server.push('rita', request, inspection);

  return { history: completion.payload.id, request: request.payload.id, inspection: inspection.payload.id };
}

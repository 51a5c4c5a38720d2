import { useRef, useState } from 'react';
import { crashReports } from '@/src/device/crash-reports';
import { haptics } from '@/src/device/haptics';
import type { JudgeScan, Scan, Verdict } from './scan';
import { trackSightings } from './sightings';

/** After a match the camera rests, so that a second code in the same frame does not open a second screen. */
const REST_AFTER_MATCH_MS = 1200;

export interface Judging {
  verdict: Verdict | undefined;
  submit(scan: Scan): Promise<void>;
  reset(): void;
}

/** Passes scans to the caller one at a time, and answers each with haptics. */
export function useVerdict(judge: JudgeScan): Judging {
  const [verdict, setVerdict] = useState<Verdict>();
  const [sightings] = useState(trackSightings);
  const judging = useRef(false);
  const cameraRestsUntil = useRef(0);

  async function submit(scan: Scan): Promise<void> {
    const [code] = scan.values;
    if (code === undefined || judging.current) return;
    const now = Date.now();
    if (scan.method === 'camera' && (now < cameraRestsUntil.current || !sightings.isNew(code, now))) return;

    judging.current = true;
    try {
      const given = await judge(scan);
      haptics[given]();
      setVerdict(given);
      if (given === 'right') cameraRestsUntil.current = Date.now() + REST_AFTER_MATCH_MS;
    } catch (error) {
      setVerdict('wrong');
      crashReports.reportError(error);
    } finally {
      judging.current = false;
    }
  }

  function reset(): void {
    sightings.forget();
    setVerdict(undefined);
  }

  return { verdict, submit, reset };
}

import type { ScanMethod } from '@millwright/domain';

export interface Scan {
  /** Everything that the scan could mean, best first. It is right if any of them matches. */
  values: string[];
  method: ScanMethod;
}

export type Verdict = 'right' | 'wrong';

export type JudgeScan = (scan: Scan) => Verdict | Promise<Verdict>;

export function toScan(readings: readonly string[], method: ScanMethod): Scan {
  return { values: [...new Set(readings.map((reading) => reading.trim()))].filter(Boolean), method };
}

import {
  isScanFresh,
  type Confirmation,
  type Instant,
  type ScanMethod,
  type WorkOrder,
} from '@millwright/domain';

/** One attempt to complete a job. A completion that was taken back out of the queue is one too. */
export interface CompletionDraft {
  scan?: { value: string; method: ScanMethod; at: Instant };
  /** A supervisor's own reason for going on without a scan. */
  overrideReason?: string;
  /** The job's rejections when the asset was confirmed. One more, and this attempt is over. */
  rejectionsSeen?: number;
  /** Signed once already, so its scan does not run out. */
  resign?: boolean;
  downtimeMinutes?: number;
  /** Downtime as chosen on the review, and the job's figure at the time. A later figure on the job wins. */
  downtime?: { text: string; inPlaceOf?: number };
  cause?: string;
  actionTaken?: string;
  markRunning?: boolean;
}

export const completionDraftKey = (jobId: string): string => `completion:${jobId}`;

export const emptyDraft: CompletionDraft = {};

/** What shows that this attempt is at the right asset, and the part of the completion that carries it. */
export interface Proof {
  confirmation: Confirmation;
  payload: Pick<CompletionDraft, 'scan' | 'overrideReason'>;
}

export function proofOf(
  draft: CompletionDraft,
  job: WorkOrder,
  userId: string,
  now: Instant,
): Proof | undefined {
  const { scan, overrideReason, rejectionsSeen = job.rejections ?? 0 } = draft;
  if (rejectionsSeen === (job.rejections ?? 0)) {
    if (scan && (draft.resign || isScanFresh(scan.at, now)))
      return { confirmation: { method: scan.method, at: scan.at }, payload: { scan } };
    if (overrideReason) {
      const confirmation = { method: 'override', at: now, by: userId, reason: overrideReason } as const;
      return { confirmation, payload: { overrideReason } };
    }
  }
  const { status, decidedBy, reason = '' } = job.override ?? {};
  if (status !== 'granted' || !decidedBy) return undefined;
  return {
    confirmation: { method: 'override', at: decidedBy.at, by: decidedBy.userId, reason },
    payload: {},
  };
}

/** The draft with a new proof in place of any earlier one. What was typed stays. */
export const withProof = (
  draft: CompletionDraft,
  job: WorkOrder,
  proof: Proof['payload'],
): CompletionDraft => ({
  ...draft,
  scan: proof.scan,
  overrideReason: proof.overrideReason,
  rejectionsSeen: job.rejections ?? 0,
  resign: undefined,
});

/** The downtime to show as text. For an asset that is down there is no default. */
export function downtimeText(draft: CompletionDraft, job: WorkOrder, assetIsDown: boolean): string {
  if (draft.downtime && draft.downtime.inPlaceOf === job.downtimeMinutes) return draft.downtime.text;
  return String(draft.downtimeMinutes ?? job.downtimeMinutes ?? (assetIsDown ? '' : 0));
}

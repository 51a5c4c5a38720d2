import { toInstant, type Instant, type Intent, type Signature } from '@millwright/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useDraft } from '@/src/data/use-draft';
import { useEngine } from '@/src/data/use-engine';
import { useMe } from '@/src/data/use-me';
import { useSubmit } from '@/src/data/use-submit';
import { uuid } from '@/src/device/uuid';
import { optionalText, typedDowntime } from '@/src/features/forms/typed-fields';
import { stopTimer } from '@/src/features/work/timer-intents';
import {
  completionDraftKey,
  downtimeText,
  emptyDraft,
  proofOf,
  type CompletionDraft,
  type Proof,
} from './completion-draft';
import type { StepProps } from './job-gate';

type Texts = Record<'downtime' | 'cause' | 'actionTaken', string>;

export interface Completion {
  now: Instant;
  draft: CompletionDraft;
  edit(fields: CompletionDraft): void;
  proof: Proof | undefined;
  texts: Texts;
  downtimeMinutes: number | undefined;
  errors: Partial<Texts>;
  /** Why the rules or the device would not take it. */
  refusal?: string;
  /** Whether it is worth asking for a signature. */
  check(): Promise<boolean>;
  complete(signature: Signature): Promise<void>;
}

const currentInstant = (): Instant => toInstant(Date.now());
const tickMs = 10_000;
const wording = optionalText();

/** Running timers and the age of the scan are shown to the minute, so a slow tick serves. */
function useSlowClock(): [Instant, () => Instant] {
  const [now, setNow] = useState(currentInstant);
  const tick = useCallback(() => {
    const moment = currentInstant();
    setNow(moment);
    return moment;
  }, []);
  useFocusEffect(
    useCallback(() => {
      tick();
      const interval = setInterval(tick, tickMs);
      return () => clearInterval(interval);
    }, [tick]),
  );
  return [now, tick];
}

/** The state of a review. Nothing is queued, and no timer stops, until `complete` has a signature. */
export function useCompletion({ job, asset, history }: StepProps): Completion {
  const { user } = useMe();
  const { records } = useEngine();
  const { submit, check, error } = useSubmit();
  const [draft, setDraft, clearDraft] = useDraft(completionDraftKey(job.id), emptyDraft);
  const [now, tick] = useSlowClock();
  const [tried, setTried] = useState(false);

  const ownWords = (field: 'cause' | 'actionTaken'): string | undefined =>
    history?.signatures.filter((signed) => signed.userId === user.id && signed[field] !== undefined).at(-1)?.[
      field
    ];
  const texts = {
    downtime: downtimeText(draft, job, asset.status === 'down'),
    cause: draft.cause ?? ownWords('cause') ?? '',
    actionTaken: draft.actionTaken ?? ownWords('actionTaken') ?? '',
  };
  const downtime = typedDowntime.safeParse(texts.downtime);
  const cause = wording.safeParse(texts.cause);
  const actionTaken = wording.safeParse(texts.actionTaken);
  const proof = proofOf(draft, job, user.id, now);

  function intents(signature?: Signature): Intent[] | undefined {
    if (!proof || !downtime.success || !cause.success || !actionTaken.success) return undefined;
    const timer = records.get('timer', user.id);
    // An empty text takes back what this signer wrote before. A missing one would leave it standing.
    const said = (text: string, field: 'cause' | 'actionTaken'): string | undefined =>
      text || (ownWords(field) ? '' : undefined);
    const payload = {
      id: uuid(),
      type: 'workOrder',
      workOrderId: job.id,
      ...proof.payload,
      downtimeMinutes: downtime.data,
      cause: said(cause.data, 'cause'),
      actionTaken: said(actionTaken.data, 'actionTaken'),
      markRunning: asset.status === 'down' ? draft.markRunning : undefined,
      rejectionsSeen: job.rejections ?? 0,
      signature,
    } as const;
    return [
      ...(timer?.parentId === job.id ? [stopTimer(timer)] : []),
      { entity: 'workHistory', op: 'create', payload },
    ];
  }

  return {
    ...{ now, draft, proof, texts },
    downtimeMinutes: downtime.data,
    edit: (fields) => setDraft((kept) => ({ ...kept, ...fields })),
    errors: {
      downtime: tried || texts.downtime ? downtime.error?.issues[0]?.message : undefined,
      cause: cause.error?.issues[0]?.message,
      actionTaken: actionTaken.error?.issues[0]?.message,
    },
    refusal: error,
    async check() {
      setTried(true);
      const unsigned = proofOf(draft, job, user.id, tick()) && intents();
      return unsigned ? check(unsigned) : false;
    },
    async complete(signature) {
      const signed = intents(signature);
      if (signed && (await submit(signed))) clearDraft();
    },
  };
}

import {
  type Intent,
  isLong,
  isOutstanding,
  minutesOf,
  type Timer,
  toInstant,
  type WorkOrder,
} from '@millwright/domain';
import { useTranslation } from 'react-i18next';
import { useEngine } from '@/src/data/use-engine';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { useRecord } from '@/src/data/use-records';
import { submitTap } from '@/src/features/work/submit-tap';
import { startTimer, stopTimer } from '@/src/features/work/timer-intents';
import { useOpenSheet } from '@/src/features/work/use-open-sheet';
import type { WorkEditor } from '@/src/features/work/work-editor';

export const joinJob = (id: string): Intent => ({
  entity: 'workOrder',
  op: 'update',
  payload: { id, join: true },
});

export const hasRunLong = ({ startAt }: Timer): boolean => isLong({ startAt, endAt: toInstant(Date.now()) });

export interface JobTimer {
  /** One's own timer, if it is running on this job. */
  running?: Timer;
  /** One's own timer, on whichever job, while its sheet asks when it really stopped. */
  checking?: Timer;
  toggle(): void;
  check(): void;
  closeCheck(): void;
  /** Carries on with the start that the check held up. */
  afterCheck(): void;
}

export function useJobTimer(editor: WorkEditor, job: WorkOrder | undefined): JobTimer {
  const { t } = useTranslation('jobs');
  const { user } = useMe();
  const { records } = useEngine();
  const format = useFormat();
  const timer = useRecord('timer', user.id);
  const [checkedId, openCheck, closeCheck] = useOpenSheet<string>(editor.id, 'timer');
  const running = timer?.parentId === editor.id ? timer : undefined;

  function start(other?: Timer): void {
    if (!job || !isOutstanding(job)) return;
    const now = toInstant(Date.now());
    const joining = job.assigneeIds.includes(user.id) ? [] : [joinJob(job.id)];
    void submitTap(
      editor,
      [...(other ? [stopTimer(other, now)] : []), ...joining, startTimer(job.id, now)],
      other && {
        message: t('timer.switched', {
          job: records.get('workOrder', other.parentId)?.number ?? t('timer.otherJob'),
          minutes: format.minutes(minutesOf({ startAt: other.startAt, endAt: now })),
        }),
      },
    );
  }

  function check(): void {
    if (timer) openCheck(timer.entryId);
  }

  function toggle(): void {
    if (timer && hasRunLong(timer)) check();
    else if (running) void submitTap(editor, [stopTimer(running)]);
    else start(timer);
  }

  return {
    running,
    checking: timer?.entryId === checkedId ? timer : undefined,
    toggle,
    check,
    closeCheck,
    afterCheck: () => (running ? undefined : start()),
  };
}

import { isReturned, type WorkOrder } from '@millwright/domain';
import type { IconName } from '@/src/components/icon';
import type { Pill } from '@/src/components/status-pill';
import { i18n } from '@/src/i18n';
import type { Tone } from '@/src/theme/tokens';

type Standing = WorkOrder['status'] | 'returned';

const looks: Record<Standing, { tone: Tone; icon?: IconName }> = {
  open: { tone: 'amber' },
  in_progress: { tone: 'blue', icon: 'play' },
  returned: { tone: 'red', icon: 'arrow-undo' },
  completed: { tone: 'green', icon: 'checkmark' },
  approved: { tone: 'green', icon: 'checkmark-done' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

const originIcons: Record<WorkOrder['origin'], IconName> = {
  planned: 'calendar',
  meter: 'speedometer',
  request: 'megaphone',
};

const standingOf = (job: WorkOrder): Standing => (isReturned(job) ? 'returned' : job.status);

export const jobPill = (job: WorkOrder): Pill => ({
  label: i18n.t(`jobs:status.${standingOf(job)}`),
  tone: looks[standingOf(job)].tone,
});

/** A job that nobody has started shows where it came from. */
export const jobIcon = (job: WorkOrder): IconName => looks[standingOf(job)].icon ?? originIcons[job.origin];

export const jobNumber = (job: Pick<WorkOrder, 'number'>): string => job.number ?? i18n.t('jobs:unnumbered');

import type { WorkHistory } from '@millwright/domain';
import { useTranslation } from 'react-i18next';
import type { IconName } from '@/src/components/icon';
import type { Pill } from '@/src/components/status-pill';
import type { Tone } from '@/src/theme/tokens';

interface HistoryLook {
  pill: Pill;
  icon: IconName;
  tone: Tone;
}

const looks = {
  pending_approval: { icon: 'hourglass', tone: 'amber' },
  unsigned: { icon: 'create', tone: 'amber' },
  approved: { icon: 'checkmark-done', tone: 'green' },
  rejected: { icon: 'arrow-undo', tone: 'red' },
} satisfies Record<string, Omit<HistoryLook, 'pill'>>;

export function useHistoryLook(): (history: Pick<WorkHistory, 'status' | 'flags'>) => HistoryLook {
  const { t } = useTranslation('histories');
  return ({ status, flags }) => {
    const state = status === 'pending_approval' && flags.includes('unsigned') ? 'unsigned' : status;
    return { ...looks[state], pill: { label: t(`status.${state}`), tone: looks[state].tone } };
  };
}

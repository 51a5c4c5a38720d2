import type { Asset } from '@millwright/domain';
import type { Pill } from '@/src/components/status-pill';
import { i18n } from '@/src/i18n';

const statusTones = { active: 'green', down: 'red', retired: 'neutral' } as const;

export const assetPill = ({ status }: Pick<Asset, 'status'>): Pill => ({
  label: i18n.t(`assets:status.${status}`),
  tone: statusTones[status],
});

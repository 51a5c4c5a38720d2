import { assetLabel, compareText, type MemoryRecords, type Timer } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/src/components/row';
import { Section } from '@/src/components/section';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { useRecord, useSelect } from '@/src/data/use-records';
import { useSyncStatus } from '@/src/data/use-sync-status';
import { useWhen } from '@/src/features/work/use-when';
import { dotted } from '@/src/components/dotted';

const assetWorkedOn = (records: MemoryRecords, { parentId }: Timer): string | undefined =>
  (records.get('workOrder', parentId) ?? records.get('workHistory', parentId))?.assetId;

interface WorkingNowProps {
  assetId: string;
  /** The asset with its components: starting a machine endangers whoever is inside any part of it. */
  assetIds: readonly string[];
}

export function WorkingNow({ assetId, assetIds }: WorkingNowProps): ReactElement | null {
  const { t } = useTranslation('assets');
  const { online, lastSyncedAt } = useSyncStatus();
  const { moment } = useWhen();
  const timers = useSelect(
    (records) => {
      const here = new Set<string | undefined>(assetIds);
      return records
        .all('timer')
        .filter((timer) => here.has(assetWorkedOn(records, timer)))
        .sort((a, b) => compareText(a.startAt, b.startAt));
    },
    [assetIds],
  );
  if (timers.length === 0) return null;

  return (
    <Section
      title={t('working.title')}
      aside={!online && lastSyncedAt ? t('working.offline', { when: moment(lastSyncedAt) }) : undefined}
      testID="asset-working"
    >
      {timers.map((timer) => (
        <Worker key={timer.id} timer={timer} assetId={assetId} />
      ))}
    </Section>
  );
}

function Worker({ timer, assetId }: { timer: Timer; assetId: string }): ReactElement {
  const { t } = useTranslation('assets');
  const { user } = useMe();
  const format = useFormat();
  const { moment } = useWhen();
  const job = useRecord('workOrder', timer.parentId);
  const component = useRecord('asset', job?.assetId === assetId ? undefined : job?.assetId);
  return (
    <Row
      icon="person"
      tone="blue"
      title={timer.id === user.id ? t('working.you') : format.fullName(timer.id)}
      subtitle={dotted([
        job?.number,
        component && assetLabel(component),
        t('working.since', { when: moment(timer.startAt) }),
      ])}
      onPress={() => router.push(job ? `/job/${job.id}` : `/history/${timer.parentId}`)}
    />
  );
}

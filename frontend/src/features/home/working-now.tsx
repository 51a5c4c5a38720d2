import { assetLabel } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/src/components/row';
import { Section } from '@/src/components/section';
import { useMe } from '@/src/data/use-me';
import { useRecord } from '@/src/data/use-records';
import { dotted } from '@/src/components/dotted';
import { TimerDigits } from '@/src/features/work/timer-digits';

/** The user's running timer, which is on a job or on a history that was sent back to them. */
export function WorkingNow(): ReactElement | null {
  const { t } = useTranslation('home');
  const timer = useRecord('timer', useMe().user.id);
  const job = useRecord('workOrder', timer?.parentId);
  const history = useRecord('workHistory', timer?.parentId);
  const work = job ?? history;
  const asset = useRecord('asset', work?.assetId);
  if (!timer || !work) return null;

  return (
    <Section title={t('workingNow')}>
      <Row
        icon="play"
        tone="blue"
        title={work.description}
        subtitle={dotted([work.number, asset && assetLabel(asset)])}
        figure={<TimerDigits startAt={timer.startAt} />}
        onPress={() =>
          router.navigate({ pathname: job ? '/job/[id]' : '/history/[id]/edit', params: { id: work.id } })
        }
        testID="home-working-now"
      />
    </Section>
  );
}

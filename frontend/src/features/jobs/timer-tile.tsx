import { isOutstanding, totalMs, type WorkOrder } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '@/src/components/box';
import { FigureTile } from '@/src/components/figure-tile';
import { Icon } from '@/src/components/icon';
import { Inline } from '@/src/components/inline';
import { Text } from '@/src/components/text';
import { useMe } from '@/src/data/use-me';
import { useList } from '@/src/data/use-records';
import { TimerDigits } from '@/src/features/work/timer-digits';
import { colors } from '@/src/theme/tokens';
import type { JobTimer } from './use-job-timer';

interface TimerTileProps {
  job: WorkOrder;
  timer: JobTimer;
  hasWarnings: boolean;
}

export function TimerTile({ job, timer: { running, toggle }, hasWarnings }: TimerTileProps): ReactElement {
  const { t } = useTranslation('jobs');
  const { user } = useMe();
  const own = useList('timeEntry', 'parent', job.id).filter(({ userId }) => userId === user.id);
  const outstanding = isOutstanding(job);
  const tile = {
    label: t('timer.label'),
    testID: 'job-timer',
    onPress: running || outstanding ? toggle : undefined,
  };

  if (outstanding && !running && !job.acknowledgedBy?.includes(user.id)) {
    const start = (
      <Inline>
        <Icon name="play-circle" size={30} color={colors.green} />
        <Text variant="figure" tone="green">
          {t('timer.start')}
        </Text>
      </Inline>
    );
    return (
      <FigureTile
        {...tile}
        value={start}
        caption={t(hasWarnings ? 'timer.acknowledge' : 'timer.startHint')}
      />
    );
  }

  const tone = running ? 'green' : 'neutral';
  const whileRunning = outstanding ? 'timer.running' : 'timer.runningClosed';
  const atRest = outstanding ? 'timer.paused' : 'timer.logged';
  return (
    <FigureTile
      {...tile}
      tone={tone}
      value={
        // In the tile's name, ticking digits would have it read out again every second.
        <Box aria-hidden={Boolean(running)}>
          <TimerDigits variant="figure" tone={tone} startAt={running?.startAt} baseMs={totalMs(own)} />
        </Box>
      }
      caption={t(running ? whileRunning : atRest)}
    />
  );
}

import { costOf, inPosition, partUses, totalMinutes } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Card } from '@/src/components/card';
import { Divider } from '@/src/components/divider';
import { Text } from '@/src/components/text';
import { useEngine } from '@/src/data/use-engine';
import { useFormat } from '@/src/data/use-format';
import { useList } from '@/src/data/use-records';
import { useIsLargeText } from '@/src/hooks/use-is-large-text';
import { spacing, type Tone } from '@/src/theme/tokens';
import { timeByPerson, type CountedTime } from './crew-time';

interface ReviewFiguresProps {
  jobId: string;
  time: readonly CountedTime[];
  /** Missing until a valid figure is chosen. */
  downtimeMinutes: number | undefined;
}

/** What the signature covers, priced as the history will be. */
export function ReviewFigures({ jobId, time, downtimeMinutes }: ReviewFiguresProps): ReactElement {
  const { t } = useTranslation('completion');
  const format = useFormat();
  const { records } = useEngine();
  const tasks = useList('task', 'parent', jobId);
  const partLines = useList('partLine', 'parent', jobId);
  const { labourCost, cost } = costOf(time, partLines);
  const crew = timeByPerson(time);
  const uses = partUses(inPosition(partLines)).filter(({ qty }) => qty !== '0');
  const done = tasks.filter((task) => task.done).length;

  const crewLines = crew.map(({ userId, minutes, running }) =>
    t(running ? 'review.crewTimeRunning' : 'review.crewTime', {
      name: format.fullName(userId),
      time: format.minutes(minutes),
    }),
  );
  return (
    <Card style={styles.card} testID="review-figures">
      <Line
        label={t('review.tasks')}
        value={tasks.length > 0 ? t('review.tasksDone', { done, total: tasks.length }) : t('review.noTasks')}
        tone={done < tasks.length ? 'amber' : undefined}
      />
      <Line
        label={t('review.downtime')}
        value={downtimeMinutes === undefined ? t('review.notChosen') : format.minutes(downtimeMinutes)}
        tone={downtimeMinutes === undefined ? 'amber' : undefined}
      />
      <Line
        label={
          crew.length > 0
            ? t('review.labourOf', { count: crew.length, time: format.minutes(totalMinutes(time)) })
            : t('review.labour')
        }
        value={format.money(labourCost)}
        details={crewLines}
      />
      {uses.length === 0 && <Line label={t('review.parts')} value={t('review.noParts')} />}
      {uses.map(({ partId, nonStockDescription, qty, lines }) => {
        const name = (partId && records.get('part', partId)?.name) ?? nonStockDescription ?? '';
        return (
          <Line
            key={lines[0]?.id}
            label={t('review.part', { name, quantity: format.quantity(qty) })}
            value={format.money(costOf([], lines).cost)}
          />
        );
      })}
      <Divider />
      <Line label={t('review.cost')} value={format.money(cost)} tone="green" testID="review-cost" />
    </Card>
  );
}

interface LineProps {
  label: string;
  value: string;
  tone?: Tone;
  details?: readonly string[];
  testID?: string;
}

/** As on a receipt, a long name wraps and its amount stays in the column. Large text leaves room for one column. */
function Line({ label, value, tone, details = [], testID }: LineProps): ReactElement {
  const inColumns = !useIsLargeText();
  return (
    <Box accessible testID={testID}>
      <Box style={inColumns && styles.line}>
        <Text tone="neutral" style={[styles.label, inColumns && styles.firstColumn]}>
          {label}
        </Text>
        <Text variant="strong" tone={tone} style={inColumns && styles.secondColumn}>
          {value}
        </Text>
      </Box>
      {details.map((detail) => (
        <Text key={detail} variant="caption">
          {detail}
        </Text>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  label: { fontSize: 15 },
  firstColumn: { flex: 1, minWidth: 0 },
  secondColumn: { maxWidth: '55%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});

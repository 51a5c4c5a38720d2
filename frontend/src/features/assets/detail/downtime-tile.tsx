import type { AssetFigures, TimelineFilter } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BarSparkline } from '@/src/components/bar-sparkline';
import { Box } from '@/src/components/box';
import { FigureTile } from '@/src/components/figure-tile';
import { Inline } from '@/src/components/inline';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/data/use-format';
import { spacing } from '@/src/theme/tokens';

interface DowntimeTileProps {
  figures: AssetFigures;
  onOpen: (filter: TimelineFilter) => void;
}

export function DowntimeTile({ figures, onOpen }: DowntimeTileProps): ReactElement {
  const { t } = useTranslation('assets');
  const format = useFormat();
  const months = figures.downtimeByMonth;
  const charted = months.reduce((total, { minutes }) => total + minutes, 0);
  const tile = { label: t('figures.downtime'), tone: 'neutral', testID: 'asset-downtime' } as const;

  const [oldest] = months;
  const newest = months.at(-1);
  if (charted === 0 || !oldest || !newest) {
    const earlier = figures.downtimeMinutes;
    return (
      <FigureTile
        {...tile}
        value={<Text variant="strong">{t('figures.noDowntime')}</Text>}
        caption={earlier > 0 ? t('figures.downtimeEver', { total: format.minutes(earlier) }) : undefined}
        onPress={earlier > 0 ? () => onOpen({ only: 'downtime' }) : undefined}
      />
    );
  }

  const worst = months.reduce((most, month) => (month.minutes >= most.minutes ? month : most));
  const spoken = months
    .filter(({ minutes }) => minutes > 0)
    .map(({ month, minutes }) => `${format.month(month)}: ${format.minutes(minutes)}`);
  return (
    <FigureTile
      {...tile}
      onPress={() => onOpen({ only: 'downtime', from: `${oldest.month}-01` })}
      value={
        <Box style={styles.chart}>
          <Inline spread>
            <Text variant="heading">{format.minutes(charted)}</Text>
            <Text variant="caption" tone="amber">
              {t('figures.downtimeWorst', {
                month: format.month(worst.month),
                total: format.minutes(worst.minutes),
              })}
            </Text>
          </Inline>
          <BarSparkline
            bars={months.map((month) => ({
              value: month.minutes,
              tone: month === worst ? 'amber' : 'green',
            }))}
            label={spoken.join(', ')}
          />
          <Inline spread>
            <Text variant="caption">{format.month(oldest.month)}</Text>
            <Text variant="caption">{format.month(newest.month)}</Text>
          </Inline>
        </Box>
      }
    />
  );
}

const styles = StyleSheet.create({ chart: { gap: spacing.xs } });

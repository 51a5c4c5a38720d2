import { type AssetFigures, compare, type Decimal, type TimelineFilter } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/src/components/chip';
import { Columns } from '@/src/components/columns';
import { Field } from '@/src/components/field';
import { FigureTile } from '@/src/components/figure-tile';
import { Inline } from '@/src/components/inline';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/data/use-format';
import { DowntimeTile } from './downtime-tile';
import { costLines, meanTime } from './figure-words';

const partsShown = 4;

interface FiguresSectionProps {
  figures: AssetFigures;
  withComponents: boolean;
  /** The approved cost of the components, while they are outside the scope. */
  componentsCost?: Decimal;
  onOpen: (filter: TimelineFilter) => void;
  onOpenComponents: () => void;
}

const isSomething = (amount: Decimal | undefined): amount is Decimal =>
  amount !== undefined && compare(amount, '0') !== 0;

/** Each figure opens the rows of the history that it was worked out from. */
export function FiguresSection(props: FiguresSectionProps): ReactElement {
  const { figures, withComponents, componentsCost, onOpen, onOpenComponents } = props;
  const { t } = useTranslation('assets');
  const format = useFormat();
  const { meanMinutesBetweenFailures: between, meanMinutesToRepair: toRepair, repairCount: count } = figures;
  const tooLittle = <Text variant="strong">{t('figures.tooLittle')}</Text>;
  const openRepairs = (): void => onOpen({ only: 'repairs' });

  return (
    <Section title={t('figures.title')}>
      <Columns>
        <FigureTile
          label={t(withComponents ? 'figures.costWithComponents' : 'figures.cost')}
          value={format.money(figures.cost)}
          caption={costLines(figures, format).join('\n')}
          onPress={() => onOpen({ status: 'approved' })}
          testID="asset-cost"
        />
        <FigureTile
          label={t('figures.repairs')}
          tone={figures.repeatFailure ? 'amber' : 'green'}
          value={String(figures.recentRepairs)}
          caption={figures.repeatFailure ? t('figures.repeat') : t('figures.repairsInAll', { count })}
          onPress={() => onOpen({ only: 'repairs', from: figures.recentSince })}
          testID="asset-repairs"
        />
      </Columns>
      {(isSomething(figures.pendingCost) || isSomething(componentsCost)) && (
        <Inline>
          {isSomething(figures.pendingCost) && (
            <Chip
              icon="hourglass"
              label={t('figures.pending', { cost: format.money(figures.pendingCost) })}
              onPress={() => onOpen({ status: 'pending_approval' })}
            />
          )}
          {isSomething(componentsCost) && (
            <Chip
              icon="git-branch"
              label={t('figures.componentsCost', { cost: format.money(componentsCost) })}
              onPress={onOpenComponents}
            />
          )}
        </Inline>
      )}
      <DowntimeTile figures={figures} onOpen={onOpen} />
      <Columns>
        <FigureTile
          label={t('figures.betweenFailures')}
          tone="neutral"
          value={
            between === undefined ? tooLittle : <Text variant="heading">{meanTime(between, format)}</Text>
          }
          caption={
            between === undefined
              ? t('figures.betweenFailuresNeeds')
              : t('figures.betweenFailuresHint', { count })
          }
          onPress={openRepairs}
          testID="asset-between-failures"
        />
        <FigureTile
          label={t('figures.toRepair')}
          tone="neutral"
          value={
            toRepair === undefined ? tooLittle : <Text variant="heading">{meanTime(toRepair, format)}</Text>
          }
          caption={t(toRepair === undefined ? 'figures.toRepairNeeds' : 'figures.toRepairHint')}
          onPress={openRepairs}
          testID="asset-to-repair"
        />
      </Columns>
      {figures.parts.length > 0 && (
        <Field label={t('figures.parts')}>
          <Inline>
            {figures.parts.slice(0, partsShown).map(({ partId, name, times }) => (
              <Chip
                key={partId}
                label={t('figures.partUse', { name, count: times })}
                onPress={() => onOpen({ partId })}
              />
            ))}
          </Inline>
        </Field>
      )}
    </Section>
  );
}

import {
  assetLabel,
  isOutstanding,
  isPositive,
  type Meter,
  newestEntryFirst,
  timelineEntry,
  usageLeft,
} from '@millwright/domain';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { Columns } from '@/src/components/columns';
import { EmptyState } from '@/src/components/empty-state';
import { FigureTile } from '@/src/components/figure-tile';
import { Loading } from '@/src/components/loading';
import { Screen } from '@/src/components/screen';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { WarningBanner } from '@/src/components/warning-banner';
import { useFormat } from '@/src/data/use-format';
import { useList, useReady, useRecord } from '@/src/data/use-records';
import { EntryRow } from '@/src/features/assets/timeline/entry-row';
import { JobRow } from '@/src/features/jobs/job-row';
import { hasBeenRead } from './has-been-read';
import { ReadingForm } from './reading-form';
import { ReadingOutcome } from './reading-outcome';

const readingsShown = 10;

export function MeterScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('meters');
  const meter = useRecord('meter', id);
  const ready = useReady('meter');
  if (meter) return <MeterReading key={id} meter={meter} />;
  return (
    <Screen title={t('title')}>
      {ready ? <EmptyState icon="help" title={t('missing')} message={t('missingHint')} /> : <Loading />}
    </Screen>
  );
}

function MeterReading({ meter }: { meter: Meter }): ReactElement {
  const { t } = useTranslation('meters');
  const asset = useRecord('asset', meter.assetId);
  const scroller = useRef<ScrollView>(null);
  const [savedId, setSavedId] = useState<string>();
  const jobs = useList('workOrder', 'parent', meter.assetId).filter(
    (job) => job.meterId === meter.id && job.number && isOutstanding(job),
  );
  const readings = useList('meterReading', 'group', meter.id)
    .map((reading) => timelineEntry('meterReading', reading))
    .sort(newestEntryFirst)
    .slice(0, readingsShown);

  function showOutcome(readingId: string): void {
    setSavedId(readingId);
    scroller.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      title={meter.name}
      subtitle={asset && assetLabel(asset)}
      pinned={<WarningBanner warnings={asset?.warnings ?? []} />}
      scrollRef={scroller}
    >
      <MeterFigures meter={meter} />
      {savedId && <ReadingOutcome readingId={savedId} />}
      {jobs.length > 0 && (
        <Section title={t('jobs')}>
          {jobs.map((job) => (
            <JobRow key={job.id} job={job} onPress={() => router.push(`/job/${job.id}`)} />
          ))}
        </Section>
      )}
      <ReadingForm key={savedId} meter={meter} onSaved={showOutcome} />
      {readings.length > 0 && (
        <Section title={t('readings')}>
          <Box>
            {readings.map((entry, index) => (
              <EntryRow
                key={entry.id}
                entry={entry}
                first={index === 0}
                last={index === readings.length - 1}
                inert
              />
            ))}
          </Box>
        </Section>
      )}
      {asset && (
        <Button
          variant="text"
          label={t('viewAsset', { asset: asset.code })}
          onPress={() => router.push(`/asset/${asset.id}`)}
        />
      )}
    </Screen>
  );
}

function MeterFigures({ meter }: { meter: Meter }): ReactElement {
  const { t } = useTranslation('meters');
  const format = useFormat();
  const { lastValue, lastAt, nextTriggerAt, unit } = meter;
  const left = usageLeft(meter);
  return (
    <Columns>
      <FigureTile
        label={t('last')}
        tone="blue"
        value={
          hasBeenRead(meter) ? (
            format.quantity(lastValue, unit)
          ) : (
            <Text variant="strong">{t('noReadings')}</Text>
          )
        }
        caption={lastAt && format.dateTime(lastAt)}
        testID="meter-last"
      />
      {nextTriggerAt && left && (
        <FigureTile
          label={t('next')}
          value={format.quantity(nextTriggerAt, unit)}
          caption={isPositive(left) ? t('toGo', { left: format.quantity(left, unit) }) : t('due')}
          testID="meter-next"
        />
      )}
    </Columns>
  );
}

import { assetLabel, siteClock, type WorkRequest } from '@millwright/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Inline } from '@/src/components/inline';
import { StatusPill } from '@/src/components/status-pill';
import { Text } from '@/src/components/text';
import { TimelineRow } from '@/src/components/timeline-row';
import { useDelivery } from '@/src/data/use-delivery';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { useRecord } from '@/src/data/use-records';
import { Thumbnail } from '@/src/features/attachments/thumbnail';
import { useHistoryLook } from '@/src/features/histories/use-history-look';
import { jobNumber } from '@/src/features/jobs/job-look';
import { requestPill } from '@/src/features/requests/request-look';
import { DeliveryPill } from '@/src/features/sync/delivery-pill';
import { sizes, spacing } from '@/src/theme/tokens';
import { FixButton } from '../fix-button';
import { dotted } from '@/src/components/dotted';
import { costOfEntry, describeEntry, screenOfEntry } from './describe-entry';
import { isHistory } from './merge-timeline';
import type { Thread } from './timeline-items';

interface EntryRowProps extends Thread {
  first?: boolean;
  last?: boolean;
  /** The asset on screen. Work on any other says whose it is. */
  assetId?: string;
  offerFix?: boolean;
  /** On the screen that the row would open. */
  inert?: boolean;
}

const longestStory = 200;

const clip = (text = ''): string => (text.length > longestStory ? `${text.slice(0, longestStory)}…` : text);

export const EntryRow = memo(function EntryRow(props: EntryRowProps): ReactElement {
  const { entry, first, last, assetId = entry.assetId, offerFix, inert } = props;
  const { t } = useTranslation('assets');
  const format = useFormat();
  const { timeZone } = useMe().site;
  const lookOf = useHistoryLook();
  const history = isHistory(entry) ? entry : undefined;
  const delivery = useDelivery(entry.id);
  const other = useRecord('asset', entry.assetId === assetId ? undefined : entry.assetId);
  const job = useRecord('workOrder', entry.kind === 'request' ? entry.workOrderId : undefined);
  const request: WorkRequest | undefined = useRecord('workRequest', history?.requestId) ?? props.request;

  const { icon, tone, title, story, facts } = describeEntry(entry, format);
  const approved = history?.status === 'approved';
  const pill = entry.kind === 'request' ? requestPill(entry) : history && !approved && lookOf(history).pill;
  const photoKey =
    entry.kind === 'request' ? entry.photoKeys[0] : (history?.thumbnailKey ?? request?.photoKeys[0]);
  const origin = request
    ? t('entry.requested', { who: format.personName(request.createdBy), day: format.day(request.createdAt) })
    : history?.requestId && t('entry.fromRequest');
  const lines = [
    other && assetLabel(other),
    origin,
    clip(story),
    dotted([
      job ? `${facts} → ${jobNumber(job)}` : facts,
      costOfEntry(entry, format),
      approved && t(history.imported ? 'entry.imported' : 'entry.approved'),
    ]),
  ];
  const fix = offerFix && history?.actionTaken ? history : undefined;

  return (
    <TimelineRow
      {...{ icon, tone, title, first, last }}
      subtitle={lines.filter(Boolean).join('\n')}
      when={siteClock(entry.at, timeZone).format('D MMM')}
      onPress={inert ? undefined : () => router.push(screenOfEntry(entry))}
      testID="timeline-entry"
    >
      {pill || delivery || photoKey || fix ? (
        <Inline>
          {photoKey && (
            <Thumbnail storageKey={photoKey} label={t('entry.photo', { title })} size={sizes.target} />
          )}
          {pill && (
            <Box style={styles.pill}>
              <StatusPill {...pill} />
            </Box>
          )}
          {delivery && (
            <Box style={styles.pill}>
              <DeliveryPill recordId={entry.id} />
            </Box>
          )}
          {fix && <FixButton assetId={assetId} historyId={fix.id} />}
        </Inline>
      ) : null}
    </TimelineRow>
  );
});

export function MonthHeading({ month }: { month: string }): ReactElement {
  return (
    <Text variant="label" tone="neutral" role="heading" aria-level={3} style={styles.month}>
      {useFormat().month(month)}
    </Text>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%' },
  month: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});

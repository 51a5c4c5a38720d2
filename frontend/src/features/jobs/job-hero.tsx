import { type Asset, assetLabel, isOutstanding, type WorkOrder } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { dotted } from '@/src/components/dotted';
import { HeroCard } from '@/src/components/hero-card';
import { Inline } from '@/src/components/inline';
import { StatusPill } from '@/src/components/status-pill';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/data/use-format';
import { useMe } from '@/src/data/use-me';
import { submitTap } from '@/src/features/work/submit-tap';
import type { WorkEditor } from '@/src/features/work/work-editor';
import { spacing } from '@/src/theme/tokens';
import { dueWords } from './due-words';
import { jobPill } from './job-look';
import { joinJob } from './use-job-timer';

interface JobHeroProps {
  editor: WorkEditor;
  job: WorkOrder;
  asset?: Asset;
}

export function JobHero({ editor, job, asset }: JobHeroProps): ReactElement {
  const { t } = useTranslation('jobs');
  const format = useFormat();
  const { user } = useMe();
  const due = dueWords(job, format.due(job.dueAt));
  const names = job.assigneeIds.map((id) => format.fullName(id)).join(', ');
  return (
    <Box testID="job-hero">
      <HeroCard
        title={job.description}
        pill={jobPill(job)}
        aside={
          <Inline style={styles.standing}>
            {asset?.status === 'down' && <StatusPill label={t('assetDown')} tone="red" />}
            <Text variant="caption" tone={due.tone}>
              {t('priority', { priority: job.priority })} · {due.words}
            </Text>
          </Inline>
        }
        subtitle={asset && dotted([assetLabel(asset), asset.location])}
        link={{ label: t('relatedWork'), onPress: () => router.push(`/asset/${job.assetId}`) }}
      >
        {isOutstanding(job) && !job.assigneeIds.includes(user.id) && (
          <Inline spread style={styles.crew}>
            <Text variant="caption">{names ? t('assignedTo', { names }) : t('unassigned')}</Text>
            <Button
              variant="outline"
              icon="person-add"
              label={t('join')}
              onPress={() => void submitTap(editor, [joinJob(job.id)], { message: t('joined') })}
            />
          </Inline>
        )}
      </HeroCard>
    </Box>
  );
}

const styles = StyleSheet.create({ standing: { flexShrink: 1 }, crew: { paddingTop: spacing.sm } });

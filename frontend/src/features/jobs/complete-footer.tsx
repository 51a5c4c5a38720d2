import { inPosition, missingTasks } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { Text } from '@/src/components/text';
import { useList } from '@/src/data/use-records';
import { useAnnouncement } from '@/src/hooks/use-announcement';
import { spacing } from '@/src/theme/tokens';

interface CompleteFooterProps {
  jobId: string;
  /** Complete was pressed too soon, so the tasks are named and not only counted. */
  showMissing: boolean;
  onComplete: () => void;
}

const mostNamed = 3;

export function CompleteFooter({ jobId, showMissing, onComplete }: CompleteFooterProps): ReactElement {
  const { t } = useTranslation('jobs');
  const tasks = useList('task', 'parent', jobId);
  const missing = missingTasks(tasks);
  const undone = tasks.filter(({ done }) => !done).length;

  function left(): string {
    if (missing.length > 0) return t('footer.left', { count: missing.length });
    return undone > 0 ? t('footer.optionalLeft', { count: undone }) : t('footer.ready');
  }

  function named(): string {
    const names = inPosition(missing)
      .slice(0, mostNamed)
      .map(({ text }) => text)
      .join('; ');
    const count = missing.length - mostNamed;
    return count > 0
      ? t('footer.missingMore', { tasks: names, count })
      : t('footer.missing', { tasks: names });
  }

  const naming = showMissing && missing.length > 0;
  useAnnouncement(naming ? named() : left());
  return (
    <>
      {naming && (
        <Text variant="label" tone="red" role="alert" aria-live="assertive" numberOfLines={3}>
          {named()}
        </Text>
      )}
      <Box style={styles.bar}>
        <Text
          variant="label"
          tone={missing.length > 0 ? 'amber' : 'neutral'}
          aria-live="polite"
          style={styles.left}
        >
          {left()}
        </Text>
        <Button icon="checkmark-done" label={t('footer.complete')} onPress={onComplete} />
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  left: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
});

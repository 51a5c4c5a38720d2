import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Inline } from '@/src/components/inline';
import { StatusPill } from '@/src/components/status-pill';
import { Text } from '@/src/components/text';
import { showToast } from '@/src/components/toast';
import { describeProblem } from '@/src/data/describe-problem';
import { useAccount } from '@/src/data/use-account';
import { useFormat } from '@/src/data/use-format';
import { canRetry, type PendingChange } from '@/src/sync/pending-change';
import { deliveryTones } from './delivery-pill';
import { describeChange, describePlace } from './describe-change';
import { fixPlanOf } from './fix-plan';
import { completionIn, reopenCompletion } from './sign-again';

interface ChangeCardProps {
  change: PendingChange;
  onFix(change: PendingChange): void;
  onDiscard(change: PendingChange): void;
}

export function ChangeCard({ change, onFix, onDiscard }: ChangeCardProps): ReactElement {
  const { t } = useTranslation('sync');
  const account = useAccount();
  const { engine } = account;
  const format = useFormat();
  const { delivery, lastError, attempts } = change;
  const refused = delivery === 'refused';
  // The screen's own notice says so once, and it is no fault of this change.
  const lacksSignal = lastError?.code === 'unreachable';
  const title = describeChange(change, engine.records, format);
  const place = describePlace(change, engine.records);
  const completion = completionIn(change);
  const awaited =
    delivery === 'held' &&
    engine.pending.find((other) => other.delivery !== 'unsent' && change.dependsOn.includes(other.id));

  async function retry(): Promise<void> {
    const verdict = await engine.retry(change.id);
    if (!verdict.ok) showToast({ message: describeProblem(verdict.refusal), tone: 'red' });
  }

  function review(jobId: string): void {
    reopenCompletion(account, change);
    const needsMore = lastError?.code === 'tasks_missing';
    router.push(needsMore ? `/job/${jobId}` : `/job/${jobId}/confirm`);
  }

  const action = (
    label: string,
    onPress: () => void,
    variant: ButtonProps['variant'] = 'outline',
  ): ReactElement => (
    <Button
      {...{ label, onPress, variant }}
      accessibilityLabel={t('actionOn', { action: label, change: title })}
      style={styles.action}
    />
  );

  return (
    <Card tone={delivery === 'unsent' ? undefined : deliveryTones[delivery]} testID="sync-item">
      <Inline spread>
        <Text variant="strong" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        <StatusPill label={t(`delivery.${delivery}`)} tone={deliveryTones[delivery]} />
      </Inline>
      {place ? <Text variant="caption">{place}</Text> : null}
      <Text variant="caption">{`${format.dateTime(change.at)} · ${t('attempts', { count: attempts })}`}</Text>
      {awaited && (
        <Text tone="amber">
          {t('heldBehind', { change: describeChange(awaited, engine.records, format) })}
        </Text>
      )}
      {lastError && !awaited && !lacksSignal && (
        <Text variant={refused ? 'body' : 'caption'} tone={refused ? 'red' : undefined}>
          {describeProblem(lastError)}
        </Text>
      )}
      {refused && (
        <Inline>
          {canRetry(change) && action(t('retry'), () => void retry())}
          {completion && action(t('review'), () => review(completion.workOrderId))}
          {fixPlanOf(change, engine.records) && action(t('fix'), () => onFix(change))}
          {action(t('discard'), () => onDiscard(change), 'danger')}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, minWidth: 150 },
  action: { flexGrow: 1 },
});

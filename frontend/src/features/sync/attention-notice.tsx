import { router } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/notice';
import { describeProblem } from '@/src/data/describe-problem';
import { useEngine } from '@/src/data/use-engine';
import { useEngineFields } from '@/src/data/use-engine-state';
import { useFormat } from '@/src/data/use-format';
import { about } from '@/src/sync/dependencies';
import type { Engine } from '@/src/sync/engine';
import type { PendingChange } from '@/src/sync/pending-change';
import { describeChange } from './describe-change';
import { StorageNotice } from './storage-notice';

/** The refused changes that are about a record, or that hold one which is. */
function refusalsOver({ pending, status }: Engine, recordId: string | undefined): PendingChange[] {
  if (status.refused === 0) return [];
  const inTheWay = new Set<string>();
  for (const { id, marks, dependsOn } of [...pending].reverse()) {
    const matters = recordId === undefined || inTheWay.has(id) || marks.includes(about(recordId));
    if (matters) for (const one of [id, ...dependsOn]) inTheWay.add(one);
  }
  return pending.filter(({ id, delivery }) => delivery === 'refused' && inTheWay.has(id));
}

/** Says what the server refused, of one record or of all, and leads to where it is mended. */
export function AttentionNotice({ recordId }: { recordId?: string }): ReactElement {
  const { t } = useTranslation('sync');
  const { records } = useEngine();
  const format = useFormat();
  const refusals = useEngineFields(useCallback((engine) => refusalsOver(engine, recordId), [recordId]));
  const [first] = refusals;
  return (
    <>
      <StorageNotice />
      {first?.lastError && (
        <Notice
          tone="error"
          title={t('attention.title', { count: refusals.length })}
          message={t('attention.reason', {
            change: describeChange(first, records, format),
            reason: describeProblem(first.lastError),
          })}
          actions={[{ label: t('attention.open'), onPress: () => router.push('/sync') }]}
        />
      )}
    </>
  );
}

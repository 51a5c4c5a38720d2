import type { RecordOf } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/src/components/empty-state';
import { ErrorState } from '@/src/components/error-state';
import { Loading } from '@/src/components/loading';
import { Screen } from '@/src/components/screen';
import { useReady, useRecord } from '@/src/data/use-records';
import { usePastRecord, type PastEntity, type Whereabouts } from './use-past-record';

export interface RecordLink extends Partial<Whereabouts> {
  id: string;
}

interface RecordLoaderProps<E extends PastEntity> extends RecordLink {
  entity: E;
  title: string;
  children: (record: RecordOf<E>) => ReactElement;
}

/** Draws a request or inspection from the device, or else from its asset's timeline. */
export function RecordLoader<E extends PastEntity>(props: RecordLoaderProps<E>): ReactElement {
  const { entity, id, assetId, at, title, children } = props;
  const record = useRecord(entity, id);
  const ready = useReady(entity);
  if (record) return children(record);
  if (assetId && at) return <PastLoader {...props} assetId={assetId} at={at} />;
  return <Screen title={title}>{ready ? <NotFound /> : <Loading />}</Screen>;
}

function PastLoader<E extends PastEntity>(props: RecordLoaderProps<E> & Whereabouts): ReactElement {
  const { record, loading, error, retry } = usePastRecord(props.entity, props.id, props);
  if (record) return props.children(record);
  return (
    <Screen title={props.title}>
      {error ? <ErrorState message={error} onRetry={retry} /> : loading ? <Loading /> : <NotFound />}
    </Screen>
  );
}

function NotFound(): ReactElement {
  const { t } = useTranslation('assets');
  return <EmptyState icon="help" title={t('record.notFound')} message={t('record.notFoundHint')} />;
}

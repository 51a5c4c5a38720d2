import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/components/icon-button';
import { Row } from '@/src/components/row';
import { useSingleRun } from '@/src/hooks/use-single-run';
import { described, type AttachedFile } from './attached-file';
import { useFileStore } from './use-file-store';
import { useLocalCopy } from './use-local-copy';

interface DocumentRowProps {
  file: AttachedFile;
  onRemove?(): void;
}

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

export function DocumentRow({ file, onRemove }: DocumentRowProps): ReactElement {
  const { t } = useTranslation('attachments');
  const store = useFileStore();
  const localCopy = useLocalCopy();
  const { run, busy, error } = useSingleRun();
  const [unreachable, setUnreachable] = useState(false);
  const { name } = described(file);

  async function open(): Promise<void> {
    const uri = await localCopy(file).catch(() => undefined);
    setUnreachable(!uri);
    if (uri) await store.open(described(file));
  }

  function size(bytes: number): string {
    return bytes < MEGABYTE
      ? t('kilobytes', { size: Math.ceil(bytes / KILOBYTE) })
      : t('megabytes', { size: (bytes / MEGABYTE).toFixed(1) });
  }

  const problem = error ?? (unreachable ? t('downloadFailed') : undefined);
  return (
    <Row
      icon="document-text"
      tone="blue"
      title={name}
      subtitle={file.sizeBytes === undefined ? undefined : size(file.sizeBytes)}
      note={busy ? t('opening') : problem}
      noteTone={busy ? 'neutral' : 'red'}
      chevron={!onRemove}
      onPress={() => run(open)}
      trailing={
        onRemove && <IconButton plain icon="trash-outline" label={t('remove', { name })} onPress={onRemove} />
      }
    />
  );
}

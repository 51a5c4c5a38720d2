import { limits } from '@millwright/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Columns } from '@/src/components/columns';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import type { PickedFile, StoredFile } from '@/src/device/file-types';
import { chooseDocuments } from '@/src/device/pickers';
import { useSingleRun } from '@/src/hooks/use-single-run';
import { spacing } from '@/src/theme/tokens';
import { keepPicked, type Picked, type RefusedFile } from './keep-picked';
import { whilePreparingFiles } from './preparing-files';
import { SourceButton } from './source-button';
import { TakePhotoButton } from './take-photo-button';
import { useFileStore } from './use-file-store';
import { usePhotoChooser } from './use-photo-chooser';

interface AddAttachmentsProps {
  /** Names this place, such as `job:<id>`, so that photos find their way back after Android closed the app. */
  target: string;
  /** The files are on the device by now, under their storage keys. */
  onAdd(files: StoredFile[]): unknown;
  remaining?: number;
  photosOnly?: boolean;
}

const maxMegabytes = limits.attachmentBytes / 2 ** 20;

export function AddAttachments({
  target,
  onAdd,
  remaining,
  photosOnly = false,
}: AddAttachmentsProps): ReactElement {
  const { t } = useTranslation('attachments');
  const store = useFileStore();
  const { run, busy, error } = useSingleRun();
  const [refused, setRefused] = useState<RefusedFile[]>([]);

  // The form may change while photos are being prepared.
  const latestOnAdd = useRef(onAdd);
  useEffect(() => {
    latestOnAdd.current = onAdd;
  });

  function add(kind: Picked['kind'], pick: () => Promise<PickedFile[]>): void {
    run(async () => {
      setRefused([]);
      const files = await pick();
      await whilePreparingFiles(async () => {
        const outcome = await keepPicked(store, { kind, files }, remaining);
        setRefused(outcome.refused);
        if (outcome.kept.length > 0) await latestOnAdd.current(outcome.kept);
      });
    });
  }

  const addPhotos = (pick: () => Promise<PickedFile[]>): void => add('photos', pick);
  const choosePhotos = usePhotoChooser(target, addPhotos);
  const full = remaining !== undefined && remaining <= 0;
  const disabled = busy || full;

  return (
    <Box style={styles.column}>
      <Columns minWidth={80}>
        <TakePhotoButton disabled={disabled} onTake={addPhotos} />
        <SourceButton
          icon="images"
          label={t('choosePhotos')}
          disabled={disabled}
          onPress={() => addPhotos(() => choosePhotos(remaining))}
        />
        {!photosOnly && (
          <SourceButton
            icon="document-attach"
            label={t('addDocument')}
            disabled={disabled}
            onPress={() => add('documents', chooseDocuments)}
          />
        )}
      </Columns>
      {disabled && (
        <Text variant="caption" role="status">
          {t(full ? 'full' : 'adding')}
        </Text>
      )}
      {error ? <Notice tone="error" message={error} /> : null}
      {refused.length > 0 && (
        <Notice
          tone="error"
          message={refused
            .map(({ name, reason }) => t(`refused.${reason}`, { name, maxMegabytes }))
            .join('\n')}
        />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
});

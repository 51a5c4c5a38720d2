import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { spacing } from '@/src/theme/tokens';
import { isPhoto, type AttachedFile } from './attached-file';
import { DocumentRow } from './document-row';
import { PhotoViewer } from './photo-viewer';
import { Thumbnail } from './thumbnail';

interface AttachmentListProps<File> {
  files: readonly File[];
  onRemove?(file: File): void;
  /** Narrows `onRemove` to some of the files, such as one's own. */
  canRemove?(file: File): boolean;
}

export function AttachmentList<File extends AttachedFile>({
  files,
  onRemove,
  canRemove = () => true,
}: AttachmentListProps<File>): ReactElement | null {
  const { t } = useTranslation(['attachments', 'common']);
  const [viewing, setViewing] = useState<number>();
  if (files.length === 0) return null;

  const photos = files.filter(isPhoto);
  const documents = files.filter((file) => !isPhoto(file));
  const removerOf = (file: File): (() => void) | undefined =>
    onRemove && canRemove(file) ? () => onRemove(file) : undefined;

  return (
    <Box style={styles.column}>
      {photos.length > 0 && (
        <Box style={styles.grid}>
          {photos.map((photo, index) => {
            const name = t('photo', { number: index + 1 });
            const remove = removerOf(photo);
            return (
              <Box key={photo.storageKey}>
                <Thumbnail storageKey={photo.storageKey} label={name} onPress={() => setViewing(index)} />
                {remove && (
                  <Button
                    variant="text"
                    label={t('common:remove')}
                    accessibilityLabel={t('remove', { name })}
                    onPress={remove}
                  />
                )}
              </Box>
            );
          })}
        </Box>
      )}
      {documents.map((document) => (
        <DocumentRow key={document.storageKey} file={document} onRemove={removerOf(document)} />
      ))}
      {viewing !== undefined && (
        <PhotoViewer photos={photos} index={viewing} onClose={() => setViewing(undefined)} />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

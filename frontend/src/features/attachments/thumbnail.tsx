import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Icon } from '@/src/components/icon';
import { Touchable } from '@/src/components/touchable';
import { colors, radii } from '@/src/theme/tokens';
import { usePhoto } from './use-photo';

interface ThumbnailProps {
  storageKey: string;
  label: string;
  size?: number;
  onPress?(): void;
}

export function Thumbnail({ storageKey, label, size = 96, onPress }: ThumbnailProps): ReactElement {
  const { t } = useTranslation('attachments');
  const { uri, failed } = usePhoto(storageKey);
  const name = failed ? t('notLoaded', { label }) : label;
  const style = [styles.tile, { width: size, height: size }];
  const picture = uri ? (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
      testID="attachment-photo"
    />
  ) : (
    <Icon name={failed ? 'cloud-offline-outline' : 'image-outline'} size={28} color={colors.muted} />
  );

  return onPress ? (
    <Touchable aria-label={name} onPress={onPress} style={style}>
      {picture}
    </Touchable>
  ) : (
    <Box accessible role="img" aria-label={name} style={style}>
      {picture}
    </Box>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
});

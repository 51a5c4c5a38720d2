import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/src/components/box';
import { IconButton } from '@/src/components/icon-button';
import { Text } from '@/src/components/text';
import { colors, spacing } from '@/src/theme/tokens';

interface FullScreenProps {
  title: string;
  onClose(): void;
  /** Along the bottom, in reach of a thumb. */
  controls?: ReactNode;
  children: ReactNode;
}

/** Gives a picture the whole display. */
export function FullScreen({ title, onClose, controls, children }: FullScreenProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Box
        style={[
          styles.page,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <Box style={styles.bar}>
          <Text variant="heading" role="heading" aria-level={2} style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </Box>
        <Box style={[styles.fill, styles.picture]}>{children}</Box>
        <Box style={[styles.bar, styles.controls]}>{controls}</Box>
      </Box>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  controls: { justifyContent: 'center' },
  fill: { flex: 1 },
  picture: { justifyContent: 'center' },
});

import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCompact } from '@/src/hooks/use-is-compact';
import { colors, fontCeilings, spacing } from '@/src/theme/tokens';
import { Box } from './box';
import { IconButton } from './icon-button';
import { SheetPanel } from './sheet-panel';
import { Text } from './text';
import { TextCeiling } from './text-ceiling';
import { hideToast, ToastSlot } from './toast';

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  children?: ReactNode;
  footer?: ReactNode;
  /** Turned off, the sheet is tall and its content does its own scrolling. */
  scroll?: boolean;
}

export function Sheet(props: SheetProps): ReactElement | null {
  return props.open ? <OpenSheet {...props} /> : null;
}

/** The Modal traps focus, hides the screen from screen readers, and turns Escape and Android's back into `onClose`. */
function OpenSheet({ onClose, title, children, footer, scroll = true }: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const barCeiling = useIsCompact() ? fontCeilings.compactBar : fontCeilings.bar;
  // An Undo left over from the screen would seem to belong to the sheet.
  useEffect(hideToast, []);
  // A Modal would stay on top of whichever screen comes next.
  if (!useIsFocused()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: top + spacing.xxl }]}>
        <SheetPanel tall={!scroll} onClose={onClose}>
          <TextCeiling value={barCeiling}>
            <Box style={styles.header}>
              <Text variant="heading" role="heading" aria-level={2} numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton plain icon="close" label={t('close')} onPress={onClose} />
            </Box>
            <TextCeiling value={fontCeilings.content}>
              {scroll ? (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={[styles.content, styles.scrolled]}
                >
                  {children}
                </ScrollView>
              ) : (
                <Box style={[styles.content, styles.fill]}>{children}</Box>
              )}
            </TextCeiling>
            <ToastSlot />
            {footer ? <Box style={styles.footer}>{footer}</Box> : null}
          </TextCeiling>
          <Box style={{ height: bottom }} />
        </SheetPanel>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { flex: 1, minWidth: 0 },
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  scrolled: { paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});

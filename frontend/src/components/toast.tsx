import { useFocusEffect } from 'expo-router';
import { useCallback, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { colors, radii, sizes, spacing, tones, type Tone } from '@/src/theme/tokens';
import { Box } from './box';
import { Button } from './button';
import { IconButton } from './icon-button';
import { Text } from './text';

export interface Toast {
  message: string;
  tone?: Tone;
  onUndo?: () => void;
}

const readingMs = 5_000;
const undoMs = 10_000;

const useToasts = create<{ toast?: Toast; slots: readonly string[] }>(() => ({ slots: [] }));
let expiry: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(expiry);
  useToasts.setState({ toast: undefined });
}

export function showToast(toast: Toast): void {
  clearTimeout(expiry);
  expiry = setTimeout(hideToast, toast.onUndo ? undoMs : readingMs);
  useToasts.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}

/** A place for the toast in a screen's or sheet's own layout. The last one to come into view shows it. */
export function ToastSlot(): ReactElement | null {
  const { t } = useTranslation();
  const id = useId();
  const toast = useToasts((state) => (state.slots.at(-1) === id ? state.toast : undefined));
  useFocusEffect(
    useCallback(() => {
      useToasts.setState(({ slots }) => ({ slots: [...slots, id] }));
      return () => useToasts.setState(({ slots }) => ({ slots: slots.filter((slot) => slot !== id) }));
    }, [id]),
  );
  if (!toast) return null;

  const { message, tone = 'green', onUndo } = toast;
  const undo = (): void => {
    hideToast();
    onUndo?.();
  };
  return (
    <Box role="status" style={[styles.toast, { borderColor: tones[tone].edge }]}>
      <Text variant="label" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
      {onUndo && <Button variant="text" label={t('undo')} onPress={undo} />}
      <IconButton plain icon="close" label={t('dismiss')} onPress={hideToast} />
    </Box>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    backgroundColor: colors.raised,
  },
  message: { flex: 1, minWidth: 0, marginVertical: spacing.sm },
});

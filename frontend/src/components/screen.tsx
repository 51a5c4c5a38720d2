import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMarkScreenShown } from '@/src/hooks/first-screen';
import { useIsCompact } from '@/src/hooks/use-is-compact';
import { colors, fontCeilings, sizes, spacing } from '@/src/theme/tokens';
import { Box } from './box';
import { PageTitle } from './page-title';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useInDetailPane } from './split-view';
import { TextCeiling } from './text-ceiling';
import { ToastSlot } from './toast';

export interface ScreenProps extends ScreenHeaderProps {
  /** Takes the place of the title bar. */
  header?: ReactNode;
  /** Stays under the header while the content scrolls. */
  pinned?: ReactNode;
  footer?: ReactNode;
  /** Turned off, the content fills the screen and does its own scrolling. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
  testID?: string;
}

/** The frame of every screen. The shell around it keeps the bottom and the sides clear of the device's edges. */
export function Screen({
  header,
  pinned,
  footer,
  scroll = true,
  scrollRef,
  children,
  testID,
  ...bar
}: ScreenProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const compact = useIsCompact();
  const barCeiling = compact ? fontCeilings.compactBar : fontCeilings.bar;
  const inPane = useInDetailPane();
  useMarkScreenShown();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: top }]} testID={testID}>
      {!inPane && <PageTitle title={bar.title} />}
      <TextCeiling value={barCeiling}>
        <Box style={[styles.column, styles.top, compact && styles.tight]}>
          {header === undefined ? <ScreenHeader {...bar} compact={compact} /> : header}
          {pinned}
        </Box>
      </TextCeiling>
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          testID="screen-content"
          // A keyboard can then scroll a page that has no control in it.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <Box testID="screen-content" style={[styles.fill, styles.column, styles.stack]}>
          {children}
        </Box>
      )}
      <TextCeiling value={barCeiling}>
        <Box style={styles.centred}>
          <ToastSlot />
        </Box>
        {footer ? (
          <Box style={styles.footer}>
            <Box style={[styles.column, styles.footerContent, compact && styles.tight]}>{footer}</Box>
          </Box>
        ) : null}
      </TextCeiling>
    </KeyboardAvoidingView>
  );
}

const centred = { width: '100%', maxWidth: sizes.content, alignSelf: 'center' } as const;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred,
  column: { ...centred, paddingHorizontal: spacing.lg },
  top: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
  stack: { gap: spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: 2, paddingBottom: spacing.xl },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.bar },
  footerContent: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  tight: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.xs },
});

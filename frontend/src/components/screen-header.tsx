import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { goBack } from '@/src/hooks/go-back';
import { sizes, spacing } from '@/src/theme/tokens';
import { Box } from './box';
import { IconButton } from './icon-button';
import { useInDetailPane } from './split-view';
import { Text } from './text';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  action?: ReactNode;
  /** Without a back button the title is set large, as on a tab. */
  back?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  action,
  back = true,
  compact,
}: ScreenHeaderProps & { compact: boolean }): ReactElement {
  const { t } = useTranslation();
  const inPane = useInDetailPane();
  return (
    <Box style={[styles.header, compact && styles.tight]}>
      {back && !inPane && <IconButton icon="chevron-back" label={t('back')} onPress={goBack} />}
      <Box style={styles.words}>
        {title ? (
          <Text
            variant={back ? 'heading' : 'title'}
            role="heading"
            aria-level={inPane ? 2 : 1}
            numberOfLines={compact ? 2 : 3}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" numberOfLines={compact ? 1 : 2}>
            {subtitle}
          </Text>
        ) : null}
      </Box>
      {action}
    </Box>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tight: { gap: spacing.sm },
  words: { flex: 1 },
});

import type { Role } from '@millwright/domain';
import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { useIsCompact } from '@/src/hooks/use-is-compact';
import { colors, radii, sizes, spacing } from '@/src/theme/tokens';
import { type ModuleItemProps, ModuleLink } from './module-link';
import { dockModules, moduleOfRoute } from './modules';
import { usePlace } from './use-place';

/** Signing in and the two steps that complete a job take the whole screen. */
const fullScreenRoutes = ['sign-in', 'job/[id]/confirm', 'job/[id]/review'];

export function Dock({ role }: { role: Role }): ReactElement | null {
  const { t } = useTranslation('shell');
  const { route, open } = usePlace();
  const modules = useMemo(() => dockModules(role), [role]);
  if (fullScreenRoutes.includes(route)) return null;

  const current = moduleOfRoute(route)?.key;
  return (
    <Box role="navigation" aria-label={t('mainNavigation')} style={styles.dock}>
      {modules.map((module) => (
        <DockItem key={module.key} module={module} active={module.key === current} onOpen={open} />
      ))}
    </Box>
  );
}

const DockItem = memo(function DockItem({ module, active, onOpen }: ModuleItemProps): ReactElement {
  const { t } = useTranslation('shell');
  const compact = useIsCompact();
  const label = t(`modules.${module.key}.short`);
  return (
    <ModuleLink {...{ module, label, active, onOpen }} style={[styles.item, compact && styles.tight]}>
      {module.key === 'scan' ? (
        <Box style={[styles.glyph, styles.scan]}>
          <Icon name="scan" color={colors.onAccent} />
        </Box>
      ) : (
        <Box style={styles.glyph}>
          <Icon
            name={active ? module.icon : `${module.icon}-outline`}
            size={22}
            color={active ? colors.green : colors.muted}
          />
        </Box>
      )}
      <Text
        tone={active ? 'green' : 'neutral'}
        numberOfLines={1}
        maxFontSizeMultiplier={compact ? 1 : 1.15}
        style={styles.label}
      >
        {label}
      </Text>
    </ModuleLink>
  );
});

const styles = StyleSheet.create({
  dock: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border },
  item: {
    flex: 1,
    minHeight: sizes.primary,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: spacing.sm,
  },
  tight: { minHeight: sizes.target, gap: 0, paddingTop: 2, paddingBottom: 2 },
  glyph: { width: sizes.target, height: 30, alignItems: 'center', justifyContent: 'center' },
  scan: { borderRadius: radii.pill, backgroundColor: colors.green },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
});

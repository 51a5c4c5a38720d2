import type { Role } from '@millwright/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/src/components/box';
import { Icon } from '@/src/components/icon';
import { IconButton } from '@/src/components/icon-button';
import { Text } from '@/src/components/text';
import { colors, radii, sizes, spacing, tones } from '@/src/theme/tokens';
import { Brand } from './brand';
import { ModuleLink } from './module-link';
import { moduleOfRoute, sidebarModules } from './modules';
import { usePlace } from './use-place';

export function Sidebar({ role }: { role: Role }): ReactElement | null {
  const { t } = useTranslation('shell');
  const { top } = useSafeAreaInsets();
  const { route, open } = usePlace();
  const [collapsed, setCollapsed] = useState(false);
  if (route === 'sign-in') return null;

  const current = moduleOfRoute(route)?.key;
  return (
    <Box
      role="navigation"
      aria-label={t('mainNavigation')}
      style={[styles.sidebar, { paddingTop: top, width: collapsed ? sizes.sidebarCollapsed : sizes.sidebar }]}
    >
      <Box style={styles.brand}>
        <Brand dotOnly={collapsed} />
      </Box>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.items}>
        {sidebarModules(role).map((module) => {
          const active = module.key === current;
          const label = t(`modules.${module.key}.short`);
          return (
            <ModuleLink
              key={module.key}
              {...{ module, label, active }}
              onOpen={open}
              style={[styles.item, active && styles.active]}
            >
              <Icon
                name={active ? module.icon : `${module.icon}-outline`}
                size={22}
                color={active ? colors.green : colors.muted}
              />
              {!collapsed && (
                <Text
                  variant="strong"
                  tone={active ? 'green' : 'neutral'}
                  maxFontSizeMultiplier={1.5}
                  style={styles.label}
                >
                  {label}
                </Text>
              )}
            </ModuleLink>
          );
        })}
      </ScrollView>
      <Box style={styles.toggle}>
        <IconButton
          plain
          icon={collapsed ? 'chevron-forward' : 'chevron-back'}
          label={t(collapsed ? 'expandSidebar' : 'collapseSidebar')}
          onPress={() => setCollapsed(!collapsed)}
        />
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  sidebar: { boxSizing: 'content-box', borderRightWidth: 1, borderRightColor: colors.border },
  brand: { height: 72, justifyContent: 'center', paddingLeft: 26 },
  items: { gap: 2, paddingHorizontal: spacing.sm },
  item: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 13,
    borderRadius: radii.md,
  },
  active: { backgroundColor: tones.green.tint },
  label: { flex: 1, fontSize: 15 },
  toggle: { padding: spacing.sm },
});

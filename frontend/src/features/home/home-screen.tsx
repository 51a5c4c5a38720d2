import { can, siteClock } from '@millwright/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { Inline } from '@/src/components/inline';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useMe } from '@/src/data/use-me';
import { Brand } from '@/src/features/shell/brand';
import { ModuleRows } from '@/src/features/shell/module-rows';
import { menuModules } from '@/src/features/shell/modules';
import { AttentionNotice } from '@/src/features/sync/attention-notice';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useNow } from '@/src/hooks/use-now';
import { CountTiles } from './count-tiles';
import { SyncPill } from './sync-pill';
import { WaitingForDecision } from './waiting-for-decision';
import { WorkingNow } from './working-now';

/** These have a tile of their own above the list. */
const tiled = ['work', 'approvals', 'sync'];

function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation(['home', 'shell', 'common']);
  const { user, site } = useMe();
  const wide = useIsWide();
  const now = useNow();

  const greeting = (
    <Box style={styles.greeting}>
      <Text variant="title" role="heading">
        {t(`greeting.${partOfDay(siteClock(now, site.timeZone).hour())}`)}
      </Text>
      <Text variant="caption">{[user.name, t(`common:role.${user.role}`), site.name].join(' · ')}</Text>
    </Box>
  );

  return (
    <Screen
      title={t('shell:modules.home.title')}
      header={
        <Inline spread>
          {wide ? greeting : <Brand />}
          <SyncPill />
        </Inline>
      }
    >
      {!wide && greeting}
      <AttentionNotice />
      <CountTiles now={now} />
      <Button icon="scan" label={t('scan')} onPress={() => router.navigate('/scan')} />
      <WorkingNow />
      {can(user.role, 'supervise') && <WaitingForDecision />}
      <ModuleRows modules={menuModules(user.role).filter(({ key }) => !tiled.includes(key))} />
    </Screen>
  );
}

const styles = StyleSheet.create({ greeting: { flexShrink: 1 } });

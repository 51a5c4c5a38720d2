import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { ground } from '@/src/theme/ground';
import { screenLayout } from './screen-gate';

const screenOptions = { headerShown: false, freezeOnBlur: true, sceneStyle: ground };

/** The dock stays on detail screens too, so the root draws it and these tabs have no bar of their own. */
const noTabBar = (): null => null;

export function TabScreens(): ReactElement {
  return (
    <Tabs
      backBehavior="history"
      tabBar={noTabBar}
      screenOptions={screenOptions}
      screenLayout={screenLayout}
    />
  );
}

import { Stack, SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/src/components/box';
import { useSession } from '@/src/data/session';
import { useMe } from '@/src/data/use-me';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { ground } from '@/src/theme/ground';
import { colors } from '@/src/theme/tokens';
import { AccountServices } from './account-services';
import { Dock } from './dock';
import { screenLayout } from './screen-gate';
import { Sidebar } from './sidebar';

const screenOptions = { headerShown: false, freezeOnBlur: true, contentStyle: ground };

/** The stack of screens with the dock or sidebar beside it. The stack stays mounted as people sign in and out. */
export function AppFrame(): ReactElement {
  const wide = useIsWide();
  const { bottom, left, right } = useSafeAreaInsets();
  const status = useSession((session) => session.status);
  const signedIn = status === 'signedIn';

  useEffect(() => {
    if (status !== 'starting') void SplashScreen.hideAsync();
  }, [status]);

  return (
    <Box
      style={[
        styles.frame,
        wide && styles.beside,
        { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
      ]}
    >
      <StatusBar style="light" />
      {signedIn && wide && <Navigation as={Sidebar} />}
      <Box role="main" style={styles.screens}>
        <Stack screenOptions={screenOptions} screenLayout={screenLayout} />
      </Box>
      {signedIn && !wide && <Navigation as={Dock} />}
      {signedIn && <AccountServices />}
    </Box>
  );
}

function Navigation({ as: Bar }: { as: typeof Dock }): ReactElement {
  return <Bar role={useMe().user.role} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.bar },
  beside: { flexDirection: 'row' },
  screens: { flex: 1 },
});

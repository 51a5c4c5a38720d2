import { reloadAppAsync } from 'expo';
import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { crashReports } from '@/src/device/crash-reports';
import { ground } from '@/src/theme/ground';
import { ThemeProvider } from '@/src/theme/theme-provider';
import { DeadEnd } from './dead-end';

/** The queue and the drafts live outside React, so a screen that throws takes neither with it. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['shell', 'common']);
  useEffect(() => {
    crashReports.reportError(error);
    void SplashScreen.hideAsync();
  }, [error]);

  // The root layout may be what failed, so this brings its own theme.
  return (
    <ThemeProvider>
      <Box style={[styles.fill, ground]}>
        <DeadEnd icon="alert" tone="red" title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('common:retry')} onPress={() => void retry()} />
          <Button variant="text" label={t('crash.restart')} onPress={() => void reloadAppAsync()} />
        </DeadEnd>
      </Box>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

import '@/src/i18n';
import { SplashScreen } from 'expo-router';
import type { ReactElement } from 'react';
import { useIconFont } from '@/src/components/icon-font';
import { startSession } from '@/src/data/session-actions';
import { crashReports } from '@/src/device/crash-reports';
import { AppFrame } from '@/src/features/shell/app-frame';
import { CrashScreen } from '@/src/features/shell/crash-screen';
import { ThemeProvider } from '@/src/theme/theme-provider';

void SplashScreen.preventAutoHideAsync();
crashReports.start();
void startSession();

export const ErrorBoundary = CrashScreen;

// A screen that throws is replaced by itself, which leaves the dock and the other screens working.
export const unstable_settings = { screenErrorBoundary: CrashScreen };

export default function RootLayout(): ReactElement | null {
  if (!useIconFont()) return null;
  return (
    <ThemeProvider>
      <AppFrame />
    </ThemeProvider>
  );
}

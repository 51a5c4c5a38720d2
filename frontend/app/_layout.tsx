import '@/src/i18n';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ground } from '@/src/theme/ground';
import { ThemeProvider } from '@/src/theme/theme-provider';

export default function RootLayout(): ReactElement {
  return (
    <ThemeProvider>
      <Stack screenOptions={{ headerShown: false, contentStyle: ground }} />
    </ThemeProvider>
  );
}

import { DarkTheme, ThemeProvider as NavigatorThemeProvider, type Theme } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { MD3DarkTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { colors, radii } from './tokens';

const paperTheme = {
  ...MD3DarkTheme,
  roundness: radii.md,
  // The system's own typeface, in place of Material's Roboto.
  fonts: { ...MD3DarkTheme.fonts, default: {} },
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.green,
    onPrimary: colors.onAccent,
    background: colors.ground,
    surface: colors.raised,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.red,
  },
};

const navigatorTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.green,
    background: colors.ground,
    card: colors.raised,
    text: colors.text,
    border: colors.border,
    notification: colors.amber,
  },
};

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <PaperThemeProvider theme={paperTheme}>
      <NavigatorThemeProvider value={navigatorTheme}>{children}</NavigatorThemeProvider>
    </PaperThemeProvider>
  );
}

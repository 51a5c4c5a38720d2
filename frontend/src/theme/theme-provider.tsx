import { DarkTheme, ThemeProvider as NavigatorThemeProvider, type Theme } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { DefaultTheme, ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { colors, radii } from './tokens';

// Paper's Babel plugin cannot import its dark theme without the whole library, so this starts from the default.
const paperTheme = {
  ...DefaultTheme,
  dark: true,
  roundness: radii.md,
  // The system's own typeface, in place of Material's Roboto.
  fonts: { ...DefaultTheme.fonts, default: {} },
  colors: {
    ...DefaultTheme.colors,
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

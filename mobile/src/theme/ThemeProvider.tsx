import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  DefaultTheme,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { applyAppearance } from './appearance';
import type { AppearanceChoice } from './palettes';
import { ThemeContext, THEMES, type Theme } from './theme';

// Paper's Babel plugin cannot resolve `MD3DarkTheme`: importing it would bundle the whole library.
function buildPaperTheme({ scheme, colors }: Theme): MD3Theme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: colors.link,
      surfaceVariant: colors.sunken,
      outlineVariant: colors.border,
    },
  };
}

export function ThemeProvider({
  appearance,
  children,
}: {
  appearance: AppearanceChoice;
  children: ReactNode;
}): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);

  useEffect(() => applyAppearance(appearance), [appearance]);
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

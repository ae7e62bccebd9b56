import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { getHue, type Hue, type HueName } from './hues';
import { COLORS, TONES, type Colors, type ColorScheme, type Tone, type ToneName } from './palettes';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  tones: Record<ToneName, Tone>;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: COLORS.light, tones: TONES.light },
  dark: { scheme: 'dark', colors: COLORS.dark, tones: TONES.dark },
};

export const ThemeContext = createContext(THEMES.light);
export const HueContext = createContext<HueName>('brand');

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** The hue called `name`, by default that of the current screen. */
export function useHue(name?: HueName): Hue {
  const screenHueName = useContext(HueContext);
  return getHue(name ?? screenHueName, useTheme().scheme);
}

/** A status tone, else the given hue, else the screen's hue. */
export interface TintProps {
  tone?: ToneName;
  hue?: HueName;
}

export function useTint({ tone, hue }: TintProps): Tone {
  const { tones } = useTheme();
  const resolvedHue = useHue(hue);
  return tone ? tones[tone] : resolvedHue;
}

/** Returns a hook for a style sheet that is built once for each color scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}

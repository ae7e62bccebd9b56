import type { ColorScheme, Tone } from './palettes';

export type Gradient = readonly [string, string, ...string[]];

interface HueDefinition {
  gradient: Gradient;
  well: string;
  /** Defaults to the gradient's first color. */
  lightIcon?: string;
  darkIcon: string;
  /** Defaults to a faint `darkIcon`. */
  darkWell?: string;
}

const HUES = {
  brand: { gradient: ['#4f46e5', '#764ba2'], well: '#eef2ff', darkIcon: '#a5b4fc' },
  clocks: { gradient: ['#2563eb', '#1e40af'], well: '#eff6ff', darkIcon: '#93c5fd' },
  team: { gradient: ['#0f766e', '#115e59'], well: '#f0fdfa', darkIcon: '#5eead4' },
  requests: { gradient: ['#7c3aed', '#6d28d9'], well: '#f5f3ff', darkIcon: '#c4b5fd' },
  schedule: { gradient: ['#047857', '#065f46'], well: '#ecfdf5', darkIcon: '#6ee7b7' },
  inconsistencies: { gradient: ['#b45309', '#92400e'], well: '#fffbeb', darkIcon: '#fcd34d' },
  reports: { gradient: ['#0e7490', '#155e75'], well: '#ecfeff', darkIcon: '#67e8f9' },
  projects: { gradient: ['#be185d', '#9d174d'], well: '#fdf2f8', darkIcon: '#f9a8d4' },
  documents: { gradient: ['#c2410c', '#9a3412'], well: '#fff7ed', darkIcon: '#fdba74' },
  profile: { gradient: ['#4f46e5', '#4338ca'], well: '#eef2ff', darkIcon: '#a5b4fc' },
  alerts: { gradient: ['#1e3a8a', '#1e3a8a'], well: '#eff6ff', darkIcon: '#93c5fd' },
  positive: { gradient: ['#15803d', '#166534'], well: '#f0fdf4', darkIcon: '#86efac' },
  negative: {
    gradient: ['#dc2626', '#b91c1c'],
    well: '#fee2e2',
    lightIcon: '#b91c1c',
    darkIcon: '#fca5a5',
    darkWell: '#5f1f26',
  },
} as const;

export type HueName = keyof typeof HUES;

/** `fill` is the hue's well, and `text` is readable on it, on a card and on the page. */
export interface Hue extends Tone {
  gradient: Gradient;
}

export const SIGN_IN_GRADIENT: Gradient = [...HUES.brand.gradient, '#f093fb'];

/** 12% opacity, as a hexadecimal alpha channel. */
const DARK_WELL_ALPHA = '1f';

export function getHue(name: HueName, scheme: ColorScheme): Hue {
  const { gradient, well, darkIcon, darkWell, lightIcon = gradient[0] }: HueDefinition = HUES[name];
  return scheme === 'light'
    ? { gradient, fill: well, text: lightIcon }
    : { gradient, fill: darkWell ?? darkIcon + DARK_WELL_ALPHA, text: darkIcon };
}

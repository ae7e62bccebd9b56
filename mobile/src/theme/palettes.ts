export type ColorScheme = 'light' | 'dark';
export type AppearanceChoice = ColorScheme | 'system';

export type ToneName = 'success' | 'warning' | 'danger' | 'info' | 'neutral';
export interface Tone {
  fill: string;
  text: string;
}

/** For content on a gradient, a photo or the camera, which look the same in both schemes. */
export const fixedColors = {
  onGradient: '#ffffff',
  gradientCircle: 'rgba(255, 255, 255, 0.08)',
  gradientControl: 'rgba(255, 255, 255, 0.16)',
  gradientBorder: 'rgba(255, 255, 255, 0.24)',
  gradientStrip: 'rgba(0, 0, 0, 0.15)',
  scrim: 'rgba(2, 6, 23, 0.6)',
  media: '#000000',
  badge: '#dc2626',
};

const lightColors = {
  page: '#f8fafc',
  card: '#ffffff',
  sunken: '#f1f5f9',
  border: '#e2e8f0',
  cardBorder: '#eef2f7',
  inputBorder: '#8492a6',
  strong: '#1e293b',
  label: '#334155',
  muted: '#64748b',
  /** Replaces `muted` on a sunken or tinted fill, where that has too little contrast. */
  mutedOnFill: '#475569',
  link: '#2563eb',
  error: '#dc2626',
  ...fixedColors,
};
export type Colors = typeof lightColors;

export const COLORS: Record<ColorScheme, Colors> = {
  light: lightColors,
  dark: {
    page: '#0f172a',
    card: '#1e293b',
    sunken: '#334155',
    border: '#374151',
    cardBorder: '#374151',
    inputBorder: '#8492a6',
    strong: '#f3f4f6',
    label: '#cbd5e1',
    muted: '#9ca3af',
    mutedOnFill: '#cbd5e1',
    link: '#60a5fa',
    error: '#f87171',
    ...fixedColors,
  },
};

export const TONES: Record<ColorScheme, Record<ToneName, Tone>> = {
  light: {
    success: { fill: '#d1fae5', text: '#065f46' },
    warning: { fill: '#fef3c7', text: '#92400e' },
    danger: { fill: '#fee2e2', text: '#991b1b' },
    info: { fill: '#dbeafe', text: '#1e40af' },
    neutral: { fill: '#f1f5f9', text: '#475569' },
  },
  dark: {
    success: { fill: '#064e3b', text: '#6ee7b7' },
    warning: { fill: '#78350f', text: '#fcd34d' },
    danger: { fill: '#7f1d1d', text: '#fca5a5' },
    info: { fill: '#1e3a8a', text: '#93c5fd' },
    neutral: { fill: '#334155', text: '#cbd5e1' },
  },
};

/** For a status bar or dot in either scheme. These have too little contrast for text. */
export const TONE_ACCENTS: Record<ToneName, string> = {
  success: '#10b981',
  warning: '#f59e0b',
  danger: '#ef4444',
  info: '#3b82f6',
  neutral: '#94a3b8',
};

export const shadows = {
  card: '0 2px 8px rgba(15, 23, 42, 0.05)',
  floating: '0 6px 20px rgba(15, 23, 42, 0.22)',
};

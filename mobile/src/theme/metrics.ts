export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 };

export const radii = { tag: 8, input: 12, button: 14, card: 16, tile: 20, sheet: 24, full: 999 };

export const sizes = {
  touchTarget: 44,
  input: 54,
  tabBar: 65,
  sideRail: 248,
  dialog: 440,
  content: 720,
  /** The content width of screens that show a grid. */
  wideContent: 1200,
  /** From this window width, the side rail replaces the tab bar. */
  wideBreakpoint: 900,
};

export const ENTRANCE_DURATION_MS = 250;

import type { AppearanceChoice } from './palettes';

/** Makes scroll bars and the browser's pickers follow the app's appearance. */
export function applyAppearance(appearance: AppearanceChoice): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}

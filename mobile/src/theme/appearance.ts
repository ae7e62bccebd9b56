import { Appearance } from 'react-native';
import type { AppearanceChoice } from './palettes';

/** Makes the keyboard, pickers and other system controls follow the app's appearance. */
export function applyAppearance(appearance: AppearanceChoice): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}

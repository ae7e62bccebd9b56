import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  name,
  color,
  size = 20,
}: {
  name: IconName;
  color: string;
  size?: number;
}): ReactNode {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}

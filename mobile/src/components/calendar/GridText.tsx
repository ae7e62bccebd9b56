import type { ComponentProps, ReactNode } from 'react';
import { AppText } from '../AppText';

/** Seven columns share a phone's width, so their text scales less than the body's. */
const MAX_FONT_SCALE = 1.2;

/** Text in one day's column of a week. */
export function GridText(textProps: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText
      variant="tiny"
      isCentered
      isTabular
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
    />
  );
}

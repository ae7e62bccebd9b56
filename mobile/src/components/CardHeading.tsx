import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Chevron } from './Chevron';
import { Column, Row } from './layout/Stack';

interface CardHeadingProps {
  /** An `Avatar` or an `IconWell`. */
  leading: ReactNode;
  title: string;
  hint?: string;
  /** Shown between the title and the hint. */
  children?: ReactNode;
}

/** The first row of a `Card` that opens a screen. */
export function CardHeading({ leading, title, hint, children }: CardHeadingProps): ReactNode {
  return (
    <Row>
      {leading}
      <Column isFlexible>
        <AppText variant="cardTitle">{title}</AppText>
        {children}
        {hint ? (
          <AppText variant="hint" color="muted">
            {hint}
          </AppText>
        ) : null}
      </Column>
      <Chevron />
    </Row>
  );
}

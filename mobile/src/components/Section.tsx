import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Column, layoutStyles, Row } from './layout/Stack';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: Action;
  children?: ReactNode;
}): ReactNode {
  return (
    <Column gap="md" style={styles.section}>
      <Row>
        <AppText role="heading" variant="section" style={layoutStyles.flexible}>
          {title}
        </AppText>
        {action && (
          <Button
            {...action}
            variant="text"
            size="small"
            accessibleName={`${action.label}: ${title}`}
            style={styles.action}
          />
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
  // Keeps the touch target without making the heading's row taller.
  action: { marginVertical: -10, marginRight: -spacing.sm },
});

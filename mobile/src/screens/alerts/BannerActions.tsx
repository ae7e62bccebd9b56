import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/layout/Stack';
import { spacing } from '../../theme/metrics';
import { DecisionButtons } from '../requests/DecisionButtons';

/** A tap this soon after the buttons appear was aimed at whatever they now cover. */
const ACTIVATION_DELAY_MS = 500;

export function BannerActions(buttonProps: ComponentProps<typeof DecisionButtons>): ReactNode {
  const [isActive, setIsActive] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(true), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Row gap="sm" isWrapping style={styles.row}>
      <DecisionButtons {...buttonProps} />
      {!isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.md, paddingTop: 0 } });

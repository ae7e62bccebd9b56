import type { LocalDate } from '@shiftlark/domain/time/units';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout/Stack';
import { openScreen } from '../../../navigation/navigate';

const TOOLS = [
  { screen: 'RosterClear', name: 'clear', icon: 'trash-outline', variant: 'neutral' },
  { screen: 'RosterCopy', name: 'copy', icon: 'copy-outline', variant: 'neutral' },
  { screen: 'RosterPattern', name: 'pattern', icon: 'repeat', variant: 'filled' },
] as const;

/** Opens each bulk change on the week that starts on `monday`. */
export const RosterTools = memo(function RosterTools({
  monday,
  isWide,
}: {
  monday: LocalDate;
  isWide: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" isWrapping style={styles.tools}>
      {TOOLS.map(({ screen, name, ...buttonProps }) => (
        <Button
          key={name}
          {...buttonProps}
          size="small"
          label={t(isWide ? `schedule.${name}.title` : `schedule.${name}.shortTitle`)}
          onPress={() => openScreen(screen, { date: monday })}
          style={!isWide && styles.stretched}
        />
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  tools: { justifyContent: 'flex-end' },
  stretched: { flexGrow: 1 },
});

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { Card } from './Card';
import { Column, Row } from './layout/Stack';

/** Holds the layout still while rows load. */
export const Skeleton = memo(function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={[styles.block, styles.well]} />
            <Column gap="sm" isFlexible>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.hint]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  block: { backgroundColor: colors.sunken, borderRadius: radii.input },
  well: { width: 40, height: 40 },
  title: { width: '60%', height: 12 },
  hint: { width: '35%', height: 10 },
}));

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { IconWell } from '../../components/IconWell';
import { Section } from '../../components/Section';
import { useDestinations, type Destination } from '../../navigation/destinations';
import { switchToScreen } from '../../navigation/navigate';
import { radii, spacing } from '../../theme/metrics';

// Both widths are for the default text size.
const MIN_THREE_COLUMN_WIDTH = 354;
const MAX_LABEL_WIDTH = 100;

const HALF_GAP = spacing.md / 2;

const Tile = memo(function Tile({
  name,
  icon,
  hue,
  label,
  accessibleName,
  count,
}: Destination): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card accessibleName={accessibleName} onPress={() => switchToScreen(name)} style={styles.tile}>
      <View>
        <IconWell icon={icon} hue={hue} size={52} radius={radii.card} />
        <CountBadge count={count} style={styles.badge} />
      </View>
      <AppText
        variant="caption"
        color="label"
        isCentered
        style={{ maxWidth: MAX_LABEL_WIDTH * fontScale }}
      >
        {label}
      </AppText>
    </Card>
  );
});

/** Renders nothing if the member can open no screen of `section`. */
export const TileLauncher = memo(function TileLauncher({
  section,
}: {
  section: 'management' | 'personal';
}): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = width / fontScale < MIN_THREE_COLUMN_WIDTH ? '50%' : '33.33%';
  const destinations = useDestinations().filter((destination) => destination.section === section);
  if (destinations.length === 0) return null;

  return (
    <Section title={t(`navigation.sections.${section}`)}>
      <View style={styles.grid}>
        {destinations.map((destination) => (
          <View key={destination.name} style={[styles.cell, { width: cellWidth }]}>
            <Tile {...destination} />
          </View>
        ))}
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
  badge: { position: 'absolute', top: -4, right: -6 },
});

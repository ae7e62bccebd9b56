import { groupBy } from '@shiftlark/domain/collections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { IconWell } from '../../components/IconWell';
import { Section } from '../../components/Section';
import { useDestinations, type Destination } from '../../navigation/destinations';
import { switchToScreen } from '../../navigation/navigate';
import { radii, sizes, spacing } from '../../theme/metrics';

const MIN_TILE_WIDTH = 118;
const HALF_GAP = spacing.md / 2;

function Tile({ destination }: { destination: Destination }): ReactNode {
  const { name, icon, hue, label, accessibleName, count } = destination;
  return (
    <Card accessibleName={accessibleName} onPress={() => switchToScreen(name)} style={styles.tile}>
      <View>
        <IconWell icon={icon} hue={hue} size={64} radius={radii.tile} />
        <CountBadge count={count} style={styles.badge} />
      </View>
      <AppText variant="caption" color="label" isCentered>
        {label}
      </AppText>
    </Card>
  );
}

export function TileLauncher(): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    2,
    Math.floor(Math.min(width, sizes.content) / (MIN_TILE_WIDTH * fontScale)),
  );
  const destinations = useDestinations().filter(
    ({ name }) => name !== 'Home' && name !== 'Alerts' && name !== 'Profile',
  );
  const destinationsBySection = groupBy(destinations, (destination) => destination.section);

  return (['management', 'personal'] as const).map(
    (section) =>
      destinationsBySection.has(section) && (
        <Section key={section} title={t(`navigation.sections.${section}`)}>
          <View style={styles.grid}>
            {destinationsBySection.get(section)?.map((destination) => (
              <View
                key={destination.name}
                style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
              >
                <Tile destination={destination} />
              </View>
            ))}
          </View>
        </Section>
      ),
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 2,
    borderRadius: radii.tile,
  },
  badge: { position: 'absolute', top: -4, right: -6 },
});

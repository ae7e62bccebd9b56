import { groupBy } from '@shiftlark/domain/collections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { BrandMark } from '../components/BrandMark';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { layoutStyles, Row } from '../components/layout/Stack';
import { Touchable } from '../components/Touchable';
import { radii, sizes, spacing } from '../theme/metrics';
import { createThemedStyles, useHue } from '../theme/theme';
import { DESTINATION_SECTIONS, useDestinations, type Destination } from './destinations';
import { switchToScreen } from './navigate';

function RailItem({
  destination,
  isActive,
}: {
  destination: Destination;
  isActive: boolean;
}): ReactNode {
  const styles = useStyles();
  const hue = useHue(destination.hue);
  return (
    <Touchable
      role="tab"
      aria-label={destination.accessibleName}
      aria-selected={isActive}
      onPress={() => switchToScreen(destination.name, { keepsTabFilters: true })}
      style={[styles.item, isActive && { backgroundColor: hue.fill }]}
    >
      <Icon name={destination.icon} color={hue.text} />
      <AppText
        variant="row"
        color="label"
        style={[layoutStyles.flexible, isActive && { color: hue.text }]}
      >
        {destination.label}
      </AppText>
      <CountBadge count={destination.count} />
    </Touchable>
  );
}

/** Replaces the tab bar in a wide window. `openRouteNames` runs from the active tab to the top screen. */
export function SideRail({ openRouteNames }: { openRouteNames: string[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [brandColor] = useHue('brand').gradient;
  const destinations = useDestinations();
  const destinationsBySection = groupBy(destinations, (destination) => destination.section);
  const sections = DESTINATION_SECTIONS.filter((section) => destinationsBySection.has(section));
  const topDestinationName = openRouteNames
    .filter((routeName) => destinations.some(({ name }) => name === routeName))
    .at(-1);
  // Home is behind every screen that was opened by its URL, so it is active only while it is on top.
  const activeName = topDestinationName === 'Home' ? openRouteNames.at(-1) : topDestinationName;

  return (
    <View role="navigation" aria-label={t('navigation.menu')} style={styles.rail}>
      {/* The status bar's text is light, as it is over every header. */}
      <View style={{ height: insets.top, backgroundColor: brandColor }} />
      <ScrollView
        style={{ marginLeft: insets.left }}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      >
        <Row style={styles.brand}>
          <BrandMark size={36} color={brandColor} />
          <AppText variant="stat">{t('common.appName')}</AppText>
        </Row>
        {sections.map((section) => (
          <View key={section}>
            {section !== 'general' && (
              <AppText variant="caption" color="muted" style={styles.sectionTitle}>
                {t(`navigation.sections.${section}`)}
              </AppText>
            )}
            <View role="tablist">
              {destinationsBySection.get(section)?.map((destination) => (
                <RailItem
                  key={destination.name}
                  destination={destination}
                  isActive={destination.name === activeName}
                />
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  rail: { borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.card },
  content: { width: sizes.sideRail, padding: spacing.md },
  brand: { padding: spacing.xs, paddingBottom: spacing.lg },
  sectionTitle: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
}));

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useOptimisticValue } from '../hooks/useOptimisticValue';
import { radii, sizes } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import { useDestinations, type Destination } from './destinations';

interface TabContentProps extends Destination {
  isActive: boolean;
}

const TabContent = memo(function TabContent({
  icon,
  label,
  count,
  isActive,
}: TabContentProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isActive ? 'link' : 'muted';
  return (
    <>
      <Icon
        name={isActive ? icon : (`${icon}-outline` as IconName)}
        size={24}
        color={colors[color]}
      />
      <CountBadge count={count} style={styles.badge} />
      <AppText
        variant="tiny"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={[styles.underline, isActive && { backgroundColor: colors.link }]} />
    </>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const tabs = useDestinations().filter((destination) => destination.isTab);
  const focusedName = state.routes[state.index]?.name ?? '';
  // `merge` keeps the tab's filters, which are its params.
  const [activeName, selectTab] = useOptimisticValue(focusedName, (name) =>
    navigation.navigate(name, undefined, { merge: true }),
  );

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {tabs.map((tab) => (
        <Touchable
          key={tab.name}
          role="tab"
          aria-label={tab.accessibleName}
          aria-selected={tab.name === activeName}
          onPress={() => selectTab(tab.name)}
          style={styles.tab}
        >
          <TabContent {...tab} isActive={tab.name === activeName} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: 4,
  },
  // The tabs are equal unless a label is wider than this, as in Spanish with large text.
  label: { minWidth: 56 },
  badge: { position: 'absolute', top: 6, left: '50%', marginLeft: 4 },
  underline: { width: 24, height: 3, borderRadius: radii.full },
}));

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { radii, sizes, spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';
import { useHue } from '../../theme/theme';
import { AppText } from '../AppText';
import { Gradient } from '../Gradient';
import { IconButton, type IconAction } from '../IconButton';
import { useContentWidthStyle } from './content-width';
import { Column, Row } from './Stack';
import { StatStrip, type Stat } from './StatStrip';

/** The header does not scroll, so large text must leave room for the page. */
const MAX_FONT_SCALE = 1.3;
/** With less height above the keyboard, as on a phone in landscape, the header would hide the field. */
const MIN_VISIBLE_HEIGHT = 280;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shown before the title on a screen that has no back button. */
  leading?: ReactNode;
  /** At most two. */
  actions?: IconAction[];
  /** Makes it a dashboard's header, with rounded corners of its own. */
  stats?: Stat[];
}

export function Header({ title, subtitle, leading, actions, stats }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { gradient } = useHue();
  const { top } = useSafeAreaInsets();
  const widthStyle = useContentWidthStyle();
  const hasBackButton = navigation.getState()?.type === 'stack';
  const keyboardHeight = useKeyboardHeight();
  const visibleHeight = useWindowDimensions().height - keyboardHeight;

  if (keyboardHeight > 0 && visibleHeight < MIN_VISIBLE_HEIGHT)
    return <Gradient colors={gradient} style={{ height: top }} />;

  return (
    <Gradient
      hasCircles
      colors={gradient}
      style={[{ paddingTop: top + spacing.md }, stats ? styles.dashboard : styles.overlapped]}
    >
      <Column gap="md" style={widthStyle}>
        <Row style={styles.titleRow}>
          {hasBackButton ? (
            <IconButton
              variant="onGradient"
              icon="chevron-back"
              label={t('common.back')}
              onPress={navigation.goBack}
            />
          ) : (
            leading
          )}
          <Column isFlexible>
            <AppText
              role="heading"
              variant="title"
              color="onGradient"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="hint"
                color="onGradient"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          {actions && (
            <Row gap="sm">
              {actions.map((action) => (
                <IconButton key={action.icon} variant="onGradient" {...action} />
              ))}
            </Row>
          )}
        </Row>
        {stats && <StatStrip stats={stats} />}
      </Column>
    </Gradient>
  );
}

export function HeaderSkeleton(): ReactNode {
  const { gradient } = useHue();
  const { top } = useSafeAreaInsets();
  const widthStyle = useContentWidthStyle();
  return (
    <Gradient colors={gradient} style={[{ paddingTop: top + spacing.md }, styles.overlapped]}>
      <Row style={[widthStyle, styles.titleRow]}>
        <View style={styles.titleBlock} />
      </Row>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  dashboard: {
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  // The page's rounded corners cover the extra padding.
  overlapped: { paddingBottom: spacing.lg + radii.sheet, marginBottom: -radii.sheet },
  titleRow: { minHeight: sizes.touchTarget + spacing.xs },
  titleBlock: {
    width: 180,
    height: 20,
    borderRadius: radii.full,
    backgroundColor: fixedColors.gradientControl,
  },
});

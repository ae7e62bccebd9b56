import { capitalize, formatInstantDate, formatTime } from '@shiftlark/domain/format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { APPEARANCE_BY_CLOCK_TYPE, clockStyles } from '../../components/clocks/clock-appearance';
import { ClockPhoto, hasPhoto } from '../../components/clocks/ClockPhoto';
import { ClockPills } from '../../components/clocks/ClockPills';
import { ImageViewer } from '../../components/files/ImageViewer';
import { IconWell } from '../../components/IconWell';
import { Column, Row } from '../../components/layout/Stack';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../hooks/useLanguage';
import type { ClockEntry } from '../../services/clocks/clock-entry';
import { radii } from '../../theme/metrics';

/** A photo that the server has opens full screen. */
function LargePhoto({ clock }: { clock: ClockEntry }): ReactNode {
  const { t } = useTranslation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photo = <ClockPhoto clock={clock} style={styles.photo} />;
  if (!clock.photoPath) return photo;
  return (
    <>
      <Touchable onPress={() => setIsViewerOpen(true)}>{photo}</Touchable>
      {isViewerOpen && (
        <ImageViewer
          path={clock.photoPath}
          title={t('clocks.photo')}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

export function ClockHeadline({ clock }: { clock: ClockEntry }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { type, at, timezone } = clock;
  const isVoided = Boolean(clock.voidedAt);
  return (
    <Card>
      <Row>
        <IconWell
          {...APPEARANCE_BY_CLOCK_TYPE[type]}
          tone={isVoided ? 'neutral' : undefined}
          size={48}
        />
        <Column isFlexible>
          <AppText role="heading" variant="headline" style={isVoided && clockStyles.voided}>
            {t(`clocks.clockAt.${type}`, { time: formatTime(at, timezone) })}
          </AppText>
          <AppText color="muted">
            {capitalize(formatInstantDate(at, timezone, language, 'full'))}
          </AppText>
        </Column>
      </Row>
      {/* `ClockFacts` lists the marks, with their explanations. */}
      <ClockPills clocks={[{ ...clock, marks: [] }]} />
      {hasPhoto(clock) && <LargePhoto clock={clock} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    aspectRatio: 1,
    borderRadius: radii.input,
  },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Column, layoutStyles, Row } from '../../components/layout/Stack';
import { openAppSettings } from '../../services/device';
import type { Failure } from '../../services/failure';

const DENIAL_CODES = ['camera_denied', 'location_denied'];

/** Why a clock is blocked, with Retry and, for the camera or location, the way to the settings. */
export function ClockFailure({
  failure,
  onRetry,
}: {
  failure: Failure;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const isDenial = DENIAL_CODES.includes(failure.code);
  const canSettingsHelp = isDenial || failure.code === 'location_unavailable';
  const message =
    isDenial && !openAppSettings
      ? `${failure.message} ${t('common.browserPermissionHint')}`
      : failure.message;
  const buttonProps = { variant: 'neutral', size: 'small', style: layoutStyles.flexible } as const;

  return (
    <Column gap="sm">
      <Banner tone="danger" message={message} />
      <Row gap="sm">
        <Button {...buttonProps} icon="refresh" label={t('common.retry')} onPress={onRetry} />
        {canSettingsHelp && openAppSettings && (
          <Button {...buttonProps} label={t('common.openSettings')} onPress={openAppSettings} />
        )}
      </Row>
    </Column>
  );
}

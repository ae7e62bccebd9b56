import { formatDate } from '@shiftlark/domain/format';
import type { Expiry, ExpiryStatus } from '@shiftlark/domain/records/expiry';
import type { LocalDate } from '@shiftlark/domain/time/units';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/layout/Stack';
import { DetailRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useLanguage } from '../../hooks/useLanguage';
import type { ToneName } from '../../theme/palettes';

const TONE_BY_STATUS: Record<ExpiryStatus, ToneName> = {
  valid: 'success',
  expiring: 'warning',
  expired: 'danger',
};

function getExpiryLabel({ status, daysLeft }: Expiry, t: TFunction): string {
  if (status !== 'expiring') return t(`terms.expiryStatuses.${status}`);
  return daysLeft === 0 ? t('records.expiresToday') : t('records.expiresIn', { count: daysLeft });
}

export function ExpiryPill({ expiry }: { expiry: Expiry }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={TONE_BY_STATUS[expiry.status]} label={getExpiryLabel(expiry, t)} />;
}

/** The pill and its date, for a card. */
export function ExpiryLine({
  expiry,
  expiresOn,
}: {
  expiry: Expiry;
  expiresOn: LocalDate;
}): ReactNode {
  const { t } = useTranslation();
  const date = formatDate(expiresOn, useLanguage());
  return (
    <Row gap="sm" isWrapping>
      <ExpiryPill expiry={expiry} />
      <AppText variant="hint" color="muted">
        {expiry.status === 'valid' ? t('records.until', { date }) : date}
      </AppText>
    </Row>
  );
}

export function ExpiryDateRow({ expiresOn }: { expiresOn: LocalDate | null }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <DetailRow
      icon="hourglass"
      label={t('records.expiryDate')}
      value={expiresOn ? formatDate(expiresOn, language) : t('records.noExpiry')}
    />
  );
}

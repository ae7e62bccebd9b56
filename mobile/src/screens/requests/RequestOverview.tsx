import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { IconWell } from '../../components/IconWell';
import { Column, Row } from '../../components/layout/Stack';
import { Pill } from '../../components/Pill';
import { useCompanyTime } from '../../hooks/useCompanyTime';
import { getStatusDisplay, ICON_BY_REQUEST_TYPE, useRequestSummary } from './request-format';
import { RequestActions } from './RequestActions';
import { VacationCostNote } from './VacationCostNote';

export function RequestOverview({ request }: { request: RequestRecord }): ReactNode {
  const { t } = useTranslation();
  const { formatCompanyDateTime } = useCompanyTime();
  const summary = useRequestSummary(request);
  const status = getStatusDisplay(request);

  function describeOutcome(): string | undefined {
    const { withdrawnAt, cancelledAt, decidedAt, decidedByName, rejectReason: reason } = request;
    if (withdrawnAt)
      return t('requests.detail.withdrawn', { time: formatCompanyDateTime(withdrawnAt) });
    if (!decidedAt) return undefined;
    const decision = { name: decidedByName, time: formatCompanyDateTime(decidedAt) };
    if (reason) return t('requests.detail.rejected', { ...decision, reason });
    const approval = t('requests.detail.approved', decision);
    if (!cancelledAt) return approval;
    return `${approval} ${t('requests.detail.cancelled', { time: formatCompanyDateTime(cancelledAt) })}`;
  }
  const outcome = describeOutcome();

  return (
    <Card>
      <Row>
        <IconWell icon={ICON_BY_REQUEST_TYPE[request.type]} size={44} />
        <Column isFlexible>
          <AppText variant="row">{request.memberName}</AppText>
          <AppText variant="hint" color="muted">
            {t('requests.detail.sent', { time: formatCompanyDateTime(request.createdAt) })}
          </AppText>
        </Column>
        <Pill {...status} />
      </Row>
      <Column gap="xs">
        {request.type !== 'other' && (
          <AppText variant={request.type === 'correction' ? 'cardTitle' : 'title'} selectable>
            {summary}
          </AppText>
        )}
        {request.reason !== '' && (
          <AppText color="label" selectable>
            {request.reason}
          </AppText>
        )}
      </Column>
      <VacationCostNote cost={request.vacationCost} />
      {outcome ? <Banner tone={status.tone} message={outcome} /> : null}
      <RequestActions request={request} />
    </Card>
  );
}

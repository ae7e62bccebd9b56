import { formatDateRange } from '@shiftlark/domain/format';
import { getRequestRange, isLeaveType } from '@shiftlark/domain/requests';
import type { RequestDetail, RequestRecord } from '@shiftlark/domain/schemas/requests';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetRequestQuery } from '../../api/requests';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { ThreadScreen } from '../../components/comments/ThreadScreen';
import { FileRow } from '../../components/files/FileRow';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { CorrectionPreview } from './CorrectionPreview';
import { TONE_BY_REQUEST_STATUS } from './request-format';
import { RequestOverview } from './RequestOverview';
import { RequestRow } from './RequestRow';

function RelatedRequests({
  title,
  requests,
}: {
  title: string;
  requests: RequestRecord[];
}): ReactNode {
  if (requests.length === 0) return null;
  return (
    <Section title={title}>
      {requests.map((request) => (
        <RequestRow key={request.id} request={request} />
      ))}
    </Section>
  );
}

function TeammateLeaveSection({ request }: { request: RequestDetail }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isEmpty = request.teammateLeave.length === 0;
  // An employee's list is empty because of their scope, so only a decider is told that it is.
  if (isEmpty && !(request.canDecide && isLeaveType(request.type))) return null;

  return (
    <Section title={t('requests.detail.alsoAway')}>
      {isEmpty ? (
        <AppText color="muted">{t('requests.detail.nobodyAway')}</AppText>
      ) : (
        <RowGroup>
          {request.teammateLeave.map((leave) => (
            <ListRow
              key={leave.id}
              leading={<Avatar name={leave.memberName} size={40} />}
              title={leave.memberName}
              hint={`${t(`terms.requestTypes.${leave.type}`)} · ${formatDateRange(getRequestRange(leave), language)}`}
              trailing={
                <Pill
                  tone={TONE_BY_REQUEST_STATUS[leave.status]}
                  label={t(`terms.requestStatuses.${leave.status}`)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

export function RequestDetailScreen({ route }: ScreenComponentProps<'RequestDetail'>): ReactNode {
  const { t } = useTranslation();
  const { id, focus } = route.params;
  const query = useGetRequestQuery(id);
  const type = query.currentData?.type;

  return (
    <ThreadScreen
      title={type ? t(`terms.requestTypes.${type}`) : t('requests.detail.title')}
      query={query}
      target={{ targetType: 'request', targetId: id }}
      canComment={query.currentData?.canComment}
      autoFocus={focus === 'reply'}
    >
      {(request) => (
        <>
          <RequestOverview request={request} />
          {request.type === 'correction' && request.canDecide && (
            <CorrectionPreview request={request} />
          )}
          <TimezoneNote />
          {request.attachments.length > 0 && (
            <Section title={t('requests.attachments')}>
              <RowGroup>
                {request.attachments.map((file) => (
                  <FileRow key={file.path} file={file} />
                ))}
              </RowGroup>
            </Section>
          )}
          {request.linkedRequest && (
            <RelatedRequests
              title={t(
                type === 'cancellation'
                  ? 'requests.detail.leaveToCancel'
                  : 'requests.detail.linkedAbsence',
              )}
              requests={[request.linkedRequest]}
            />
          )}
          <RelatedRequests
            title={t('requests.detail.justifications')}
            requests={request.justifications}
          />
          <RelatedRequests
            title={t('requests.detail.cancellations')}
            requests={request.cancellations}
          />
          <TeammateLeaveSection request={request} />
        </>
      )}
    </ThreadScreen>
  );
}

import { listEnabledRequestTypes } from '@shiftlark/domain/access';
import type { RequestType } from '@shiftlark/domain/enums';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListRequestsInfiniteQuery } from '../../api/requests';
import { usePagedItems } from '../../components/lists/PagedList';
import { Section } from '../../components/Section';
import { useMembership } from '../../hooks/useMembership';
import { useCanOpenScreen } from '../../navigation/available-screens';
import { openScreen } from '../../navigation/navigate';
import { HueContext } from '../../theme/theme';
import { RequestRow } from './RequestRow';

const MAX_ROW_COUNT = 2;

function PendingRequests({ enabledTypes }: { enabledTypes: RequestType[] }): ReactNode {
  const { t } = useTranslation();
  const canOpenList = useCanOpenScreen()('MyRequests');
  const requests = usePagedItems(
    useListRequestsInfiniteQuery({ view: 'own', status: ['pending'], type: enabledTypes }),
  );
  if (!requests?.length) return null;

  const seeAllAction = { label: t('common.seeAll'), onPress: () => openScreen('MyRequests') };
  return (
    <Section title={t('requests.home.pending')} action={canOpenList ? seeAllAction : undefined}>
      <HueContext value="requests">
        {requests.slice(0, MAX_ROW_COUNT).map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </HueContext>
    </Section>
  );
}

/** Home's section of the latest pending requests, for the modules that are on. */
export const HomeRequests = memo(function HomeRequests(): ReactNode {
  const enabledTypes = listEnabledRequestTypes(useMembership().company);
  if (enabledTypes.length === 0) return null;
  return <PendingRequests enabledTypes={enabledTypes} />;
});

import type { MemberRecord } from '@shiftlark/domain/schemas/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../api/query-state';
import type { RecordResource } from '../../api/records';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconWell } from '../../components/IconWell';
import { QueryBody } from '../../components/layout/QueryBody';
import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stack';
import { radii } from '../../theme/metrics';
import { RECORD_KINDS } from './record-kinds';
import { RecordActions } from './RecordActions';

interface RecordDetailScreenProps<Item> {
  resource: RecordResource;
  query: QueryState<Item>;
  getTitle: (record: Item) => string;
  renderStatus: (record: Item) => ReactNode;
  children: (record: Item) => ReactNode;
}

export function RecordDetailScreen<Item extends MemberRecord>({
  resource,
  query,
  getTitle,
  renderStatus,
  children,
}: RecordDetailScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t(`records.${resource}.detailTitle`)} subtitle={query.currentData?.memberName}>
      <QueryBody query={query}>
        {(record) => (
          <>
            <Card>
              <Row gap="lg">
                <IconWell icon={RECORD_KINDS[resource].icon} size={56} radius={radii.card} />
                <Column gap="xs" isFlexible>
                  <AppText role="heading" variant="section">
                    {getTitle(record)}
                  </AppText>
                  <Row>{renderStatus(record)}</Row>
                </Column>
              </Row>
            </Card>
            {children(record)}
            {record.canEdit && (
              <RecordActions resource={resource} record={record} title={getTitle(record)} />
            )}
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

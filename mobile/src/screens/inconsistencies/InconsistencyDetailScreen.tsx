import { formatDate } from '@shiftlark/domain/format';
import type { InconsistencyDetail } from '@shiftlark/domain/schemas/inconsistencies';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetInconsistencyQuery } from '../../api/inconsistencies';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { WorkDaySection } from '../../components/clocks/WorkDaySection';
import { ThreadScreen } from '../../components/comments/ThreadScreen';
import { Column, Row } from '../../components/layout/Stack';
import { Pill } from '../../components/Pill';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useLanguage } from '../../hooks/useLanguage';
import { openScreen } from '../../navigation/navigate';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { ArchiveDialog } from './ArchiveDialog';
import { ArchiveNote } from './ArchiveNote';
import { Findings } from './Findings';
import { EmployeeActions, ManagerActions } from './InconsistencyActions';
import { getInconsistencyTone } from './kinds';

function SummaryCard({ item }: { item: InconsistencyDetail }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isArchiving, setIsArchiving] = useState(false);
  const isOpen = item.status === 'open';
  return (
    <Card>
      <Row>
        <Avatar name={item.memberName} tone={getInconsistencyTone(item)} />
        <Column isFlexible>
          <AppText variant="cardTitle">{item.memberName}</AppText>
          <AppText variant="hint" color="muted">
            {formatDate(item.date, language)}
          </AppText>
        </Column>
        <Pill
          tone={isOpen ? 'warning' : 'neutral'}
          label={t(`terms.inconsistencyStatuses.${item.status}`)}
        />
      </Row>
      <Findings item={item} variant="section" />
      <ArchiveNote item={item} />
      {item.canArchive && <ManagerActions item={item} onArchive={() => setIsArchiving(true)} />}
      {isOpen && !item.canArchive && <EmployeeActions item={item} />}
      {isArchiving && <ArchiveDialog items={[item]} onClose={() => setIsArchiving(false)} />}
    </Card>
  );
}

export function InconsistencyDetailScreen({
  route,
}: ScreenComponentProps<'InconsistencyDetail'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useGetInconsistencyQuery(id);
  const kind = query.currentData?.kind;
  return (
    <ThreadScreen
      title={kind ? t(`terms.inconsistencyKinds.${kind}`) : t('inconsistencies.detailTitle')}
      query={query}
      target={{ targetType: 'inconsistency', targetId: id }}
    >
      {(item) => (
        <>
          <SummaryCard item={item} />
          <WorkDaySection
            date={item.date}
            day={item.workDay}
            action={
              item.canArchive
                ? {
                    label: t('inconsistencies.addClock.any'),
                    onPress: () =>
                      openScreen('AddClock', { memberId: item.memberId, date: item.date }),
                  }
                : undefined
            }
          />
          <TimezoneNote />
        </>
      )}
    </ThreadScreen>
  );
}

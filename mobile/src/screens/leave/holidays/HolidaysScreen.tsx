import { hasRole } from '@shiftlark/domain/access';
import { capitalize, formatDate } from '@shiftlark/domain/format';
import { yearSchema } from '@shiftlark/domain/schemas/common';
import type { Holiday } from '@shiftlark/domain/schemas/holidays';
import { getYear } from '@shiftlark/domain/time/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListHolidaysQuery } from '../../../api/holidays';
import { AppText } from '../../../components/AppText';
import { YearStepper } from '../../../components/calendar/YearStepper';
import { RowGroup } from '../../../components/Card';
import { DateBlock } from '../../../components/DateBlock';
import type { IconAction } from '../../../components/IconButton';
import { Screen } from '../../../components/layout/Screen';
import { Toolbar } from '../../../components/layout/Toolbar';
import { ListRow } from '../../../components/ListRow';
import { QueryList } from '../../../components/lists/QueryList';
import { useLanguage } from '../../../hooks/useLanguage';
import { useMembership } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useNow';
import { useParam } from '../../../navigation/useParam';
import { HolidayDialog } from './HolidayDialog';
import { HolidayFillDialog } from './HolidayFillDialog';

export function HolidaysScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { member, company } = useMembership();
  const [year = getYear(today), setYear] = useParam('year', yearSchema);
  const [isFilling, setIsFilling] = useState(false);
  const [editTarget, setEditTarget] = useState<{ holiday?: Holiday }>();
  const query = useListHolidaysQuery(year);
  const canEdit = hasRole(member, 'admin');
  const fillAction: IconAction = {
    icon: 'earth',
    label: t('leave.holidays.fill'),
    onPress: () => setIsFilling(true),
  };
  const addAction: IconAction = {
    icon: 'add',
    label: t('leave.holidays.add'),
    onPress: () => setEditTarget({}),
  };

  return (
    <Screen
      title={t('leave.holidays.title')}
      subtitle={company.name}
      actions={canEdit ? [fillAction, addAction] : undefined}
    >
      <Toolbar>
        <YearStepper year={year} onChange={setYear} />
      </Toolbar>
      <QueryList
        query={query}
        items={query.currentData?.items}
        renderItem={(holiday) => (
          <RowGroup>
            <ListRow
              leading={
                <DateBlock date={holiday.date} isToday={holiday.date === today} caption="month" />
              }
              title={holiday.name}
              hint={capitalize(formatDate(holiday.date, language, 'weekdayLong'))}
              onPress={canEdit ? () => setEditTarget({ holiday }) : undefined}
            />
          </RowGroup>
        )}
        empty={{
          icon: 'flag',
          title: t('leave.holidays.empty', { year }),
          hint: t(canEdit ? 'leave.holidays.emptyAdminHint' : 'leave.holidays.emptyHint'),
          action: canEdit ? fillAction : undefined,
        }}
        ListFooterComponent={
          <AppText variant="hint" color="muted" isCentered>
            {t('leave.holidays.credit')}
          </AppText>
        }
      />
      {isFilling && <HolidayFillDialog year={year} onClose={() => setIsFilling(false)} />}
      {editTarget && (
        <HolidayDialog
          holiday={editTarget.holiday}
          onSave={({ date }) => setYear(getYear(date))}
          onClose={() => setEditTarget(undefined)}
        />
      )}
    </Screen>
  );
}

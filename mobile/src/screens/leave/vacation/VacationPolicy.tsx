import { formatDate } from '@shiftlark/domain/format';
import { companyChangeSchema, type CompanyChange } from '@shiftlark/domain/schemas/company';
import { addDays, getWeekRange } from '@shiftlark/domain/time/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeCompanyMutation } from '../../../api/company';
import { RowGroup } from '../../../components/Card';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { WeekdaysField } from '../../../components/forms/WeekdaysField';
import { ListRow } from '../../../components/ListRow';
import { FormDialog } from '../../../components/overlays/FormDialog';
import { useLanguage } from '../../../hooks/useLanguage';
import { useMembership } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useNow';
import { showToast } from '../../../services/feedback';
import { AllowanceDialog } from './AllowanceDialog';
import { HolidaysRow } from './HolidaysRow';

function WorkingWeekdaysDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { workingWeekdays } = useMembership().company;
  const [changeCompany] = useChangeCompanyMutation();
  const form = useSchemaForm(companyChangeSchema, { workingWeekdays });

  async function saveWeekdays(change: CompanyChange): Promise<void> {
    await changeCompany(change).unwrap();
    showToast(t('leave.weekdays.saved'));
  }

  return (
    <FormDialog
      icon="briefcase"
      title={t('leave.weekdays.title')}
      message={t('leave.weekdays.message')}
      confirmLabel={t('common.save')}
      form={form}
      onSubmit={saveWeekdays}
      onClose={onClose}
    >
      <WeekdaysField form={form} name="workingWeekdays" label={t('leave.weekdays.label')} />
    </FormDialog>
  );
}

/** The company's settings that vacation balances are derived from. */
export function VacationPolicy(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const monday = getWeekRange(useToday()).from;
  const { name, vacationAllowanceDays, workingWeekdays } = useMembership().company;
  const [changeCompany] = useChangeCompanyMutation();
  const [openDialog, setOpenDialog] = useState<'allowance' | 'weekdays'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  const weekdayNames = workingWeekdays.map((weekday) =>
    formatDate(addDays(monday, weekday - 1), language, 'weekday'),
  );

  return (
    <>
      <RowGroup>
        <ListRow
          icon="calendar-number"
          title={t('leave.allowance.title')}
          hint={
            vacationAllowanceDays === null
              ? t('leave.allowance.unsetHint')
              : t('common.dayCount', { count: vacationAllowanceDays })
          }
          onPress={() => setOpenDialog('allowance')}
        />
        <ListRow
          icon="briefcase"
          title={t('leave.weekdays.title')}
          hint={weekdayNames.join(', ')}
          onPress={() => setOpenDialog('weekdays')}
        />
        <HolidaysRow />
      </RowGroup>
      {openDialog === 'allowance' && (
        <AllowanceDialog
          ownerName={name}
          hint={t('leave.allowance.companyHint')}
          days={vacationAllowanceDays}
          onSave={(days) => changeCompany({ vacationAllowanceDays: days }).unwrap()}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'weekdays' && <WorkingWeekdaysDialog onClose={closeDialog} />}
    </>
  );
}

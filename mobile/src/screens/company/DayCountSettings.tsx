import { companyChangeSchema, type CompanyChange } from '@shiftlark/domain/schemas/company';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeCompanyMutation } from '../../api/company';
import { Banner } from '../../components/Banner';
import { NumberField } from '../../components/forms/NumberField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { FormDialog } from '../../components/overlays/FormDialog';
import { useMembership } from '../../hooks/useMembership';
import { showToast } from '../../services/feedback';

interface DayCountDialogProps {
  name: 'alertLeadDays' | 'retentionDays';
  icon: IconName;
  warning?: string;
  onClose: () => void;
}

function DayCountDialog({ name, icon, warning, onClose }: DayCountDialogProps): ReactNode {
  const { t } = useTranslation();
  const { company } = useMembership();
  const [changeCompany] = useChangeCompanyMutation();
  const form = useSchemaForm(companyChangeSchema, { [name]: company[name] });

  async function saveSetting(change: CompanyChange): Promise<void> {
    await changeCompany(change).unwrap();
    showToast(t('company.saved'));
  }

  return (
    <FormDialog
      icon={icon}
      title={t(`company.${name}.title`)}
      message={t(`company.${name}.message`)}
      confirmLabel={t('common.save')}
      form={form}
      onSubmit={saveSetting}
      onClose={onClose}
    >
      {warning ? <Banner tone="warning" message={warning} /> : null}
      <NumberField
        form={form}
        name={name}
        label={t(`company.${name}.label`)}
        hint={t(`company.${name}.hint`)}
      />
    </FormDialog>
  );
}

function DayCountRow({
  summary,
  ...dialogProps
}: Omit<DayCountDialogProps, 'onClose'> & { summary: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={dialogProps.icon}
        title={t(`company.${dialogProps.name}.title`)}
        hint={summary}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DayCountDialog {...dialogProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function LeadDaysRow(): ReactNode {
  const { t } = useTranslation();
  const count = useMembership().company.alertLeadDays;
  const summary =
    count === 0 ? t('company.alertLeadDays.none') : t('company.alertLeadDays.summary', { count });
  return <DayCountRow name="alertLeadDays" icon="notifications" summary={summary} />;
}

export function RetentionRow(): ReactNode {
  const { t } = useTranslation();
  const count = useMembership().company.retentionDays;
  const summary =
    count === null
      ? t('company.retentionDays.none')
      : t('company.retentionDays.summary', { count });
  return (
    <DayCountRow
      name="retentionDays"
      icon="eye-off"
      summary={summary}
      warning={t('company.retentionDays.warning')}
    />
  );
}

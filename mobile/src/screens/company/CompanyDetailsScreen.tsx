import { companyChangeSchema, type CompanyChange } from '@shiftlark/domain/schemas/company';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeCompanyMutation } from '../../api/company';
import { CurrencyField } from '../../components/forms/CurrencyField';
import { FormCard, FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { TimezoneField } from '../../components/forms/TimezoneField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useMembership } from '../../hooks/useMembership';
import { useScreenExit } from '../../navigation/useScreenExit';
import { showToast } from '../../services/feedback';

export function CompanyDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const { name, timezone, currency } = useMembership().company;
  const [changeCompany] = useChangeCompanyMutation();
  const form = useSchemaForm(companyChangeSchema, { name, timezone, currency });

  async function saveDetails(change: CompanyChange): Promise<void> {
    await changeCompany(change).unwrap();
    showToast(t('company.saved'));
    closeScreen();
  }

  return (
    <FormScreen
      title={t('company.details.title')}
      form={form}
      onSubmit={saveDetails}
      submitLabel={t('common.save')}
    >
      <FormCard>
        <TextField form={form} name="name" label={t('auth.companyName')} autoCapitalize="words" />
        <TimezoneField
          form={form}
          name="timezone"
          label={t('auth.timezone')}
          hint={t('company.details.timezoneHint')}
        />
        <CurrencyField
          form={form}
          name="currency"
          label={t('company.details.currency')}
          hint={t('company.details.currencyHint')}
        />
      </FormCard>
    </FormScreen>
  );
}

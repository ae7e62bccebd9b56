import { newCompanySchema } from '@shiftlark/domain/schemas/company';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateCompanyMutation } from '../../api/account';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/forms/TextField';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { TimezoneField } from '../../components/forms/TimezoneField';
import { resetAddress } from '../../services/address';
import { getDeviceCurrency, getDeviceTimezone } from '../../services/device';
import { AuthHeading } from './AuthFrame';

export function CreateCompanyForm(): ReactNode {
  const { t } = useTranslation();
  const [createCompany, { isLoading }] = useCreateCompanyMutation();
  const form = useSchemaForm(newCompanySchema, {
    name: '',
    displayName: '',
    timezone: getDeviceTimezone(),
    currency: getDeviceCurrency(),
  });
  const { submitForm, failure } = useFormSubmit(form, (values) => {
    // A link that led here cannot point into a new company.
    resetAddress();
    return createCompany(values).unwrap();
  });
  return (
    <>
      <AuthHeading title={t('auth.createTitle')} hint={t('auth.createHint')} />
      <TextField form={form} name="name" label={t('auth.companyName')} autoCapitalize="words" />
      <TextField
        form={form}
        name="displayName"
        label={t('auth.yourName')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TimezoneField form={form} name="timezone" label={t('auth.timezone')} />
      <ErrorBanner error={failure} onRetry={submitForm} />
      <Button label={t('auth.create')} isBusy={isLoading} onPress={submitForm} />
    </>
  );
}

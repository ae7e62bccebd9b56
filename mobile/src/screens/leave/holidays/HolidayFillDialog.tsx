import { skipToken } from '@reduxjs/toolkit/query';
import {
  holidayFillSchema,
  type HolidayArea,
  type HolidayFill,
} from '@shiftlark/domain/schemas/holidays';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  useFillHolidaysMutation,
  useListHolidayCountriesQuery,
  useListHolidayRegionsQuery,
} from '../../../api/holidays';
import { ErrorBanner } from '../../../components/Banner';
import { SelectField } from '../../../components/forms/SelectField';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import type { Option } from '../../../components/option';
import { FormDialog } from '../../../components/overlays/FormDialog';
import { Skeleton } from '../../../components/Skeleton';
import { showToast } from '../../../services/feedback';

function toOption({ code, name }: HolidayArea): Option {
  return { value: code, label: name };
}

export function HolidayFillDialog({
  year,
  onClose,
}: {
  year: number;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [fillHolidays] = useFillHolidaysMutation();
  const form = useSchemaForm(holidayFillSchema, { year, country: '', region: null });
  const { control, setValue } = form;
  const country = useWatch({ control, name: 'country' });
  const countryQuery = useListHolidayCountriesQuery();
  const regionQuery = useListHolidayRegionsQuery(country || skipToken);
  const regions = regionQuery.currentData?.items ?? [];

  // A region's code is only valid within its country.
  useEffect(() => setValue('region', null), [country, setValue]);

  async function handleSubmit(values: HolidayFill): Promise<void> {
    const { addedCount } = await fillHolidays(values).unwrap();
    if (addedCount > 0) showToast(t('leave.holidays.filled', { count: addedCount }));
    else showToast(t('leave.holidays.nothingToFill'), 'info');
  }

  return (
    <FormDialog
      icon="earth"
      title={t('leave.holidays.fillTitle', { year })}
      message={t('leave.holidays.fillMessage')}
      confirmLabel={t('leave.holidays.fillConfirm')}
      form={form}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {countryQuery.isLoading && <Skeleton rowCount={1} />}
      {countryQuery.data && (
        <SelectField
          form={form}
          name="country"
          label={t('leave.holidays.country')}
          options={countryQuery.data.items.map(toOption)}
        />
      )}
      {regions.length > 0 && (
        <SelectField
          form={form}
          name="region"
          label={t('leave.holidays.region')}
          nullLabel={t('leave.holidays.nationalOnly')}
          options={regions.map(toOption)}
        />
      )}
      <ErrorBanner error={countryQuery.error} onRetry={countryQuery.refetch} />
      <ErrorBanner error={regionQuery.error} onRetry={regionQuery.refetch} />
    </FormDialog>
  );
}

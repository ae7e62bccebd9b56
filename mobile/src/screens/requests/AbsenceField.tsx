import { formatDateRange } from '@shiftlark/domain/format';
import { getRequestRange } from '@shiftlark/domain/requests';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListRequestsInfiniteQuery } from '../../api/requests';
import { Banner, ErrorBanner } from '../../components/Banner';
import { SelectField } from '../../components/forms/SelectField';
import { usePagedItems } from '../../components/lists/PagedList';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useNow';
import { getStatusDisplay } from './request-format';
import type { RequestForm } from './useRequestForm';

/** Chooses the absence that a justification is for. It starts on the latest one that has begun. */
export function AbsenceField({ form }: { form: RequestForm }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const query = useListRequestsInfiniteQuery({ view: 'own', type: ['absence'] });
  const absences = usePagedItems(query)
    ?.filter((absence) => absence.canJustify)
    .map((absence) => ({ ...absence, range: getRequestRange(absence) }))
    .sort((first, second) => second.range.from.localeCompare(first.range.from));
  const latestId = (absences?.find(({ range }) => range.from <= today) ?? absences?.at(-1))?.id;
  const { getValues, resetField } = form;
  const { isFetching } = query;

  // A cached list can lack the absence that was just reported, so this waits for its refetch.
  useEffect(() => {
    if (latestId && !isFetching && !getValues('linkedRequestId'))
      resetField('linkedRequestId', { defaultValue: latestId });
  }, [latestId, isFetching, getValues, resetField]);

  if (absences?.length === 0) {
    const selectAbsenceType = (): void => form.setValue('type', 'absence');
    return (
      <Banner
        tone="info"
        message={t('requests.form.noAbsence')}
        action={{ label: t('requests.form.reportAbsence'), onPress: selectAbsenceType }}
      />
    );
  }
  return (
    <>
      <ErrorBanner error={query.error} onRetry={query.refetch} />
      <SelectField
        form={form}
        name="linkedRequestId"
        label={t('requests.form.absence')}
        options={(absences ?? []).map((absence) => ({
          value: absence.id,
          label: formatDateRange(absence.range, language),
          hint: [getStatusDisplay(absence).label, absence.reason].filter(Boolean).join(' · '),
        }))}
      />
    </>
  );
}

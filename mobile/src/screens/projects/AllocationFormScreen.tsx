import { skipToken } from '@reduxjs/toolkit/query';
import { getAllocationPeak } from '@shiftlark/domain/records/allocations';
import { newAllocationSchema } from '@shiftlark/domain/schemas/allocations';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useGetAllocationQuery, useListAllocationsInfiniteQuery } from '../../api/records';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { NumberField } from '../../components/forms/NumberField';
import { TextField } from '../../components/forms/TextField';
import type { SchemaForm } from '../../components/forms/useSchemaForm';
import { usePagedItems } from '../../components/lists/PagedList';
import { useToday } from '../../hooks/useNow';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { RecordFormScreen } from '../records/RecordFormScreen';
import { OverallocationBanner } from './AllocationParts';

interface AllocationValues {
  memberId: string | null;
  projectName: string;
  percent: number | null;
  from: string | null;
  to: string | null;
}

/** Warns while the form is filled in if its values take the member past 100%. It never blocks saving. */
function DraftWarning({
  form,
  allocationId,
}: {
  form: SchemaForm<AllocationValues, object>;
  allocationId: string | undefined;
}): ReactNode {
  const values = useWatch({ control: form.control });
  const { memberId } = values;
  const query = useListAllocationsInfiniteQuery(memberId ? { memberId } : skipToken);
  const otherAllocations = usePagedItems(query)?.filter(({ id }) => id !== allocationId);
  const draft = newAllocationSchema.safeParse(values).data;
  if (!draft || !otherAllocations) return null;
  return <OverallocationBanner peak={getAllocationPeak([...otherAllocations, draft], draft)} />;
}

export function AllocationFormScreen({ route }: ScreenComponentProps<'AllocationForm'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { id, memberId = null } = route.params ?? {};
  const query = useGetAllocationQuery(id ?? skipToken);
  return (
    <RecordFormScreen<AllocationValues>
      resource="allocations"
      schema={newAllocationSchema}
      query={query}
      newValues={{ memberId, projectName: '', percent: null, from: today, to: null }}
    >
      {(form) => (
        <>
          <TextField form={form} name="projectName" label={t('records.allocations.project')} />
          <NumberField
            form={form}
            name="percent"
            label={t('records.allocations.percent')}
            hint={t('records.allocations.percentHint')}
          />
          <DraftWarning form={form} allocationId={id} />
          <DateTimeField
            form={form}
            name="from"
            mode="date"
            label={t('records.allocations.from')}
          />
          <DateTimeField
            isOptional
            form={form}
            name="to"
            mode="date"
            label={t('records.allocations.to')}
          />
        </>
      )}
    </RecordFormScreen>
  );
}

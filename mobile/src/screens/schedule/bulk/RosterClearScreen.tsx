import { rosterRangeSchema } from '@shiftlark/domain/schemas/roster';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useClearRangeMutation } from '../../../api/roster';
import { FormCard } from '../../../components/forms/FormScreen';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { useWeekParam } from '../useWeekParam';
import { BulkChangeForm } from './BulkChangeForm';
import { PeopleField } from './PeopleField';
import { PresetRangeField } from './PresetRangeField';

export function RosterClearScreen(): ReactNode {
  const { t } = useTranslation();
  const { defaultRange } = useWeekParam();
  const [clearRange] = useClearRangeMutation();
  const form = useSchemaForm(rosterRangeSchema, { memberIds: [], ...defaultRange });

  return (
    <BulkChangeForm
      title={t('schedule.clear.title')}
      subtitle={t('schedule.clear.subtitle')}
      form={form}
      sendChange={clearRange}
      getRange={({ from, to }) => ({ from, to })}
    >
      <FormCard>
        <PeopleField form={form} name="memberIds" />
        <PresetRangeField form={form} startName="from" endName="to" />
      </FormCard>
    </BulkChangeForm>
  );
}

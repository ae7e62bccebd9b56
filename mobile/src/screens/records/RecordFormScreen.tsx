import type { MemberRecord } from '@shiftlark/domain/schemas/records';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { QueryState } from '../../api/query-state';
import {
  useChangeRecordMutation,
  useCreateRecordMutation,
  type RecordResource,
} from '../../api/records';
import { FormCard, FormScreen } from '../../components/forms/FormScreen';
import { useSchemaForm, type SchemaForm } from '../../components/forms/useSchemaForm';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { MemberField } from '../../components/people/MemberField';
import { useScreenExit } from '../../navigation/useScreenExit';
import { showToast } from '../../services/feedback';

interface RecordValues {
  memberId: string | null;
}

interface RecordFormScreenProps<Values extends RecordValues> {
  resource: RecordResource;
  /** The schema of a new record, which also validates a changed one. */
  schema: z.ZodType<object>;
  /** The record to change. Skip the query to add a record. */
  query: QueryState<MemberRecord & NoInfer<Values>> & { isUninitialized: boolean };
  newValues: Values;
  children: (form: SchemaForm<Values, object>) => ReactNode;
}

/** Sending only the edited fields keeps what someone else changed while the form was open. */
function pickChanges(initialValues: object, values: object): object {
  const initialValueByName = new Map(Object.entries(initialValues));
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== initialValueByName.get(name)),
  );
}

function RecordForm<Values extends RecordValues>({
  resource,
  schema,
  query: { currentData: record },
  newValues,
  children,
}: RecordFormScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const [createRecord] = useCreateRecordMutation();
  const [changeRecord] = useChangeRecordMutation();
  // Every attempt sends the same id, so a retry after a lost answer adds no second record.
  const [newId] = useState(() => randomUUID());
  const [initialValues] = useState(record ?? newValues);
  const form = useSchemaForm<Values, object>(schema, initialValues);

  async function saveRecord(body: object): Promise<void> {
    if (record) {
      await changeRecord({
        resource,
        id: record.id,
        body: pickChanges(initialValues, body),
      }).unwrap();
    } else {
      await createRecord({ resource, body: { ...body, id: newId } }).unwrap();
    }
    showToast(t(`records.${resource}.saved`));
    closeScreen();
  }

  return (
    <FormScreen
      title={t(`records.${resource}.${record ? 'edit' : 'add'}`)}
      subtitle={record?.memberName}
      form={form}
      onSubmit={saveRecord}
      submitLabel={t('common.save')}
    >
      <FormCard>
        {!record && (
          <MemberField
            form={form}
            name={'memberId' as FieldPath<Values>}
            label={t('common.person')}
            filter={{ status: 'active' }}
          />
        )}
        {children(form)}
      </FormCard>
    </FormScreen>
  );
}

/** Adds a record, or changes one once it has loaded. `children` renders the fields of its kind. */
export function RecordFormScreen<Values extends RecordValues>(
  props: RecordFormScreenProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const { resource, query } = props;
  if (query.isUninitialized || query.currentData) return <RecordForm {...props} />;
  return <LoadingScreen title={t(`records.${resource}.edit`)} query={query} />;
}

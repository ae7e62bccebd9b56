import type { NewRequest } from '@shiftlark/domain/schemas/new-request';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateRequestMutation, useGetRequestQuery } from '../../api/requests';
import { Banner, ErrorBanner } from '../../components/Banner';
import { AttachmentsField } from '../../components/files/AttachmentsField';
import { ChipField } from '../../components/forms/ChipField';
import { FormCard, FormScreen } from '../../components/forms/FormScreen';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { Skeleton } from '../../components/Skeleton';
import { goBack } from '../../navigation/navigate';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { showToast } from '../../services/feedback';
import { buildTypeOption } from './request-format';
import { RequestRow } from './RequestRow';
import { RequestTypeFields } from './RequestTypeFields';
import { useRequestForm } from './useRequestForm';

function LinkedLeave({ id }: { id: string }): ReactNode {
  const { data: leave, error, refetch } = useGetRequestQuery(id);
  if (leave) return <RequestRow request={leave} />;
  return error ? <ErrorBanner error={error} onRetry={refetch} /> : <Skeleton rowCount={1} />;
}

export function NewRequestScreen({ route }: ScreenComponentProps<'NewRequest'>): ReactNode {
  const { t } = useTranslation();
  const [createRequest] = useCreateRequestMutation();
  const { form, selectableTypes, fixedLeaveId } = useRequestForm(route.params);
  const { control, clearErrors, resetField } = form;
  const type = useWatch({ control, name: 'type' });
  // A type that was chosen on the previous screen needs less room.
  const TypeField = route.params?.type ? SelectField : ChipField;

  // Choosing a type is not unsaved input, and the previous type's errors no longer apply.
  useEffect(() => {
    resetField('type', { defaultValue: type });
    clearErrors();
  }, [type, clearErrors, resetField]);

  async function submitRequest(request: NewRequest): Promise<void> {
    await createRequest(request).unwrap();
    showToast(t('requests.form.sent'));
    goBack();
  }

  return (
    <FormScreen
      title={fixedLeaveId ? t(`terms.requestTypes.${type}`) : t('requests.form.title')}
      form={form}
      onSubmit={submitRequest}
      submitLabel={t('requests.form.submit')}
      submitIcon="paper-plane"
    >
      {fixedLeaveId ? (
        <LinkedLeave id={fixedLeaveId} />
      ) : (
        <FormCard>
          <TypeField
            form={form}
            name="type"
            label={t('requests.type')}
            options={selectableTypes.map(buildTypeOption)}
          />
          <RequestTypeFields form={form} type={type} />
        </FormCard>
      )}
      {type === 'cancellation' && (
        <Banner tone="info" message={t('requests.form.cancellationHint')} />
      )}
      <FormCard>
        <TextField
          form={form}
          name="reason"
          label={t('requests.reason')}
          isOptional={type !== 'other'}
          multiline
        />
        {type !== 'cancellation' && (
          <AttachmentsField form={form} name="attachments" label={t('requests.attachments')} />
        )}
      </FormCard>
    </FormScreen>
  );
}

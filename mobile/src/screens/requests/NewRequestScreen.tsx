import { skipToken } from '@reduxjs/toolkit/query';
import { listEnabledRequestTypes } from '@shiftlark/domain/access';
import type { NewRequest } from '@shiftlark/domain/schemas/new-request';
import { useDeferredValue, useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCreateRequestMutation, useGetRequestQuery } from '../../api/requests';
import { useGetVacationCostQuery } from '../../api/vacation-balances';
import { Banner } from '../../components/Banner';
import { AttachmentsField } from '../../components/files/AttachmentsField';
import { ChipField } from '../../components/forms/ChipField';
import { FormCard, FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { useScreenExit } from '../../navigation/useScreenExit';
import { showToast } from '../../services/feedback';
import { buildTypeOption } from './request-format';
import { RequestRow } from './RequestRow';
import { RequestTypeFields } from './RequestTypeFields';
import { useRequestForm, type RequestForm } from './useRequestForm';
import { VacationCostNote } from './VacationCostNote';

function LinkedLeave({ id }: { id: string }): ReactNode {
  const query = useGetRequestQuery(id);
  const leave = query.data;
  if (leave) return <RequestRow request={leave} />;
  return <QueryPlaceholder query={query} />;
}

function VacationCostPreview({ form }: { form: RequestForm }): ReactNode {
  const [from, to] = useDeferredValue(
    useWatch({ control: form.control, name: ['startDate', 'endDate'] }),
  );
  // `data` keeps the previous range's cost while the next loads, which holds the layout still.
  const { data: cost, isError } = useGetVacationCostQuery(from && to ? { from, to } : skipToken);
  return !isError && <VacationCostNote cost={cost} />;
}

export function NewRequestScreen({ route }: ScreenComponentProps<'NewRequest'>): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const [createRequest] = useCreateRequestMutation();
  const { form, selectableTypes, fixedLeaveId } = useRequestForm(route.params);
  const { control, clearErrors, resetField } = form;
  const type = useWatch({ control, name: 'type' });
  // The type's module can be turned off while the form is open.
  const isTypeEnabled = listEnabledRequestTypes(useMembership().company).includes(type);

  // Choosing a type is not unsaved input, and the previous type's errors no longer apply.
  useEffect(() => {
    resetField('type', { defaultValue: type });
    clearErrors();
  }, [type, clearErrors, resetField]);

  async function submitRequest(request: NewRequest): Promise<void> {
    await createRequest(request).unwrap();
    showToast(t('requests.form.sent'));
    closeScreen();
  }

  return (
    <FormScreen
      title={selectableTypes ? t('requests.form.title') : t(`terms.requestTypes.${type}`)}
      subtitle={selectableTypes ? undefined : t('requests.form.title')}
      form={form}
      onSubmit={submitRequest}
      submitLabel={t('requests.form.submit')}
      submitIcon="paper-plane"
      summary={type === 'vacation' && <VacationCostPreview form={form} />}
    >
      {!isTypeEnabled && <Banner tone="danger" message={t('errors.module_disabled')} />}
      {fixedLeaveId ? <LinkedLeave id={fixedLeaveId} /> : null}
      {type === 'cancellation' && (
        <Banner tone="info" message={t('requests.form.cancellationHint')} />
      )}
      <FormCard>
        {selectableTypes && (
          <ChipField
            form={form}
            name="type"
            replacesFields
            label={t('requests.type')}
            options={selectableTypes.map(buildTypeOption)}
          />
        )}
        {!fixedLeaveId && <RequestTypeFields form={form} type={type} />}
        <TextField
          form={form}
          name="reason"
          label={t('common.reason')}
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

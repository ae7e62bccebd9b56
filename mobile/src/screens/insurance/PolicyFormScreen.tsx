import { skipToken } from '@reduxjs/toolkit/query';
import { newPolicySchema } from '@shiftlark/domain/schemas/policies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPolicyQuery } from '../../api/records';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { TextField } from '../../components/forms/TextField';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { RecordFormScreen } from '../records/RecordFormScreen';

interface PolicyValues {
  memberId: string | null;
  insurer: string;
  policyNumber: string;
  coverage: string;
  expiresOn: string | null;
}

export function PolicyFormScreen({ route }: ScreenComponentProps<'PolicyForm'>): ReactNode {
  const { t } = useTranslation();
  const { id, memberId = null } = route.params ?? {};
  const query = useGetPolicyQuery(id ?? skipToken);
  return (
    <RecordFormScreen<PolicyValues>
      resource="policies"
      schema={newPolicySchema}
      query={query}
      newValues={{ memberId, insurer: '', policyNumber: '', coverage: '', expiresOn: null }}
    >
      {(form) => (
        <>
          <TextField
            form={form}
            name="insurer"
            label={t('records.policies.insurer')}
            autoCapitalize="words"
          />
          <TextField
            form={form}
            name="policyNumber"
            label={t('records.policies.policyNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <TextField multiline form={form} name="coverage" label={t('records.policies.coverage')} />
          <DateTimeField
            form={form}
            name="expiresOn"
            mode="date"
            label={t('records.expiryDate')}
            hint={t('records.expiryHint')}
          />
        </>
      )}
    </RecordFormScreen>
  );
}

import { listEnabledRequestTypes } from '@shiftlark/domain/access';
import type { RequestType } from '@shiftlark/domain/enums';
import { dateSchema } from '@shiftlark/domain/schemas/common';
import { newRequestSchema, type NewRequest } from '@shiftlark/domain/schemas/new-request';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useSchemaForm, type SchemaForm } from '../../components/forms/useSchemaForm';
import { useMembership } from '../../hooks/useMembership';
import type { RequestScreenParams } from '../../navigation/screens/requests';

/** The fields of every type. The schema drops those that the chosen type does not have. */
interface RequestFormValues {
  id: string;
  type: RequestType;
  startDate: string | null;
  endDate: string | null;
  amount: string;
  currency: string;
  linkedRequestId: string | null;
  reason: string;
  attachments: string[];
}

export type RequestForm = SchemaForm<RequestFormValues, NewRequest>;

interface RequestFormSetup {
  form: RequestForm;
  /** Undefined when the type was chosen on the previous screen. */
  selectableTypes: RequestType[] | undefined;
  /** The leave that the form was opened from. */
  fixedLeaveId: string | undefined;
}

/** `params` can come from a typed address, so an invalid one is ignored. */
export function useRequestForm(params: RequestScreenParams['NewRequest'] = {}): RequestFormSetup {
  const { company } = useMembership();
  const [id] = useState(() => randomUUID());
  // A correction has its own screen, and a cancellation starts from its leave.
  const enabledTypes = listEnabledRequestTypes(company).filter(
    (type) => type !== 'correction' && type !== 'cancellation',
  );
  const isLinkedType = params.type === 'justification' || params.type === 'cancellation';
  const fixedLeaveId = isLinkedType ? params.linkedRequestId : undefined;
  const requestedType = fixedLeaveId
    ? params.type
    : enabledTypes.find((type) => type === params.type);
  const date = dateSchema.safeParse(params.date).data ?? null;

  const form = useSchemaForm<RequestFormValues, NewRequest>(newRequestSchema, {
    id,
    type: requestedType ?? enabledTypes[0] ?? 'other',
    startDate: date,
    endDate: date,
    amount: '',
    currency: company.currency,
    linkedRequestId: fixedLeaveId ?? null,
    reason: params.reason ?? '',
    attachments: [],
  });
  return { form, selectableTypes: requestedType ? undefined : enabledTypes, fixedLeaveId };
}

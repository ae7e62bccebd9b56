import { isDeepStrictEqual } from 'node:util';
import { MODULE_BY_REQUEST_TYPE } from '@shiftlark/domain/access';
import { getRequestRange } from '@shiftlark/domain/requests';
import type { NewRequest } from '@shiftlark/domain/schemas/new-request';
import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import { getCurrentInstant, type Actor, type Context } from '../../core/context';
import { ApiError, createFieldError } from '../../core/errors';
import { assertModuleEnabled } from '../../core/modules';
import { runInTransaction } from '../../core/transaction';
import { lockMembers } from '../../db/queries/locks';
import { insertRequest } from '../../db/queries/requests';
import type { NewRequestRow } from '../../db/tables/requests';
import { attachFiles } from '../files/uploads';
import { validateCorrection } from './corrections';
import { assertNoVacationOverlap, getCancellableLeave, getJustifiableAbsence } from './leave';
import { createNewRequestAlerts, publishRequestChange } from './notifications';
import { findOwnRequest, getRequestRecord } from './records';

type DerivedColumns = Pick<NewRequestRow, 'startDate' | 'endDate' | 'currency'>;

/** Checks `input` against the stored records, and returns the columns that the server fills in. */
async function validateRequest(
  context: Context,
  actor: Actor,
  input: NewRequest,
): Promise<DerivedColumns> {
  switch (input.type) {
    case 'vacation':
      await assertNoVacationOverlap(context, actor.member.id, getRequestRange(input));
      return {};
    case 'expense':
    case 'allowance':
      return { currency: input.currency ?? actor.company.currency };
    case 'justification':
    case 'cancellation': {
      const getLeave = input.type === 'justification' ? getJustifiableAbsence : getCancellableLeave;
      const { startDate, endDate } = await getLeave(context, actor, input.linkedRequestId);
      return { startDate, endDate };
    }
    case 'correction':
      return validateCorrection(context, actor, input);
    case 'absence':
    case 'other':
      return {};
  }
}

/** Refuses a retry whose form was edited after the first try was stored: the edit would be lost. */
function assertSameContent(stored: RequestRecord, { attachments, ...fields }: NewRequest): void {
  const storedPaths = new Set(stored.attachments.map(({ path }) => path));
  const isSame =
    isDeepStrictEqual(stored, { ...stored, ...fields }) &&
    isDeepStrictEqual(storedPaths, new Set(attachments));
  if (!isSame) throw new ApiError(409, 'request_already_sent');
}

/** A retry with the same `input.id` returns the stored request. */
export async function createRequest(
  context: Context,
  actor: Actor,
  input: NewRequest,
): Promise<RequestRecord> {
  assertModuleEnabled(actor, MODULE_BY_REQUEST_TYPE[input.type]);
  const { attachments, ...fields } = input;
  const memberId = actor.member.id;

  return runInTransaction(context, async (context) => {
    await lockMembers(context.db, [memberId]);
    if (await findOwnRequest(context, actor, input.id)) {
      const stored = await getRequestRecord(context, actor, input.id);
      assertSameContent(stored, input);
      return stored;
    }

    const isInserted = await insertRequest(context.db, {
      ...fields,
      ...(await validateRequest(context, actor, input)),
      memberId,
      createdAt: getCurrentInstant(context),
    });
    if (!isInserted) throw createFieldError('id', 'invalid_value');
    await attachFiles(context, actor, {
      field: 'attachments',
      paths: attachments,
      ownerType: 'request',
      ownerId: input.id,
      memberId,
    });
    await createNewRequestAlerts(context, actor.member, input);
    publishRequestChange(context, actor.member, input);
    return getRequestRecord(context, actor, input.id);
  });
}

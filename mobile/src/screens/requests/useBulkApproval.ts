import { splitIntoChunks } from '@shiftlark/domain/collections';
import { MAX_BULK_APPROVAL_COUNT } from '@shiftlark/domain/requests';
import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApproveRequestsMutation } from '../../api/requests';
import type { Selection } from '../../components/selection/useSelection';
import { getFailureMessage } from '../../services/failure';
import { showErrorToast, showHapticToast } from '../../services/feedback';

export interface FailedApproval {
  request: RequestRecord;
  message: string;
}

interface BulkApproval {
  approveSelection: () => Promise<void>;
  isApproving: boolean;
  failedApprovals: FailedApproval[];
  clearFailedApprovals: () => void;
}

export function useBulkApproval(selection: Selection<RequestRecord>): BulkApproval {
  const { t } = useTranslation();
  const [approveRequests, { isLoading: isApproving }] = useApproveRequestsMutation();
  const [failedApprovals, setFailedApprovals] = useState<FailedApproval[]>([]);

  async function approveChunk(requests: RequestRecord[]): Promise<FailedApproval[]> {
    const { items } = await approveRequests(requests.map(({ id }) => id)).unwrap();
    return requests.flatMap((request, index) => {
      const error = items[index]?.error;
      return error ? { request, message: getFailureMessage(error) } : [];
    });
  }

  async function approveSelection(): Promise<void> {
    // Oldest first, so that the earlier of two overlapping vacations is the one approved.
    const requests = [...selection.selectedItems].reverse();
    const failures: FailedApproval[] = [];
    try {
      for (const chunk of splitIntoChunks(requests, MAX_BULK_APPROVAL_COUNT))
        failures.push(...(await approveChunk(chunk)));
      selection.endSelection();
      const count = requests.length - failures.length;
      if (count > 0) {
        showHapticToast(t('requests.bulk.approved', { count }));
      }
    } catch (error) {
      showErrorToast(error);
    }
    setFailedApprovals(failures);
  }

  return {
    approveSelection,
    isApproving,
    failedApprovals,
    clearFailedApprovals: () => setFailedApprovals([]),
  };
}

import { splitIntoChunks } from '@shiftlark/domain/collections';
import { MAX_BULK_APPROVAL_COUNT } from '@shiftlark/domain/requests';
import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApproveRequestsMutation } from '../../api/requests';
import { getFailureMessage } from '../../services/failure';
import { playSuccessHaptic, showErrorToast, showToast } from '../../services/feedback';

export interface FailedApproval {
  request: RequestRecord;
  message: string;
}

interface BulkApproval {
  /** Undefined outside selection mode. */
  selectedRequests: RequestRecord[] | undefined;
  /** An array starts selection mode, and undefined ends it. */
  setSelectedIds: (requestIds: string[] | undefined) => void;
  toggleRequest: (requestId: string) => void;
  approveSelection: () => Promise<void>;
  isApproving: boolean;
  failedApprovals: FailedApproval[];
  clearFailedApprovals: () => void;
}

/** Only what is in `listedRequests` counts as selected, so a filter never hides an approval. */
export function useBulkApproval(listedRequests: readonly RequestRecord[]): BulkApproval {
  const { t } = useTranslation();
  const [approveRequests, { isLoading: isApproving }] = useApproveRequestsMutation();
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const [failedApprovals, setFailedApprovals] = useState<FailedApproval[]>([]);
  const selectedRequests = selectedIds && listedRequests.filter(({ id }) => selectedIds.includes(id));

  const toggleRequest = useCallback((requestId: string) => {
    setSelectedIds((ids = []) =>
      ids.includes(requestId) ? ids.filter((id) => id !== requestId) : [...ids, requestId],
    );
  }, []);

  async function approveChunk(requests: RequestRecord[]): Promise<FailedApproval[]> {
    const { items } = await approveRequests(requests.map(({ id }) => id)).unwrap();
    return requests.flatMap((request, index) => {
      const error = items[index]?.error;
      return error ? { request, message: getFailureMessage(error) } : [];
    });
  }

  async function approveSelection(): Promise<void> {
    // Oldest first, so that the earlier of two overlapping vacations is the one approved.
    const requests = [...(selectedRequests ?? [])].reverse();
    const failures: FailedApproval[] = [];
    try {
      for (const chunk of splitIntoChunks(requests, MAX_BULK_APPROVAL_COUNT))
        failures.push(...(await approveChunk(chunk)));
      setSelectedIds(undefined);
      const count = requests.length - failures.length;
      if (count > 0) {
        playSuccessHaptic();
        showToast(t('requests.bulk.approved', { count }));
      }
    } catch (error) {
      showErrorToast(error);
    }
    setFailedApprovals(failures);
  }

  return {
    selectedRequests,
    setSelectedIds,
    toggleRequest,
    approveSelection,
    isApproving,
    failedApprovals,
    clearFailedApprovals: () => setFailedApprovals([]),
  };
}

import type { Company, CompanyChange } from '@shiftlark/domain/schemas/company';
import { startTransition, useOptimistic } from 'react';
import { useChangeCompanyMutation } from '../../api/company';
import { useMembership } from '../../hooks/useMembership';
import { showErrorToast } from '../../services/feedback';

export interface OptimisticCompany {
  company: Company;
  changeSettings: (change: CompanyChange) => void;
}

/** The company with its unsaved changes applied. A change that fails is rolled back with a toast. */
export function useOptimisticCompany(): OptimisticCompany {
  const [saveChange] = useChangeCompanyMutation();
  const [company, applyChange] = useOptimistic(
    useMembership().company,
    (current, change: CompanyChange) => ({ ...current, ...change }),
  );

  function changeSettings(change: CompanyChange): void {
    startTransition(async () => {
      applyChange(change);
      const { error } = await saveChange(change);
      if (error) showErrorToast(error);
    });
  }

  return { company, changeSettings };
}

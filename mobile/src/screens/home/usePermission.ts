import { useCallback, useEffect, useState } from 'react';
import { addForegroundListener } from '../../services/foreground';

type PermissionCheck = () => Promise<boolean>;

/**
 * Whether a permission is granted, or undefined before the first answer, and a function that stores
 * the answer of a check or a prompt. `hasPermission` runs when the person returns from Settings.
 */
export function usePermission(
  hasPermission: PermissionCheck,
): [isGranted: boolean | undefined, updatePermission: (check: PermissionCheck) => void] {
  const [isGranted, setIsGranted] = useState<boolean>();
  const updatePermission = useCallback((check: PermissionCheck) => {
    void check().then(setIsGranted);
  }, []);

  useEffect(
    () => addForegroundListener(() => updatePermission(hasPermission)),
    [hasPermission, updatePermission],
  );

  return [isGranted, updatePermission];
}

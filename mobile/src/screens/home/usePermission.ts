import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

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

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') updatePermission(hasPermission);
    });
    return () => subscription.remove();
  }, [hasPermission, updatePermission]);

  return [isGranted, updatePermission];
}

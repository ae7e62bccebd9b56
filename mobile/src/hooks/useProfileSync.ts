import { useEffect } from 'react';
import { useGetProfileQuery, useSetLanguageMutation } from '../api/account';
import { useLanguage } from './useLanguage';

/** Keeps the stored profile current, and the account's e-mails in the app's language. */
export function useProfileSync(): void {
  const accountLanguage = useGetProfileQuery().data?.language;
  const language = useLanguage();
  const [setLanguage] = useSetLanguageMutation();

  useEffect(() => {
    if (accountLanguage && accountLanguage !== language) void setLanguage(language);
  }, [accountLanguage, language, setLanguage]);
}

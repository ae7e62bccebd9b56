import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, PermissionBanner } from '../../components/Banner';
import { useMembership } from '../../hooks/useMembership';
import { hasLocationPermission, requestLocationPermission } from '../../services/location';
import { usePermission } from './usePermission';

/** Asks for the location permission ahead of a clock, so that no clock waits on the prompt. */
export function LocationOffer(): ReactNode {
  const { t } = useTranslation();
  const { locationRequired } = useMembership().company;
  const [isGranted, updatePermission] = usePermission(hasLocationPermission);
  const [isDenied, setIsDenied] = useState(false);
  useEffect(() => updatePermission(hasLocationPermission), [updatePermission]);

  function showPrompt(): void {
    updatePermission(async () => {
      const isAllowed = await requestLocationPermission();
      setIsDenied(!isAllowed);
      return isAllowed;
    });
  }

  if (isGranted !== false) return null;
  if (isDenied) return <PermissionBanner message={t('home.location.denied')} />;
  return (
    <Banner
      tone="info"
      icon="location"
      message={t(locationRequired ? 'home.location.required' : 'home.location.optional')}
      action={{ label: t('home.location.turnOn'), onPress: showPrompt }}
    />
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../store/hooks';

/** Renders nothing while the clock queue is empty. */
export function UnsentClocksWarning(): ReactNode {
  const { t } = useTranslation();
  const count = useAppSelector(({ clockQueue }) => clockQueue.clocks.length);
  if (count === 0) return null;
  return <Banner tone="warning" message={t('clocks.queue.signOutWarning', { count })} />;
}

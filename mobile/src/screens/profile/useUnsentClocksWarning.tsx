import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppSelector } from '../../store/hooks';

type MessageKey = 'clocks.queue.signOutWarning' | 'privacy.deletion.unsentClocks';

/** The body of a dialog that ends the session. Null without unsent clocks, so the dialog has none. */
export function useUnsentClocksWarning(
  messageKey: MessageKey = 'clocks.queue.signOutWarning',
): ReactNode {
  const { t } = useTranslation();
  const count = useAppSelector(({ clockQueue }) => clockQueue.clocks.length);
  return count > 0 ? <Banner tone="warning" message={t(messageKey, { count })} /> : null;
}

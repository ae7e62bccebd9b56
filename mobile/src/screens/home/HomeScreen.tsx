import { formatDate } from '@shiftlark/domain/format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../components/BrandMark';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useLanguage } from '../../hooks/useLanguage';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useNow';
import { TileLauncher } from './TileLauncher';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { member, company } = useMembership();
  const today = useToday();
  return (
    <Screen
      title={t('home.greeting', { name: member.displayName.split(' ')[0] })}
      subtitle={`${formatDate(today, language, 'weekdayDayMonth')} · ${company.name}`}
      leading={<BrandMark size={44} />}
    >
      <ScrollBody>
        <TileLauncher />
      </ScrollBody>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/layout/Screen';
import { ScrollBody } from '../components/layout/ScrollBody';
import { openScreen } from './navigate';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.notFound.title')}>
      <ScrollBody>
        <EmptyState
          icon="compass"
          title={t('navigation.notFound.heading')}
          hint={t('navigation.notFound.hint')}
        />
        <Button
          icon="home"
          label={t('navigation.notFound.goHome')}
          onPress={() => openScreen('Home')}
        />
      </ScrollBody>
    </Screen>
  );
}

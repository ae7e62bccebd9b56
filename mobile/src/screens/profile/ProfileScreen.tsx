import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetProfileQuery } from '../../api/account';
import { RowGroup } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { DetailRow, ListRow } from '../../components/ListRow';
import { MemberSummary } from '../../components/people/MemberSummary';
import { Section } from '../../components/Section';
import { useMembership } from '../../hooks/useMembership';
import { openScreen } from '../../navigation/navigate';
import { AppearanceRow, LanguageRow } from './DisplayPreferences';
import { SignOutButton } from './SignOutButton';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { member, company } = useMembership();
  const { refetch } = useGetProfileQuery();

  return (
    <Screen title={t('navigation.destinations.Profile')} subtitle={company.name}>
      <ScrollBody onRefresh={refetch}>
        <MemberSummary member={member} />
        <RowGroup>
          <DetailRow icon="mail" label={t('auth.email')} value={member.email} />
          {member.teamName ? (
            <DetailRow icon="people" label={t('common.team')} value={member.teamName} />
          ) : null}
          {member.managerName ? (
            <DetailRow icon="ribbon" label={t('profile.manager')} value={member.managerName} />
          ) : null}
          {member.employeeNumber ? (
            <DetailRow
              icon="id-card"
              label={t('profile.employeeNumber')}
              value={member.employeeNumber}
            />
          ) : null}
        </RowGroup>
        <Section title={t('profile.preferences')}>
          <RowGroup>
            <ListRow
              icon="notifications"
              title={t('profile.notifications')}
              hint={t('profile.notificationsHint')}
              onPress={() => openScreen('NotificationPreferences')}
            />
            <AppearanceRow />
            <LanguageRow />
            <ListRow
              icon="lock-closed"
              title={t('profile.privacy')}
              hint={t('profile.privacyHint')}
              onPress={() => openScreen('Privacy')}
            />
          </RowGroup>
        </Section>
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}

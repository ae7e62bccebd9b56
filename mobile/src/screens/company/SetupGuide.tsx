import { hasRole } from '@shiftlark/domain/access';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCompanyCountsQuery } from '../../api/company';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useMembership } from '../../hooks/useMembership';
import { openScreen } from '../../navigation/navigate';

/** The first steps, on Home, for the admin of a company that has nobody else. */
export const SetupGuide = memo(function SetupGuide(): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const { currentData: counts } = useGetCompanyCountsQuery(undefined, {
    skip: !hasRole(member, 'admin'),
  });
  if (counts?.memberCount !== 1) return null;

  const hasTeam = counts.teamCount > 0;
  return (
    <Section title={t('company.guide.title')}>
      <RowGroup>
        <ListRow
          icon={hasTeam ? 'checkmark' : 'people'}
          hue={hasTeam ? 'positive' : 'brand'}
          title={t('company.guide.team')}
          hint={
            hasTeam
              ? t('company.guide.teamCount', { count: counts.teamCount })
              : t('company.guide.teamHint')
          }
          onPress={() => openScreen('Teams')}
        />
        <ListRow
          icon="person-add"
          hue="brand"
          title={t('company.invites.new')}
          hint={t('company.guide.inviteHint')}
          onPress={() => openScreen('NewInvite')}
        />
        <ListRow
          icon="cloud-upload"
          hue="brand"
          title={t('company.guide.import')}
          hint={t('company.links.importPeople.hint')}
          onPress={() => openScreen('Import', { kind: 'people' })}
        />
      </RowGroup>
    </Section>
  );
});

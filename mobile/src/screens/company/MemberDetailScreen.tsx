import type { Member } from '@shiftlark/domain/schemas/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetMemberQuery } from '../../api/members';
import { RowGroup } from '../../components/Card';
import { QueryBody } from '../../components/layout/QueryBody';
import { Screen } from '../../components/layout/Screen';
import { DetailRow } from '../../components/ListRow';
import { MemberSummary } from '../../components/people/MemberSummary';
import { useCompanyTime } from '../../hooks/useCompanyTime';
import { openScreen } from '../../navigation/navigate';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { DeactivateButton } from './DeactivateButton';
import { InviteCard } from './InviteCard';
import { LinkSection } from './LinkSection';
import { MemberStatusPill } from './MemberCard';
import { APPEARANCE_BY_MODULE } from './module-appearance';
import { ReactivateButton } from './ReactivateButton';

function MemberDetails({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const { formatCompanyDate } = useCompanyTime();
  const { managerName, employeeNumber, joinedAt, leftAt } = member;
  const isTeamManager = managerName !== null && !member.hasIndividualManager;
  return (
    <RowGroup>
      <DetailRow icon="mail" label={t('auth.email')} value={member.email} />
      <DetailRow
        icon="people"
        label={t('common.team')}
        value={member.teamName ?? t('company.member.noTeam')}
      />
      <DetailRow
        icon="ribbon"
        label={t(isTeamManager ? 'company.member.teamManager' : 'profile.manager')}
        value={managerName ?? t('company.teams.noManager')}
      />
      {employeeNumber ? (
        <DetailRow icon="id-card" label={t('profile.employeeNumber')} value={employeeNumber} />
      ) : null}
      {joinedAt ? (
        <DetailRow
          icon="enter"
          label={t('company.member.joinedOn')}
          value={formatCompanyDate(joinedAt)}
        />
      ) : null}
      {leftAt ? (
        <DetailRow
          icon="exit"
          label={t('company.member.leftOn')}
          value={formatCompanyDate(leftAt)}
        />
      ) : null}
    </RowGroup>
  );
}

function MemberLinks({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const labels = t('navigation.destinations', { returnObjects: true });
  const { clock, schedule, documents, insurance, projects } = APPEARANCE_BY_MODULE;
  const params = { memberId };
  return (
    <LinkSection
      title={t('company.member.records')}
      links={[
        { ...clock, title: labels.MyClocks, target: ['MemberClocks', params] },
        {
          icon: 'bar-chart',
          hue: 'reports',
          title: t('timesheets.memberTitle'),
          target: ['MemberTimesheet', params],
        },
        { ...schedule, title: labels.Schedule, target: ['Schedule', params] },
        {
          icon: 'airplane',
          hue: 'requests',
          title: t('leave.balance.title'),
          target: ['VacationBalance', params],
        },
        { ...documents, title: labels.Documents, target: ['Documents', params] },
        { ...insurance, title: labels.Insurance, target: ['Insurance', params] },
        { ...projects, title: labels.Projects, target: ['Projects', params] },
      ]}
    />
  );
}

export function MemberDetailScreen({ route }: ScreenComponentProps<'MemberDetail'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useGetMemberQuery(id);
  return (
    <Screen
      title={query.currentData?.displayName ?? t('common.person')}
      actions={
        query.currentData && [
          {
            icon: 'create-outline',
            label: t('company.member.edit'),
            onPress: () => openScreen('EditMember', { id }),
          },
        ]
      }
    >
      <QueryBody query={query}>
        {(member) => (
          <>
            <MemberSummary member={member}>
              <MemberStatusPill member={member} />
            </MemberSummary>
            {member.active && !member.authUserId && <InviteCard member={member} />}
            <MemberDetails member={member} />
            <MemberLinks memberId={id} />
            {member.active ? (
              <DeactivateButton member={member} />
            ) : (
              <ReactivateButton member={member} />
            )}
          </>
        )}
      </QueryBody>
    </Screen>
  );
}

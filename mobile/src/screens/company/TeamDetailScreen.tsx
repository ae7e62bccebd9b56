import type { Team } from '@shiftlark/domain/schemas/teams';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMemberMutation, useListMembersInfiniteQuery } from '../../api/members';
import { useDeleteTeamMutation, useGetTeamQuery } from '../../api/teams';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { LoadingScreen } from '../../components/layout/LoadingScreen';
import { Screen } from '../../components/layout/Screen';
import { layoutStyles, Row } from '../../components/layout/Stack';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/lists/PagedList';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { MemberSheet } from '../../components/people/MemberSheet';
import { Section } from '../../components/Section';
import { openScreen } from '../../navigation/navigate';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { useScreenExit } from '../../navigation/useScreenExit';
import { showErrorToast, showToast } from '../../services/feedback';
import { MemberCard } from './MemberCard';
import { TeamDialog } from './TeamDialog';

function TeamDetail({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const membersQuery = useListMembersInfiniteQuery({ teamId: team.id, status: 'active' });
  const [deleteTeam] = useDeleteTeamMutation();
  const [changeMember] = useChangeMemberMutation();
  const [overlay, setOverlay] = useState<'edit' | 'delete' | 'add'>();
  const closeOverlay = (): void => setOverlay(undefined);

  async function handleDelete(): Promise<void> {
    await deleteTeam(team.id).unwrap();
    showToast(t('company.teams.deleted'));
    closeScreen();
  }

  async function addMember(id: string): Promise<void> {
    const { data: member, error } = await changeMember({ id, teamId: team.id });
    if (member) showToast(t('company.teams.added', { name: member.displayName, team: team.name }));
    else showErrorToast(error);
  }

  return (
    <Screen
      title={team.name}
      subtitle={t('common.peopleCount', { count: team.memberCount })}
      actions={[
        {
          icon: 'trash-outline',
          label: t('company.teams.delete'),
          onPress: () => setOverlay('delete'),
        },
        {
          icon: 'create-outline',
          label: t('company.teams.edit'),
          onPress: () => setOverlay('edit'),
        },
      ]}
      footer={
        <Row>
          <Button
            variant="tinted"
            label={t('company.teams.add')}
            onPress={() => setOverlay('add')}
            style={layoutStyles.flexible}
          />
          <Button
            icon="person-add"
            label={t('company.teams.invite')}
            onPress={() => openScreen('NewInvite', { teamId: team.id })}
            style={layoutStyles.flexible}
          />
        </Row>
      }
    >
      <PagedList
        query={membersQuery}
        header={
          <>
            <RowGroup>
              <ListRow
                icon="ribbon"
                tone={team.managerId ? undefined : 'warning'}
                title={team.managerName ?? t('company.teams.noManager')}
                hint={t(
                  team.managerId ? 'company.member.teamManager' : 'company.teams.noManagerHint',
                )}
                onPress={() => setOverlay('edit')}
              />
            </RowGroup>
            <Section title={t('company.links.people.title')} />
          </>
        }
        renderItem={(member) => <MemberCard member={member} />}
        empty={{
          icon: 'person-add',
          title: t('company.teams.noMembersTitle'),
          hint: t('company.teams.noMembersHint'),
        }}
      />
      {overlay === 'edit' && <TeamDialog team={team} onClose={closeOverlay} />}
      {overlay === 'add' && (
        <MemberSheet
          title={t('company.teams.addTitle', { team: team.name })}
          memberId={null}
          filter={{ status: 'active' }}
          onChange={(id) => id && addMember(id)}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          isDestructive
          icon="trash"
          title={t('company.teams.deleteTitle', { team: team.name })}
          message={t('company.teams.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={handleDelete}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}

export function TeamDetailScreen({ route }: ScreenComponentProps<'TeamDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useGetTeamQuery(route.params.id);
  if (query.currentData) return <TeamDetail team={query.currentData} />;
  return <LoadingScreen title={t('common.team')} query={query} />;
}

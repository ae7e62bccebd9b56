import type { Team } from '@shiftlark/domain/schemas/teams';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListTeamsQuery } from '../../api/teams';
import { RowGroup } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/lists/QueryList';
import { openScreen } from '../../navigation/navigate';
import { TeamDialog } from './TeamDialog';

function TeamCard({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const memberCount = t('common.peopleCount', { count: team.memberCount });
  return (
    <RowGroup>
      <ListRow
        icon="people"
        tone={team.managerId ? undefined : 'warning'}
        title={team.name}
        hint={`${team.managerName ?? t('company.teams.noManager')} · ${memberCount}`}
        onPress={() => openScreen('TeamDetail', { id: team.id })}
      />
    </RowGroup>
  );
}

export function TeamsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useListTeamsQuery();
  const [isCreating, setIsCreating] = useState(false);
  const createAction = { label: t('company.teams.new'), onPress: () => setIsCreating(true) };

  return (
    <Screen
      title={t('company.links.teams.title')}
      subtitle={t('company.links.teams.hint')}
      actions={[{ ...createAction, icon: 'add' }]}
    >
      <QueryList
        query={query}
        items={query.currentData}
        renderItem={(team) => <TeamCard team={team} />}
        empty={{
          icon: 'people',
          title: t('company.teams.emptyTitle'),
          hint: t('company.teams.emptyHint'),
          action: createAction,
        }}
      />
      {isCreating && <TeamDialog onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

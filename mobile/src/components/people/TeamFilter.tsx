import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListTeamsQuery } from '../../api/teams';
import { FilterChip } from '../FilterChip';
import type { Option } from '../option';

/** The teams in the viewer's scope. For managers and admins. */
export function useTeamOptions(): Option[] {
  const { data: teams = [] } = useListTeamsQuery();
  return teams.map((team) => ({ value: team.id, label: team.name }));
}

/** Renders nothing unless there are teams to choose between. */
export function TeamFilter({
  teamId,
  onChange,
}: {
  teamId: string | undefined;
  onChange: (teamId: string | undefined) => void;
}): ReactNode {
  const { t } = useTranslation();
  const options = useTeamOptions();
  if (options.length < 2 && !teamId) return null;
  return (
    <FilterChip
      icon="people-outline"
      title={t('common.team')}
      allLabel={t('common.allTeams')}
      options={options}
      value={teamId}
      onChange={onChange}
    />
  );
}

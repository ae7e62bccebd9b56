import { ROLES } from '@shiftlark/domain/enums';
import { idSchema } from '@shiftlark/domain/schemas/common';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useListMembersInfiniteQuery } from '../../api/members';
import { FilterChip } from '../../components/FilterChip';
import { SearchBox } from '../../components/forms/SearchBox';
import { FilterBar } from '../../components/layout/FilterBar';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { TeamFilter } from '../../components/people/TeamFilter';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { openScreen } from '../../navigation/navigate';
import { useParam } from '../../navigation/useParam';
import { MemberCard } from './MemberCard';

const statusSchema = z.enum(['invited', 'inactive']);
const roleSchema = z.enum(ROLES);

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useParam('status', statusSchema);
  const [teamId, setTeamId] = useParam('teamId', idSchema);
  const [role, setRole] = useParam('role', roleSchema);
  const query = useListMembersInfiniteQuery({
    search: useDebouncedValue(search),
    status: status ?? 'active',
    teamId,
    role,
  });

  return (
    <Screen
      title={t('company.links.people.title')}
      actions={[
        {
          icon: 'cloud-upload-outline',
          label: t('company.links.importPeople.title'),
          onPress: () => openScreen('Import', { kind: 'people' }),
        },
        {
          icon: 'person-add',
          label: t('company.invites.new'),
          onPress: () => openScreen('NewInvite'),
        },
      ]}
    >
      <PagedList
        query={query}
        header={
          <>
            <SearchBox value={search} onChange={setSearch} />
            <FilterBar>
              <FilterChip
                title={t('company.people.status')}
                allLabel={t('company.people.filters.active')}
                options={statusSchema.options.map((value) => ({
                  value,
                  label: t(`company.people.filters.${value}`),
                }))}
                value={status}
                onChange={setStatus}
              />
              <TeamFilter teamId={teamId} onChange={setTeamId} />
              <FilterChip
                icon="ribbon-outline"
                title={t('company.member.role')}
                allLabel={t('company.people.allRoles')}
                options={ROLES.map((value) => ({ value, label: t(`terms.roles.${value}`) }))}
                value={role}
                onChange={setRole}
              />
            </FilterBar>
          </>
        }
        renderItem={(member) => <MemberCard member={member} />}
      />
    </Screen>
  );
}

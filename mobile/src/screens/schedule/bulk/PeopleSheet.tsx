import { removeDuplicates } from '@shiftlark/domain/collections';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListMembersInfiniteQuery } from '../../../api/members';
import { Button } from '../../../components/Button';
import { SearchBox } from '../../../components/forms/SearchBox';
import { Row } from '../../../components/layout/Stack';
import { PagedList } from '../../../components/lists/PagedList';
import { OptionRow } from '../../../components/overlays/OptionRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { describeMember } from '../../../components/people/MemberSheet';
import { TeamFilter } from '../../../components/people/TeamFilter';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useMemberGroup } from './useMemberGroup';

export interface PeopleSelection {
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

/** Chooses any number of active members. Select all adds those who match the search and the team. */
export function PeopleSheet({
  selectedIds,
  onChange,
  onClose,
}: PeopleSelection & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [teamId, setTeamId] = useState<string>();
  const query = useListMembersInfiniteQuery({
    status: 'active',
    teamId,
    search: useDebouncedValue(search),
  });
  const { loadMemberIds } = useMemberGroup({ teamId, search });

  function addMembers(memberIds: string[]): void {
    onChange(removeDuplicates([...selectedIds, ...memberIds]));
  }

  function toggleMember(memberId: string): void {
    if (selectedIds.includes(memberId)) onChange(selectedIds.filter((id) => id !== memberId));
    else addMembers([memberId]);
  }

  return (
    <Sheet
      title={
        selectedIds.length > 0
          ? t('schedule.people.count', { count: selectedIds.length })
          : t('schedule.people.label')
      }
      onClose={onClose}
      header={
        <>
          <SearchBox value={search} onChange={setSearch} />
          <Row gap="xs" isWrapping>
            <TeamFilter teamId={teamId} onChange={setTeamId} />
            <Row gap="xs">
              <Button
                variant="text"
                size="small"
                label={t('schedule.people.selectAll')}
                onPress={() => loadMemberIds(addMembers)}
              />
              <Button
                variant="text"
                size="small"
                label={t('schedule.people.selectNone')}
                onPress={() => onChange([])}
              />
            </Row>
          </Row>
        </>
      }
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <PagedList
        query={query}
        renderItem={(member) => (
          <OptionRow
            role="checkbox"
            label={member.displayName}
            hint={describeMember(member)}
            isSelected={selectedIds.includes(member.id)}
            onPress={() => toggleMember(member.id)}
          />
        )}
      />
    </Sheet>
  );
}

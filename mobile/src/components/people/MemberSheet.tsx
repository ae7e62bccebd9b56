import type { Member, MemberQuery } from '@shiftlark/domain/schemas/members';
import { useState, type ReactNode } from 'react';
import { useListMembersInfiniteQuery } from '../../api/members';
import type { Filter } from '../../api/paging';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { SearchBox } from '../forms/SearchBox';
import { PagedList } from '../lists/PagedList';
import { OptionRow } from '../overlays/OptionRow';
import { Sheet } from '../overlays/Sheet';

export interface MemberChoices {
  filter?: Filter<MemberQuery>;
  /** Adds a first option with this label, which selects null. */
  nullLabel?: string;
}

interface MemberSheetProps extends MemberChoices {
  title: string;
  memberId: string | null | undefined;
  onChange: (memberId: string | null) => void;
  onClose: () => void;
}

/** The second line of a member's row, which tells namesakes apart. */
export function describeMember({ teamName, email }: Pick<Member, 'teamName' | 'email'>): string {
  return teamName ? `${teamName} · ${email}` : email;
}

/** Chooses one of the members in the viewer's scope. */
export function MemberSheet({
  title,
  memberId,
  filter,
  nullLabel,
  onChange,
  onClose,
}: MemberSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const query = useListMembersInfiniteQuery({ ...filter, search: useDebouncedValue(search) });

  function selectMember(selectedId: string | null): void {
    onClose();
    onChange(selectedId);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={<SearchBox value={search} onChange={setSearch} />}
    >
      <PagedList
        query={query}
        header={
          nullLabel && !search ? (
            <OptionRow
              label={nullLabel}
              isSelected={!memberId}
              onPress={() => selectMember(null)}
            />
          ) : null
        }
        renderItem={(member) => (
          <OptionRow
            label={member.displayName}
            hint={describeMember(member)}
            isSelected={member.id === memberId}
            onPress={() => selectMember(member.id)}
          />
        )}
      />
    </Sheet>
  );
}

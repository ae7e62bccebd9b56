import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListInvitesInfiniteQuery } from '../../api/invites';
import { SearchBox } from '../../components/forms/SearchBox';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { Pill } from '../../components/Pill';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { openScreen } from '../../navigation/navigate';
import { PersonCard } from './MemberCard';

export function InvitesScreen(): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useListInvitesInfiniteQuery({ search: useDebouncedValue(search) });
  const inviteAction = { label: t('company.invites.new'), onPress: () => openScreen('NewInvite') };

  return (
    <Screen
      title={t('company.links.invites.title')}
      subtitle={t('company.links.invites.hint')}
      actions={[{ ...inviteAction, icon: 'person-add' }]}
    >
      <PagedList
        query={query}
        header={<SearchBox value={search} onChange={setSearch} />}
        isFiltered={search !== ''}
        renderItem={(invite) => (
          <PersonCard person={invite}>
            {invite.isExpired ? (
              <Pill tone="danger" label={t('company.invites.expired')} />
            ) : (
              <Pill isTag tone="neutral" icon="key-outline" label={invite.code} />
            )}
          </PersonCard>
        )}
        empty={{
          icon: 'mail-open',
          title: t('company.invites.emptyTitle'),
          hint: t('company.invites.emptyHint'),
          action: inviteAction,
        }}
      />
    </Screen>
  );
}

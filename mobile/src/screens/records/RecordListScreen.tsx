import type { MemberRecord } from '@shiftlark/domain/schemas/records';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordResource } from '../../api/records';
import { SearchBox } from '../../components/forms/SearchBox';
import type { IconAction } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { PagedList, type PagedQueryState } from '../../components/lists/PagedList';
import { useMemberName } from '../../hooks/useMemberName';
import { useCanOpenScreen } from '../../navigation/available-screens';
import { openScreen } from '../../navigation/navigate';
import { RECORD_KINDS } from './record-kinds';
import type { RecordItemProps } from './RecordCard';
import type { RecordFilter } from './useRecordFilter';

interface RecordListScreenProps<Item> {
  resource: RecordResource;
  filter: RecordFilter;
  query: PagedQueryState<Item>;
  ItemCard: ComponentType<RecordItemProps<Item>>;
}

/** One member's records of a kind, or the company's. */
export function RecordListScreen<Item extends MemberRecord>({
  resource,
  filter,
  query,
  ItemCard,
}: RecordListScreenProps<Item>): ReactNode {
  const { t } = useTranslation();
  const canOpenScreen = useCanOpenScreen();
  const { memberId, search } = filter.queryArgs;
  const memberName = useMemberName(memberId);
  const { icon, formScreen } = RECORD_KINDS[resource];
  const addAction: IconAction | undefined = canOpenScreen(formScreen)
    ? {
        icon: 'add',
        label: t(`records.${resource}.add`),
        onPress: () => openScreen(formScreen, { memberId }),
      }
    : undefined;

  return (
    <Screen
      title={t(`records.${resource}.listTitle`)}
      subtitle={memberName ?? t('common.everyone')}
      actions={addAction && [addAction]}
    >
      <PagedList
        query={query}
        header={!memberId && <SearchBox value={filter.search} onChange={filter.setSearch} />}
        isFiltered={Boolean(search)}
        renderItem={(record) => <ItemCard record={record} hasMemberName={!memberId} />}
        empty={{
          icon,
          title: t(`records.${resource}.emptyTitle`),
          hint: t(
            addAction ? `records.${resource}.emptyEditorHint` : `records.${resource}.emptyHint`,
          ),
          action: addAction,
        }}
      />
    </Screen>
  );
}

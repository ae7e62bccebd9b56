import type { ReactElement, ReactNode } from 'react';
import { FlatList, Platform, type FlatListProps } from 'react-native';
import type { QueryState } from '../../api/query-state';
import { isNotFound } from '../../services/failure';
import { ErrorBanner } from '../Banner';
import { EmptyState, NoMatches, type EmptyStateProps } from '../EmptyState';
import { Column } from '../layout/Stack';
import { useRefreshControl } from '../layout/useRefreshControl';
import { Skeleton } from '../Skeleton';
import { BrowserListCell } from './BrowserListCell';
import { useListSpacing } from './useListSpacing';

/** About one phone screen of cards at first, then batches that are short enough not to stall a scroll. */
const RENDER_BATCH_PROPS = {
  initialNumToRender: 6,
  maxToRenderPerBatch: 2,
  updateCellsBatchingPeriod: 16,
  windowSize: 5,
  // Android clips by default, except with a sticky row, and can crash if that changes as rows are added.
  removeClippedSubviews: false,
};

const TABLE_HEADER = 'table-header';

export interface ListProps<Item> {
  renderItem: (item: Item, index: number) => ReactElement;
  /** Defaults to the item's `id`. */
  getKey?: (item: Item) => string;
  /** Omit it where only a search or a filter can leave the list empty. */
  empty?: EmptyStateProps;
  /** A search or filter is active, so an empty list says that nothing matches it. */
  isFiltered?: boolean;
  /** Scrolls with the list: filters, a search box, a summary. */
  header?: ReactNode;
  /** Makes the items the rows of a table, with no gaps, under this heading row that stays in view. */
  tableHeader?: ReactElement;
}

interface QueryListProps<Item>
  extends
    ListProps<Item>,
    Pick<FlatListProps<Item>, 'onEndReached' | 'ListFooterComponent' | 'initialNumToRender'> {
  query: QueryState<unknown>;
  /** Undefined until loaded. */
  items: readonly Item[] | undefined;
}

/** A virtualized list with its loading, empty and error states and pull to refresh. */
export function QueryList<Item>({
  query,
  items,
  renderItem,
  getKey,
  empty,
  isFiltered,
  header,
  tableHeader,
  ...listProps
}: QueryListProps<Item>): ReactNode {
  const spacingProps = useListSpacing({ isTable: Boolean(tableHeader) });
  const refreshControl = useRefreshControl(query.refetch);
  const isGone = isNotFound(query.error);
  const listedItems = isGone ? undefined : items;
  const hasListHeader = Boolean(header || query.error);
  // Only an item of the list can stick, so the table's header is its first item.
  const tableRows =
    tableHeader && listedItems?.length ? ([TABLE_HEADER, ...listedItems] as const) : undefined;

  function renderPlaceholder(): ReactElement | null {
    if (query.error) return null;
    if (!items) return <Skeleton />;
    return empty && !isFiltered ? <EmptyState {...empty} /> : <NoMatches />;
  }

  return (
    <FlatList<Item | typeof TABLE_HEADER>
      data={tableRows ?? listedItems}
      renderItem={({ item, index }) =>
        item === TABLE_HEADER ? <>{tableHeader}</> : renderItem(item, tableRows ? index - 1 : index)
      }
      keyExtractor={getKey && ((item) => (item === TABLE_HEADER ? TABLE_HEADER : getKey(item)))}
      stickyHeaderIndices={tableRows && [hasListHeader ? 1 : 0]}
      CellRendererComponent={Platform.OS === 'web' ? BrowserListCell : undefined}
      ListHeaderComponent={
        hasListHeader ? (
          <Column gap="md">
            <ErrorBanner error={query.error} onRetry={query.refetch} />
            {!isGone && header}
          </Column>
        ) : null
      }
      ListEmptyComponent={renderPlaceholder()}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...RENDER_BATCH_PROPS}
      {...spacingProps}
      {...listProps}
    />
  );
}

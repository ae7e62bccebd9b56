/** The part of an RTK Query hook's result that components read. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  refetch: () => unknown;
}

/**
 * For a query hook's `selectFromResult`. By default a hook also renders its screen at the start and the
 * end of every fetch, which is costly for a large screen.
 */
export function selectQueryState<Data>({
  currentData,
  error,
}: Omit<QueryState<Data>, 'refetch'>): Omit<QueryState<Data>, 'refetch'> {
  return { currentData, error };
}

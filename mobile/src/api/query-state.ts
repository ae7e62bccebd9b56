/** The part of an RTK Query hook's result that components read. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  refetch: () => unknown;
}

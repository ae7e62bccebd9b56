/** A `date` cell holds a `LocalDate`; `integer` and `decimal` cells hold numbers. */
export type ColumnType = 'text' | 'date' | 'integer' | 'decimal';

export interface TableColumn {
  heading: string;
  type: ColumnType;
  /** In characters. Defaults to the width of `heading`. */
  width?: number;
}

/** Null is an empty cell. */
export type TableCell = string | number | null;
export type TableRow = TableCell[];

export interface Table {
  /** The worksheet's name: at most 31 characters, and none of `[]:*?/\`. */
  name: string;
  columns: TableColumn[];
  /** Read once. For rows that are already in memory, pass `[rows]`. */
  rowChunks: Iterable<TableRow[]> | AsyncIterable<TableRow[]>;
}

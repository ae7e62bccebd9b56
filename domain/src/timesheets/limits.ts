export const MAX_TIMESHEET_DAY_COUNT = 366;
export const MAX_SUMMARY_WARNING_COUNT = 200;

/** The number of members times the days of the period. 31,000 is a month for 1,000 people. */
export const MAX_MEMBER_DAYS = {
  summary: 1_000_000,
  csv: 1_000_000,
  /** One row for each member and day. A workbook with a row for each member has the CSV limit. */
  xlsxByDay: 62_000,
  pdf: 31_000,
};

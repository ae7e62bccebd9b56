export const MAX_ROSTER_DAYS = 366;

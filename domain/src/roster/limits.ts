export const MAX_ROSTER_DAYS = 366;
export const MAX_ROSTER_MEMBER_COUNT = 2000;
/** The most shifts that one pattern, copy or removal can cover. */
export const MAX_ROSTER_SHIFT_COUNT = 100_000;
export const MAX_ROTATION_DAYS = 84;
export const MAX_PATTERN_SHIFTS_PER_DAY = 4;
export const MAX_TARGET_WEEK_COUNT = 53;

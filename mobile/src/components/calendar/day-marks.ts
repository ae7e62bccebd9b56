import type { IconName } from '../Icon';
import type { TintProps } from '../../theme/theme';

/** How schedules and calendars mark a day of leave or a holiday. */
export const DAY_MARKS = {
  vacation: { icon: 'airplane', hue: 'reports' },
  absence: { icon: 'medkit', tone: 'info' },
  holiday: { icon: 'flag', hue: 'projects' },
} satisfies Record<string, TintProps & { icon: IconName }>;

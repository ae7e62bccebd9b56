import { alerts } from './alerts';
import { attendance } from './attendance';
import { core } from './core';
import { imports } from './imports';
import { leave } from './leave';
import { people } from './people';
import { records } from './records';
import { requests } from './requests';
import { schedule } from './schedule';
import { timesheets } from './timesheets';

export const pt = {
  errors: {
    ...alerts.errors,
    ...attendance.errors,
    ...core.errors,
    ...imports.errors,
    ...leave.errors,
    ...people.errors,
    ...records.errors,
    ...requests.errors,
    ...schedule.errors,
    ...timesheets.errors,
  },
  terms: {
    ...alerts.terms,
    ...attendance.terms,
    ...core.terms,
    ...imports.terms,
    ...leave.terms,
    ...people.terms,
    ...records.terms,
    ...requests.terms,
    ...schedule.terms,
    ...timesheets.terms,
  },
};

import { SHARED_CATALOGS } from '@shiftlark/domain/messages/catalog';
import { alerts } from './alerts';
import { audit } from './audit';
import { auth } from './auth';
import { clocks } from './clocks';
import { common } from './common';
import { company } from './company';
import { files } from './files';
import { home } from './home';
import { imports } from './imports';
import { inconsistencies } from './inconsistencies';
import { leave } from './leave';
import { navigation } from './navigation';
import { privacy } from './privacy';
import { profile } from './profile';
import { records } from './records';
import { requests } from './requests';
import { schedule } from './schedule';
import { team } from './team';
import { timesheets } from './timesheets';

export const pt = {
  ...SHARED_CATALOGS.pt,
  alerts,
  audit,
  auth,
  clocks,
  common,
  company,
  files,
  home,
  imports,
  inconsistencies,
  leave,
  navigation,
  privacy,
  profile,
  records,
  requests,
  schedule,
  team,
  timesheets,
};

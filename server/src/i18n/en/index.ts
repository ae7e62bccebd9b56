import { SHARED_CATALOGS } from '@shiftlark/domain/messages/catalog';
import { alerts } from './alerts';
import { auth } from './auth';
import { imports } from './imports';
import { invites } from './invites';
import { timesheets } from './timesheets';

export const en = { ...SHARED_CATALOGS.en, alerts, auth, imports, invites, timesheets };

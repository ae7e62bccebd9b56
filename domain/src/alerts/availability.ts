import { hasRole, isModuleEnabled, MODULE_BY_REQUEST_TYPE } from '../access';
import {
  ALERT_KINDS,
  type AlertKind,
  type AlertTargetType,
  type Module,
  type Role,
} from '../enums';
import type { AlertRecord } from '../schemas/alerts';
import type { Company } from '../schemas/company';

type CompanyModules = Pick<Company, 'modules'>;

const REQUEST_MODULES = Object.values(MODULE_BY_REQUEST_TYPE);

const MODULES_BY_TARGET_TYPE: Record<AlertTargetType, Module[]> = {
  request: REQUEST_MODULES,
  inconsistency: ['clock'],
  document: ['documents'],
  policy: ['insurance'],
};

/** The minimum role of each kind's recipients, and the modules that can raise it. */
const KIND_REQUIREMENTS: Record<AlertKind, { role: Role; modules: Module[] }> = {
  request_new: { role: 'manager', modules: REQUEST_MODULES },
  request_decided: { role: 'employee', modules: REQUEST_MODULES },
  reply: { role: 'employee', modules: REQUEST_MODULES },
  inconsistency: { role: 'manager', modules: ['clock'] },
  doc_expiry: { role: 'employee', modules: ['documents', 'insurance'] },
  key_date: { role: 'employee', modules: ['requests'] },
};

function isAnyModuleEnabled(company: CompanyModules, modules: Module[]): boolean {
  return modules.some((module) => isModuleEnabled(company, module));
}

export function listReceivableKinds(member: { role: Role }, company: CompanyModules): AlertKind[] {
  return ALERT_KINDS.filter((kind) => {
    const { role, modules } = KIND_REQUIREMENTS[kind];
    return hasRole(member, role) && isAnyModuleEnabled(company, modules);
  });
}

/** Whether the module that holds the alert's target is on. */
export function isAlertModuleEnabled(company: CompanyModules, alert: AlertRecord): boolean {
  if ('requestType' in alert.params) {
    return isModuleEnabled(company, MODULE_BY_REQUEST_TYPE[alert.params.requestType]);
  }
  return (
    isAnyModuleEnabled(company, KIND_REQUIREMENTS[alert.kind].modules) &&
    isAnyModuleEnabled(company, MODULES_BY_TARGET_TYPE[alert.targetType])
  );
}

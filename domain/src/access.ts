import { REQUEST_TYPES, ROLES, type Module, type RequestType, type Role } from './enums';

export const MODULE_BY_REQUEST_TYPE: Record<RequestType, Module> = {
  absence: 'requests',
  vacation: 'requests',
  justification: 'requests',
  other: 'requests',
  cancellation: 'requests',
  expense: 'expenses',
  allowance: 'expenses',
  correction: 'clock',
};

/** Whether `member` has `minimumRole` or a more privileged one. */
export function hasRole(member: { role: Role }, minimumRole: Role): boolean {
  return ROLES.indexOf(member.role) >= ROLES.indexOf(minimumRole);
}

export function isModuleEnabled(company: { modules: readonly Module[] }, module: Module): boolean {
  return company.modules.includes(module);
}

export function listEnabledRequestTypes(company: { modules: readonly Module[] }): RequestType[] {
  return REQUEST_TYPES.filter((type) => isModuleEnabled(company, MODULE_BY_REQUEST_TYPE[type]));
}

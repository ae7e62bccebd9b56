export const AUDIT_ENTITY_TYPES = [
  'company',
  'team',
  'member',
  'invite',
  'shift',
  'clock',
  'request',
  'inconsistency',
  'document',
  'policy',
  'allocation',
  'holiday',
  'vacation_balance',
] as const;
export type AuditEntityType = (typeof AUDIT_ENTITY_TYPES)[number];

export const AUDIT_ACTIONS = ['created', 'updated', 'deleted'] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export type AuditValue = string | number | boolean | null | readonly string[] | readonly number[];

/** Every audited field with the type of its value. The app must have a label for each. */
export const AUDIT_FIELD_TYPES = {
  active: 'boolean',
  alertLeadDays: 'days',
  archiveNote: 'text',
  at: 'instant',
  breakMinutes: 'minutes',
  category: 'text',
  confirmedAt: 'instant',
  coverage: 'text',
  currency: 'text',
  date: 'date',
  days: 'days',
  displayName: 'text',
  email: 'text',
  employeeNumber: 'text',
  end: 'text',
  expiresAt: 'instant',
  expiresOn: 'date',
  fileName: 'text',
  from: 'date',
  hasAccount: 'boolean',
  hasIndividualManager: 'boolean',
  insurer: 'text',
  locationRequired: 'boolean',
  managerName: 'text',
  modules: 'module',
  name: 'text',
  percent: 'percent',
  photoRequired: 'boolean',
  policyNumber: 'text',
  projectName: 'text',
  reason: 'text',
  rejectReason: 'text',
  retentionDays: 'days',
  role: 'role',
  shifts: 'shift',
  start: 'text',
  status: 'status',
  teamName: 'text',
  timezone: 'timezone',
  title: 'text',
  to: 'date',
  type: 'clockType',
  uploadedAt: 'instant',
  vacationAllowanceDays: 'days',
  voidedAt: 'instant',
  voidReason: 'text',
  workingWeekdays: 'weekday',
  year: 'text',
} as const;
export type AuditField = keyof typeof AUDIT_FIELD_TYPES;
/** For a field that holds a list, the type of its items. */
export type AuditValueType = (typeof AUDIT_FIELD_TYPES)[AuditField];

export const AUDIT_FIELDS = Object.keys(AUDIT_FIELD_TYPES) as AuditField[];

/** The audited fields of a record. References hold the name that people know, never an id. */
export type AuditSnapshot = Partial<Record<AuditField, AuditValue>>;

/** Makes an unknown field a type error, which TypeScript does by itself only in an object literal. */
export function toAuditSnapshot<Fields extends AuditSnapshot>(
  fields: Fields & Record<Exclude<keyof Fields, AuditField>, never>,
): AuditSnapshot {
  return fields;
}

export interface AuditChange {
  field: AuditField;
  from: AuditValue;
  to: AuditValue;
}

/** The fields whose values differ. A missing field counts as null. */
export function listChanges(before: AuditSnapshot, after: AuditSnapshot): AuditChange[] {
  return (Object.keys({ ...before, ...after }) as AuditField[])
    .map((field) => ({ field, from: before[field] ?? null, to: after[field] ?? null }))
    .filter(({ from, to }) => JSON.stringify(from) !== JSON.stringify(to));
}

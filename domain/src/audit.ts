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

/** The audited fields of a record. References hold the name that people know, never an id. */
export type AuditSnapshot = Record<string, AuditValue>;

export interface AuditChange {
  field: string;
  from: AuditValue;
  to: AuditValue;
}

/** The fields whose values differ. A missing field counts as null. */
export function listChanges(before: AuditSnapshot, after: AuditSnapshot): AuditChange[] {
  return Object.keys({ ...before, ...after })
    .map((field) => ({ field, from: before[field] ?? null, to: after[field] ?? null }))
    .filter(({ from, to }) => JSON.stringify(from) !== JSON.stringify(to));
}

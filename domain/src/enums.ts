export const LANGUAGES = ['en', 'pt', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Plain `pt` has Brazil's number formats and plural rules, in which zero is singular. */
export const LOCALE_BY_LANGUAGE: Record<Language, string> = { en: 'en', pt: 'pt-PT', es: 'es' };

/** Ordered from the least privileged to the most. */
export const ROLES = ['employee', 'manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const MODULES = [
  'clock',
  'requests',
  'expenses',
  'schedule',
  'insurance',
  'projects',
  'documents',
] as const;
export type Module = (typeof MODULES)[number];

export const CLOCK_TYPES = ['in', 'out'] as const;
export type ClockType = (typeof CLOCK_TYPES)[number];

export const CLOCK_SOURCES = ['self', 'manual'] as const;
export type ClockSource = (typeof CLOCK_SOURCES)[number];

export const REQUEST_TYPES = [
  'absence',
  'vacation',
  'expense',
  'allowance',
  'justification',
  'other',
  'correction',
  'cancellation',
] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

export const LEAVE_TYPES = ['absence', 'vacation'] as const satisfies RequestType[];
export type LeaveType = (typeof LEAVE_TYPES)[number];

export const REQUEST_STATUSES = ['pending', 'approved', 'rejected', 'withdrawn'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const INCONSISTENCY_KINDS = [
  'missing_out',
  'missing_in',
  'late_in',
  'early_out',
  'no_show',
  'location_missing',
] as const;
export type InconsistencyKind = (typeof INCONSISTENCY_KINDS)[number];

export const INCONSISTENCY_STATUSES = ['open', 'archived'] as const;
export type InconsistencyStatus = (typeof INCONSISTENCY_STATUSES)[number];

export const COMMENT_TARGET_TYPES = ['request', 'inconsistency'] as const;
export type CommentTargetType = (typeof COMMENT_TARGET_TYPES)[number];

export const ALERT_KINDS = [
  'request_new',
  'request_decided',
  'reply',
  'inconsistency',
  'doc_expiry',
  'key_date',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const ALERT_TARGET_TYPES = ['request', 'inconsistency', 'document', 'policy'] as const;
export type AlertTargetType = (typeof ALERT_TARGET_TYPES)[number];

export const FILE_MIME_TYPES = ['image/jpeg', 'image/png', 'application/pdf'] as const;
export type FileMimeType = (typeof FILE_MIME_TYPES)[number];

export const TABLE_FORMATS = ['csv', 'xlsx'] as const;
export type TableFormat = (typeof TABLE_FORMATS)[number];

// The usual rows of the access table. Spread `...MODULE_GATED` after one for a gated write.

export const MODULE_GATED = { moduleOff: 403 };

export function allowEveryMember(status) {
  return {
    owner: status,
    colleague: status,
    manager: status,
    otherManager: status,
    admin: status,
    outsider: status,
    signedOut: 401,
    moduleOff: status,
  };
}

export function allowPublic(status) {
  return { ...allowEveryMember(status), signedOut: status };
}

/** The record's owner, their manager and their admin. */
export function allowScope(status) {
  return { ...allowEveryMember(status), colleague: 404, otherManager: 404, outsider: 404 };
}

/** The owner's manager and admin. */
export function allowSupervisors(status) {
  return { ...allowScope(status), owner: 403, colleague: 403 };
}

/** Any manager or admin, on a route that names no record. */
export function allowEveryManager(status) {
  return { ...allowEveryMember(status), owner: 403, colleague: 403 };
}

/** Any admin, on a route that names no record. */
export function allowEveryAdmin(status) {
  return { ...allowEveryManager(status), manager: 403, otherManager: 403 };
}

/** The admin of the record's company. */
export function allowOwnAdmin(status) {
  return { ...allowEveryAdmin(status), outsider: 404 };
}

export const ZONE = 'Europe/Lisbon';

/** Reads `'06 09:00'` as that day and time in early October 2026 in Lisbon. */
export function parseTime(text) {
  return Date.parse(`2026-10-${text.replace(' ', 'T')}+01:00`);
}

export function parseInstant(text) {
  return new Date(parseTime(text)).toISOString();
}

export function buildClock(type, text, values = {}) {
  return { type, at: parseInstant(text), timezone: ZONE, ...values };
}

export function buildShift(day, start, end) {
  return { date: `2026-10-${day}`, start, end, breakMinutes: 0, timezone: ZONE };
}

import type { ClockEvent } from '@shiftlark/domain/schemas/clock-events';
import type { Company } from '@shiftlark/domain/schemas/company';
import { DAY_MS } from '@shiftlark/domain/time/units';
import { createFieldError } from '../../core/errors';

/** A phone whose time is wrong by less still clocks; managers see a mark on its clocks. */
const MAX_SELF_CLOCK_LEAD_MS = DAY_MS;

export function assertClockAllowed(clock: ClockEvent, company: Company): void {
  const leadMs = Date.parse(clock.at) - Date.parse(clock.createdAt);
  if (clock.source === 'manual') {
    if (leadMs > 0) throw createFieldError('at', 'clock_in_future');
    return;
  }
  if (leadMs > MAX_SELF_CLOCK_LEAD_MS) throw createFieldError('at', 'clock_too_far_ahead');
  if (company.photoRequired && !clock.photoPath) {
    throw createFieldError('photoPath', 'clock_photo_required');
  }
  if (company.locationRequired && clock.isLocationMissing) {
    throw createFieldError('lat', 'clock_location_required');
  }
}

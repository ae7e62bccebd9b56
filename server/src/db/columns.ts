import type { Instant, LocalTime } from '@shiftlark/domain/time/units';
import { customType } from 'drizzle-orm/pg-core';

// These columns read back in the API's formats, so a row needs no conversion to be a response.

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const localTime = customType<{ data: LocalTime; driverData: string }>({
  dataType: () => 'time',
  fromDriver: (value) => value.slice(0, 5),
});

import { LOCALE_BY_LANGUAGE, type Language } from '@shiftlark/domain/enums';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { HolidayArea, HolidayFill, NewHoliday } from '@shiftlark/domain/schemas/holidays';
import { listDates } from '@shiftlark/domain/time/dates';
import { getYearRange } from '@shiftlark/domain/time/ranges';
import type { default as Holidays, HolidaysTypes } from 'date-holidays';
import { createFieldError } from '../../core/errors';

interface Region extends HolidayArea {
  location: HolidaysTypes.Country;
}

/** Imported on first use, because its data is large and rarely needed. */
async function createCalendar(): Promise<Holidays> {
  const { default: Calendar } = await import('date-holidays');
  return new Calendar();
}

function assertKnownCountry(calendar: Holidays, country: string): void {
  if (!Object.hasOwn(calendar.getCountries(), country)) {
    throw createFieldError('country', 'holiday_country_unknown');
  }
}

/** A country's states and their own regions, in one list. The library returns undefined for none. */
function listRegions(calendar: Holidays, country: string, language: Language): Region[] {
  const states = Object.entries(calendar.getStates(country, language) ?? {});
  return states.flatMap(([state, stateName]) => [
    { code: state, name: stateName, location: { country, state } },
    ...Object.entries(calendar.getRegions(country, state, language) ?? {}).map(
      ([region, regionName]) => ({
        code: `${state}.${region}`,
        name: `${stateName} – ${regionName}`,
        location: { country, state, region },
      }),
    ),
  ]);
}

function toSortedPage(areas: HolidayArea[], language: Language): Page<HolidayArea> {
  const collator = new Intl.Collator(LOCALE_BY_LANGUAGE[language]);
  const items = [...areas].sort((first, second) => collator.compare(first.name, second.name));
  return { items, nextCursor: null };
}

export async function listHolidayCountries(language: Language): Promise<Page<HolidayArea>> {
  const calendar = await createCalendar();
  // The library names most countries only in English and their own language.
  const countryNames = new Intl.DisplayNames(LOCALE_BY_LANGUAGE[language], {
    type: 'region',
    fallback: 'none',
  });
  const countries = Object.entries(calendar.getCountries(language)).map(([code, name]) => ({
    code,
    name: countryNames.of(code) ?? name,
  }));
  return toSortedPage(countries, language);
}

export async function listHolidayRegions(
  country: string,
  language: Language,
): Promise<Page<HolidayArea>> {
  const calendar = await createCalendar();
  assertKnownCountry(calendar, country);
  return toSortedPage(listRegions(calendar, country, language), language);
}

/** One item for each date of `year` that is a public holiday. */
export async function listPublicHolidays(
  { country, region, year }: HolidayFill,
  language: Language,
): Promise<NewHoliday[]> {
  const calendar = await createCalendar();
  assertKnownCountry(calendar, country);
  const location = region
    ? listRegions(calendar, country, language).find(({ code }) => code === region)?.location
    : { country };
  if (!location) throw createFieldError('region', 'holiday_region_unknown');

  calendar.init(location, { timezone: 'UTC', types: ['public'] });
  // A holiday can last several days, and so begin in the previous year.
  const holidays = [year - 1, year].flatMap((each) => calendar.getHolidays(each, language));
  return listDates(getYearRange(year)).flatMap((date) => {
    // Testing noon excludes an afternoon off and the eve of a holiday that begins at sunset.
    const noon = new Date(`${date}T12:00:00Z`);
    const holiday = holidays.find(({ start, end }) => start < noon && noon < end);
    return holiday ? [{ date, name: holiday.name }] : [];
  });
}

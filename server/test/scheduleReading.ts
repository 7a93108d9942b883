import { createScheduleReader } from '../src/importer/hours/createScheduleReader';
import { getScheduleState, type ScheduleState } from '../src/openingHours/evaluateSchedule';
import type { Schedule } from '../src/openingHours/schedule';

type Tags = Record<string, string>;

const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

const readSchedule = createScheduleReader(new Date('2027-01-08T12:00:00Z'));

/** Reads an `opening_hours` value, or several tags, of a restaurant imported on 2027-01-08. */
export function readTestSchedule(hours: string | Tags, countryCode = 'US'): Schedule | null {
  const tags = typeof hours === 'string' ? { opening_hours: hours } : hours;
  return readSchedule({ amenity: 'restaurant', ...tags }, countryCode);
}

/** `localTime` is either `2027-11-25 12:00`, or `Mo 12:00` for the week after the import. */
export function readState(
  hours: string | Tags,
  localTime: string,
  countryCode?: string,
): ScheduleState {
  const [day = '', time] = localTime.split(' ');
  const date = WEEKDAYS.includes(day) ? `2027-01-${11 + WEEKDAYS.indexOf(day)}` : day;
  return getScheduleState(
    readTestSchedule(hours, countryCode),
    'UTC',
    new Date(`${date}T${time}Z`),
  );
}

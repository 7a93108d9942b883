import { formatHoursAndMinutes } from '../../openingHours/timestamps';

const TIME = String.raw`(\d{1,2})(?:[:.](\d\d))?(?: ?([ap])(?:\.?m)?\b\.?)?`;
const TIME_RANGE_PATTERN = new RegExp(String.raw`\b${TIME} ?(?:[-–—]|to) ?${TIME}`, 'gi');

/** A later hour without am or pm, as in `6-10pm`, can also be the start of breakfast. */
const MAX_AFTERNOON_START_HOUR = 5.5;

/** `8-10pm` is a whole day rather than two hours. */
const MAX_IMPLAUSIBLE_SHIFT_HOURS = 2;

function parseHour(hours: string, minutes = '0', meridiem?: string): number {
  const hour = Number(hours) + Number(minutes) / 60;
  return meridiem ? (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : hour;
}

function inferStartHour(writtenHour: number, endHour: number): number {
  const eveningShiftHours = (endHour < 12 ? endHour + 24 : endHour) - (writtenHour + 12);
  if (writtenHour <= MAX_AFTERNOON_START_HOUR) {
    return eveningShiftHours > 0 && eveningShiftHours <= 12 ? writtenHour + 12 : writtenHour;
  }
  if (
    writtenHour < 12 &&
    eveningShiftHours > MAX_IMPLAUSIBLE_SHIFT_HOURS &&
    eveningShiftHours <= 12
  ) {
    throw new Error(`start hour ${writtenHour} can be am or pm`);
  }
  return writtenHour;
}

/** Returns the first hour after `startHour` that equals `hour` on a clock of `cycleHours`. */
function getNextHour(hour: number, startHour: number, cycleHours: number): number {
  return hour > startHour ? hour : getNextHour(hour + cycleHours, startHour, cycleHours);
}

/**
 * Rewrites each range that has am or pm in 24-hour form, or throws when its start is ambiguous.
 * The library reads `5-10pm` as 05:00-22:00, and rejects `12:30am`.
 */
export function convertMeridiemTimes(value: string): string {
  return value.replace(TIME_RANGE_PATTERN, (text, ...groups) => {
    const [startHours, startMinutes, startMeridiem, endHours, endMinutes, endMeridiem] = groups;
    if (!startMeridiem && !endMeridiem) {
      return text;
    }

    const writtenStartHour = parseHour(startHours, startMinutes, startMeridiem);
    const writtenEndHour = parseHour(endHours, endMinutes, endMeridiem);
    const startHour = startMeridiem
      ? writtenStartHour
      : inferStartHour(writtenStartHour, writtenEndHour);
    const endHour = getNextHour(writtenEndHour, startHour, endMeridiem ? 24 : 12);
    return [startHour, endHour].map(hour => formatHoursAndMinutes(Math.round(hour * 60))).join('-');
  });
}

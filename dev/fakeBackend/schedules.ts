import { createWeeklySchedule, type Schedule } from '../../server/src/openingHours/schedule';

const MONDAY = 0;
const SUNDAY = 6;

/** An `endHour` above 24 is on the next day. */
type HourRange = [startHour: number, endHour: number];

function createSchedule(hourRanges: HourRange[], closedWeekday?: number): Schedule {
  const ranges = hourRanges.map(([startHour, endHour]) => ({
    startMinute: startHour * 60,
    endMinute: endHour * 60,
  }));
  return createWeeklySchedule(weekday => (weekday === closedWeekday ? [] : ranges));
}

const LUNCH: HourRange = [11.5, 14.5];
const DINNER: HourRange = [17, 22];

export const ALWAYS_OPEN_SCHEDULE = createSchedule([[0, 24]]);
export const DAYTIME_SCHEDULE = createSchedule([[6, 21]]);

/** At any time, at least one schedule of each group is open. */
export const SCHEDULE_GROUPS: Schedule[][] = [
  [ALWAYS_OPEN_SCHEDULE, createSchedule([LUNCH, DINNER]), createSchedule([DINNER], MONDAY)],
  [createSchedule([[5, 15]]), createSchedule([[11, 22]]), createSchedule([[18, 29]])],
  [DAYTIME_SCHEDULE, createSchedule([[11, 26]], SUNDAY), createSchedule([[20, 30]])],
  [createSchedule([[4, 14]]), createSchedule([[10.5, 23]]), createSchedule([[16, 28]])],
];

import { formatSchedule, parseSchedule } from './rowHours';
import { readTestSchedule } from '../../../test/scheduleReading';
import { createWeeklySchedule } from '../../openingHours/schedule';

const SUNDAY = 6;

describe('the hours columns', () => {
  it.each(['Mo-Fr 11:00-22:00', 'Mo-Fr 11:00-22:00+; PH off', 'closed', 'unknown'])(
    'round-trips the schedule of %j',
    value => {
      const schedule = readTestSchedule(value);

      expect(parseSchedule(formatSchedule(schedule))).toEqual(schedule);
    },
  );

  it("moves Sunday's hours after midnight to the start of the week", () => {
    const schedule = createWeeklySchedule(weekday =>
      weekday === SUNDAY ? [{ startMinute: 18 * 60, endMinute: 26 * 60 }] : [],
    );

    expect(formatSchedule(schedule).open_minutes).toBe('{[0,120),[9720,10080)}');
  });
});

import { getScheduleState } from './evaluateSchedule';
import { readTestSchedule } from '../../test/scheduleReading';

const getStateAt = (schedule, time, durationMinutes) =>
  getScheduleState(
    schedule,
    'America/New_York',
    new Date(`2027-01-08T${time}-05:00`),
    durationMinutes,
  );

describe('getScheduleState', () => {
  it.each([
    ['11:00-21:00', '10:59:59', 0, 'closed'],
    ['11:00-21:00', '11:00:00', 0, 'open'],
    ['11:00-21:00', '21:00:00', 0, 'closed'],
    ['11:00-21:00', '20:15:00', 45, 'open'],
    ['11:00-21:00', '20:16:00', 45, 'closed'],
    ['11:00-15:00,15:15-21:00', '14:45:00', 45, 'closed'],
    ['24/7', '23:45:00', 45, 'open'],
    ['11:00-21:00+', '20:30:00', 45, 'unknown'],
    ['17:00+', '16:30:00', 45, 'closed'],
  ])('reads %j at %s for %d minutes as %s', (value, time, durationMinutes, expectedState) => {
    expect(getStateAt(readTestSchedule(value), time, durationMinutes)).toBe(expectedState);
  });

  it('is unknown without a schedule', () => {
    expect(getStateAt(null, '12:00:00')).toBe('unknown');
  });
});

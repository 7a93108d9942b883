import dayjs from 'dayjs';

import { getPlannableDays, getPlannedTimePresets, getTimeSlots } from './plannedTimeOptions';

function getAllSlotLabels(deviceTime) {
  const now = dayjs(deviceTime).valueOf();
  return getPlannableDays(now)
    .flatMap(day => getTimeSlots(day, now))
    .map(slot => slot.format('ddd HH:mm'));
}

it.each([
  ['12:29', ['Now', 'Lunch', 'Dinner']],
  ['12:30', ['Now', 'Lunch tomorrow', 'Dinner']],
  ['19:00', ['Now', 'Lunch tomorrow', 'Dinner tomorrow']],
])('at %s, offers %j', (time, expectedLabels) => {
  const presets = getPlannedTimePresets(dayjs(`2027-01-08T${time}`).valueOf());

  expect(presets.map(preset => preset.label)).toEqual(expectedLabels);
});

it('starts the slots at the next half hour', () => {
  expect(getAllSlotLabels('2027-01-08T10:00').slice(0, 2)).toEqual(['Fri 10:30', 'Fri 11:00']);
});

it('ends the slots within 7 days on the clock of any US time zone', () => {
  expect(getAllSlotLabels('2027-01-08T00:10').at(-1)).toBe('Thu 18:00');
});

it('offers the same weekday of the next week while that is within 7 days', () => {
  expect(getAllSlotLabels('2027-01-08T21:10').at(-1)).toBe('Fri 15:00');
});

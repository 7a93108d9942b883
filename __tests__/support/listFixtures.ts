import {
  createTestCustomEntry,
  createTestFoundEntry,
  createTestInterval,
  createTestList,
  START_TIME,
} from './fixtures';
import { DAY_MS } from '../../src/utils/hours/duration';
import { createUserSkip } from '../../src/utils/lists/skip';

export function getTimestampDaysAgo(dayCount) {
  return new Date(START_TIME - dayCount * DAY_MS).toISOString();
}

/** Closed at `START_TIME`, and open on the next day from `openingTime` to 9 PM. */
export function createTestClosedEntry(name, openingTime = '11:00') {
  const openIntervals = [createTestInterval(`09T${openingTime}`, '09T21:00')];
  return createTestFoundEntry({ name, openIntervals });
}

/** Its hours ran out before `START_TIME`. */
export function createTestExpiredEntry(name) {
  return createTestFoundEntry({ name, fetchedAt: getTimestampDaysAgo(9) });
}

export function createTestUnlistedEntry(name) {
  return { ...createTestFoundEntry({ name }), isUnlisted: true };
}

/** A list that takes turns, with an entry in each state. */
export function createTestMixedList() {
  const pickedEntry = createTestFoundEntry({ name: 'Green Bowl', categoryTitles: ['Vegan'] });
  const list = createTestList('Work lunch', [
    createTestFoundEntry({ name: 'Slice House' }),
    createTestFoundEntry({ name: 'Taco Town', categoryTitles: ['Mexican'] }),
    pickedEntry,
    createTestClosedEntry('Harbor Grill'),
    { ...createTestFoundEntry({ name: 'Corner Deli' }), skip: createUserSkip(START_TIME) },
    createTestFoundEntry({ name: 'Golden Lotus', categoryTitles: ['Thai'], openIntervals: null }),
    createTestUnlistedEntry('Blue Door Diner'),
    createTestCustomEntry('Office potluck', { notes: 'Third floor' }),
  ]);
  const lastPick = {
    entryId: pickedEntry.id,
    pickedAt: getTimestampDaysAgo(2),
    isCommitted: false,
  };
  return { ...list, takesTurns: true, lastPick };
}

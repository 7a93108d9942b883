import { createHash, randomBytes } from 'node:crypto';

import { createCustomEntry, createFoundEntry } from '../../src/utils/lists/wheelEntry';
import { createFoundSnapshot } from '../../src/utils/restaurant/restaurantSnapshot';

/** A Friday at 9:40 PM at the fake device's position. */
export const START_TIME = Date.parse('2027-01-08T21:40:00-08:00');

/** Takes January 2027 days and local times, such as "08T18:00". */
export function createTestInterval(opensAt, closesAt) {
  return { opensAt: `2027-01-${opensAt}:00-08:00`, closesAt: `2027-01-${closesAt}:00-08:00` };
}

export function createTestPeriod(startTime, endTime) {
  const { opensAt, closesAt } = createTestInterval(startTime, endTime);
  return { startsAt: opensAt, endsAt: closesAt };
}

/** Open until 11 PM at `START_TIME`. */
export function createTestSearchResult(overrides = {}) {
  return {
    providerId: overrides.name ?? 'r1',
    name: 'Slice House',
    categoryTitles: ['Pizza'],
    categoryAliases: ['pizza'],
    kinds: ['meal'],
    brand: null,
    features: [],
    rating: 4.5,
    reviewCount: 210,
    priceLevel: 1,
    latitude: 34.0712345,
    longitude: -118.4054321,
    address: '1 Main St',
    phone: '+13105550100',
    providerUrl: 'https://example.com/r1',
    websiteUrl: null,
    menuUrl: null,
    imageUrl: null,
    isUnconfirmed: false,
    distanceMeters: 820,
    isClosed: false,
    openIntervals: [
      createTestInterval('08T11:00', '08T23:00'),
      createTestInterval('09T11:00', '09T23:00'),
    ],
    endedIntervals: [],
    unknownPeriods: [],
    fetchedAt: new Date(START_TIME).toISOString(),
    ...overrides,
  };
}

export function createTestFoundEntry(overrides = {}) {
  return createFoundEntry(
    createFoundSnapshot(createTestSearchResult(overrides), null),
    randomBytes,
  );
}

export function createTestCustomEntry(name, fields = {}) {
  return createCustomEntry({ name, category: '', address: '', notes: '', ...fields }, randomBytes);
}

/** The entries are named "Place 1", "Place 2" and so on. */
export function createTestCustomEntries(count) {
  return Array.from({ length: count }, (_, index) => createTestCustomEntry(`Place ${index + 1}`));
}

export function createTestList(name, entries) {
  const addedAt = '2027-01-01T12:00:00.000Z';
  return {
    id: name,
    name,
    entries: entries.map((entry, sortIndex) => ({ ...entry, addedAt, sortIndex })),
    nextSortIndex: entries.length,
    takesTurns: false,
    lastPick: null,
  };
}

/** Returns the stored text of the lists slice. The first list is active. */
export function serializeLists(lists, version = 2) {
  const _persist = { version, rehydrated: true };
  return JSON.stringify({ lists, activeListId: lists[0].id, _persist });
}

/** Returns a deterministic replacement for `getRandomBytes`. */
export function createSeededBytes(seed) {
  let callCount = 0;
  return byteCount =>
    createHash('sha256').update(`${seed}:${callCount++}`).digest().subarray(0, byteCount);
}

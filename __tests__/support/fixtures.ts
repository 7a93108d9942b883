import { createHash, randomBytes } from 'node:crypto';

import { createCustomEntry, createFoundEntry } from '../../src/utils/lists/wheelEntry';

/** A Friday at 9:40 PM at the fake device's position. */
export const START_TIME = Date.parse('2027-01-08T21:40:00-08:00');

/** Takes January 2027 days and local times, such as "08T18:00". */
export function buildInterval(opensAt, closesAt) {
  return { opensAt: `2027-01-${opensAt}:00-08:00`, closesAt: `2027-01-${closesAt}:00-08:00` };
}

/** Open until 11 PM at `START_TIME`. */
export function buildSearchResult(overrides = {}) {
  return {
    providerId: overrides.name ?? 'r1',
    name: 'Slice House',
    categoryTitles: ['Pizza'],
    categoryAliases: ['pizza'],
    rating: 4.5,
    reviewCount: 210,
    priceLevel: 1,
    latitude: 34.0712345,
    longitude: -118.4054321,
    address: '1 Main St',
    phone: '+13105550100',
    providerUrl: 'https://example.com/r1',
    imageUrl: null,
    distanceMeters: 820,
    isClosed: false,
    openIntervals: [buildInterval('08T11:00', '08T23:00'), buildInterval('09T11:00', '09T23:00')],
    fetchedAt: new Date(START_TIME).toISOString(),
    ...overrides,
  };
}

export function buildFoundEntry(overrides = {}) {
  return createFoundEntry(buildSearchResult(overrides), randomBytes);
}

export function buildCustomEntry(name, fields = {}) {
  return createCustomEntry({ name, category: '', address: '', notes: '', ...fields }, randomBytes);
}

/** The entries are named "Place 1", "Place 2" and so on. */
export function buildCustomEntries(count) {
  return Array.from({ length: count }, (_, index) => buildCustomEntry(`Place ${index + 1}`));
}

export function buildList(name, entries) {
  return {
    id: name,
    name,
    entries: entries.map((entry, sortIndex) => ({ ...entry, sortIndex })),
    nextSortIndex: entries.length,
  };
}

/** Returns the stored text of the wheel slice. The first list is active. */
export function serializeLists(lists, version = 1) {
  const _persist = { version, rehydrated: true };
  return JSON.stringify({ lists, activeListId: lists[0].id, spinRecords: [], _persist });
}

/** Returns a deterministic replacement for `getRandomBytes`. */
export function createSeededBytes(seed) {
  let callCount = 0;
  return byteCount =>
    createHash('sha256').update(`${seed}:${callCount++}`).digest().subarray(0, byteCount);
}

// Each function converts a value of format version 1 to version 2. The value is not validated yet,
// so anything unexpected passes through, for the schema of version 2 to report.

import type { Skip } from '../../utils/lists/skip';
import { getRadiusMeters } from '../../utils/restaurant/distance';

export type JsonObject = Record<string, unknown>;
type Converter = (value: JsonObject) => JsonObject;

function convertObject(value: unknown, convert: Converter): unknown {
  return typeof value === 'object' && value !== null ? convert(value as JsonObject) : value;
}

function convertItems(value: unknown, convert: Converter): unknown {
  return Array.isArray(value) ? value.map(item => convertObject(item, convert)) : value;
}

function convertRecord(record: JsonObject): JsonObject {
  return {
    ...record,
    kinds: [],
    brand: null,
    features: [],
    websiteUrl: null,
    menuUrl: null,
    isUnconfirmed: false,
    endedIntervals: [],
    unknownPeriods: [],
  };
}

/** "Skip today" wrote its end in UTC, and an opening time has the restaurant's offset. */
function convertSkip(excludedUntil: unknown): Skip | null {
  if (typeof excludedUntil !== 'string') {
    return null;
  }
  if (excludedUntil === 'indefinite') {
    return { reason: 'closed', endsAt: null };
  }
  return { reason: excludedUntil.endsWith('Z') ? 'user' : 'closed', endsAt: excludedUntil };
}

function convertEntry({ excludedUntil, distanceMeters, ...entry }: JsonObject): JsonObject {
  return {
    ...convertRecord(entry),
    skip: convertSkip(excludedUntil),
    searchDistance: distanceMeters === null ? null : { meters: distanceMeters, originName: null },
  };
}

function convertFilters({ radiusMiles, ...filters }: JsonObject): JsonObject {
  return { ...filters, radiusMeters: getRadiusMeters(Number(radiusMiles)) };
}

export function migrateLists(wheel: JsonObject): JsonObject {
  return {
    activeListId: wheel.activeListId,
    lists: convertItems(wheel.lists, list => ({
      ...list,
      entries: convertItems(list.entries, convertEntry),
      takesTurns: false,
      lastPick: null,
    })),
  };
}

export function migrateSpins(wheel: JsonObject): JsonObject {
  return { spinRecords: wheel.spinRecords, plannedTime: null };
}

export function migrateSearch(settings: JsonObject): JsonObject {
  return { ...settings, filters: convertObject(settings.filters, convertFilters) };
}

export function migrateSearchCache(cache: JsonObject): JsonObject {
  return {
    sourceInfo: cache.sourceInfo,
    searches: convertItems(cache.searches, search => ({
      request: convertObject(search.request, migrateSearch),
      response: convertObject(search.resultSet, resultSet => ({
        ...resultSet,
        results: convertItems(resultSet.results, convertRecord),
        openAt: new Date(Number(resultSet.receivedAt)).toISOString(),
        isAreaCovered: true,
      })),
    })),
  };
}

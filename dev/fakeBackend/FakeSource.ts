import {
  type OptionalFilter,
  optionalFilterSchema,
  type Restaurant,
  type SearchResult,
  type SourceInfo,
} from '@noshwheel/contract';

import { listCellsNear } from './grid';
import { findSampleRecord, generateCellRecords, type SampleRecord } from './sampleRecords';
import { getNauticalTimeZone } from './schedules';
import { calculateOpenStatus } from '../../server/src/openingHours/calculateOpenStatus';
import { SourceRateLimitError, SourceUnavailableError } from '../../server/src/sources/errors';
import { matchesAny } from '../../server/src/sources/matchesAny';
import type {
  RequestContext,
  RestaurantSource,
  SearchCriteria,
  SearchPage,
} from '../../server/src/sources/RestaurantSource';
import { selectWithinRadius } from '../../server/src/sources/selectWithinRadius';

export const SCENARIOS = [
  'normal',
  'rateLimited',
  'timeout',
  'empty',
  'unavailable',
  'malformed',
] as const;
export type Scenario = (typeof SCENARIOS)[number];

const RETRY_AFTER_SECONDS = 60;

function matchesCriteria(restaurant: Restaurant, criteria: SearchCriteria): boolean {
  return (
    !restaurant.isClosed &&
    (restaurant.openIntervals !== null || criteria.includeUnknownHours) &&
    matchesAny(restaurant.categoryAliases, criteria.categories) &&
    matchesAny([restaurant.priceLevel], criteria.priceLevels)
  );
}

/** Serves fictional restaurants around any point, and fails as `scenario` directs. */
export class FakeSource implements RestaurantSource {
  scenario: Scenario = 'normal';
  supportedFilters: OptionalFilter[] = optionalFilterSchema.options;
  private readonly overridesById = new Map<string, Partial<Restaurant>>();
  private readonly unlistedIds = new Set<string>();

  get info(): SourceInfo {
    return {
      attributionText: 'Sample data',
      attributionUrl: null,
      supportedFilters: this.supportedFilters,
    };
  }

  async searchRestaurants(criteria: SearchCriteria, { now }: RequestContext): Promise<SearchPage> {
    await this.simulateFailure();

    const records = listCellsNear(criteria.center, criteria.radiusMeters)
      .flatMap(generateCellRecords)
      .filter(record => this.isListed(record))
      .map(record => this.applyOverrides(record));
    const pageEnd = criteria.offset + criteria.limit;

    const matches: SearchResult[] = [];
    for (const record of selectWithinRadius(records, criteria)) {
      const restaurant = this.buildRestaurant(record, now);
      if (matchesCriteria(restaurant, criteria)) {
        matches.push({ ...restaurant, distanceMeters: record.distanceMeters });
      }
      if (matches.length > pageEnd) {
        break;
      }
    }
    return { results: matches.slice(criteria.offset, pageEnd), hasMore: matches.length > pageEnd };
  }

  async getRestaurant(providerId: string, { now }: RequestContext): Promise<Restaurant | null> {
    await this.simulateFailure();

    const record = findSampleRecord(providerId);
    return record && this.isListed(record) ? this.buildRestaurant(record, now) : null;
  }

  async checkHealth(): Promise<void> {}

  async close(): Promise<void> {}

  overrideRestaurant(providerId: string, fields: Partial<Restaurant>): void {
    this.overridesById.set(providerId, { ...this.overridesById.get(providerId), ...fields });
  }

  unlistRestaurant(providerId: string): void {
    this.unlistedIds.add(providerId);
  }

  reset(): void {
    this.scenario = 'normal';
    this.supportedFilters = optionalFilterSchema.options;
    this.overridesById.clear();
    this.unlistedIds.clear();
  }

  private async simulateFailure(): Promise<void> {
    switch (this.scenario) {
      case 'rateLimited':
        throw new SourceRateLimitError(RETRY_AFTER_SECONDS);
      case 'unavailable':
        throw new SourceUnavailableError('scenario is unavailable');
      case 'timeout':
        // Never settles.
        return new Promise(() => {});
    }
  }

  private isListed({ providerId }: SampleRecord): boolean {
    return this.scenario !== 'empty' && !this.unlistedIds.has(providerId);
  }

  private applyOverrides<Value extends SampleRecord | Restaurant>(value: Value): Value {
    const fields = this.overridesById.get(value.providerId);
    return fields ? { ...value, ...fields } : value;
  }

  private buildRestaurant({ schedule, ...fields }: SampleRecord, now: Date): Restaurant {
    const openStatus = schedule
      ? calculateOpenStatus(schedule, getNauticalTimeZone(fields.longitude), now)
      : { isClosed: false, openIntervals: null };
    return this.applyOverrides({ ...fields, ...openStatus, fetchedAt: now.toISOString() });
  }
}

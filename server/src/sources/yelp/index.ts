import { type Match, MAX_RADIUS_METERS } from '@noshwheel/contract';

import { collectPage, getLocalCriteria } from './collectPage';
import { BUSINESS_ID_PATTERN } from './endpoints';
import { findByName, selectSuggestionTerm } from './findByName';
import { createCoverageRequest, createSearchRequest } from './searchRequests';
import { YelpClient, type YelpClientOptions } from './YelpClient';
import { decideMatch, getMatchCenter } from '../../names/decideMatch';
import { rankSuggestions } from '../../names/rankSuggestions';
import { selectCandidates } from '../candidates';
import { SourceRateLimitError, SourceUnavailableError } from '../errors';
import { createRestaurant, createSearchResults, selectWithinRadius } from '../listing';
import type { RestaurantSource } from '../RestaurantSource';

const DEFAULT_OPTIONS = {
  // Leaves time to respond within 8 s, before the app's own timeout of 10 s.
  timeoutMs: 7_500,
  getNow: (): Date => new Date(),
};

export type YelpSourceOptions = Omit<YelpClientOptions, keyof typeof DEFAULT_OPTIONS> &
  Partial<YelpClientOptions>;

function isSourceError(error: unknown): boolean {
  return error instanceof SourceUnavailableError || error instanceof SourceRateLimitError;
}

/** Resolves to undefined for each item for which Yelp fails. Rejects when it fails for all. */
async function settleItems<Value>(promises: Promise<Value>[]): Promise<(Value | undefined)[]> {
  const outcomes = await Promise.allSettled(promises);
  const hasValue = outcomes.some(outcome => outcome.status === 'fulfilled');
  return outcomes.map(outcome => {
    if (outcome.status === 'fulfilled') {
      return outcome.value;
    }
    if (hasValue && isSourceError(outcome.reason)) {
      return undefined;
    }
    throw outcome.reason;
  });
}

export function createYelpSource(options: YelpSourceOptions): RestaurantSource {
  const client = new YelpClient({ ...DEFAULT_OPTIONS, ...options });

  return {
    supportedFilters: ['priceLevels', 'minRating'],

    async getAttribution() {
      return { attributionText: 'Powered by Yelp', attributionUrl: 'https://www.yelp.com' };
    },

    searchRestaurants(criteria, context) {
      return collectPage(client.createLoader(context), criteria, context.now);
    },

    async findCandidates(criteria, context) {
      const request = createSearchRequest(criteria, 0, context.now);
      const batch = await client.createLoader(context).loadBatch(request);
      const listings = selectWithinRadius(batch.listings, criteria.center, criteria.radiusMeters);
      const candidates = selectCandidates(listings, getLocalCriteria(criteria));
      return createSearchResults(candidates, context.now);
    },

    async isAreaCovered(center, context) {
      const batch = await client.createLoader(context).loadBatch(createCoverageRequest(center));
      return selectWithinRadius(batch.listings, center, MAX_RADIUS_METERS).length > 0;
    },

    async findSuggestions(criteria, context) {
      const term = selectSuggestionTerm(client, criteria);
      const listings = await findByName(client.createLoader(context), term, criteria.center);
      return createSearchResults(rankSuggestions(criteria.name, listings), context.now);
    },

    async matchRestaurants({ center, items }, context) {
      const loader = client.createLoader(context, items.length);
      const matches = await settleItems(
        items.map(async (item): Promise<Match> => {
          const listings = await findByName(loader, item.name, getMatchCenter(item, center));
          const { status, results } = decideMatch(item, listings);
          return { status, results: createSearchResults(results, context.now) };
        }),
      );
      return matches.map(match => match ?? { status: 'failed', results: [] });
    },

    async getRestaurants(providerIds, context) {
      const loader = client.createLoader(context, providerIds.length);
      const listings = await settleItems(
        providerIds.map(async id =>
          BUSINESS_ID_PATTERN.test(id) ? loader.loadBusiness(id) : null,
        ),
      );
      return {
        results: listings.flatMap(listing =>
          listing ? createRestaurant(listing, context.now) : [],
        ),
        unlistedIds: providerIds.filter((_id, index) => listings[index] === null),
      };
    },

    // Each call is billed, so a health check makes none.
    async checkHealth() {},

    async close() {
      client.close();
    },
  };
}

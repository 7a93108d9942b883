// The contract's schemas, relaxed for a server of another version: an unknown list value is
// dropped, an invalid record costs only itself, and a field that version 1.0.0 lacks has a default.

import {
  candidatesResponseSchema,
  categoryAliasSchema,
  createLenientArraySchema,
  localitiesResponseSchema,
  localitySchema,
  matchesResponseSchema,
  matchSchema,
  optionalFilterSchema,
  placesResponseSchema,
  restaurantFeatureSchema,
  restaurantKindSchema,
  restaurantSchema,
  searchResponseSchema,
  searchResultSchema,
  sourceInfoSchema,
  suggestionsResponseSchema,
} from '@noshwheel/contract';
import dayjs from 'dayjs';

const fields = restaurantSchema.shape;

const lenientFields = {
  categoryAliases: createLenientArraySchema(categoryAliasSchema),
  kinds: createLenientArraySchema(restaurantKindSchema).default([]),
  features: createLenientArraySchema(restaurantFeatureSchema).default([]),
  brand: fields.brand.default(null),
  websiteUrl: fields.websiteUrl.default(null),
  menuUrl: fields.menuUrl.default(null),
  isUnconfirmed: fields.isUnconfirmed.default(false),
  endedIntervals: fields.endedIntervals.default([]),
  unknownPeriods: fields.unknownPeriods.default([]),
};

export const lenientRestaurantSchema = restaurantSchema.extend(lenientFields);

const results = createLenientArraySchema(searchResultSchema.extend(lenientFields));

export const lenientSearchResponseSchema = searchResponseSchema.extend({
  results,
  openAt: searchResponseSchema.shape.openAt.default(() => dayjs().format()),
  isAreaCovered: searchResponseSchema.shape.isAreaCovered.default(true),
});

export const lenientCandidatesResponseSchema = candidatesResponseSchema.extend({ results });

export const lenientSuggestionsResponseSchema = suggestionsResponseSchema.extend({ results });

export const lenientMatchesResponseSchema = matchesResponseSchema.extend({
  matches: matchSchema.extend({ results }).catch({ status: 'failed', results: [] }).array(),
});

export const lenientPlacesResponseSchema = placesResponseSchema.extend({
  results: createLenientArraySchema(lenientRestaurantSchema),
});

export const lenientLocalitiesResponseSchema = localitiesResponseSchema.extend({
  localities: createLenientArraySchema(localitySchema),
});

export const lenientSourceInfoSchema = sourceInfoSchema.extend({
  supportedFilters: createLenientArraySchema(optionalFilterSchema),
});

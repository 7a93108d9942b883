import { z } from 'zod';

import { categoryAliasSchema } from './categories';
import { latitudeSchema, longitudeSchema } from './coordinates';
import { DEFAULT_RADIUS_METERS, MAX_RADIUS_METERS, MAX_RESULT_COUNT, PAGE_SIZE } from './limits';
import { parseBoolean, parseList, parseNumber } from './queryValues';
import { priceLevelSchema } from './restaurant';

export const searchModeSchema = z.enum(['near', 'map', 'zip']);
export type SearchMode = z.infer<typeof searchModeSchema>;

/** Accepts surrounding whitespace and a ZIP+4 suffix, and outputs the five digits. */
export const zipCodeSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^\d{5}(\s*[-\u2010-\u2015]?\s*\d{4})?$/)
  .overwrite(zipCode => zipCode.slice(0, 5));

const commonParametersSchema = z.object({
  categories: z
    .preprocess(parseList, z.array(categoryAliasSchema))
    .default([])
    .describe('Matches a restaurant in any of these categories. Empty matches all.'),
  priceLevels: z
    .preprocess(parseList, z.array(z.preprocess(parseNumber, priceLevelSchema)))
    .default([])
    .describe('Matches a restaurant at any of these price levels. Empty matches all.'),
  radiusMeters: z
    .preprocess(parseNumber, z.number().min(1).max(MAX_RADIUS_METERS).int())
    .default(DEFAULT_RADIUS_METERS),
  offset: z
    .preprocess(
      parseNumber,
      z
        .number()
        .min(0)
        .max(MAX_RESULT_COUNT - 1)
        .int(),
    )
    .default(0)
    .describe(`offset + limit must be <= ${MAX_RESULT_COUNT}.`),
  limit: z.preprocess(parseNumber, z.number().min(1).max(PAGE_SIZE).int()).default(PAGE_SIZE),
  includeUnknownHours: z
    .preprocess(parseBoolean, z.boolean())
    .default(false)
    .describe('Adds restaurants that list no hours.'),
});

const coordinatesQuerySchema = z.object({
  mode: searchModeSchema.exclude(['zip']),
  latitude: z.preprocess(parseNumber, latitudeSchema).describe('Required unless mode is zip.'),
  longitude: z.preprocess(parseNumber, longitudeSchema).describe('Required unless mode is zip.'),
  ...commonParametersSchema.shape,
});

const zipQuerySchema = z.object({
  mode: searchModeSchema.extract(['zip']),
  zip: zipCodeSchema.describe('Required when mode is zip. A ZIP+4 suffix is ignored.'),
  ...commonParametersSchema.shape,
});

/** Parses the decoded query string of `GET /search`. Unknown parameters are ignored. */
export const searchQuerySchema = z
  .discriminatedUnion('mode', [coordinatesQuerySchema, zipQuerySchema], {
    error: `must be one of ${searchModeSchema.options.join(', ')}`,
  })
  .superRefine(({ offset, limit }, context) => {
    if (offset + limit > MAX_RESULT_COUNT) {
      context.addIssue(`offset + limit must be <= ${MAX_RESULT_COUNT}, received ${offset + limit}`);
    }
  });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from './coordinates';
import { MAX_RESULT_COUNT, PAGE_SIZE } from './limits';
import { parseNumber } from './queryValues';
import { searchFiltersSchema } from './searchFilters';

export const searchModeSchema = z.enum(['near', 'map', 'zip']);
export type SearchMode = z.infer<typeof searchModeSchema>;

/** Accepts surrounding whitespace and a ZIP+4 suffix, and outputs the five digits. */
export const zipCodeSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^\d{5}(\s*[-\u2010-\u2015]?\s*\d{4})?$/, 'must be 5 digits')
  .overwrite(zipCode => zipCode.slice(0, 5));

const openAtSchema = z.union(
  [
    z.iso.datetime({ offset: true, local: true }),
    z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
  ],
  // A query string decodes an unencoded "+" to a space.
  'must be an ISO 8601 date and time, with any "+" encoded as %2B',
);

const criteriaShape = {
  ...searchFiltersSchema.shape,
  openAt: openAtSchema
    .optional()
    .describe(
      "An instant, or a date and time without an offset on the center's own clock, from 24 hours " +
        'ago to 7 days ahead. Defaults to the present.',
    ),
};

const pagingShape = {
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
};

const coordinatesQuerySchema = z.object({
  mode: searchModeSchema.exclude(['zip']),
  latitude: z.preprocess(parseNumber, latitudeSchema).describe('Required unless mode is zip.'),
  longitude: z.preprocess(parseNumber, longitudeSchema).describe('Required unless mode is zip.'),
  ...criteriaShape,
});

const zipQuerySchema = z.object({
  mode: searchModeSchema.extract(['zip']),
  zip: zipCodeSchema.describe('Required when mode is zip. A ZIP+4 suffix is ignored.'),
  ...criteriaShape,
});

const MODE_ERROR = { error: `must be one of ${searchModeSchema.options.join(', ')}` };

/** Parses the decoded query string of `GET /candidates`. Unknown parameters are ignored. */
export const candidatesQuerySchema = z.discriminatedUnion(
  'mode',
  [coordinatesQuerySchema, zipQuerySchema],
  MODE_ERROR,
);
export type CandidatesQuery = z.infer<typeof candidatesQuerySchema>;

/** Parses the decoded query string of `GET /search`. Unknown parameters are ignored. */
export const searchQuerySchema = z
  .discriminatedUnion(
    'mode',
    [coordinatesQuerySchema.extend(pagingShape), zipQuerySchema.extend(pagingShape)],
    MODE_ERROR,
  )
  .superRefine(({ offset, limit }, context) => {
    if (offset + limit > MAX_RESULT_COUNT) {
      context.addIssue(`offset + limit must be <= ${MAX_RESULT_COUNT}, received ${offset + limit}`);
    }
  });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

import { z } from 'zod';

export const searchModeSchema = z.enum(['near', 'map', 'zip']);
export type SearchMode = z.infer<typeof searchModeSchema>;

/** Accepts surrounding whitespace and a ZIP+4 suffix, and outputs the five digits. */
export const zipCodeSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .regex(/^\d{5}(\s*[-\u2010-\u2015]?\s*\d{4})?$/)
  .transform(zipCode => zipCode.slice(0, 5));

import {
  coordinatesSchema,
  getActiveFilterNames,
  type SearchFilters,
  searchFiltersSchema,
} from '@noshwheel/contract';
import { z } from 'zod';

const searchAreaSchema = z.discriminatedUnion('mode', [
  coordinatesSchema.extend({ mode: z.enum(['near', 'map']) }),
  z.object({ mode: z.literal('zip'), zip: z.string() }),
]);
export type SearchArea = z.infer<typeof searchAreaSchema>;

export const searchRequestSchema = z.object({
  area: searchAreaSchema,
  filters: searchFiltersSchema,
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

/** Returns the radius and the active filters as query string values. `String` joins a list. */
export function createFilterParameters(filters: SearchFilters): Record<string, string> {
  const names = [...getActiveFilterNames(filters), 'radiusMeters' as const];
  return Object.fromEntries(names.map(name => [name, String(filters[name])]));
}

/** The name of the point that the distances of a search in `area` are measured from. */
export function getOriginName(area: SearchArea): string | null {
  return area.mode === 'zip' ? area.zip : null;
}

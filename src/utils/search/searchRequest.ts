import {
  coordinatesSchema,
  getActiveFilterNames,
  type SearchFilters,
  searchFiltersSchema,
} from '@noshwheel/contract';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';

const centeredAreaSchema = coordinatesSchema.extend({
  mode: z.enum(['near', 'map']),
  /** The city or neighborhood at these coordinates. It is not sent to the server. */
  localityName: z.string().optional(),
});
export type CenteredArea = z.infer<typeof centeredAreaSchema>;

const searchAreaSchema = z.discriminatedUnion('mode', [
  centeredAreaSchema,
  z.object({ mode: z.literal('zip'), zip: z.string() }),
]);
export type SearchArea = z.infer<typeof searchAreaSchema>;

export const searchRequestSchema = z.object({
  area: searchAreaSchema,
  filters: searchFiltersSchema,
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

/** Returns the radius and the active filters as query string values. `String` joins a list. */
function createFilterParameters(filters: SearchFilters): Record<string, string> {
  const names = [...getActiveFilterNames(filters), 'radiusMeters' as const];
  return Object.fromEntries(names.map(name => [name, String(filters[name])]));
}

export function areFiltersEqual(first: SearchFilters, second: SearchFilters): boolean {
  return shallowEqual(createFilterParameters(first), createFilterParameters(second));
}

export function createSearchParameters({ area, filters }: SearchRequest): object {
  const location =
    area.mode === 'zip'
      ? { zip: area.zip }
      : { latitude: area.latitude, longitude: area.longitude };
  return { mode: area.mode, ...location, ...createFilterParameters(filters) };
}

/** Names the point that distances in `area` are measured from. Null for an unnamed position. */
export function getOriginName(area: SearchArea): string | null {
  return area.mode === 'zip' ? area.zip : (area.localityName ?? null);
}

import { CANDIDATE_OPEN_MINUTES, MAX_CANDIDATE_COUNT } from '@noshwheel/contract';

import type { Listing, NearbyListing } from './listing';
import { matchesCriteria } from './matchesCriteria';
import type { SearchCriteria } from './RestaurantSource';
import { normalizeName } from '../names/normalizeName';
import { getScheduleState } from '../openingHours/evaluateSchedule';

type NamedRestaurant = Pick<Listing, 'name' | 'brand'>;

/**
 * Returns the first `MAX_CANDIDATE_COUNT` that repeat no name or brand. A name also counts as a
 * brand, since not every branch of a chain lists one.
 */
export function selectDistinctCandidates<Candidate extends NamedRestaurant>(
  nearestFirst: Iterable<Candidate>,
): Candidate[] {
  const candidates: Candidate[] = [];
  const usedKeys = new Set<string>();
  for (const candidate of nearestFirst) {
    const { name, brand } = candidate;
    const keys = [name, brand ?? name].map(normalizeName);
    if (!keys.some(key => usedKeys.has(key))) {
      candidates.push(candidate);
      keys.forEach(key => usedKeys.add(key));
    }
    if (candidates.length === MAX_CANDIDATE_COUNT) {
      break;
    }
  }
  return candidates;
}

/** The rule of `/candidates`. The catalog applies its conditions in SQL. */
export function selectCandidates(
  nearestFirst: NearbyListing[],
  criteria: SearchCriteria,
): NearbyListing[] {
  const closesSoon = ({ schedule, timeZone }: Listing): boolean =>
    getScheduleState(schedule, timeZone, criteria.openAt, CANDIDATE_OPEN_MINUTES) === 'closed';

  return selectDistinctCandidates(
    nearestFirst.filter(
      listing =>
        !listing.isUnconfirmed && matchesCriteria(listing, criteria) && !closesSoon(listing),
    ),
  );
}

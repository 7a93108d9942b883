import { CANDIDATE_OPEN_MINUTES, MAX_CANDIDATE_COUNT } from '@noshwheel/contract';

import type { Listing, NearbyListing } from './listing';
import { matchesCriteria } from './matchesCriteria';
import type { SearchCriteria } from './RestaurantSource';
import { extendsName, type ParsedName, parseName } from '../names/parseName';
import { getScheduleState } from '../openingHours/evaluateSchedule';

type NamedRestaurant = Pick<Listing, 'name' | 'brand'>;

/** A branch's name often extends the chain's, as "Life Alive Organic Cafe" does "Life Alive". */
function isSameChain(first: ParsedName, second: ParsedName): boolean {
  return (
    first.compactName === second.compactName ||
    extendsName(first, second) ||
    extendsName(second, first)
  );
}

/**
 * Returns the first `MAX_CANDIDATE_COUNT` that repeat no name or brand. A name also counts as a
 * brand, since not every branch of a chain lists one.
 */
export function selectDistinctCandidates<Candidate extends NamedRestaurant>(
  nearestFirst: Iterable<Candidate>,
): Candidate[] {
  const candidates: Candidate[] = [];
  const usedNames: ParsedName[] = [];
  for (const candidate of nearestFirst) {
    const { name, brand } = candidate;
    const names = (brand ? [name, brand] : [name]).map(parseName);
    if (!names.some(newName => usedNames.some(usedName => isSameChain(newName, usedName)))) {
      candidates.push(candidate);
      usedNames.push(...names);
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

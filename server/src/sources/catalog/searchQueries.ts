import {
  CANDIDATE_OPEN_MINUTES,
  MAX_CANDIDATE_COUNT,
  MAX_RADIUS_METERS,
  type Coordinates,
} from '@noshwheel/contract';
import type { Pool } from 'pg';
import sql from 'sql-template-tag';

import { queryCatalog } from './database';
import { createBoundingBox, NEAREST_FIRST_SETTINGS, selectNearestEntries } from './nearestEntries';
import { aggregateRows, listRestaurantColumns, queryListings } from './recordQueries';
import { convertToNearbyListing, formatCube, type NearbyRow } from './restaurantRow';
import { selectDistinctCandidates } from '../candidates';
import { selectWithinRadius, type NearbyListing } from '../listing';
import type { PageCriteria, SearchCriteria } from '../RestaurantSource';

type CandidateEntry = Pick<NearbyRow, 'provider_id' | 'name' | 'brand'>;

/** Holds enough distinct names, except where most open restaurants belong to a few chains. */
const INITIAL_SCAN_SIZE = 2 * MAX_CANDIDATE_COUNT;
const SCAN_GROWTH_FACTOR = 5;

export async function queryPage(
  pool: Pool,
  criteria: PageCriteria,
  now: Date,
): Promise<NearbyListing[]> {
  const entries = selectNearestEntries(
    { ...criteria, openMinuteCount: 1, excludeUnconfirmed: false },
    criteria.offset + criteria.limit,
  );
  const rows = await queryCatalog<NearbyRow[]>(pool, {
    settings: NEAREST_FIRST_SETTINGS,
    statement: aggregateRows(sql`
      SELECT distance_meters, ${listRestaurantColumns(now)}
      FROM (
        SELECT distance_meters, provider_id FROM (${entries}) AS entries OFFSET ${criteria.offset}
      ) AS page
      JOIN restaurants USING (provider_id)
      ORDER BY distance_meters, provider_id
    `),
  });
  return rows.map(convertToNearbyListing);
}

async function queryCandidateEntries(
  pool: Pool,
  criteria: SearchCriteria,
  scanSize: number,
): Promise<CandidateEntry[]> {
  const entries = selectNearestEntries(
    { ...criteria, openMinuteCount: CANDIDATE_OPEN_MINUTES, excludeUnconfirmed: true },
    scanSize,
  );
  const rows = await queryCatalog<CandidateEntry[]>(pool, {
    settings: NEAREST_FIRST_SETTINGS,
    statement: aggregateRows(
      sql`SELECT provider_id, normalized_name AS name, brand FROM (${entries}) AS entries`,
    ),
  });

  const candidates = selectDistinctCandidates(rows);
  const isComplete = candidates.length === MAX_CANDIDATE_COUNT || rows.length < scanSize;
  return isComplete
    ? candidates
    : queryCandidateEntries(pool, criteria, scanSize * SCAN_GROWTH_FACTOR);
}

export async function queryCandidates(
  pool: Pool,
  criteria: SearchCriteria,
  now: Date,
): Promise<NearbyListing[]> {
  const entries = await queryCandidateEntries(pool, criteria, INITIAL_SCAN_SIZE);
  const providerIds = entries.map(entry => entry.provider_id);
  return selectWithinRadius(
    await queryListings(pool, providerIds, now),
    criteria.center,
    criteria.radiusMeters,
  );
}

/** Whether the catalog has any restaurant within `MAX_RADIUS_METERS` of `center`. */
export function queryCoverage(pool: Pool, center: Coordinates): Promise<boolean> {
  const boundingBox = createBoundingBox(center, MAX_RADIUS_METERS);
  return queryCatalog(pool, {
    settings: NEAREST_FIRST_SETTINGS,
    statement: sql`EXISTS (
      SELECT FROM search_groups
      WHERE category = 'all' AND bounds && ${boundingBox} AND ${MAX_RADIUS_METERS} >= (
        SELECT location <-> ${formatCube(center)} AS distance_meters
        FROM search_entries
        WHERE group_id = search_groups.id AND location <@ ${boundingBox}
        ORDER BY distance_meters
        LIMIT 1
      )
    )`,
  });
}

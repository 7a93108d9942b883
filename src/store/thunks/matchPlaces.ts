import {
  type Coordinates,
  MAX_BATCH_SIZE,
  MAX_MATCH_ADDRESS_LENGTH,
  type MatchItem,
} from '@noshwheel/contract';

import type { LocationFailure } from './locateDevice';
import { resolveArea } from './resolveArea';
import { type ApiFailure, getApiFailure } from '../../api/apiFailure';
import { matchNames } from '../../api/restaurantApi';
import type { ImportedPlace } from '../../utils/listImport/importedPlace';
import type { ReviewRow } from '../../utils/listImport/reviewRow';
import type { WheelEntry } from '../../utils/lists/wheelEntry';
import { createFoundSnapshot, getCoordinates } from '../../utils/restaurant/restaurantSnapshot';
import { parseQueryName } from '../../utils/search/queryName';
import { getOriginName } from '../../utils/search/searchRequest';
import { selectHasImportedCoordinates, selectRowsToMatch } from '../selectors/listImport';
import { receiveMatches, selectReviewRows } from '../slices/listImportSlice';
import { convertToFoundEntry } from '../slices/listsSlice';
import { selectNameSearchCenter } from '../slices/searchSlice';
import type { AppThunk } from '../store';

type PlaceToMatch = Pick<ImportedPlace, 'name' | 'address' | 'coordinates'>;
type PlaceMatch = Pick<ReviewRow, 'matchStatus' | 'branches' | 'restaurant'>;

/** Without `originName`, the center is not one that the user would measure a distance from. */
type MatchCenter = Coordinates & { originName?: string | null };

export type MatchOutcome =
  /** With a `locationFailure`, the center was the last known position. */
  | { status: 'success'; locationFailure: LocationFailure | null }
  | { status: 'noLocation'; locationFailure: LocationFailure }
  | { status: 'apiFailure'; failure: ApiFailure };

/** All that is sent about a place. Null for a name that the server would reject. */
function createMatchItem({ name, address, coordinates }: PlaceToMatch): MatchItem | null {
  const queryName = parseQueryName(name);
  const queryAddress = address.slice(0, MAX_MATCH_ADDRESS_LENGTH) || undefined;
  return queryName === null ? null : { name: queryName, address: queryAddress, ...coordinates };
}

/** Sends at most one request. The matches are in the order of `places`. */
function requestMatches(
  places: PlaceToMatch[],
  { latitude, longitude, originName }: MatchCenter,
): AppThunk<Promise<{ matches: PlaceMatch[] } | { failure: ApiFailure }>> {
  return async dispatch => {
    const placeItems = places.map(createMatchItem);
    const items = placeItems.filter(item => item !== null);
    const request = { center: { latitude, longitude }, items };
    const response =
      items.length > 0 ? await dispatch(matchNames.initiate(request, { track: false })) : null;
    if (response?.error) {
      return { failure: getApiFailure(response.error) };
    }

    const matches = placeItems.map((item): PlaceMatch => {
      const match = item && response?.data.matches[items.indexOf(item)];
      if (!item || match?.status === 'unmatched') {
        return { matchStatus: 'unmatched', branches: [], restaurant: null };
      }
      // The server measures from an item's own coordinates when it has any.
      const hasDistance = originName !== undefined && item.latitude === undefined;
      const snapshots = (match?.results ?? [])
        .map(result => createFoundSnapshot(result, originName ?? null))
        .map(snapshot => (hasDistance ? snapshot : { ...snapshot, searchDistance: null }));
      const [restaurant] = snapshots;
      if (!restaurant) {
        return { matchStatus: 'failed', branches: [], restaurant: null };
      }
      return match?.status === 'matched'
        ? { matchStatus: 'matched', branches: [], restaurant }
        : { matchStatus: 'ambiguous', branches: snapshots, restaurant: null };
    });
    return { matches };
  };
}

/** Matches the first `MAX_BATCH_SIZE` checked rows that have no answer yet. */
export function matchCheckedRows(): AppThunk<Promise<MatchOutcome>> {
  return async (dispatch, getState) => {
    const rows = selectRowsToMatch(getState()).slice(0, MAX_BATCH_SIZE);
    const places = rows.map(row => row.place);
    const [firstCoordinates = null] = places.flatMap(place => place.coordinates ?? []);
    let center: MatchCenter | null = selectHasImportedCoordinates(getState())
      ? firstCoordinates
      : null;
    let locationFailure: LocationFailure | null = null;
    if (!center) {
      const resolution = await dispatch(resolveArea(selectNameSearchCenter(getState())));
      if (!resolution.area) {
        return { status: 'noLocation', locationFailure: resolution.locationFailure };
      }
      center = { ...resolution.area, originName: getOriginName(resolution.area) };
      locationFailure = resolution.locationFailure;
    }

    const response = await dispatch(requestMatches(places, center));
    if ('failure' in response) {
      return { status: 'apiFailure', failure: response.failure };
    }
    // The answer does not apply to a row that changed during the request.
    const currentRows = selectReviewRows(getState());
    const matchedRows = rows.flatMap((row, index) =>
      currentRows[row.id] === row ? { ...row, ...response.matches[index] } : [],
    );
    dispatch(receiveMatches(matchedRows));
    return { status: 'success', locationFailure };
  };
}

/** Converts each of the custom `entries` that certainly is the restaurant at its coordinates. */
export function matchCustomEntries(
  entries: WheelEntry[],
): AppThunk<Promise<{ foundCount: number } | { failure: ApiFailure }>> {
  return async dispatch => {
    const places = entries.map(entry => ({
      name: entry.name,
      address: entry.address ?? '',
      coordinates: getCoordinates(entry),
    }));
    const center = places[0]?.coordinates;
    const response = center ? await dispatch(requestMatches(places, center)) : { matches: [] };
    if ('failure' in response) {
      return response;
    }
    entries.forEach(({ id }, index) => {
      const restaurant = response.matches[index]?.restaurant;
      if (restaurant) {
        dispatch(convertToFoundEntry({ id, restaurant }));
      }
    });
    return { foundCount: response.matches.filter(match => match.restaurant).length };
  };
}

import type { Coordinates } from '@noshwheel/contract';

import type { PositionFailure } from '../../services/Services';
import { isSamePosition, roundCoordinates } from '../../utils/search/coordinates';
import { saveLastPosition, selectLastPosition } from '../slices/settingsSlice';
import type { AppThunk } from '../store';

export type LocationFailure = PositionFailure | 'blocked';

export type LocationResult =
  | { status: 'success'; coordinates: Coordinates; isApproximate: boolean }
  | { status: LocationFailure };

/** Resolves to the rounded device position, which it also saves as the last known one. */
export function locateDevice(options: { canPrompt: boolean }): AppThunk<Promise<LocationResult>> {
  return async (dispatch, getState, { location }) => {
    const permission = options.canPrompt
      ? await location.requestPermission()
      : await location.checkPermission();
    if (permission !== 'precise' && permission !== 'approximate') {
      return { status: permission };
    }

    const position = await location.getCurrentPosition();
    if (position.status !== 'success') {
      return position;
    }

    const newPosition = roundCoordinates(position.coordinates);
    const lastPosition = selectLastPosition(getState());
    // A drifting fix would otherwise start a new search.
    const coordinates =
      lastPosition && isSamePosition(lastPosition, newPosition) ? lastPosition : newPosition;
    dispatch(saveLastPosition(coordinates));
    return { status: 'success', coordinates, isApproximate: permission === 'approximate' };
  };
}

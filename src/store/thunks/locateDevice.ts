import type { Coordinates } from '@noshwheel/contract';

import type { PositionFailure } from '../../services/Services';
import { isSamePosition, roundCoordinates } from '../../utils/search/coordinates';
import { loseLocationAccess, receiveFix } from '../slices/deviceSlice';
import { saveLastPosition, selectLastPosition } from '../slices/settingsSlice';
import type { AppThunk } from '../store';

export type LocationFailure = PositionFailure | 'blocked';

type LocationOutcome =
  { status: 'success'; coordinates: Coordinates } | { status: LocationFailure };

/** Updates the latest fix and the last known position, and resolves to that rounded position. */
export function locateDevice(options: { canPrompt: boolean }): AppThunk<Promise<LocationOutcome>> {
  return async (dispatch, getState, { location }) => {
    const permission = options.canPrompt
      ? await location.requestPermission()
      : await location.checkPermission();
    const isGranted = permission === 'precise' || permission === 'approximate';
    const position = isGranted ? await location.getCurrentPosition() : { status: permission };
    if (position.status !== 'success') {
      if (position.status !== 'timeout') {
        dispatch(loseLocationAccess());
      }
      return position;
    }

    dispatch(
      receiveFix({
        coordinates: position.coordinates,
        isApproximate: permission === 'approximate',
        measuredAt: position.timestamp,
      }),
    );
    const newPosition = roundCoordinates(position.coordinates);
    const lastPosition = selectLastPosition(getState());
    // A drifting fix would otherwise start a new search.
    const coordinates =
      lastPosition && isSamePosition(lastPosition, newPosition) ? lastPosition : newPosition;
    dispatch(saveLastPosition(coordinates));
    return { status: 'success', coordinates };
  };
}

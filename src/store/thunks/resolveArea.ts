import { locateDevice, type LocationFailure } from './locateDevice';
import {
  type AreaChoice,
  type CenterChoice,
  createLocalityArea,
} from '../../utils/search/areaChoice';
import type { CenteredArea, SearchArea } from '../../utils/search/searchRequest';
import { selectLastPosition } from '../slices/settingsSlice';
import type { AppThunk } from '../store';

/** An `area` beside a `locationFailure` is the last known position, which needs a notice. */
export type AreaResolution<Area = SearchArea> =
  | { area: Area; locationFailure: LocationFailure | null }
  | { area: null; locationFailure: LocationFailure };

interface ResolveOptions {
  /** Whether the permission prompt may be shown. True by default. */
  canPrompt?: boolean;
}

/** Resolves a choice to the area of a request. */
export function resolveArea(
  choice: CenterChoice,
  options?: ResolveOptions,
): AppThunk<Promise<AreaResolution<CenteredArea>>>;
export function resolveArea(
  choice: AreaChoice,
  options?: ResolveOptions,
): AppThunk<Promise<AreaResolution>>;
export function resolveArea(
  choice: AreaChoice,
  { canPrompt = true }: ResolveOptions = {},
): AppThunk<Promise<AreaResolution>> {
  return async (dispatch, getState) => {
    if (choice.kind === 'zip') {
      return { area: { mode: 'zip', zip: choice.zip }, locationFailure: null };
    }
    if (choice.kind === 'locality') {
      return { area: createLocalityArea(choice.locality), locationFailure: null };
    }
    const location = await dispatch(locateDevice({ canPrompt }));
    if (location.status === 'success') {
      return { area: { mode: 'near', ...location.coordinates }, locationFailure: null };
    }
    const lastPosition = selectLastPosition(getState());
    const locationFailure = location.status;
    return lastPosition
      ? { area: { mode: 'near', ...lastPosition }, locationFailure }
      : { area: null, locationFailure };
  };
}

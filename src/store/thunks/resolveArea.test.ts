import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { resolveArea } from './resolveArea';
import { MINUTE_MS } from '../../utils/hours/duration';
import { NEAR_ME } from '../../utils/search/areaChoice';
import { deviceSlice, selectUserPosition } from '../slices/deviceSlice';
import { settingsSlice } from '../slices/settingsSlice';

const COORDINATES = { latitude: 42.35551, longitude: -71.06049 };
const ROUNDED_AREA = { mode: 'near', latitude: 42.356, longitude: -71.06 };

let permission;
let store;

beforeEach(() => {
  permission = 'precise';
  const location = {
    requestPermission: async () => permission,
    getCurrentPosition: async () => ({ status: 'success', coordinates: COORDINATES, timestamp: 0 }),
  };
  store = configureStore({
    reducer: combineSlices(deviceSlice, settingsSlice),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: { location } } }),
  });
});

it('resolves a zip code without the permission', async () => {
  permission = 'blocked';

  const resolution = await store.dispatch(resolveArea({ kind: 'zip', zip: '02144' }));

  expect(resolution).toEqual({ area: { mode: 'zip', zip: '02144' }, locationFailure: null });
});

it('resolves to no area when no position was ever known', async () => {
  permission = 'denied';

  const resolution = await store.dispatch(resolveArea(NEAR_ME));

  expect(resolution).toEqual({ area: null, locationFailure: 'denied' });
});

describe('after a fix', () => {
  beforeEach(() => store.dispatch(resolveArea(NEAR_ME)));

  it('falls back to the last position when the permission is revoked', async () => {
    permission = 'blocked';

    const resolution = await store.dispatch(resolveArea(NEAR_ME));

    expect(resolution).toEqual({ area: ROUNDED_AREA, locationFailure: 'blocked' });
  });

  it("knows the user's exact position for 10 minutes", () => {
    expect(selectUserPosition(store.getState(), 10 * MINUTE_MS)).toEqual(COORDINATES);
  });

  it("does not know the user's position after 10 minutes", () => {
    expect(selectUserPosition(store.getState(), 10 * MINUTE_MS + 1)).toBeNull();
  });

  it("clears the user's position when the permission is revoked", async () => {
    permission = 'denied';

    await store.dispatch(resolveArea(NEAR_ME));

    expect(selectUserPosition(store.getState(), 0)).toBeNull();
  });
});

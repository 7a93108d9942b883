import { useCallback, useRef, useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { locateDevice, type LocationResult } from '../../store/thunks/locateDevice';

interface DeviceLocation {
  /** Null until a requested location has a result. */
  location: LocationResult | null;
  /** Starts over, with the permission prompt if the system allows one. */
  requestLocation: () => Promise<void>;
  /** Checks the permission and position again with no prompt, and keeps `location` meanwhile. */
  checkLocation: () => Promise<void>;
}

export function useDeviceLocation(): DeviceLocation {
  const dispatch = useAppDispatch();
  const [location, setLocation] = useState<LocationResult | null>(null);
  const pendingCount = useRef(0);

  const updateLocation = useCallback(
    async (options: { canPrompt: boolean }) => {
      pendingCount.current += 1;
      const result = await dispatch(locateDevice(options));
      pendingCount.current -= 1;
      // Android reports a blocked permission as denied unless it is requested.
      setLocation(previous =>
        previous?.status === 'blocked' && result.status === 'denied' ? previous : result,
      );
    },
    [dispatch],
  );

  const requestLocation = useCallback(async () => {
    setLocation(null);
    await updateLocation({ canPrompt: true });
  }, [updateLocation]);

  const checkLocation = useCallback(async () => {
    // The permission prompt itself moves the app to the background and back.
    if (pendingCount.current === 0) {
      await updateLocation({ canPrompt: false });
    }
  }, [updateLocation]);

  return { location, requestLocation, checkLocation };
}

import { USER_DATA_FORMATS } from './storedFormats';
import { type ReadFailure, readStoredState, type StoredState } from './storedState';
import type { KeyValueStorage } from '../../services/Services';

const SLOW_READ_MS = 5_000;

export type UserDataSliceName = keyof typeof USER_DATA_FORMATS;

/** The user's own data, which is read and validated before anything can be written. */
export type UserData = Record<UserDataSliceName, StoredState>;

/** Resolves to the first failure, if any. A slow read continues after it is reported. */
export async function readUserData(
  storage: KeyValueStorage,
  onSlowRead: (failure: ReadFailure) => void,
): Promise<UserData | ReadFailure> {
  const userData: Record<string, StoredState> = {};
  for (const [sliceName, format] of Object.entries(USER_DATA_FORMATS)) {
    const timer = setTimeout(() => onSlowRead({ reason: 'slowRead', format }), SLOW_READ_MS);
    const storedState = await readStoredState(storage, format);
    clearTimeout(timer);
    if ('reason' in storedState) {
      return storedState;
    }
    userData[sliceName] = storedState;
  }
  return userData as UserData;
}

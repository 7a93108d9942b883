import { type StoredFormat, USER_DATA_FORMATS } from './storedFormats';
import { parseState, type ReadFailure, readStoredState, type StoredState } from './storedState';
import type { KeyValueStorage } from '../../services/Services';

const SLOW_READ_MS = 5_000;

export type UserDataSliceName = keyof typeof USER_DATA_FORMATS;

/** The user's own data, which is read and validated before anything can be written. */
export type UserData = Record<UserDataSliceName, StoredState>;

function splitFromVersion1(
  userData: Record<string, StoredState>,
  format: StoredFormat,
): Partial<StoredState> {
  const sourceSlice = format.version1SliceName ? userData[format.version1SliceName] : undefined;
  const parsedState = parseState(sourceSlice?.version1Text ?? null, format);
  return 'reason' in parsedState ? {} : parsedState;
}

/** Resolves to the first failure, if any. A slow read continues after it is reported. */
export async function readUserData(
  storage: KeyValueStorage,
  onSlowRead: (failure: ReadFailure) => void,
): Promise<UserData | ReadFailure> {
  const userData: Record<string, StoredState> = {};
  for (const [sliceName, format] of Object.entries<StoredFormat>(USER_DATA_FORMATS)) {
    const timer = setTimeout(() => onSlowRead({ reason: 'slowRead', format }), SLOW_READ_MS);
    const storedState = await readStoredState(storage, format);
    clearTimeout(timer);
    if ('reason' in storedState) {
      return storedState;
    }
    userData[sliceName] = storedState.state
      ? storedState
      : { ...storedState, ...splitFromVersion1(userData, format) };
  }
  return userData as UserData;
}

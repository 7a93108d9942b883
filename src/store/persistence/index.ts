export { createPersistence, type WriteControls } from './createPersistence';
export { parseKeptCopy, readKeptCopyKeys, replaceUnreadableState } from './keptCopies';
export { canStoreState } from './stateWriter';
export type { ReadFailure } from './storedState';
export { readUserData, type UserData } from './userData';

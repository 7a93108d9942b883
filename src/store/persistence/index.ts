export { createPersistence, type WriteControls } from './createPersistence';
export { type ReadFailure, replaceUnreadableState } from './storedState';
export { readUserData, type UserData } from './userData';

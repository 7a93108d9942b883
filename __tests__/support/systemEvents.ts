import { AppState, BackHandler, Platform } from 'react-native';

const DEFAULT_PLATFORM = { os: 'ios', version: '26.0' };

let backListeners;
let appStateListeners;

function captureListeners(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

export function captureSystemEvents() {
  backListeners = captureListeners(BackHandler);
  appStateListeners = captureListeners(AppState);
  setPlatform(DEFAULT_PLATFORM);
}

export function setPlatform({ os, version }) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

/** Calls the newest listener first, as Android does. Returns false when the app would exit. */
export function emitHardwareBack() {
  return [...backListeners].reverse().some(listener => listener());
}

export function emitAppState(appState) {
  [...appStateListeners].forEach(listener => listener(appState));
}

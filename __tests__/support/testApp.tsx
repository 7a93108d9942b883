// Importing this module gives each test a fresh device, a reset fake backend and a frozen clock.

import { act, render, screen } from '@testing-library/react-native';
import axios from 'axios';

import { START_TIME } from './fixtures';
import { captureSystemEvents } from './systemEvents';
import { App } from '../../App';
import { type FakeBackend, startFakeBackend } from '../../dev/fakeBackend';
import { createFakeServices } from '../../dev/fakeServices';
import { FakeDevice } from '../../dev/fakeServices/FakeDevice';
import type { Services } from '../../src/services/Services';

const FRAME_MS = 17;
/** One frame each for a result to reach the store, for the render, and for its effects. */
const IDLE_FRAME_COUNT = 3;

export let backend: FakeBackend;
export let device: FakeDevice;
export let services: Services;

let scenario;
let pendingRequests;
let nextResponseDelay;
let delayedPathPrefix = '/';

beforeAll(async () => {
  backend = await startFakeBackend({ getNow: () => new Date() });
});

afterAll(() => backend.close());

beforeEach(() => {
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  captureSystemEvents();
  backend.reset();
  scenario = 'normal';
  pendingRequests = [];
  device = new FakeDevice();
  services = createFakeServices(device, backend.url);
});

// The version that react-native-worklets installs runs 1,000 frames a second under fake timers.
globalThis.requestAnimationFrame = callback =>
  setTimeout(() => callback(performance.now()), FRAME_MS);

const sendRequest = axios.request;
jest.spyOn(axios, 'request').mockImplementation((...parameters) => {
  const request = sendRequest(...parameters);
  if (scenario !== 'timeout') {
    pendingRequests.push(request);
  }
  if (!parameters[0].url.startsWith(delayedPathPrefix)) {
    return request;
  }
  const delay = nextResponseDelay;
  nextResponseDelay = null;
  return request.finally(() => delay);
});

/** Withholds the next response under `pathPrefix` until the returned function is called. */
export function delayNextResponse(pathPrefix = '/') {
  delayedPathPrefix = pathPrefix;
  let releaseResponse;
  nextResponseDelay = new Promise(resolve => (releaseResponse = resolve));
  return releaseResponse;
}

/** Use this, not `backend.setScenario`, so that `waitForIdle` ignores requests that never end. */
export function setScenario(name) {
  scenario = name;
  backend.setScenario(name);
}

/** Waits for requests and renders to finish. The clock does not advance during a request. */
export async function waitForIdle() {
  let idleFrameCount = 0;
  while (idleFrameCount < IDLE_FRAME_COUNT || pendingRequests.length > 0) {
    const requests = pendingRequests.splice(0);
    idleFrameCount = requests.length > 0 ? 0 : idleFrameCount + 1;
    await act(async () => {
      await Promise.allSettled(requests);
      await jest.advanceTimersByTimeAsync(FRAME_MS);
    });
  }
}

/** Runs an event that comes from outside React, and waits for its consequences. */
export async function runEvent(event) {
  await act(async () => {
    event();
  });
  await waitForIdle();
}

export async function advanceTime(durationMs) {
  await runEvent(() => jest.advanceTimersByTime(durationMs));
}

export async function renderApp() {
  render(<App services={services} />);
  await waitForIdle();
}

export async function restartApp({ afterMs = 0 } = {}) {
  screen.unmount();
  jest.setSystemTime(Date.now() + afterMs);
  await renderApp();
}

import { addBreadcrumb } from '@sentry/react-native';
import { screen } from '@testing-library/react-native';

import { version } from '../app.json';
import { advanceTime, backend, device, runEvent, services } from './support/testApp';
import {
  fillField,
  getLastSearchParameters,
  openFirstResult,
  openSearch,
  pressButton,
  selectOption,
} from './support/userActions';
import { crashReporter } from '../src/services/native/crashReporter';

jest.mock('react-native-config', () => ({
  Config: { SENTRY_DSN: 'https://publickey@sentry.example/1' },
}));

const ZIP_CODE = '90210';

/** Captures every request of the SDK's own transport. */
const sendSentryRequest = jest.fn(async () => new Response());
const enablePromiseRejectionTracker = jest.fn();

beforeAll(() => {
  const fetchFromApi = fetch;
  globalThis.fetch = (url, options) =>
    String(url).includes('sentry.example')
      ? sendSentryRequest(url, options)
      : fetchFromApi(url, options);

  // The SDK passes a fatal error on to the previous handler, which would rethrow it.
  ErrorUtils.setGlobalHandler(() => {});

  // Outside Hermes the SDK replaces the global Promise to track rejections.
  globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker };

  // In a debug build the SDK also sends each stack trace to Metro.
  const devReplacement = jest.replaceProperty(globalThis, '__DEV__', false);
  require('../src/services/native/initializeSentry');
  devReplacement.restore();
});

beforeEach(() => {
  sendSentryRequest.mockClear();
  services.crashReporter = crashReporter;
});

/** An envelope has one JSON value per line: its header, then each item's header and payload. */
function getSentEnvelopes() {
  return sendSentryRequest.mock.calls.map(([, { body }]) =>
    body.split('\n').map(line => JSON.parse(line)),
  );
}

/** Searches by position and by zip code, then fails to open Directions for a result. */
async function searchAndFailDirections() {
  device.canOpenUrls = false;
  const openUrl = jest.spyOn(services.linking, 'openUrl');

  await openSearch();
  const position = getLastSearchParameters();
  await selectOption('Zip code');
  await fillField('Zip code', ZIP_CODE);
  const restaurant = await openFirstResult();
  await pressButton('Directions');
  expect(screen.getByText("Couldn't open a maps app")).toBeOnTheScreen();

  // On a phone the SDK adds these for XMLHttpRequest, which axios does not use under Jest.
  backend.requestUrls.forEach(url => addBreadcrumb({ type: 'http', data: { url } }));

  const [directionsUrl] = openUrl.mock.lastCall;
  const { name, address, providerId, latitude, longitude } = restaurant;
  return {
    restaurant,
    errorMessage: `Unable to open ${name} at ${address}:\n${directionsUrl}`,
    personalValues: [
      position.latitude,
      position.longitude,
      ZIP_CODE,
      name,
      address,
      providerId,
      latitude,
      longitude,
    ],
  };
}

function expectOneReportWithout(personalValues) {
  // A random event id can contain the digits of the zip code.
  const sentText = JSON.stringify(sendSentryRequest.mock.calls).replace(/[0-9a-f]{32}/g, '');

  expect(sendSentryRequest).toHaveBeenCalledTimes(1);
  expect(personalValues.filter(value => sentText.includes(value))).toEqual([]);
}

describe('after a search and a failed Directions', () => {
  it('sends nothing without a crash', async () => {
    await searchAndFailDirections();

    await advanceTime(60_000);

    expect(sendSentryRequest).not.toHaveBeenCalled();
  });

  it('reports a render error without personal data', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    services.components.WebPage = jest.fn();
    const { errorMessage, personalValues } = await searchAndFailDirections();
    services.components.WebPage.mockImplementation(() => {
      throw new Error(errorMessage);
    });

    await pressButton('Open review page');
    consoleError.mockRestore();

    expectOneReportWithout(personalValues);
  });

  it('reports an uncaught error without personal data', async () => {
    const { errorMessage, personalValues } = await searchAndFailDirections();

    await runEvent(() => ErrorUtils.reportFatalError(new Error(errorMessage)));

    expectOneReportWithout(personalValues);
  });

  it('reports an unhandled rejection without personal data', async () => {
    const { errorMessage, personalValues } = await searchAndFailDirections();
    const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

    await runEvent(() => onUnhandled(1, new Error(errorMessage)));

    expectOneReportWithout(personalValues);
  });

  it('reports a thrown object without its fields', async () => {
    const { restaurant, personalValues } = await searchAndFailDirections();

    await runEvent(() => crashReporter.captureError({ ...restaurant }));

    expectOneReportWithout(personalValues);
  });
});

it('sends only the error type, the stack trace and version information', async () => {
  await runEvent(() => crashReporter.captureError(new TypeError('entry is undefined')));

  const eventId = expect.stringMatching(/^[0-9a-f]{32}$/);
  const sdk = expect.objectContaining({ name: 'sentry.javascript.react-native' });
  const expectedException = {
    type: 'TypeError',
    value: '[message removed]',
    mechanism: { type: 'generic', handled: true },
    stacktrace: {
      frames: expect.arrayContaining([
        expect.objectContaining({ filename: 'app:///crashReports.test.tsx' }),
      ]),
    },
  };
  const expectedEvent = {
    event_id: eventId,
    timestamp: expect.any(Number),
    level: 'error',
    platform: 'javascript',
    release: `noshwheel-ios@${version}`,
    environment: 'production',
    sdk,
    contexts: { os: { name: 'ios', version: '26.0' } },
    exception: { values: [expectedException] },
  };
  expect(getSentEnvelopes()).toEqual([
    [{ event_id: eventId, sent_at: expect.any(String), sdk }, { type: 'event' }, expectedEvent],
  ]);
});

it('tells Sentry not to record the IP address', async () => {
  await runEvent(() => crashReporter.captureError(new RangeError('index is 31')));

  const [[, , event]] = getSentEnvelopes();
  expect(event.sdk.settings).toEqual({ infer_ip: 'never' });
});

it('drops a report when Sentry is unreachable', async () => {
  sendSentryRequest.mockRejectedValueOnce(new TypeError('Network request failed'));

  await runEvent(() => crashReporter.captureError(new Error('render failed')));
  await advanceTime(3_600_000);

  expect(sendSentryRequest).toHaveBeenCalledTimes(1);
});

import { screen } from '@testing-library/react-native';

import { createYelpBusinesses } from '../../server/test/yelpFixtures';
import { startYelpTestApi } from '../../server/test/yelpTestApi';
import { HOUR_MS } from '../../src/utils/hours/duration';
import {
  createTestCustomEntries,
  createTestInterval,
  createTestSearchResult,
} from '../support/fixtures';
import {
  createTestCandidates,
  openQuickSpinResult,
  QUICK_SPIN_BUTTON,
  setCandidates,
} from '../support/quickSpinActions';
import { getNames } from '../support/searchActions';
import {
  advanceTime,
  backend,
  delayNextResponse,
  device,
  renderApp,
  runEvent,
  services,
} from '../support/testApp';
import {
  getButton,
  getHeadingText,
  getRequestUrls,
  getWheelNames,
  pressButton,
  renderAppWithEntries,
  spinWheel,
} from '../support/userActions';

it('reaches a result with one tap from launch', async () => {
  await openQuickSpinResult();

  expect(screen.getByText('The wheel says')).toBeVisible();
  expect(getButton('Directions')).toBeEnabled();
});

it('makes one request from the tap to the result, besides /source', async () => {
  await openQuickSpinResult();

  const paths = backend.requestUrls.map(url => url.split('?')[0]);
  expect(paths.sort()).toEqual(['/candidates', '/source']);
});

describe('over Yelp', () => {
  let api;

  beforeEach(async () => {
    api = await startYelpTestApi({ getNow: () => new Date() });
    services.apiBaseUrl = api.url;
  });

  afterEach(() => api.close());

  it('costs one Yelp call from the tap to the result', async () => {
    api.yelp.businesses = createYelpBusinesses(60);
    device.position = { status: 'success', coordinates: api.yelp.businesses[0].coordinates };

    await openQuickSpinResult();

    expect(getHeadingText()).toMatch(/^Business/);
    expect(api.yelp.requestUrls).toHaveLength(1);
  });
});

it('draws 8 segments from the whole pool, not from its nearest', async () => {
  setCandidates(createTestCandidates(50));
  await renderApp();

  await pressButton(QUICK_SPIN_BUTTON);

  expect(getWheelNames()).toHaveLength(8);
  expect(getWheelNames()).toContainEqual(expect.stringMatching(/^Place \d\d$/));
});

describe('rejecting the pick', () => {
  it.each(['Spin again', 'Remove from wheel and spin again'])(
    'with "%s" replaces it from the pool',
    async buttonName => {
      const candidates = createTestCandidates(9);
      setCandidates(candidates);
      await openQuickSpinResult();
      const rejectedName = getHeadingText();

      await pressButton(buttonName);

      const expectedNames = getNames(candidates).filter(name => name !== rejectedName);
      expect(getWheelNames().sort()).toEqual(expectedNames);
    },
  );

  it('makes no further request', async () => {
    await openQuickSpinResult();
    const requestCount = backend.requestUrls.length;

    await spinWheel('Spin again');

    expect(backend.requestUrls).toHaveLength(requestCount);
  });

  it('drops the restaurants that have closed since the search', async () => {
    const openIntervals = [createTestInterval('08T11:00', '09T03:00')];
    const lateCandidates = ['Late A', 'Late B', 'Late C'].map(name =>
      createTestSearchResult({ name, openIntervals }),
    );
    setCandidates([...createTestCandidates(10), ...lateCandidates]);
    await openQuickSpinResult();
    const rejectedName = getHeadingText();
    await advanceTime(2 * HOUR_MS);

    await pressButton('Spin again');

    const expectedNames = getNames(lateCandidates).filter(name => name !== rejectedName);
    expect(getWheelNames().sort()).toEqual(expectedNames);
  });

  it('leads to another search when the rest of the pool has closed', async () => {
    setCandidates(createTestCandidates(4));
    await openQuickSpinResult();
    await advanceTime(2 * HOUR_MS);

    await pressButton('Find more places');

    expect(screen.getByText('No open places left on this wheel')).toBeVisible();
  });
});

describe('at the end of the pool', () => {
  beforeEach(async () => {
    setCandidates(createTestCandidates(2));
    await openQuickSpinResult();
    await spinWheel('Spin these 2');
    await pressButton('Spin again');
    await pressButton('Find more places');
    setCandidates(createTestCandidates(6));
  });

  it('keeps the rejected restaurants out of a wider search', async () => {
    await pressButton('Look within 10 mi');

    expect(getWheelNames().sort()).toEqual(['Place 3', 'Place 4', 'Place 5', 'Place 6']);
  });

  it('brings them back when starting over', async () => {
    await pressButton('Start over');

    expect(getWheelNames()).toHaveLength(6);
  });
});

it('shows the saved list again after the result', async () => {
  await renderAppWithEntries(createTestCustomEntries(2));
  await spinWheel(QUICK_SPIN_BUTTON);

  await pressButton('Close');

  expect(getWheelNames()).toEqual(['Place 1', 'Place 2']);
});

describe('leaving the wheel during the search', () => {
  it('discards the response', async () => {
    await renderApp();
    const releaseResponse = delayNextResponse('/candidates');
    await pressButton(QUICK_SPIN_BUTTON);
    await pressButton('Settings');
    await pressButton('Back');

    await runEvent(releaseResponse);

    expect(getWheelNames()).toEqual([]);
  });

  it('sends no request for a position that arrives later', async () => {
    let resolvePermission;
    services.location.requestPermission = () =>
      new Promise(resolve => (resolvePermission = resolve));
    await renderApp();
    await pressButton(QUICK_SPIN_BUTTON);
    await pressButton('Settings');

    await runEvent(() => resolvePermission('precise'));

    expect(getRequestUrls('/candidates')).toEqual([]);
  });
});

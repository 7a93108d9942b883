import { fireEvent, screen } from '@testing-library/react-native';

import { createTestInterval } from '../support/fixtures';
import { getReceivedResults } from '../support/responses';
import { chooseCity, getFirstRow, getRowNames, typeAndPause } from '../support/searchActions';
import {
  advanceTime,
  backend,
  delayNextResponse,
  device,
  runEvent,
  setScenario,
  waitForIdle,
} from '../support/testApp';
import {
  checkSearchResults,
  fillField,
  getButton,
  getField,
  getRequestUrls,
  getStoredState,
  openSearch,
  pressButton,
  pressElement,
  toggleCheckbox,
} from '../support/userActions';

const FIELD_LABEL = 'Restaurant name';

describe('near the user', () => {
  beforeEach(async () => {
    await openSearch();
    const [firstResult, secondResult] = getReceivedResults();
    backend.overrideRestaurant(firstResult.providerId, {
      name: 'Zuni Café',
      address: '48 Front St, Los Angeles, CA',
      openIntervals: [createTestInterval('09T17:00', '09T22:00')],
    });
    backend.overrideRestaurant(secondResult.providerId, { name: 'Quince' });
    await pressButton('By name');
  });

  it('suggests a closed restaurant, with its street', async () => {
    await typeAndPause(FIELD_LABEL, 'zuni caf');

    expect(getFirstRow()).toHaveTextContent(/^Zuni Café.*48 Front St ·.*Closed · opens 5 PM$/);
  });

  it('adds a ticked suggestion to the wheel', async () => {
    await typeAndPause(FIELD_LABEL, 'quince');

    await toggleCheckbox('On wheel: Quince');

    expect(screen.getByText('1 on the wheel')).toBeVisible();
  });

  it('opens Details from a suggestion without waiting for the server', async () => {
    await typeAndPause(FIELD_LABEL, 'zuni');
    setScenario('timeout');

    await pressElement(getFirstRow());

    expect(screen.getByRole('heading', { name: 'Zuni Café' })).toBeVisible();
  });

  it('sends one request for a name that is typed at 3 letters a second', async () => {
    for (let length = 1; length <= 'quince'.length; length++) {
      await fillField(FIELD_LABEL, 'quince'.slice(0, length));
      await advanceTime(230);
    }
    await advanceTime(500);

    expect(getRequestUrls('/suggestions')).toEqual([
      '/suggestions?name=quince&latitude=34.074&longitude=-118.4',
    ]);
  });

  it('searches at once on the return key', async () => {
    await fillField(FIELD_LABEL, 'quince');

    fireEvent(getField(FIELD_LABEL), 'submitEditing');
    await waitForIdle();

    expect(getRowNames()).toEqual(['Quince']);
  });

  it('sends no request for one letter', async () => {
    await typeAndPause(FIELD_LABEL, ' q ');

    expect(getRequestUrls('/suggestions')).toEqual([]);
  });

  it('ignores a slow response to an earlier name', async () => {
    const releaseResponse = delayNextResponse();
    await typeAndPause(FIELD_LABEL, 'zuni');
    await typeAndPause(FIELD_LABEL, 'quince');

    await runEvent(releaseResponse);

    expect(getRowNames()).toEqual(['Quince']);
  });

  it.each([
    ['an unknown name', 'Xqzvw'],
    ['query syntax', 'xqz&latitude=999#%'],
    ['300 characters', 'xq'.repeat(150)],
    ['half of a surrogate pair', 'xqz\uD83C'],
  ])('reports no match for %s', async (_name, text) => {
    await typeAndPause(FIELD_LABEL, text);

    expect(screen.getByText('No place by that name near you')).toBeVisible();
  });

  it('opens the entry form with the typed name', async () => {
    await typeAndPause(FIELD_LABEL, ' Xqzvw  Diner');

    await pressButton('Add “Xqzvw Diner” as my own');

    expect(getField('Name')).toHaveDisplayValue('Xqzvw Diner');
  });

  it('offers the entry form offline', async () => {
    await runEvent(() => device.setOffline(true));

    await typeAndPause(FIELD_LABEL, 'quince');

    expect(screen.getByText(/^You're offline/)).toBeVisible();
    expect(getButton('Add “quince” as my own')).toBeVisible();
  });

  it('searches when the connection returns', async () => {
    await runEvent(() => device.setOffline(true));
    await typeAndPause(FIELD_LABEL, 'quince');

    await runEvent(() => device.setOffline(false));

    expect(getRowNames()).toEqual(['Quince']);
  });

  it('searches again on Retry', async () => {
    setScenario('unavailable');
    await typeAndPause(FIELD_LABEL, 'quince');
    setScenario('normal');

    await pressButton('Retry');

    expect(getRowNames()).toEqual(['Quince']);
  });
});

describe('without a position', () => {
  beforeEach(async () => {
    device.permission = 'blocked';
    await openSearch();
    await pressButton('By name');
    await typeAndPause(FIELD_LABEL, 'golden');
  });

  it('offers the entry form', () => {
    expect(getButton('Add “golden” as my own')).toBeVisible();
  });

  it('searches around a chosen city', async () => {
    await pressButton('Choose a city');

    await chooseCity('Fort Worth, TX');

    expect(getFirstRow()).toHaveTextContent(/^Golden/);
    expect(getRequestUrls('/suggestions')).toEqual([expect.stringContaining('latitude=32.7')]);
  });

  it("stores the city as the origin of an added entry's distance", async () => {
    await pressButton('Choose a city');
    await chooseCity('Fort Worth, TX');

    await checkSearchResults(1);

    const [entry] = getStoredState('wheel').lists[0].entries;
    expect(entry.searchDistance.originName).toBe('Fort Worth');
  });
});

import { screen } from '@testing-library/react-native';

import { FakeSource } from '../../dev/fakeBackend/FakeSource';
import { findRestaurants, getRow, getSentItems, openReview } from '../support/listImportActions';
import { advanceTime, backend, device, setScenario } from '../support/testApp';
import { fillField, getEntryNames, pressButton } from '../support/userActions';

describe('without location', () => {
  beforeEach(async () => {
    device.permission = 'blocked';
    await findRestaurants('Tenoch');
  });

  it('sends nothing', () => {
    expect(backend.requestBodies).toEqual([]);
  });

  it('looks near the city that the user picks', async () => {
    await pressButton('Choose a city');
    await fillField('City or neighborhood', 'beverly hills ca');
    await advanceTime(1_000);
    await pressButton('Beverly Hills, CA');

    await pressButton('Find these restaurants');

    expect(screen.getByText('Found 1 of 1 near Beverly Hills')).toBeVisible();
  });
});

describe('failures', () => {
  it('adds the rows while offline', async () => {
    device.setOffline(true);
    await openReview('Tenoch');
    expect(screen.getByText(/^You're offline/)).toBeVisible();

    await pressButton('Add 1 place');

    expect(getEntryNames()).toEqual(['Tenoch']);
  });

  it('shows why the request failed', async () => {
    setScenario('rateLimited');

    await findRestaurants('Tenoch');

    expect(screen.getByText('Too many searches, try again in a minute')).toBeVisible();
  });

  describe('of one row', () => {
    beforeEach(async () => {
      jest.spyOn(FakeSource.prototype, 'matchRestaurants').mockResolvedValueOnce([
        { status: 'unmatched', results: [] },
        { status: 'failed', results: [] },
      ]);
      await findRestaurants('Home\nTenoch');
    });

    it('marks that row', () => {
      expect(getRow('Tenoch')).toHaveTextContent(/Couldn't be looked up/);
    });

    it('sends only that row again', async () => {
      await pressButton('Find these restaurants');

      expect(getSentItems().at(-1)).toEqual([{ name: 'Tenoch' }]);
    });
  });
});

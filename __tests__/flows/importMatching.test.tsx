import { screen } from '@testing-library/react-native';

import { FakeSource } from '../../dev/fakeBackend/FakeSource';
import { createTestFoundEntry } from '../support/fixtures';
import {
  createNameLines,
  getCheckedNames,
  getRow,
  getStoredEntries,
  openReview,
} from '../support/listImportActions';
import {
  advanceTime,
  backend,
  delayNextResponse,
  device,
  runEvent,
  setScenario,
} from '../support/testApp';
import { fillField, getEntryNames, pressButton, toggleCheckbox } from '../support/userActions';

async function findRestaurants(text, entries) {
  await openReview(text, entries);
  await pressButton('Find these restaurants');
}

function getSentItems() {
  return backend.requestBodies.map(body => body.items);
}

describe('what is sent', () => {
  it('is nothing without a tap on "Find these restaurants"', async () => {
    await openReview('Tenoch\nhttps://maps.app.goo.gl/Ab3dEf9');

    await pressButton('Add 1 place');

    expect(backend.requestUrls.filter(url => url !== '/source')).toEqual([]);
  });

  it('is one request for the checked rows, without their notes', async () => {
    await openReview('Tenoch - ask for Sam\nTatte, 2 Pier Ave\nHome');
    await toggleCheckbox('Home');

    await pressButton('Find these restaurants');

    expect(getSentItems()).toEqual([
      [{ name: 'Tenoch' }, { name: 'Tatte', address: '2 Pier Ave' }],
    ]);
  });

  it('is 30 rows for each tap', async () => {
    setScenario('empty');
    await openReview(createNameLines(32));

    await pressButton('Find 30 of these restaurants');
    await pressButton('Find these restaurants');

    expect(getSentItems().map(items => items.length)).toEqual([30, 2]);
  });

  it('omits a name that is too short for the server', async () => {
    await findRestaurants('Q\nTenoch');

    expect(screen.getByText('Found 1 of 2 near you')).toBeVisible();
  });
});

it('adds a match as a found entry with its note', async () => {
  await findRestaurants('tenoch - get the torta');

  await pressButton('Add 1 place');

  expect(getStoredEntries()).toMatchObject([
    { source: 'found', name: 'Tenoch', address: '48 Front St', notes: 'get the torta' },
  ]);
});

it.each(['Office potluck', 'Tatte'])('adds %s as typed, without a certain match', async name => {
  await findRestaurants(`${name}, 5 Elm St - third floor`);

  await pressButton('Add 1 place');

  expect(getStoredEntries()).toMatchObject([
    { source: 'custom', name, address: '5 Elm St', notes: 'third floor' },
  ]);
});

it('adds the branch that the user chooses', async () => {
  await findRestaurants('Tatte');

  await pressButton('Choose one: Tatte');
  await pressButton(/^Tatte, 910 Mill Rd/);
  await pressButton('Add 1 place');

  expect(getStoredEntries()).toMatchObject([{ source: 'found', address: '910 Mill Rd' }]);
});

it('lets the user reject a match', async () => {
  await findRestaurants('tenoch');

  await pressButton('Edit Tenoch');
  await pressButton('Not this one');
  await pressButton('Save');

  expect(getRow('tenoch')).toHaveTextContent(/Kept as typed/);
});

it('leaves out a match that is on the list under another name', async () => {
  const entry = createTestFoundEntry({ providerId: 'sample-3101-1276-19', name: 'Old name' });

  await findRestaurants('Tenoch', [entry]);

  expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent(/Already on My list/);
});

it('does not apply an answer to a row that was edited meanwhile', async () => {
  await openReview('Tenoch');
  const releaseResponse = delayNextResponse();
  await pressButton('Find these restaurants');
  await pressButton('Edit Tenoch');
  await fillField('Name', 'Home');
  await pressButton('Save');

  await runEvent(releaseResponse);

  expect(getCheckedNames()).toEqual(['Home']);
});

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

import { screen } from '@testing-library/react-native';

import { createTestFoundEntry } from '../support/fixtures';
import {
  createNameLines,
  findRestaurants,
  getCheckedNames,
  getRow,
  getSentItems,
  getStoredEntries,
  openReview,
} from '../support/listImportActions';
import { backend, delayNextResponse, runEvent, setScenario } from '../support/testApp';
import { fillField, getButton, pressButton, toggleCheckbox } from '../support/userActions';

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

  it('has no coordinates of an unchecked row', async () => {
    await openReview('geo:1,2?q=1,2(Home)\ngeo:3,4?q=3,4(Deli)');
    await toggleCheckbox('Home');

    await pressButton('Find these restaurants');

    const coordinates = { latitude: 3, longitude: 4 };
    expect(backend.requestBodies).toEqual([
      { center: coordinates, items: [{ name: 'Deli', ...coordinates }] },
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

it('asks before it discards a chosen branch', async () => {
  await findRestaurants('Tatte');
  await pressButton('Choose one: Tatte');
  await pressButton(/^Tatte, 910 Mill Rd/);

  await pressButton('Back');

  expect(getButton('Keep editing')).toBeVisible();
});

it('keeps a row checked when only a similar name is on the list', async () => {
  const entry = createTestFoundEntry({ providerId: 'sample-3101-1276-19', name: 'Tenoch' });

  await findRestaurants('Enoch', [entry]);

  expect(getRow('Enoch')).toHaveTextContent(/Is it Tenoch\?/);
  expect(getRow('Enoch')).toBeChecked();
});

it('does not count a doubtful match as found', async () => {
  await findRestaurants('Tenoch\nTatte');

  expect(screen.getByText('Found 1 of 2 near you, and maybe 1 more')).toBeVisible();
});

it('goes from one doubtful match to the next', async () => {
  await findRestaurants('Tatte\nTenohc');

  await pressButton('Choose');
  await pressButton('Keep as typed');

  expect(screen.getByRole('heading', { name: 'Which “Tenohc”?' })).toBeVisible();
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

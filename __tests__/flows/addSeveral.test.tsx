import { screen } from '@testing-library/react-native';

import { serializeBackup } from '../../src/utils/backup/backupFile';
import { createTestCustomEntry, createTestList } from '../support/fixtures';
import {
  createNameLines,
  getCheckedNames,
  getStoredEntries,
  openAddSeveral,
  pickFile,
  reviewText,
} from '../support/listImportActions';
import { device } from '../support/testApp';
import { fillField, getButton, getEntryNames, getField, pressButton } from '../support/userActions';

beforeEach(() => openAddSeveral());

describe.each([
  { source: 'pasted text', openSource: reviewText },
  { source: 'a picked file', openSource: pickFile },
])('$source', ({ openSource }) => {
  const backupText = serializeBackup([createTestList('My list', [createTestCustomEntry('Deli')])]);

  it('adds each place with its fields', async () => {
    await openSource('Name,Address,Lat,Lng,Notes\nCafé Norte,5 Elm St,42.36,-71.06,Cash only');
    await pressButton('Add 1 place');

    expect(getStoredEntries()).toMatchObject([
      {
        name: 'Café Norte',
        address: '5 Elm St',
        latitude: 42.36,
        longitude: -71.06,
        notes: 'Cash only',
      },
    ]);
  });

  it('lets the user pick an unclear name column', async () => {
    await openSource('Vietnamese,Pho 88\nSandwiches,Deli');
    await pressButton('Column 2');

    expect(getCheckedNames()).toEqual(['Pho 88', 'Deli']);
  });

  it('refuses more than 5,000 places', async () => {
    await openSource(createNameLines(5_001));

    expect(screen.getByText(/^That's over 5,000 places/)).toBeVisible();
  });

  it('restores a backup', async () => {
    await openSource(backupText);

    expect(getEntryNames()).toEqual(['Deli']);
  });

  it('refuses a backup of a newer version', async () => {
    await openSource(backupText.replace('"version":1', '"version":99'));

    expect(screen.getByText(/from a newer Noshwheel/)).toBeVisible();
  });
});

it.each([
  { file: 'an empty file', content: '', expectedMessage: /is empty/ },
  { file: 'an unreadable file', content: null, expectedMessage: /Couldn't open that file/ },
  { file: 'a .kmz', content: 'PK\x03\x04\x14\0\0\0', expectedMessage: /as KML instead of KMZ/ },
  { file: 'a truncated KML', content: '<kml><Placemark>', expectedMessage: /is damaged/ },
  {
    file: 'a network link',
    content: '<kml><NetworkLink/></kml>',
    expectedMessage: /Export it again/,
  },
  { file: 'a file over 5 MB', content: 'a'.repeat(5_000_001), expectedMessage: /over 5 MB/ },
])('names the cause when it refuses $file', async ({ content, expectedMessage }) => {
  await pickFile(content);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

it('says that a short link holds no name', async () => {
  await reviewText('https://maps.app.goo.gl/Ab3dEf9');

  expect(screen.getByText(/^That link doesn't hold the place's name/)).toBeVisible();
});

it('counts only places on its button', async () => {
  await fillField('Places', 'Lunch ideas:\nPho 88, Deli\nlmk!');

  expect(getButton('Review 2 places')).toBeEnabled();
});

it('pastes below the typed text', async () => {
  await fillField('Places', 'Pho 88');
  device.clipboardText = 'Deli';

  await pressButton('Paste');

  expect(getField('Places')).toHaveProp('value', 'Pho 88\nDeli');
});

it('says when there is nothing to paste', async () => {
  await pressButton('Paste');

  expect(screen.getByText(/^There is nothing to paste/)).toBeVisible();
});

it('opens Review for a clipboard that is too long to edit', async () => {
  device.clipboardText = createNameLines(3_000);

  await pressButton('Paste');

  expect(getButton('Add 3,000 places')).toBeVisible();
});

it('reviews the typed places together with those of a file', async () => {
  await fillField('Places', 'Pho 88');

  await pickFile('Deli');

  expect(getCheckedNames()).toEqual(['Pho 88', 'Deli']);
});

it('opens no file over typed text that it cannot take along', async () => {
  await fillField('Places', 'Vietnamese,Pho 88\nSandwiches,Deli');

  await pickFile('Taco Norte');

  expect(screen.getByText('Review or clear this text first.')).toBeVisible();
});

it('asks before it discards text that came back from Review', async () => {
  await reviewText('Pho 88');
  await pressButton('Back');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(getField('Places')).toHaveDisplayValue('Pho 88');
});

import { screen } from '@testing-library/react-native';

import backupVersion1 from '../fixtures/backupVersion1.json';
import { createTestCustomEntries } from '../support/fixtures';
import { device, renderApp, restartApp } from '../support/testApp';
import {
  getStoredState,
  getWheelNames,
  pressButton,
  renderAppWithEntries,
} from '../support/userActions';

// A fixture is what a released version wrote. Never edit one: add a migration, and a new fixture.
const BACKUP_TEXT = JSON.stringify(backupVersion1);

async function restoreFile(content) {
  device.fileToPick = { name: 'backup.json', content };
  await pressButton('Settings');
  await pressButton('Restore');
}

beforeEach(() => device.setOffline(true));

it('moves the lists to a new installation', async () => {
  await renderAppWithEntries(createTestCustomEntries(2));
  await pressButton('Settings');
  await pressButton('Back up');
  device.storedItems.clear();
  await restartApp();

  await restoreFile(device.savedFiles[0].text);
  await restartApp();

  expect(getWheelNames()).toEqual(['Place 1', 'Place 2']);
});

it('restores every field of a version 1 backup', async () => {
  await renderApp();

  await restoreFile(BACKUP_TEXT);

  expect(getStoredState('wheel').lists).toEqual(
    backupVersion1.lists.map(list => ({ ...list, id: expect.any(String) })),
  );
});

it('reports a backup that could not be saved', async () => {
  device.saveOutcome = 'failed';
  await renderApp();
  await pressButton('Settings');

  await pressButton('Back up');

  expect(screen.getByText("Couldn't save the file")).toBeVisible();
});

describe.each([
  ['a truncated', BACKUP_TEXT.slice(0, -9), /is damaged/],
  ['an empty', '', /is empty/],
  ['a binary', Uint8Array.of(0x50, 0x4b, 3, 4, 0, 0), /isn't text/],
  ['an unreadable', null, /couldn't be read/],
  ['an oversized', ' '.repeat(5_000_001), /over 5 MB/],
  ['an unrelated', 'Name,Address', /isn't a Noshwheel backup/],
  ['a newer', JSON.stringify({ format: backupVersion1.format, version: 2 }), /newer Noshwheel/],
])('%s file', (_title, content, expectedMessage) => {
  beforeEach(() => renderAppWithEntries(createTestCustomEntries(2)));

  it('gets a message that names the cause', async () => {
    await restoreFile(content);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('changes nothing', async () => {
    const storedState = getStoredState('wheel');

    await restoreFile(content);

    expect(getStoredState('wheel')).toEqual(storedState);
  });
});

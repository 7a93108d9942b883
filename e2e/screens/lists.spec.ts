import { createTestCustomEntry, createTestFoundEntry } from '../../__tests__/support/fixtures';
import { LONG_NAME } from '../support/fixtures';
import { testScreenStates } from '../support/testScreenStates';

async function openLists(app) {
  await app.openWheelWithResults(3);
  await app.pressButton(/^My list ·/);
  await app.pressButton('New list');
  await app.fillField('List name', 'Friday lunch');
}

async function openMixedList(app) {
  const customEntries = ["Mom's kitchen", LONG_NAME].map(name => createTestCustomEntry(name));
  await app.openAppWithEntries([createTestFoundEntry(), ...customEntries]);
  await app.pressButton('My list');
  await app.pressButton('Options for Slice House');
}

testScreenStates({
  'list-name-dialog': openLists,
  async 'lists-sheet'(app) {
    await openLists(app);
    await app.pressButton('Save');
    await app.pressButton(/^Friday lunch ·/);
  },
  async 'entry-list-empty'(app) {
    await app.openApp();
    await app.pressButton('My list');
  },
  'entry-options-sheet': openMixedList,
  async 'entry-list'(app) {
    await openMixedList(app);
    await app.pressButton('Delete');
  },
  async 'clear-all-dialog'(app) {
    await openMixedList(app);
    await app.pressButton('Skip today');
    await app.pressButton('Clear all');
  },
});

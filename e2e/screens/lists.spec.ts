import { createTestMixedList } from '../../__tests__/support/listFixtures';
import { LONG_NAME } from '../support/fixtures';
import { testScreenStates } from '../support/testScreenStates';

async function openListNameDialog(app) {
  await app.openAppWithLists([createTestMixedList()]);
  await app.pressButton(/^Work lunch ·/);
  await app.pressButton('New list');
  await app.fillField('List name', 'Date night');
}

async function openListsSheet(app) {
  await openListNameDialog(app);
  await app.pressButton('Save');
  await app.pressButton(/^Date night ·/);
}

async function openMixedList(app) {
  await app.openAppWithLists([createTestMixedList()]);
  await app.pressButton('My list');
}

async function openClearDialog(app) {
  await openMixedList(app);
  await app.pressButton('Clear all');
}

testScreenStates({
  'list-name-dialog': openListNameDialog,
  'lists-sheet': openListsSheet,
  async 'lists-sheet-after-deletion'(app) {
    await openListsSheet(app);
    await app.pressButton('Delete Work lunch');
    await app.pressButton('Delete');
  },
  async 'entry-list-empty'(app) {
    await app.openApp();
    await app.pressButton('My list');
  },
  'entry-list': openMixedList,
  async 'entry-list-new-entry'(app) {
    await openMixedList(app);
    await app.pressButton('Add my own');
    await app.fillField('Name', LONG_NAME);
    await app.pressButton('Save');
  },
  'clear-all-dialog': openClearDialog,
  async 'entry-list-cleared'(app) {
    await openClearDialog(app);
    await app.pressButton('Clear all');
  },
});

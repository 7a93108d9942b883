import { createTestCustomEntry } from '../../__tests__/support/fixtures';
import { testScreenStates } from '../support/testScreenStates';

const PARTLY_CORRUPT_TEXT = JSON.stringify({
  lists: [
    { name: 'Work lunch', entries: [null, { ...createTestCustomEntry('Pho 88'), notes: 5 }] },
  ],
  _persist: { version: 2 },
});

async function openWithStoredText(app, text) {
  await app.page.addInitScript(value => localStorage.setItem('persist:wheel', value), text);
  await app.openApp();
  await app.waitForText("couldn't be opened");
}

testScreenStates({
  async settings(app) {
    await app.openApp();
    await app.pressButton('Settings');
  },
  async about(app) {
    await app.openApp();
    await app.pressButton('Settings');
    await app.pressButton(/^About/);
    await app.waitForText('Sample data');
  },
  'storage-partly-corrupt': app => openWithStoredText(app, PARTLY_CORRUPT_TEXT),
  async 'settings-kept-copy'(app) {
    await openWithStoredText(app, PARTLY_CORRUPT_TEXT);
    await app.pressButton('Continue with the rest');
    await app.pressButton('Settings');
    await app.pressButton('Try again');
    await app.waitForText('still damaged');
  },
  'storage-corrupt': app => openWithStoredText(app, '{"lists":['),
  async 'storage-write-failed'(app) {
    await app.page.addInitScript(() => {
      Storage.prototype.setItem = () => {
        throw new Error('quota exceeded');
      };
    });
    await app.openWheelWithResults(2);
    await app.waitForText("aren't saved");
  },
});

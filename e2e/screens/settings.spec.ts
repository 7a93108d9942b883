import { testScreenStates } from '../support/testScreenStates';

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

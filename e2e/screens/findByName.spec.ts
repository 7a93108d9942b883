import { expect, LONG_NAME } from '../support/fixtures';
import { testScreenStates } from '../support/testScreenStates';

async function typeName(app, text, options = {}) {
  await app.openSearch(options);
  await app.pressButton('By name');
  await app.fillField('Restaurant name', text);
}

testScreenStates({
  'by-name-initial': app => typeName(app, ''),
  async 'by-name-suggestions'(app) {
    await typeName(app, 'golden');
    await app.checkSearchResults(1);
  },
  async 'by-name-no-match'(app) {
    await typeName(app, LONG_NAME);
    await app.waitForText('No place by that name');
  },
  async 'by-name-offline'(app) {
    await typeName(app, '');
    await app.setOffline();
    await app.fillField('Restaurant name', 'golden');
    await app.waitForText("You're offline");
  },
  'by-name-no-location': app => typeName(app, 'golden', { permission: 'blocked' }),
  async 'by-name-cities'(app) {
    await typeName(app, '');
    await app.pressButton('Where to look: Near me');
    await expect(app.page.getByRole('textbox', { name: 'City' })).toBeFocused();
    await app.fillField('City', 'springfield');
    await app.waitForText('Springfield, MA');
  },
});

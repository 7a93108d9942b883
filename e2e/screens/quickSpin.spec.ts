import { testScreenStates } from '../support/testScreenStates';

testScreenStates({
  async 'quick-spin-result'(app) {
    await app.openApp();
    await app.pressButton('Pick something open near me');
    await app.waitForText('The wheel says');
  },
  async 'quick-spin-denied'(app) {
    await app.openApp({ permission: 'denied' });
    await app.pressButton('Pick something open near me');
  },
  async 'quick-spin-empty'(app) {
    app.backend.setScenario('empty');
    await app.openApp();
    await app.pressButton('Pick something open near me');
    await app.waitForText('No open places');
  },
});

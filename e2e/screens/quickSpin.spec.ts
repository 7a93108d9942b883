import type { AppDriver } from '../support/AppDriver';
import { testScreenStates } from '../support/testScreenStates';

const QUICK_SPIN_BUTTON = /^Pick something/;
const OPTIONS_BUTTON = 'Choose what, where and when';

async function openQuickSpinResult(app: AppDriver, previewOptions = {}) {
  await app.openApp(previewOptions);
  await app.pressButton(QUICK_SPIN_BUTTON);
  await app.waitForText('The wheel says');
}

testScreenStates({
  async 'quick-spin-options'(app) {
    await app.openApp();
    await app.pressButton(OPTIONS_BUTTON);
    await app.waitForText('No chains');
  },
  async 'quick-spin-food'(app) {
    await app.openApp();
    await app.pressButton(OPTIONS_BUTTON);
    await app.pressButton('Food: Anything');
  },
  async 'planned-time-sheet'(app) {
    await app.openAppWithNames(['Slice House', 'Taco Town']);
    await app.pressButton('Now');
    await app.selectOption('Saturday, January 9');
  },
  async 'planned-time-set'(app) {
    await app.openAppWithNames(['Slice House', 'Taco Town']);
    await app.pressButton('Now');
    await app.selectOption('Lunch tomorrow');
    await app.waitForText('Pick something for Sat 12:30 PM');
  },
  'quick-spin-result': openQuickSpinResult,
  async 'quick-spin-last-position'(app) {
    await openQuickSpinResult(app);
    await openQuickSpinResult(app, { permission: 'denied' });
    await app.waitForText('using your last known location');
  },
  async 'quick-spin-denied'(app) {
    await app.openApp({ permission: 'denied' });
    await app.pressButton(QUICK_SPIN_BUTTON);
    await app.waitForText('Location access is off');
  },
  async 'quick-spin-few'(app) {
    await app.page.route(/\/candidates\?/, async route => {
      const response = await route.fetch();
      const body = await response.json();
      await route.fulfill({ response, json: { ...body, results: body.results.slice(0, 3) } });
    });
    await app.openApp();
    await app.pressButton(QUICK_SPIN_BUTTON);
    await app.waitForText('Only 3 places match');
  },
  async 'quick-spin-empty'(app) {
    app.backend.setScenario('empty');
    await app.openApp();
    await app.pressButton(QUICK_SPIN_BUTTON);
    await app.waitForText('No open places');
  },
});

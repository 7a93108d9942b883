import { DAY_MS } from '../../src/utils/hours/duration';

const LONG_NAME = 'The Original Pancake and Waffle House of Westwood Village';

async function openCustomResult(app) {
  await app.openApp();
  await app.addCustomEntries([LONG_NAME, `${LONG_NAME} II`]);
  await app.pressButton('Back');
  await app.spinWheel();
}

async function openLists(app) {
  await app.openWheelWithResults(3);
  await app.pressButton(/^My list ·/);
  await app.pressButton('New list');
  await app.fillField('List name', 'Friday lunch');
}

async function openMixedList(app) {
  const [firstName] = await app.openWheelWithResults(3);
  await app.addCustomEntries(["Mom's kitchen", LONG_NAME]);
  await app.pressButton(`Options for ${firstName}`);
}

async function openForm(app) {
  await app.openApp();
  await app.pressButton('Add my own');
}

async function openWithStoredText(app, text) {
  await app.page.addInitScript(value => localStorage.setItem('persist:wheel', value), text);
  await app.openApp();
  await app.waitForText("couldn't be opened");
}

/** Each function drives a fresh install to one state of the wheel, the lists or their screens. */
export const WHEEL_STATES = {
  'wheel-empty': app => app.openApp(),
  'wheel-one-entry': app => app.openWheelWithResults(1),
  wheel: app => app.openWheelWithResults(8),
  async 'wheel-closed-entries'(app) {
    await app.openWheelWithResults(8);
    await app.page.clock.fastForward('02:00:00');
    await app.waitForText('closed now');
  },
  async 'wheel-expired-hours'(app) {
    await app.openWheelWithResults(3);
    await app.page.clock.fastForward(9 * DAY_MS);
    await app.waitForText('out of date');
  },
  async 'wheel-full'(app) {
    const names = Array.from({ length: 27 }, (_, index) => `${LONG_NAME.slice(index)}`);
    await app.openApp();
    await app.addCustomEntries(['مطعم الشام', '🌮 Tacos', '全聚德烤鸭店', ...names]);
    await app.pressButton('Back');
    await app.page.clock.fastForward('00:10');
  },
  async result(app) {
    await app.openWheelWithResults(3);
    await app.spinWheel();
  },
  'result-custom': openCustomResult,
  async 'result-last-entry'(app) {
    await openCustomResult(app);
    await app.pressButton('Remove from wheel and spin again');
  },
  async 'wheel-skipped-entries'(app) {
    await openCustomResult(app);
    await app.pressButton('Skip today and spin again');
    await app.pressButton('Close');
  },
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
  async 'details-custom'(app) {
    await app.openApp();
    await app.addCustomEntries([LONG_NAME]);
    await app.page.getByTestId('entry-row').click();
  },
  async 'entry-form-invalid'(app) {
    await openForm(app);
    await app.pressButton('Save');
  },
  async 'entry-form-duplicate'(app) {
    await openForm(app);
    await app.fillField('Name', 'Taco Norte');
    await app.pressButton('Save');
    await app.pressButton('Add my own');
    await app.fillField('Notes', 'Cash only');
    await app.fillField('Name', 'taco norte');
  },
  async 'category-sheet'(app) {
    await openForm(app);
    await app.pressButton('Pick a category');
  },
  async 'paste-entries'(app) {
    await app.openApp();
    await app.pasteNames(['1. 7-Eleven', '2. 5 Guys', '3. 5 guys', `4. ${LONG_NAME.repeat(2)}`]);
  },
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
};

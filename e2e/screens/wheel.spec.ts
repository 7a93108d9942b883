import { DAY_MS } from '../../src/utils/hours/duration';
import { LONG_NAME } from '../support/fixtures';
import { testScreenStates } from '../support/testScreenStates';

async function openCustomResult(app) {
  await app.openAppWithNames([LONG_NAME, `${LONG_NAME} II`]);
  await app.spinWheel();
}

testScreenStates({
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
    await app.openAppWithNames(['مطعم الشام', '🌮 Tacos', '全聚德烤鸭店', ...names]);
  },
  async 'wheel-skipped-entries'(app) {
    await openCustomResult(app);
    await app.pressButton('Skip today and spin again');
    await app.pressButton('Close');
  },
});

import { LONG_NAME } from '../support/fixtures';
import { testScreenStates } from '../support/testScreenStates';

async function openCustomResult(app) {
  await app.openAppWithNames([LONG_NAME, `${LONG_NAME} II`]);
  await app.spinWheel();
}

testScreenStates({
  async result(app) {
    await app.openWheelWithResults(3);
    await app.spinWheel();
  },
  'result-custom': openCustomResult,
  async 'result-last-entry'(app) {
    await openCustomResult(app);
    await app.pressButton('Remove from wheel and spin again');
  },
});

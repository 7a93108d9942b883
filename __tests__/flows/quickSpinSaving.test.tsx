import {
  chooseZipCode,
  openQuickSpinOptions,
  openQuickSpinResult,
  QUICK_SPIN_BUTTON,
} from '../support/quickSpinActions';
import { renderApp } from '../support/testApp';
import {
  finishSpin,
  getButton,
  getHeadingText,
  getStoredState,
  getWheelNames,
  pressButton,
  spinWheel,
} from '../support/userActions';

it('keeps a saved pick on the list when the temporary wheel loses it', async () => {
  await openQuickSpinResult();
  const pickedName = getHeadingText();
  await pressButton('Save to My list');

  await spinWheel('Remove from wheel and spin again');
  await pressButton('Close');

  expect(getWheelNames()).toEqual([pickedName]);
});

it('stores the origin of the distance', async () => {
  await openQuickSpinOptions();
  await chooseZipCode('94110');
  await spinWheel();

  await pressButton('Save to My list');

  const [entry] = getStoredState('wheel').lists[0].entries;
  expect(entry.searchDistance.originName).toBe('94110');
});

it('turns the wheel into a list that one more tap opens', async () => {
  await renderApp();
  await pressButton(QUICK_SPIN_BUTTON);
  const segmentNames = getWheelNames();
  await finishSpin();

  await pressButton('Save wheel as a list');
  await pressButton('Saved · Open Nearby picks');

  expect(getButton('Nearby picks · 8 places')).toBeVisible();
  expect(getWheelNames()).toEqual(segmentNames);
});

it('treats a pick from that list as a saved one', async () => {
  await openQuickSpinResult();
  await pressButton('Save wheel as a list');
  await pressButton('Saved · Open Nearby picks');

  await spinWheel();

  expect(getButton('Skip today and spin again')).toBeVisible();
});

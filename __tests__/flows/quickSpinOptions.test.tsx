import { screen } from '@testing-library/react-native';

import {
  getLastCandidatesParameters,
  openQuickSpinOptions,
  openQuickSpinResult,
  QUICK_SPIN_BUTTON,
} from '../support/quickSpinActions';
import { chooseCity } from '../support/searchActions';
import { backend, device, restartApp, setScenario } from '../support/testApp';
import {
  applyFilters,
  getButton,
  getWheelNames,
  openSearch,
  pressButton,
  selectOption,
  spinWheel,
  toggleCheckbox,
  toggleSwitch,
} from '../support/userActions';

it('asks for a meal that is open now within 5 miles by default', async () => {
  await openQuickSpinResult();

  expect(getLastCandidatesParameters()).toEqual({
    mode: 'near',
    latitude: '34.074',
    longitude: '-118.4',
    kinds: 'meal',
    radiusMeters: '8045',
  });
});

it("ignores Search's filters", async () => {
  await openSearch();
  await applyFilters('Pizza');
  await pressButton('Back');

  await pressButton(QUICK_SPIN_BUTTON);

  expect(getLastCandidatesParameters()).not.toHaveProperty('categories');
});

it('sends every chosen option', async () => {
  await openQuickSpinOptions();
  await selectOption('Dessert');
  await selectOption('10 mi');
  await pressButton('Food: Anything');
  await toggleCheckbox('Crepes');
  await pressButton('Done');
  await toggleCheckbox('Inexpensive');
  await selectOption('4+ stars');
  await toggleSwitch('No chains');

  await pressButton('Spin');

  expect(getLastCandidatesParameters()).toMatchObject({
    kinds: 'dessert',
    radiusMeters: '16090',
    categories: 'crepes',
    priceLevels: '1',
    minRating: '4',
    excludeChains: 'true',
  });
});

it('offers only the options that the source supports', async () => {
  setScenario('thinData');

  await openQuickSpinOptions();

  expect(screen.getByRole('switch')).toHaveAccessibleName('No chains');
  expect(screen.queryByText('Price')).toBeNull();
});

describe('with changed options', () => {
  beforeEach(async () => {
    await openQuickSpinOptions();
    await selectOption('2 mi');
    await toggleSwitch('No chains');
  });

  it('names them on the button after a restart', async () => {
    await restartApp();

    expect(getButton(QUICK_SPIN_BUTTON)).toHaveTextContent(/A meal · No chains · within 2 mi$/);
  });

  it('names them on the result', async () => {
    await spinWheel();

    expect(screen.getByText('The wheel says')).toBeVisible();
    expect(screen.getByText('A meal · No chains · within 2 mi')).toBeVisible();
  });

  it('drops one that the source no longer supports', async () => {
    backend.setSupportedFilters([]);
    await restartApp();

    await spinWheel(QUICK_SPIN_BUTTON);

    expect(screen.getByText('The wheel says')).toBeVisible();
    expect(screen.getByText('A meal · within 2 mi')).toBeVisible();
  });

  it('restores the defaults on Reset', async () => {
    await selectOption(/^Lunch/);

    await pressButton('Reset');
    await pressButton('Close');

    expect(getButton('Pick something open near me')).toHaveTextContent(/A meal · within 5 mi$/);
  });
});

describe('with a city', () => {
  beforeEach(async () => {
    device.permission = 'denied';
    await openQuickSpinOptions();
    await selectOption('City or zip');
    await chooseCity('San Diego, CA');
  });

  it('names it on the button in place of "near me"', async () => {
    await pressButton('Close');

    expect(getButton('Pick something open now')).toHaveTextContent(/within 5 mi of San Diego, CA$/);
  });

  it('does not ask for the location permission', async () => {
    await pressButton('Spin');

    expect(getWheelNames()).toHaveLength(8);
    expect(device.promptCount).toBe(0);
  });

  it('measures the distance from it', async () => {
    await spinWheel();

    expect(screen.getByText(/ from San Diego/)).toBeVisible();
  });
});

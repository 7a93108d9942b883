import { screen } from '@testing-library/react-native';

import { PALETTES } from '../../src/theme';
import { device, restartApp, services } from '../support/testApp';
import {
  fillField,
  getLastSearchParameters,
  getRequestUrls,
  openSearch,
  pressButton,
  selectOption,
  checkSearchResults,
} from '../support/userActions';

async function openSearchMode(label) {
  await openSearch();
  await selectOption(label);
}

describe('Zip code', () => {
  it.each([
    [' 90210 ', '90210'],
    ['90210-1234', '90210'],
    ['９０２１０', '90210'],
    ['02210', '02210'],
  ])('searches "%s" as %s', async (text, expectedZip) => {
    await openSearchMode('Zip code');

    await fillField('Zip code', text);

    expect(getLastSearchParameters()).toMatchObject({ mode: 'zip', zip: expectedZip });
  });

  it('reports an unknown zip code', async () => {
    await openSearchMode('Zip code');

    await fillField('Zip code', '00000');

    expect(screen.getByText("We couldn't find that zip code")).toBeVisible();
  });

  it('remembers the mode and the zip code across a restart', async () => {
    await openSearchMode('Zip code');
    await fillField('Zip code', '02108');

    await restartApp();
    await pressButton('Find restaurants');

    expect(screen.getByText('Nearest to 02108')).toBeVisible();
  });
});

describe('Map', () => {
  function getMapProps() {
    return screen.UNSAFE_getByType(services.components.PinMap).props;
  }

  it('shows the whole US until a position is known', async () => {
    device.permission = 'denied';

    await openSearchMode('Map');

    expect(getMapProps().initialRegion).toMatchObject({ latitude: 39.5, longitudeDelta: 60 });
    expect(getRequestUrls('/search')).toEqual([]);
  });

  it('opens at the center of the last search', async () => {
    await openSearchMode('Zip code');
    await fillField('Zip code', '02108');

    await selectOption('Map');

    expect(getMapProps().initialRegion.latitude).toBeCloseTo(42.36, 1);
  });

  it('colors only the pins of restaurants on the wheel red', async () => {
    await openSearchMode('Map');

    const [result] = await checkSearchResults(1);

    const redPins = getMapProps().pins.filter(pin => pin.color === PALETTES.light.primary);
    expect(redPins.map(pin => pin.id)).toEqual([result.providerId]);
  });

  it('offers the other modes in a build with no map', async () => {
    services.components.PinMap = null;
    await openSearchMode('Map');

    await pressButton('Use a zip code');

    expect(screen.getByRole('radio', { name: 'Zip code' })).toBeChecked();
  });
});

import { screen } from '@testing-library/react-native';

import { createTestCustomEntries } from '../support/fixtures';
import { device, services } from '../support/testApp';
import {
  getWheelNames,
  pressButton,
  renderAppWithEntries,
  selectOption,
} from '../support/userActions';

const renderError = new Error('render failed');

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  services.components.PinMap = () => {
    throw renderError;
  };
  await renderAppWithEntries(createTestCustomEntries(2));
  await pressButton('Find restaurants');
  await selectOption('Map');
});

it('reports a render error', () => {
  expect(device.capturedErrors).toEqual([renderError]);
});

it('leads back to the wheel with its entries', async () => {
  await pressButton('Back to the wheel');

  expect(getWheelNames()).toEqual(['Place 1', 'Place 2']);
});

it('reopens Search in a mode that works', async () => {
  await pressButton('Back to the wheel');

  await pressButton('Find restaurants');

  expect(screen.getByRole('radio', { name: 'Near me' })).toBeChecked();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/utils/hours/duration';
import { createTestCustomEntries, createTestFoundEntry } from '../support/fixtures';
import { storePlannedTime } from '../support/listActions';
import { openLastPick, queryHiddenElement } from '../support/restaurantActions';
import { advanceTime, device, renderApp, services, setScenario } from '../support/testApp';
import {
  fillField,
  getButton,
  getHeadingText,
  getRequestUrls,
  pressButton,
  queryButton,
  renderAppWithEntries,
  renderAppWithResults,
  spinWheel,
} from '../support/userActions';

const IMAGE_URL = 'https://example.com/photo.jpg';

async function openResult(fields) {
  await openLastPick([createTestFoundEntry(fields), ...createTestCustomEntries(1)]);
}

it.each([
  '4.5 (210 reviews) · $ · Pizza · 0.3 mi from you · about 8 min walk',
  'Open until 11 PM',
  '1 Main St',
  'Vegetarian options',
  'An old listing — check before you go',
])('shows "%s" from the saved entry', async expectedText => {
  await openResult({ features: ['vegetarianOptions'], isUnconfirmed: true });

  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('the distance', () => {
  it("is the search's without the location permission, which is not requested", async () => {
    device.permission = 'denied';

    await openResult();

    expect(screen.getByText(/ 0\.5 mi from where you searched$/)).toBeVisible();
    expect(device.promptCount).toBe(0);
  });

  it('does not wait for a position', async () => {
    services.location.getCurrentPosition = () => new Promise(() => {});

    await openResult();

    expect(screen.getByText(/ from where you searched$/)).toBeVisible();
  });

  it('is no longer from the user when the fix is over 10 minutes old', async () => {
    await openResult();

    await advanceTime(11 * MINUTE_MS);

    expect(screen.getByText(/ from where you searched$/)).toBeVisible();
  });
});

describe('the picture', () => {
  it('is the photo when there is one', async () => {
    await openResult({ imageUrl: IMAGE_URL });

    expect(queryHiddenElement('photo')).not.toBeNull();
    expect(queryHiddenElement('map')).toBeNull();
  });

  it('is a map when the photo fails to load', async () => {
    await openResult({ imageUrl: IMAGE_URL });

    fireEvent(queryHiddenElement('photo'), 'error');

    expect(queryHiddenElement('map')).not.toBeNull();
  });

  it('is omitted in a build without a map', async () => {
    services.components.PinMap = null;

    await openResult();

    expect(screen.getByText('1 Main St')).toBeVisible();
    expect(queryHiddenElement('map')).toBeNull();
  });
});

it.each(['For Sat 9 AM', 'Closed then · opens 11 AM'])(
  'shows "%s" with a planned time',
  async expectedText => {
    storePlannedTime('2027-01-09T09:00:00-08:00');

    await openResult();

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

describe('without listed hours', () => {
  it('says so', async () => {
    await openResult({ openIntervals: null });

    expect(screen.getByText('Hours not listed')).toBeVisible();
  });

  it('leads with a call', async () => {
    await openResult({ openIntervals: null });

    await pressButton('Call to check hours');

    expect(device.openedUrls).toEqual(['tel:+13105550100']);
  });

  it.each(['Directions', 'View details', 'Spin again', 'Remove from wheel and spin again'])(
    'keeps "%s"',
    async buttonName => {
      await openResult({ openIntervals: null });

      expect(getButton(buttonName)).toBeEnabled();
    },
  );

  it('offers no call without a phone number', async () => {
    await openResult({ openIntervals: null, phone: null });

    expect(getButton('Directions')).toBeEnabled();
    expect(queryButton(/^Call/)).toBeNull();
  });
});

it('returns with working Directions after "Add an address to get directions"', async () => {
  await renderAppWithEntries(createTestCustomEntries(2));
  await spinWheel();

  await pressButton('Add an address to get directions');
  await fillField(/^Address/, '5 Elm St');
  await pressButton('Save');

  expect(screen.getByText('The wheel says')).toBeVisible();
  expect(getButton('Directions')).toBeEnabled();
});

it('refreshes only the selected restaurant', async () => {
  const results = await renderAppWithResults(3);

  await spinWheel();

  const { providerId } = results.find(result => result.name === getHeadingText());
  expect(getRequestUrls('/place')).toEqual([`/place/${providerId}`]);
});

it("does not refresh a quick spin's pick, which has just been fetched", async () => {
  await renderApp();

  await spinWheel(/^Pick something/);

  expect(screen.getByText('The wheel says')).toBeVisible();
  expect(getRequestUrls('/place')).toEqual([]);
});

it('does not wait for the refresh', async () => {
  await renderAppWithResults(2);
  setScenario('timeout');

  await spinWheel();

  expect(getButton('Directions')).toBeEnabled();
});

it("shows the source's attribution", async () => {
  await renderAppWithResults(2);

  await spinWheel();

  expect(screen.getByText('Sample data')).toBeVisible();
});

it('shares the pick', async () => {
  await openResult();

  await pressButton('Share');

  expect(device.sharedTexts).toEqual([expect.stringContaining('The wheel says: Slice House\n')]);
});

it('reports a missing maps app', async () => {
  device.canOpenUrls = false;
  await openResult();

  await pressButton('Directions');

  expect(screen.getByText("Couldn't open a maps app")).toBeOnTheScreen();
});

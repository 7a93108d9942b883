import { fireEvent, screen } from '@testing-library/react-native';

import {
  createTestCustomEntry,
  createTestFoundEntry,
  createTestList,
  serializeLists,
} from '../support/fixtures';
import { openEntryDetails } from '../support/restaurantActions';
import { device, renderApp, services } from '../support/testApp';
import { getButton, pressButton, pressElement, queryButton } from '../support/userActions';

const WEBSITE_URL = 'https://www.slice.example/';
const CATALOG_FIELDS = {
  rating: null,
  reviewCount: null,
  providerUrl: 'https://www.openstreetmap.org/node/1',
};

async function openCatalogDetails(fields = {}) {
  await openEntryDetails(createTestFoundEntry({ ...CATALOG_FIELDS, ...fields }));
}

it.each([
  ['Website: slice.example', 'websiteUrl', WEBSITE_URL],
  ['Menu: menus.example', 'menuUrl', 'https://menus.example/slice'],
])('opens "%s" inside the app', async (buttonName, fieldName, url) => {
  await openCatalogDetails({ [fieldName]: url });

  await pressButton(buttonName);

  expect(screen.getByTestId('web-page')).toHaveTextContent(url, { exact: false });
});

it.each([
  ['Website: slice.example', 'websiteUrl', 'http://slice.example/'],
  ['Menu: slice.example', 'menuUrl', 'https://slice.example/menu.pdf'],
])('opens "%s" with the %s %s in the system browser', async (buttonName, fieldName, url) => {
  await openCatalogDetails({ [fieldName]: url });

  await pressButton(buttonName);

  expect(device.openedUrls).toEqual([url]);
});

it('offers only Reviews for a restaurant with no phone number or website', async () => {
  await openCatalogDetails({ phone: null });

  expect(getButton('Reviews in Maps')).toBeVisible();
  expect(queryButton(/^(Call|Menu|Website|Open review page)/)).toBeNull();
});

it('opens Reviews by name in the maps app without a review page', async () => {
  await openCatalogDetails();

  await pressButton('Reviews in Maps');

  expect(device.openedUrls).toEqual([
    'https://maps.apple.com/search?query=Slice%20House%2C%201%20Main%20St&center=34.0712345,-118.4054321',
  ]);
});

it('opens Reviews inside the app with a review page', async () => {
  await openEntryDetails(createTestFoundEntry());

  await pressButton('Reviews: example.com');

  expect(screen.getByTestId('web-page')).toHaveTextContent(/example\.com\/r1/);
});

it('keeps the website of an entry from storage format 1 while offline', async () => {
  const fields = { ...CATALOG_FIELDS, providerUrl: WEBSITE_URL };
  const entry = { ...createTestFoundEntry(fields), distanceMeters: 820, excludedUntil: null };
  const wheel = JSON.parse(serializeLists([createTestList('My list', [entry])], 1));
  device.storedItems.set('persist:wheel', JSON.stringify({ ...wheel, spinRecords: [] }));
  device.setOffline(true);
  await renderApp();
  await pressButton('My list');

  await pressElement(screen.getByTestId('entry-row'));

  expect(getButton('Website: slice.example')).toBeVisible();
});

it('labels the spinner of a loading page for screen readers', async () => {
  services.components.WebPage = () => null;
  await openCatalogDetails({ websiteUrl: WEBSITE_URL });

  await pressButton('Website: slice.example');

  expect(screen.getByRole('progressbar', { name: 'Loading page' })).toBeVisible();
});

it('loads the review page again after an error', async () => {
  await openEntryDetails(createTestFoundEntry());
  await pressButton('Open review page');
  fireEvent(screen.getByTestId('web-page'), 'error');

  await pressButton('Retry');

  expect(screen.getByTestId('web-page')).toBeVisible();
});

it.each(['Call: (310) 555-0100', 'Call (310) 555-0100'])('calls from "%s"', async buttonName => {
  await openCatalogDetails();

  await pressButton(buttonName);

  expect(device.openedUrls).toEqual(['tel:+13105550100']);
});

it('makes the phone number selectable on a device that cannot call', async () => {
  device.canOpenUrls = false;
  await openCatalogDetails();

  await pressButton('Call (310) 555-0100');

  expect(screen.getByText('(310) 555-0100')).toHaveProp('selectable', true);
});

it("sends a custom entry's name and address to the maps app, but not its notes", async () => {
  const fields = { address: '5 Elm St #2', notes: 'Door code 1234' };
  await openEntryDetails(createTestCustomEntry('Mac & Co', fields));

  await pressButton('Directions');

  expect(device.openedUrls).toEqual([
    'https://maps.apple.com/search?query=Mac%20%26%20Co%2C%205%20Elm%20St%20%232',
  ]);
});

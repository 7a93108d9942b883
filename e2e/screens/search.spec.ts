import { testScreenStates } from '../support/testScreenStates';

async function openFailedSearch(app, scenario, expectedText) {
  app.backend.setScenario(scenario);
  await app.openSearch();
  await app.waitForText(expectedText);
}

async function openZipCodeSearch(app, text) {
  await app.openSearch({ permission: 'denied' });
  await app.selectOption('Zip code');
  await app.fillField('Zip code', text);
}

async function openFilters(app) {
  await app.openSearch();
  await app.pressButton(/^(Food: any|Filters)$/);
}

testScreenStates({
  async 'search-results'(app) {
    await app.openSearch();
    await app.checkSearchResults(3);
  },
  async 'search-filters'(app) {
    await openFilters(app);
    await app.tapElement(app.page.getByRole('checkbox', { name: 'Pizza' }));
    await app.tapElement(app.page.getByRole('checkbox', { name: 'Thai' }));
  },
  async 'search-many-filters'(app) {
    await openFilters(app);
    await app.tapElement(app.page.getByRole('checkbox', { name: 'Vegetarian' }));
    await app.tapElement(app.page.getByRole('checkbox', { name: 'A meal' }));
    await app.tapElement(app.page.getByRole('switch', { name: 'No chains' }));
    await app.tapElement(app.page.getByRole('switch', { name: 'no listed hours' }));
    await app.pressButton('Show places');
    await app.waitForText('Nearest to');
  },
  async 'search-loading'(app) {
    app.backend.setScenario('timeout');
    await app.openSearch();
    await app.page.getByRole('progressbar', { name: 'Searching' }).waitFor();
  },
  'search-timeout': app => openFailedSearch(app, 'timeout', 'took too long'),
  'search-rate-limited': app => openFailedSearch(app, 'rateLimited', 'Too many searches'),
  'search-unavailable': app => openFailedSearch(app, 'unavailable', "isn't available"),
  'search-malformed': app => openFailedSearch(app, 'malformed', "couldn't read"),
  'search-empty': app => openFailedSearch(app, 'empty', 'No open places'),
  'search-uncovered': app => openFailedSearch(app, 'uncovered', "don't cover"),
  async 'search-offline'(app) {
    await app.openApp();
    await app.setOffline();
    await app.pressButton('Find restaurants');
    await app.waitForText("You're offline");
  },
  async 'search-offline-stale'(app) {
    await app.openSearch();
    await app.checkSearchResults(1);
    await app.setOffline();
    await app.page.clock.fastForward('45:00');
    await app.waitForText('out of date');
  },
  async 'search-load-more-failed'(app) {
    await app.openSearch();
    // The list renders its rows in batches, and each batch moves the button, even during a click.
    await app.getButton('Load more').scrollIntoViewIfNeeded();
    await app.page.getByTestId('restaurant-row').nth(19).waitFor();
    app.backend.setScenario('rateLimited');
    await app.pressButton('Load more');
    await app.waitForText('Too many searches');
    await app.getButton('Load more').scrollIntoViewIfNeeded();
  },
  'location-denied': app => app.openSearch({ permission: 'denied' }),
  'location-blocked': app => app.openSearch({ permission: 'blocked' }),
  'location-services-off': app => app.openSearch({ permission: 'servicesOff' }),
  'location-timeout': app => app.openSearch({ position: 'timeout' }),
  async 'location-revoked'(app) {
    await app.openSearch();
    await app.waitForText('Nearest to');
    await app.openSearch({ permission: 'blocked' });
    await app.waitForText('Nearest to');
  },
  async 'map-initial'(app) {
    await app.openSearch({ permission: 'denied' });
    await app.selectOption('Map');
  },
  async 'map-results'(app) {
    await app.openSearch();
    await app.checkSearchResults(1);
    await app.selectOption('Map');
    await app.waitForText('Nearest to this area');
  },
  async 'map-expanded'(app) {
    await app.openMap();
    await app.pressButton('Show list');
  },
  async 'map-empty'(app) {
    await openFailedSearch(app, 'empty', 'No open places');
    await app.selectOption('Map');
    await app.waitForText('No open places');
  },
  async 'map-unavailable'(app) {
    await app.openSearch({ map: 'none' });
    await app.selectOption('Map');
  },
  'zip-initial': app => openZipCodeSearch(app, ''),
  async 'zip-invalid'(app) {
    await openZipCodeSearch(app, '9021');
    await app.pressButton('Search');
  },
  async 'zip-unknown'(app) {
    await openZipCodeSearch(app, '00000');
    await app.waitForText("couldn't find that zip code");
  },
  async 'zip-results'(app) {
    await openZipCodeSearch(app, '90210');
    await app.waitForText('Nearest to 90210');
  },
});

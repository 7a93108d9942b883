import { createTestCustomEntry } from '../../__tests__/support/fixtures';
import { createCatalogEntry, FULL_FIELDS } from '../support/catalogEntries';
import { LONG_NAME } from '../support/fixtures';
import { testScreenStates } from '../support/testScreenStates';

async function openDetails(app) {
  await app.openSearch();
  await app.tapElement(app.page.getByTestId('restaurant-row').first());
  await app.waitForText('Details');
}

async function openEntryDetails(app, entry) {
  // The fake backend would report the entry as no longer listed.
  app.backend.setScenario('timeout');
  await app.openAppWithEntries([entry]);
  await app.pressButton('My list');
  await app.tapElement(app.page.getByTestId('entry-row'));
}

testScreenStates({
  details: openDetails,
  async 'details-offline'(app) {
    await openDetails(app);
    await app.pressButton('Add to wheel');
    await app.setOffline();
  },
  async 'review-page'(app) {
    await openDetails(app);
    await app.pressButton('Open review page');
  },
  async 'review-page-failed'(app) {
    await openDetails(app);
    await app.setOffline();
    await app.pressButton('Open review page');
    await app.waitForText("couldn't be loaded");
  },
  'details-full': app => openEntryDetails(app, createCatalogEntry(FULL_FIELDS)),
  async 'details-hours'(app) {
    await openEntryDetails(app, createCatalogEntry(FULL_FIELDS));
    await app.page
      .getByText('Open until at least')
      .last()
      .evaluate(row => row.scrollIntoView());
  },
  'details-name-only': app => openEntryDetails(app, createCatalogEntry({ isUnconfirmed: true })),
  'details-custom': app =>
    openEntryDetails(app, createTestCustomEntry(LONG_NAME, { notes: 'Cash only' })),
});

import { LONG_NAME } from '../support/fixtures';
import { testScreenStates } from '../support/testScreenStates';

async function openDetails(app) {
  await app.openSearch();
  await app.tapElement(app.page.getByTestId('restaurant-row').first());
  await app.waitForText('Details');
}

testScreenStates({
  details: openDetails,
  async 'details-hours-offline'(app) {
    await openDetails(app);
    await app.pressButton('Add to wheel');
    await app.setOffline();
    await app.tapElement(
      app.page.getByRole('button', { expanded: false, name: /^(Open|Closes)/ }).first(),
    );
  },
  async 'review-page'(app) {
    await openDetails(app);
    await app.pressButton(/^Open (review page|website)/);
  },
  async 'review-page-failed'(app) {
    await openDetails(app);
    await app.setOffline();
    await app.pressButton(/^Open (review page|website)/);
    await app.waitForText("couldn't be loaded");
  },
  async 'details-custom'(app) {
    await app.openAppWithNames([LONG_NAME]);
    await app.pressButton('My list');
    await app.tapElement(app.page.getByTestId('entry-row'));
  },
});

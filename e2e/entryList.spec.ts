import { expect, test } from './support/fixtures';
import { createTestCustomEntries } from '../__tests__/support/fixtures';

test('an entry saved in the form is in view on a long list', async ({ app }) => {
  await app.openAppWithEntries(createTestCustomEntries(20));
  await app.pressButton('Add my own');
  await app.fillField('Name', 'Taco Norte');

  await app.pressButton('Save');

  await expect(app.getButton(/^Taco Norte,/)).toBeInViewport({ ratio: 0.99 });
});

test('an entry ticked in Search is in view on return to a long list', async ({ app, page }) => {
  await app.openAppWithEntries(createTestCustomEntries(20));
  await app.pressButton('My list');
  await app.pressButton('Find restaurants');
  await app.checkSearchResults(1);

  await app.pressButton('Back');

  await expect(page.getByTestId('entry-row').nth(20)).toBeInViewport({ ratio: 0.99 });
});

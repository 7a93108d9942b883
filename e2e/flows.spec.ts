import { expect, test } from './support/fixtures';

test('a zip code search leads to directions for the selected restaurant', async ({
  app,
  page,
  context,
}) => {
  await app.openSearch({ permission: 'denied' });
  await app.selectOption('Zip code');
  const searchResponse = page.waitForResponse(/\/search\?/);
  await app.fillField('Zip code', '02108');
  const { results } = await (await searchResponse).json();
  await app.checkSearchResults(3);
  await app.spinWheel();

  const mapsPage = context.waitForEvent('page');
  await app.pressButton('Directions');

  const selectedName = await page.getByRole('heading').textContent();
  const { latitude, longitude } = results.find(result => result.name === selectedName);
  await expect(await mapsPage).toHaveURL(
    `https://www.google.com/maps/dir/?api=1&destination=${latitude},${longitude}`,
  );
});

test('the wheel survives a reload', async ({ app, page }) => {
  const names = await app.openWheelWithResults(3);

  await page.reload();

  await expect(page.getByRole('img', { name: 'Wheel with' })).toHaveAccessibleName(
    `Wheel with 3 places: ${names.join(', ')}`,
  );
});

test('a swipe reveals Delete', async ({ app, page }) => {
  await app.openAppWithNames(['Deli', 'Diner']);
  await app.pressButton('My list');

  await app.dragElement(page.getByTestId('entry-row').first(), -140, 0);
  await app.pressButton('Delete');

  await expect(page.getByTestId('entry-row')).toHaveText([/^Diner/]);
});

test('dragging a sheet down closes it', async ({ app, page }) => {
  await app.openSearch();
  await app.pressButton('Food: any');
  await app.finishAnimations();

  await app.dragElement(page.getByRole('heading', { name: 'Filters' }), 0, 550);

  await expect(page.getByRole('dialog')).toBeHidden();
});

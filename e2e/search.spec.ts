import { expect, test } from './support/fixtures';
import { REGULAR_PHONE, SMALL_PHONE } from './support/phones';

function getPins(page) {
  return page.getByRole('button', { name: /^Pin for/ });
}

test('a regular phone shows six whole rows', async ({ app, page }) => {
  await app.emulatePhone(REGULAR_PHONE);

  await app.openSearch();

  await expect(page.getByTestId('restaurant-row').nth(5)).toBeInViewport({ ratio: 1 });
});

test('"Search this area" searches where the map was panned to', async ({ app, page }) => {
  await app.openMap();

  await app.dragElement(page.getByTestId('map'), -150, 0);
  const searchResponse = page.waitForResponse(/\/search\?/);
  await app.pressButton('Search this area');

  const { center, results } = await (await searchResponse).json();
  expect(center.longitude).toBeGreaterThan(-118.395);
  await expect(page.getByTestId('restaurant-row').first()).toContainText(results[0].name);
  await expect(app.getButton(`Pin for ${results[0].name}`)).toBeInViewport();
});

test("a tapped pin brings its restaurant's row into view", async ({ app, page }) => {
  await app.openMap();
  const farthestPin = getPins(page).last();
  const name = (await farthestPin.getAttribute('aria-label')).replace('Pin for ', '');

  await app.tapElement(farthestPin);

  await expect(page.getByTestId('restaurant-row').filter({ hasText: name })).toBeInViewport();
});

test("the map's list starts at its top after a search", async ({ app, page }) => {
  await app.openMap();
  await app.pressButton('Show list');
  await app.getButton('Load more').scrollIntoViewIfNeeded();
  await app.pressButton('Show map');
  await app.finishAnimations();

  await app.dragElement(page.getByTestId('map'), -150, 0);
  await app.pressButton('Search this area');

  await expect(page.getByTestId('restaurant-row').first()).toBeInViewport();
});

for (const phone of [REGULAR_PHONE, SMALL_PHONE]) {
  test(`no control hides a pin on a ${phone.width} pt phone`, async ({ app, page }) => {
    await app.emulatePhone(phone);

    await app.openMap();
    await app.finishAnimations();

    const buttonBox = await app.getButton('Search this area').boundingBox();
    const handleBox = await app.getButton('Show list').boundingBox();
    await expect(getPins(page)).toHaveCount(20);
    for (const pin of await getPins(page).all()) {
      const { y, height } = await pin.boundingBox();
      expect(y).toBeGreaterThanOrEqual(buttonBox.y + buttonBox.height);
      expect(y + height).toBeLessThanOrEqual(handleBox.y + handleBox.height / 2);
    }
  });
}

for (const [fontScale, buttonName] of [
  [1, 'Food: any'],
  [2, 'Filters'],
] as const) {
  test(`every active filter is in view on a small phone at font scale ${fontScale}`, async ({
    app,
    page,
  }) => {
    await app.emulatePhone(SMALL_PHONE);
    await app.openSearch({ fontScale });
    await app.pressButton(buttonName);
    await app.tapElement(page.getByRole('checkbox', { name: 'Vegetarian' }));
    await app.tapElement(page.getByRole('switch', { name: 'no listed hours' }));

    await app.pressButton('Show places');

    await expect(page.getByText('Unlisted hours too')).toBeInViewport({ ratio: 1 });
  });
}

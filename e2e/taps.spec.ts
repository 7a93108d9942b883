import { expect, test } from './support/fixtures';
import { REGULAR_PHONE } from './support/phones';
import { createTestMixedList } from '../__tests__/support/listFixtures';

test('the second click of a double click does not close the dialog that the first one opened', async ({
  app,
}) => {
  await app.openAppWithNames(['Deli', 'Diner']);
  await app.pressButton('My list');
  await app.pauseClock();

  await app.getButton('Clear all').dblclick();
  await app.finishAnimations();

  await expect(app.getButton('Cancel')).toBeVisible();
});

test('the second click of a double click does not spin the wheel under a sheet', async ({
  app,
}) => {
  await app.openAppWithNames(['Deli', 'Diner']);
  await app.pressButton(/^My list ·/);
  await app.finishAnimations();
  await app.pauseClock();

  // The delay lets the backdrop fade out, which takes real time.
  await app.getButton('Close').dblclick({ position: { x: 195, y: 260 }, delay: 300 });
  await app.finishAnimations();

  await expect(app.getButton('Spin')).toBeEnabled();
});

async function showToastOnWheel(app) {
  await app.pressButton('Settings');
  await app.pauseClock();
  await app.pressButton('Clear search cache');
  await app.pressButton('Back');
  await app.finishAnimations();
  await expect(app.page.getByTestId('toast')).toBeVisible();
}

test('the end of a toast moves neither the wheel nor Spin', async ({ app, page }) => {
  const elements = [page.getByRole('img', { name: /wheel/i }), app.getButton('Spin')];
  const getBoxes = () => Promise.all(elements.map(element => element.boundingBox()));
  await app.openAppWithNames(['Deli', 'Diner']);
  await showToastOnWheel(app);
  const boxesWithToast = await getBoxes();

  await page.clock.runFor(4_000);

  await expect(page.getByTestId('toast')).toBeHidden();
  expect(await getBoxes()).toEqual(boxesWithToast);
});

test("a toast leaves the wheel's notices in view", async ({ app }) => {
  await app.emulatePhone(REGULAR_PHONE);
  await app.openAppWithLists([createTestMixedList()]);

  await showToastOnWheel(app);

  await expect(app.getButton('Skip them')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton(/^Last pick/)).toBeInViewport();
});

import { expect, test } from './support/fixtures';
import { SHORT_PHONE, SMALL_PHONE } from './support/phones';
import { createTestCustomEntries, createTestFoundEntry } from '../__tests__/support/fixtures';

/** Runs in the page: the name on the segment that is drawn just below the pointer's tip. */
function getNameUnderPointer() {
  const pointer = document.querySelector('[data-testid=wheel-pointer]').getBoundingClientRect();
  const segment = document
    .elementsFromPoint(pointer.x + pointer.width / 2, pointer.bottom + 2)
    .find(element => element.dataset.testid?.startsWith('segment-'));
  const labels = document.querySelectorAll('[data-testid=wheel-label]');
  const label = [...labels].find(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return document.elementsFromPoint(x + width / 2, y + height / 2).includes(segment);
  });
  return [...label.querySelectorAll('text')].map(line => line.textContent).join(' ');
}

async function openWheel(app, names = ['Deli', 'Diner', 'Bistro']) {
  await app.openAppWithNames(names);
}

async function swipeUp(page, x, startY) {
  const session = await page.context().newCDPSession(page);
  for (let distance = 0; distance <= 100; distance += 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: startY - distance }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function getTransform(page, testId) {
  return page.getByTestId(testId).evaluate(element => element.style.transform);
}

for (const entryCount of [2, 7, 30]) {
  test(`the result is the segment drawn under the pointer, of ${entryCount}`, async ({
    app,
    page,
  }) => {
    await openWheel(
      app,
      Array.from({ length: entryCount }, (_, index) => `Place ${index}`),
    );
    await app.startPausedSpin();

    await page.clock.runFor(4_400);
    const nameUnderPointer = await page.evaluate(getNameUnderPointer);
    await page.clock.resume();

    await expect(page.getByRole('heading')).toHaveText(nameUnderPointer);
  });
}

test('a tap on the wheel starts a spin', async ({ app, page }) => {
  await openWheel(app);

  await app.tapElement(page.getByRole('img', { name: 'Wheel with' }));

  await expect(page.getByText('The wheel says')).toBeVisible();
});

test('a flick of the wheel starts a spin', async ({ app, page }) => {
  await openWheel(app);

  await app.dragElement(page.getByRole('img', { name: 'Wheel with' }), 160, 0);

  await expect(page.getByText('The wheel says')).toBeVisible();
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  test('a drag over the wheel scrolls at 200% text on a 320 pt phone', async ({ app, page }) => {
    await app.emulatePhone(SMALL_PHONE);
    app.defaultOptions = { fontScale: 2 };
    await openWheel(app);
    const wheel = page.getByRole('img', { name: 'Wheel with' });
    const { x, y, width, height } = await wheel.boundingBox();

    await swipeUp(page, x + width / 2, y + height / 2);

    await expect.poll(async () => (await wheel.boundingBox()).y).toBeLessThan(y);
  });
});

test('a notice neither shrinks nor moves the wheel', async ({ app, page }) => {
  await app.emulatePhone(SHORT_PHONE);
  await app.openAppWithEntries([createTestFoundEntry(), ...createTestCustomEntries(2)]);
  const wheel = page.getByRole('img', { name: 'Wheel with' });
  const expectedBox = await wheel.boundingBox();

  await page.clock.fastForward('02:00:00');
  await app.waitForText('Slice House is closed now');

  expect(await wheel.boundingBox()).toEqual(expectedBox);
});

test('the pointer deflects during a spin', async ({ app, page }) => {
  await openWheel(app);
  await app.startPausedSpin();

  await page.clock.runFor(500);

  expect(await getTransform(page, 'wheel-pointer')).toMatch(/^rotate\(-\d/);
});

test('reduced motion reveals the result without turning the wheel', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWheel(app);
  await app.startPausedSpin();

  await page.clock.runFor(100);
  const earlyTransform = await getTransform(page, 'wheel-face');
  await page.clock.runFor(2_000);

  await expect(page.getByText('The wheel says')).toBeVisible();
  expect(await getTransform(page, 'wheel-face')).toBe(earlyTransform);
});

test('every Result button can be reached at 200% text on a 320 pt phone', async ({ app, page }) => {
  await app.emulatePhone(SMALL_PHONE);
  app.defaultOptions = { fontScale: 2 };
  await app.openWheelWithResults(3);

  await app.spinWheel();

  await expect(app.getButton('Directions')).toBeVisible();
  for (const button of await page.getByRole('button').all()) {
    await button.scrollIntoViewIfNeeded();
    await expect(button).toBeInViewport({ ratio: 0.99 });
  }
});

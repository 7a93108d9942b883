import { expect, test } from './support/fixtures';
import { SMALL_PHONE } from './support/phones';

/** Runs in the page: the name on the segment that is drawn just below the pointer's tip. */
function getNameUnderPointer() {
  const pointer = document.querySelector('[data-testid=wheel-pointer]').getBoundingClientRect();
  const segment = document
    .elementsFromPoint(pointer.x + pointer.width / 2, pointer.bottom + 2)
    .find(element => element.dataset.testid?.startsWith('segment-'));
  const label = [...document.querySelectorAll('svg text')].find(text => {
    const { x, y, width, height } = text.getBoundingClientRect();
    return document.elementsFromPoint(x + width / 2, y + height / 2).includes(segment);
  });
  return label.textContent;
}

/** Runs in the page: the labels with a corner of their em box outside their segment or on the hub. */
function findOverflowingLabels() {
  const hubRadius = 27;
  return [...document.querySelectorAll('svg text')].flatMap((label, index) => {
    const segment = document.querySelector(`[data-testid=segment-${index}]`);
    const { x, width } = label.getBBox();
    const halfHeight = parseFloat(getComputedStyle(label).fontSize) / 2;
    const { matrix } = label.transform.baseVal.consolidate();
    const isInside = [x, x + width]
      .flatMap(cornerX => [new DOMPoint(cornerX, -halfHeight), new DOMPoint(cornerX, halfHeight)])
      .map(corner => corner.matrixTransform(matrix))
      .every(corner => segment.isPointInFill(corner) && Math.hypot(corner.x, corner.y) > hubRadius);
    return isInside ? [] : [label.textContent];
  });
}

async function openWheel(app, names = ['Deli', 'Diner', 'Bistro']) {
  await app.openAppWithNames(names);
}

/** Starts a spin with the clock stopped, so that `clock.runFor` selects the frame. */
async function startPausedSpin(app) {
  await app.page.clock.pauseAt((await app.page.evaluate(() => Date.now())) + 30_000);
  await app.pressButton('Spin');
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
    await startPausedSpin(app);

    await page.clock.runFor(4_400);
    const nameUnderPointer = await page.evaluate(getNameUnderPointer);
    await page.clock.resume();

    await expect(page.getByRole('heading')).toHaveText(nameUnderPointer);
  });
}

test('30 names of 60 characters stay inside their segments', async ({ app, page }) => {
  const samples = ['W', 'm', 'OQ', 'il', 'Pancake ', 'BBQ & ', '寿司', '🌮', 'Ж', '0'];
  const names = samples.map(sample => [...sample.repeat(60)].slice(0, 60).join(''));

  await openWheel(app, [...names, ...names, ...names]);

  await expect(page.locator('svg text')).toHaveCount(30);
  expect(await page.evaluate(findOverflowingLabels)).toEqual([]);
});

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

test('the pointer deflects during a spin', async ({ app, page }) => {
  await openWheel(app);
  await startPausedSpin(app);

  await page.clock.runFor(500);

  expect(await getTransform(page, 'wheel-pointer')).toMatch(/^rotate\(-\d/);
});

test('reduced motion reveals the result without turning the wheel', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openWheel(app);
  await startPausedSpin(app);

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

  await expect(page.getByRole('button')).toHaveCount(7);
  for (const button of await page.getByRole('button').all()) {
    await button.scrollIntoViewIfNeeded();
    await expect(button).toBeInViewport({ ratio: 0.99 });
  }
});

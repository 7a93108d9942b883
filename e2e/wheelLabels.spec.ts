import { expect, test } from './support/fixtures';
import { SHORT_PHONE } from './support/phones';

const SAMPLES = ['W', 'm', 'OQ', 'il', 'Pancake ', 'BBQ & ', '寿司', '🌮', 'Ж', '0'];

/** Runs in the page: the lines with a corner of their em box outside their segment or on the hub. */
function findOverflowingLines() {
  const hubRadius = 27;
  return [...document.querySelectorAll('[data-testid=wheel-label]')].flatMap((label, index) => {
    const segment = document.querySelector(`[data-testid=segment-${index}]`);
    const overflowingLines = [...label.querySelectorAll('text')].filter(line => {
      const { x, width } = line.getBBox();
      const fontSize = parseFloat(getComputedStyle(line).fontSize);
      const top = line.y.baseVal[0].value - 0.85 * fontSize;
      const matrix = segment.getScreenCTM().inverse().multiply(line.getScreenCTM());
      return [x, x + width]
        .flatMap(cornerX => [new DOMPoint(cornerX, top), new DOMPoint(cornerX, top + fontSize)])
        .map(corner => corner.matrixTransform(matrix))
        .some(
          corner => !segment.isPointInFill(corner) || Math.hypot(corner.x, corner.y) < hubRadius,
        );
    });
    return overflowingLines.map(line => line.textContent);
  });
}

/** Runs in the page: the drawn size and angle of a line of text. */
function measureLines(lines) {
  return lines.map(line => {
    const { a, b } = line.getScreenCTM();
    return {
      fontSize: parseFloat(getComputedStyle(line).fontSize) * Math.hypot(a, b),
      angle: Math.abs(Math.round((Math.atan2(b, a) * 180) / Math.PI)),
    };
  });
}

/** Opens a wheel whose names have 60 characters, and returns the lines of its labels. */
async function openWheel(app, entryCount) {
  const names = Array.from({ length: entryCount }, (_, index) =>
    [...SAMPLES[index % SAMPLES.length].repeat(60)].slice(0, 60).join(''),
  );
  await app.emulatePhone(SHORT_PHONE);
  await app.openAppWithNames(names);
  const labels = app.page.getByTestId('wheel-label');
  await expect(labels).toHaveCount(entryCount);
  await app.page.evaluate(() => document.fonts.ready);
  return labels.locator('text');
}

for (const entryCount of [2, 8, 30]) {
  test(`${entryCount} names of 60 characters stay inside their segments`, async ({ app, page }) => {
    await openWheel(app, entryCount);

    expect(await page.evaluate(findOverflowingLines)).toEqual([]);
  });
}

test('8 labels share one size of at least 12 pt on a 375 x 667 phone', async ({ app }) => {
  const lines = await openWheel(app, 8);

  const fontSizes = (await lines.evaluateAll(measureLines)).map(line => line.fontSize);

  expect(new Set(fontSizes).size).toBe(1);
  expect(fontSizes[0]).toBeGreaterThanOrEqual(12);
});

test('8 labels stay upright while the wheel turns', async ({ app, page }) => {
  const lines = await openWheel(app, 8);
  await app.startPausedSpin();

  await page.clock.runFor(700);

  const angles = (await lines.evaluateAll(measureLines)).map(line => line.angle);
  await expect(page.getByTestId('wheel-face')).not.toHaveAttribute('style', /rotate\(0deg\)/);
  expect(new Set(angles)).toEqual(new Set([0]));
});

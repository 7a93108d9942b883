import AxeBuilder from '@axe-core/playwright';

import type { AppDriver } from './AppDriver';
import { expect, test } from './fixtures';
import { CONTROL_SELECTOR, findCoveredControls, findSizeFaults } from './layoutFaults';
import { REGULAR_PHONE, SMALL_PHONE } from './phones';

const REDUCED_MOTION_DURATION_MS = 300;

/** Saves a screenshot for review under test-results/screens/. */
async function saveScreenshot(app: AppDriver, fileName: string) {
  await app.finishAnimations(REDUCED_MOTION_DURATION_MS);
  await app.page.screenshot({ path: `test-results/screens/${fileName}.png` });
}

async function expectNoSeriousViolations(axe: AxeBuilder) {
  // Legacy mode saves opening a second page, which only frames need.
  const { violations } = await axe.setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
  expect.soft(seriousViolations).toEqual([]);
}

async function expectNoLayoutFaults({ page }: AppDriver) {
  expect.soft(await page.evaluate(findSizeFaults, CONTROL_SELECTOR)).toEqual([]);
  expect.soft(await page.evaluate(findCoveredControls, CONTROL_SELECTOR)).toEqual([]);
}

/** Declares the tests of each state. Its function drives a fresh install to that state. */
export function testScreenStates(states: Record<string, (app: AppDriver) => Promise<unknown>>) {
  for (const [stateName, openState] of Object.entries(states)) {
    test(`${stateName} is accessible in both themes and fits both phones`, async ({
      app,
      page,
    }) => {
      await app.emulatePhone(REGULAR_PHONE);
      await openState(app);

      await saveScreenshot(app, `light/${stateName}`);
      await expectNoLayoutFaults(app);

      await app.emulatePhone(SMALL_PHONE);
      await saveScreenshot(app, `small-1x/${stateName}`);
      await expectNoLayoutFaults(app);

      await app.emulatePhone(REGULAR_PHONE);
      await page.emulateMedia({ colorScheme: 'dark' });
      await saveScreenshot(app, `dark/${stateName}`);

      // axe-core needs running timers, and a state may have paused the clock.
      await page.clock.resume();
      await expectNoSeriousViolations(new AxeBuilder({ page }).withRules('color-contrast'));
      await page.emulateMedia({ colorScheme: 'light' });
      await app.finishAnimations(REDUCED_MOTION_DURATION_MS);
      await expectNoSeriousViolations(new AxeBuilder({ page }));
    });

    test(`${stateName} fits a 320 pt phone at font scale 2`, async ({ app }) => {
      await app.emulatePhone(SMALL_PHONE);
      app.defaultOptions = { fontScale: 2 };
      await openState(app);

      await saveScreenshot(app, `small-2x/${stateName}`);
      await expectNoLayoutFaults(app);
    });
  }
}

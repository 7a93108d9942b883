import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { REGULAR_PHONE, SMALL_PHONE } from './support/phones';
import { SEARCH_STATES } from './support/searchStates';
import { WHEEL_STATES } from './support/wheelStates';

/** Saves a screenshot for review under test-results/screens/. */
async function saveScreenshot(app, fileName) {
  await app.finishAnimations();
  await app.page.screenshot({ path: `test-results/screens/${fileName}.png` });
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}

/** Lists the controls under 44 points, and the controls and text that cross the screen's sides. */
function findLayoutFaults() {
  const faults = [];
  const controlSelector = '[role=button], [role=checkbox], [role=radio], [role=switch], input';
  for (const element of document.querySelectorAll(`${controlSelector}, [dir=auto]`)) {
    const { left, right, width, height } = element.getBoundingClientRect();
    const label = element.ariaLabel ?? element.textContent;
    const scrollsSideways = element.closest('[data-testid=map], [data-testid=filter-bar]');
    if (!element.checkVisibility()) {
      continue;
    }
    if (element.matches(controlSelector) && Math.round(Math.min(width, height)) < 44) {
      faults.push(`${label} is ${width} x ${height}`);
    }
    if (!scrollsSideways && (left < 0 || right > window.innerWidth)) {
      faults.push(`${label} spans x = ${left} to ${right}`);
    }
  }
  return faults;
}

for (const [stateName, openState] of Object.entries({ ...WHEEL_STATES, ...SEARCH_STATES })) {
  test(`${stateName} has no serious accessibility violation in either theme`, async ({ app }) => {
    await app.emulatePhone(REGULAR_PHONE);
    await openState(app);

    for (const colorScheme of ['light', 'dark']) {
      await app.page.emulateMedia({ colorScheme });
      await saveScreenshot(app, `${colorScheme}/${stateName}`);
      expect(await findSeriousViolations(app.page)).toEqual([]);
    }
  });

  for (const fontScale of [1, 2]) {
    test(`${stateName} fits a 320 pt phone at font scale ${fontScale}`, async ({ app }) => {
      await app.emulatePhone(SMALL_PHONE);
      app.defaultOptions = { fontScale };
      await openState(app);

      await saveScreenshot(app, `small-${fontScale}x/${stateName}`);
      expect(await app.page.evaluate(findLayoutFaults)).toEqual([]);
    });
  }
}

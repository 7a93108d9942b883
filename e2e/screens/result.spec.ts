import {
  createTestCustomEntries,
  createTestInterval,
  createTestList,
} from '../../__tests__/support/fixtures';
import { START_TIME } from '../support/AppDriver';
import { createCatalogEntry, FULL_FIELDS } from '../support/catalogEntries';
import { expect, LONG_NAME, test } from '../support/fixtures';
import { testScreenStates } from '../support/testScreenStates';

async function openCustomResult(app) {
  await app.openAppWithNames([LONG_NAME, `${LONG_NAME} II`]);
  await app.spinWheel();
}

async function openCatalogResult(app, fields) {
  const entry = createCatalogEntry(fields);
  const list = createTestList('My list', [entry, ...createTestCustomEntries(2)]);
  const lastPick = { entryId: entry.id, pickedAt: START_TIME.toISOString(), isCommitted: false };
  // The fake backend would report the entry as no longer listed.
  app.backend.setScenario('timeout');
  await app.openAppWithLists([{ ...list, lastPick }]);
  await app.pressButton(/^Last pick/);
}

test('Directions is visible without scrolling at 375 x 667', async ({ app }) => {
  await app.emulatePhone({ width: 375, height: 667, insets: { top: 20, bottom: 0 } });

  await openCatalogResult(app, { ...FULL_FIELDS, openIntervals: null });

  await expect(app.getButton('Directions')).toBeInViewport({ ratio: 1 });
});

testScreenStates({
  async result(app) {
    await app.openWheelWithResults(3);
    await app.spinWheel();
  },
  'result-full': app => openCatalogResult(app, FULL_FIELDS),
  'result-name-only': app => openCatalogResult(app, { isUnconfirmed: true }),
  'result-no-hours': app => openCatalogResult(app, { phone: FULL_FIELDS.phone }),
  async 'result-closed-at-planned-time'(app) {
    const spins = { spinRecords: [], plannedTime: '2027-01-09T12:30:00-08:00' };
    await app.page.addInitScript(
      text => localStorage.setItem('persist:spins', text),
      JSON.stringify({ ...spins, _persist: { version: 2, rehydrated: true } }),
    );
    await openCatalogResult(app, { openIntervals: [createTestInterval('09T17:00', '09T22:00')] });
  },
  'result-custom': openCustomResult,
  async 'result-last-entry'(app) {
    await openCustomResult(app);
    await app.pressButton('Remove from wheel and spin again');
  },
});

import { createTestFoundEntry } from '../../__tests__/support/fixtures';
import {
  createTestClosedEntry,
  createTestExpiredEntry,
  createTestMixedList,
} from '../../__tests__/support/listFixtures';
import { LONG_NAME } from '../support/fixtures';
import { testScreenStates } from '../support/testScreenStates';

const CLOSED_ENTRIES = [createTestClosedEntry(LONG_NAME), createTestClosedEntry('Harbor Grill')];

testScreenStates({
  'wheel-empty': app => app.openApp(),
  'wheel-one-entry': app => app.openAppWithNames(['Slice House']),
  wheel: app => app.openWheelWithResults(8),
  'wheel-marked-entries': app => app.openAppWithLists([createTestMixedList()]),
  'wheel-nothing-open': app => app.openAppWithEntries(CLOSED_ENTRIES),
  async 'wheel-one-eligible-entry'(app) {
    await app.openAppWithEntries([createTestFoundEntry(), ...CLOSED_ENTRIES]);
    await app.pressButton('Skip them');
  },
  async 'wheel-expired-hours'(app) {
    app.backend.setScenario('rateLimited');
    await app.openAppWithEntries(['Deli', 'Diner', 'Bistro'].map(createTestExpiredEntry));
    await app.waitForText('Hours unknown');
  },
  async 'wheel-full'(app) {
    const names = Array.from({ length: 27 }, (_, index) => LONG_NAME.slice(index).trim());
    await app.openAppWithNames(['مطعم الشام', '🌮 Tacos', '全聚德烤鸭店', ...names]);
  },
});

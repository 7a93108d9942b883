import { test as base } from '@playwright/test';

import { AppDriver, START_TIME } from './AppDriver';
import { startFakeBackend } from '../../dev/fakeBackend';

export { expect } from '@playwright/test';

export const LONG_NAME = 'The Original Pancake and Waffle House of Westwood Village';

/** Gives each test its own fake backend, and a clock that starts at `START_TIME`. */
export const test = base.extend<{ app: AppDriver }>({
  async app({ page, context }, provideFixture) {
    const backend = await startFakeBackend({ getNow: () => START_TIME });
    await page.clock.install({ time: START_TIME });
    // Answers every external link locally, so no test reaches another host.
    await context.route(/^https:/, route => route.fulfill({ body: '' }));
    await provideFixture(new AppDriver(page, backend));
    await backend.close();
  },
});

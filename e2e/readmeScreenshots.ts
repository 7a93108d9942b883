import sharp from 'sharp';

import { test } from './support/fixtures';
import { REGULAR_PHONE } from './support/phones';

test('write the README picture', async ({ app, page }) => {
  const screenshots = [];
  async function takeScreenshot() {
    await app.finishAnimations();
    screenshots.push(await page.screenshot());
  }

  await app.emulatePhone({ ...REGULAR_PHONE, insets: { top: 16, bottom: 12 } });
  app.backend.setScenario('thinData');
  await app.openWheelWithResults(6);
  await takeScreenshot();

  await app.spinWheel();
  await takeScreenshot();

  await app.pressButton('Close');
  await app.pressButton('Find restaurants');
  await app.checkSearchResults(2);
  await takeScreenshot();

  await page.emulateMedia({ colorScheme: 'dark' });
  await app.pressButton('Back');
  await app.pressButton('My list');
  await takeScreenshot();

  await sharp(screenshots, {
    join: { across: screenshots.length, shim: 24, background: '#E8E6EC' },
  })
    .png({ palette: true })
    .toFile('docs/screenshots.png');
});

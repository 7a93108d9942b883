import { expect, type Locator, type Page } from '@playwright/test';

import {
  createTestCustomEntry,
  createTestList,
  serializeLists,
} from '../../__tests__/support/fixtures';
import type { FakeBackend } from '../../dev/fakeBackend';

/** A Friday at 9:40 PM at the preview's position. */
export const START_TIME = new Date('2027-01-08T21:40:00-08:00');

const TAP_INTERVAL_MS = 400;
const FRAME_MS = 17;

export class AppDriver {
  /** Preview options that apply to every `openApp`. */
  defaultOptions = {};

  constructor(
    readonly page: Page,
    readonly backend: FakeBackend,
  ) {}

  async emulatePhone({ width, height, insets }) {
    await this.page.setViewportSize({ width, height });
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  async openApp(options = {}) {
    const query = { apiUrl: this.backend.url, dev: false, ...this.defaultOptions, ...options };
    await this.page.goto(`/?${new URLSearchParams(query)}`);
  }

  /** Opens the app with `lists` in its storage. The first list is active. */
  async openAppWithLists(lists, options = {}) {
    await this.page.addInitScript(text => {
      localStorage['persist:wheel'] ??= text;
    }, serializeLists(lists));
    await this.openApp(options);
  }

  async openAppWithEntries(entries, options = {}) {
    await this.openAppWithLists([createTestList('My list', entries)], options);
  }

  async openAppWithNames(names: string[]) {
    await this.openAppWithEntries(names.map(name => createTestCustomEntry(name)));
  }

  /** Changes only what the app is told, so the preview's own server stays reachable. */
  async setOffline() {
    await this.page.evaluate(() => window.dispatchEvent(new Event('offline')));
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Use this, not `click`: the app takes two immediate clicks on one point for a double tap. */
  async tapElement(element: Locator) {
    await this.page.clock.fastForward(TAP_INTERVAL_MS);
    await element.click();
  }

  async pressButton(name: string | RegExp) {
    await this.tapElement(this.getButton(name));
  }

  async selectOption(name: string) {
    await this.tapElement(this.page.getByRole('radio', { name }));
  }

  async fillField(name: string, text: string) {
    await this.page.getByRole('textbox', { name }).fill(text);
  }

  async waitForText(text: string | RegExp) {
    await expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async openSearch(options = {}) {
    await this.openApp(options);
    await this.pressButton('Find restaurants');
  }

  async openMap() {
    await this.openSearch();
    await this.waitForText('Nearest to you');
    await this.selectOption('Map');
    await this.waitForText('Nearest to this area');
  }

  /** Ticks the first `count` results and returns their names. */
  async checkSearchResults(count: number) {
    const names = [];
    for (let index = 0; index < count; index++) {
      const checkbox = this.page.getByRole('checkbox', { name: 'On wheel' }).nth(index);
      await this.tapElement(checkbox);
      names.push((await checkbox.getAttribute('aria-label')).replace('On wheel: ', ''));
    }
    return names;
  }

  async openWheelWithResults(count: number) {
    await this.openSearch();
    const names = await this.checkSearchResults(count);
    await this.pressButton('Back');
    return names;
  }

  async spinWheel() {
    await this.pressButton('Spin');
    await this.waitForText('The wheel says');
  }

  /** Starts a spin with the clock stopped, so that `clock.runFor` selects the frame. */
  async startPausedSpin() {
    await this.pauseClock();
    await this.pressButton('Spin');
  }

  /** Takes five frames of the page's clock, so its velocity does not depend on the machine. */
  async dragElement(element: Locator, distanceX: number, distanceY: number) {
    const box = await element.boundingBox();
    const startX = box.x + box.width / 2;
    const startY = box.y + box.height / 2;
    await this.pauseClock();
    await this.page.mouse.move(startX, startY);
    await this.page.mouse.down();
    for (const fraction of [0.2, 0.4, 0.6, 0.8, 1]) {
      await this.page.clock.runFor(FRAME_MS);
      await this.page.mouse.move(startX + fraction * distanceX, startY + fraction * distanceY);
    }
    await this.page.mouse.up();
    await this.page.clock.resume();
  }

  /** From here on, time passes only through `page.clock` and between taps. */
  async pauseClock() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 30_000);
  }

  /** Lets sheets and the confetti come to rest. */
  async finishAnimations(durationMs = 1_600) {
    await this.page.clock.runFor(durationMs);
    await this.page.waitForFunction(
      () => !document.querySelector('[role=dialog]')?.getAnimations().length,
    );
  }
}

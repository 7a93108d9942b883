import { useEffect, useImperativeHandle } from 'react';

import { createTestCustomEntries } from '../support/fixtures';
import { emitHardwareBack, setPlatform } from '../support/systemEvents';
import { renderApp, runEvent, services } from '../support/testApp';
import {
  fillField,
  getButton,
  getEntryNames,
  getHeadingText,
  openFirstResult,
  openSearch,
  pressButton,
  renderAppWithEntries,
  spinWheel,
} from '../support/userActions';

beforeEach(() => setPlatform({ os: 'android', version: 36 }));

it('exits the app from the wheel', async () => {
  await renderApp();

  expect(emitHardwareBack()).toBe(false);
});

it.each(['Find restaurants', 'Add my own', 'My list', 'Settings'])(
  'returns to the wheel from "%s"',
  async buttonName => {
    await renderApp();
    await pressButton(buttonName);

    await runEvent(emitHardwareBack);

    expect(getButton('Pick something open near me')).toBeVisible();
  },
);

it('has one screen to close after several spins', async () => {
  await renderAppWithEntries(createTestCustomEntries(3));
  await spinWheel();
  await spinWheel('Spin again');
  await spinWheel('Skip today and spin again');

  await runEvent(emitHardwareBack);

  expect(getButton('Spin')).toBeEnabled();
  expect(emitHardwareBack()).toBe(false);
});

it('closes a sheet and stays on its screen', async () => {
  await openSearch();
  await pressButton('Food: any');

  await runEvent(emitHardwareBack);

  expect(getHeadingText()).toBe('Find restaurants');
});

it('cancels a dialog', async () => {
  await renderAppWithEntries(createTestCustomEntries(1));
  await pressButton('My list');
  await pressButton('Clear all');

  await runEvent(emitHardwareBack);

  expect(getEntryNames()).toEqual(['Place 1']);
});

it('asks before it discards typed text', async () => {
  await renderApp();
  await pressButton('Add my own');
  await fillField('Name', 'Home');

  await runEvent(emitHardwareBack);

  expect(getHeadingText()).toBe('Discard changes?');
});

it('goes back in the history of the review page first', async () => {
  const goBack = jest.fn();
  services.components.WebPage = function WebPageWithHistory({ ref, onCanGoBackChange }) {
    useImperativeHandle(ref, () => ({ goBack }));
    useEffect(() => onCanGoBackChange(true));
  };
  await openSearch();
  await openFirstResult();
  await pressButton('Open review page');

  await runEvent(emitHardwareBack);

  expect(goBack).toHaveBeenCalledTimes(1);
  expect(getButton('Open in browser')).toBeVisible();
});

import { testScreenStates } from '../support/testScreenStates';

/** Shows an Undo toast on My list, then presses `buttonNames`. */
async function showToast(app, ...buttonNames) {
  await app.openAppWithNames(['Deli', 'Diner']);
  await app.pressButton('My list');
  await app.pressButton('Clear all');
  await app.pauseClock();
  for (const name of ['Clear all', ...buttonNames]) {
    await app.pressButton(name);
  }
  await app.getButton('Undo').waitFor();
}

testScreenStates({
  'toast-on-list': app => showToast(app),
  'toast-on-wheel': app => showToast(app, 'Back'),
  'toast-on-sheet': app => showToast(app, 'Back', /^My list ·/),
  'toast-on-dialog': app => showToast(app, 'Back', /^My list ·/, 'New list'),
  'toast-on-search': app => showToast(app, 'Find restaurants'),
  'toast-on-form': app => showToast(app, 'Add my own'),
  'toasts-on-settings': app => showToast(app, 'Back', 'Settings', 'Clear search cache'),
});

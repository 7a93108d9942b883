import { createTestSearchResult } from './fixtures';
import { rewriteResponses } from './responses';
import { backend, renderApp } from './testApp';
import { fillField, getRequestUrls, pressButton, selectOption, spinWheel } from './userActions';

export const QUICK_SPIN_BUTTON = /^Pick something/;
export const OPTIONS_BUTTON = 'Choose what, where and when';

/** The records are named "Place 1", "Place 2" and so on, and are open until 11 PM. */
export function createTestCandidates(count, fields = {}) {
  return Array.from({ length: count }, (_, index) =>
    createTestSearchResult({ name: `Place ${index + 1}`, ...fields }),
  );
}

/** Makes `results` the pool of every later quick spin. */
export function setCandidates(results) {
  rewriteResponses('/candidates', body => ({ ...body, results }));
}

export async function openQuickSpinResult() {
  await renderApp();
  await spinWheel(QUICK_SPIN_BUTTON);
}

export async function openQuickSpinOptions() {
  await renderApp();
  await pressButton(OPTIONS_BUTTON);
}

/** The options must be open. */
export async function chooseZipCode(zipCode) {
  await selectOption('City or zip');
  await fillField(/^City/, zipCode);
  await pressButton(`Zip code ${zipCode}`);
}

export function getLastCandidatesParameters() {
  const url = new URL(getRequestUrls('/candidates').at(-1), backend.url);
  return Object.fromEntries(url.searchParams);
}

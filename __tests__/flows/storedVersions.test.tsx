import storedVersion1 from '../fixtures/storedVersion1.json';
import { device, renderApp } from '../support/testApp';
import {
  getButton,
  getListedResults,
  getStoredState,
  pressButton,
  spinWheel,
} from '../support/userActions';

// A fixture is what a released version wrote. Never edit one: add a migration, and a new fixture.
describe('stored version 1', () => {
  beforeEach(async () => {
    for (const [sliceName, state] of Object.entries(storedVersion1)) {
      device.storedItems.set(`persist:${sliceName}`, JSON.stringify(state));
    }
    device.setOffline(true);
    await renderApp();
  });

  it('opens on its active list', () => {
    expect(getButton('Friday lunch · 2 places')).toBeVisible();
  });

  it('keeps every field of every list through the next write', async () => {
    await spinWheel();

    expect(getStoredState('spins').spinRecords).toHaveLength(2);
    expect(getStoredState('wheel').lists).toMatchObject(storedVersion1.wheel.lists);
  });

  it('opens Search with its settings and cached results', async () => {
    await pressButton('Find restaurants');

    expect(getButton('Distance: 8 km')).toBeVisible();
    expect(getListedResults()).toMatchObject(
      storedVersion1.searchCache.searches[0].resultSet.results,
    );
  });
});

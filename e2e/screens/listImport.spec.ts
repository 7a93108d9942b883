import { addNamedRestaurants } from '../../__tests__/support/namedRestaurants';
import { LONG_NAME } from '../support/fixtures';
import { testScreenStates } from '../support/testScreenStates';

const MESSAGE = `Dinner ideas
📍 Tenoch - get the torta
https://maps.app.goo.gl/Ab3dEf9
Tatte, Slice House
Food truck on 5th
lmk!`;

async function openAddSeveral(app, text) {
  addNamedRestaurants(app.backend);
  await app.openAppWithNames(['Slice House']);
  await app.pressButton('My list');
  await app.pressButton('Add several');
  await app.fillField('Places', text);
}

async function openReview(app, text) {
  await openAddSeveral(app, text);
  await app.pressButton(/^Review/);
}

async function findRestaurants(app) {
  await openReview(app, MESSAGE);
  await app.pressButton('Find these restaurants');
  await app.waitForText('Found 1 of 3');
}

async function openForm(app) {
  await app.openApp();
  await app.pressButton('Add my own');
}

testScreenStates({
  async 'entry-form-invalid'(app) {
    await openForm(app);
    await app.pressButton('Save');
  },
  async 'entry-form-duplicate'(app) {
    await openForm(app);
    await app.fillField('Name', 'Taco Norte');
    await app.pressButton('Save');
    await app.pressButton('Add my own');
    await app.fillField('Notes', 'Cash only');
    await app.fillField('Name', 'taco norte');
  },
  async 'category-sheet'(app) {
    await openForm(app);
    await app.pressButton('Pick a category');
  },
  async 'entry-form-search'(app) {
    addNamedRestaurants(app.backend);
    await openForm(app);
    await app.fillField('Name', 'tatte');
    await app.pressButton('Find this restaurant');
    await app.waitForText('910 Mill Rd');
  },
  async 'add-several'(app) {
    await openAddSeveral(app, MESSAGE);
  },
  async 'add-several-refused'(app) {
    await openReview(app, '<kml><NetworkLink/></kml>');
  },
  async 'name-column-sheet'(app) {
    await openReview(app, 'Vietnamese,Pho 88\nSandwiches,Corner Deli');
  },
  async review(app) {
    await openReview(app, `${MESSAGE}\n• ${LONG_NAME}`);
  },
  async 'review-matched'(app) {
    await findRestaurants(app);
  },
  async 'review-without-location'(app) {
    app.defaultOptions.permission = 'blocked';
    await openReview(app, MESSAGE);
    await app.pressButton('Find these restaurants');
    await app.waitForText('Choose a city');
  },
  async 'review-branch-sheet'(app) {
    await findRestaurants(app);
    await app.pressButton('Choose one: Tatte');
  },
  async 'review-row-form'(app) {
    await findRestaurants(app);
    await app.pressButton('Edit Tenoch');
  },
  async 'review-list-sheet'(app) {
    await openReview(app, MESSAGE);
    await app.pressButton('Add to: My list');
  },
  async 'review-overflow'(app) {
    await openReview(app, Array.from({ length: 40 }, (_, index) => `Diner ${index}`).join('\n'));
    await app.pressButton('Add 40 places');
  },
});

import { LONG_NAME } from '../support/fixtures';
import { testScreenStates } from '../support/testScreenStates';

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
  async 'paste-entries'(app) {
    await app.openApp();
    await app.pressButton('My list');
    await app.pressButton('Add several');
    await app.fillField(
      'Names',
      ['1. 7-Eleven', '2. 5 Guys', '3. 5 guys', `4. ${LONG_NAME.repeat(2)}`].join('\n'),
    );
  },
});

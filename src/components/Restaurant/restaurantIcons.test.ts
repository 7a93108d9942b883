import { CATEGORY_ALIASES, getCategoryLabel } from '@noshwheel/contract';

import { getRestaurantIcon } from './restaurantIcons';
import { createTestFoundEntry } from '../../../__tests__/support/fixtures';

function getIconName(categoryTitles, kinds = ['meal']) {
  return getRestaurantIcon(createTestFoundEntry({ categoryTitles, kinds })).icon.displayName;
}

it.each([
  [['Pizza', 'Ice Cream'], 'Pizza'],
  [['Regional', 'Seafood'], 'Shrimp'],
  [['Coffee Shop'], 'Coffee'],
  [['Bubble Tea'], 'CupSoda'],
  [['Steak House'], 'Beef'],
  [['Sushi Bars'], 'Fish'],
  [['Barbecue'], 'Flame'],
  [['Latin American'], 'Bean'],
  [['Açaí'], 'Salad'],
])('gives %j the %s icon', (categoryTitles, expectedName) => {
  expect(getIconName(categoryTitles)).toBe(expectedName);
});

it.each([
  [['coffee', 'meal'], 'Coffee'],
  [[], 'Utensils'],
])('gives the kinds %j with no known cuisine the %s icon', (kinds, expectedName) => {
  expect(getIconName(['Regional'], kinds)).toBe(expectedName);
});

it('has a cuisine icon for each category', () => {
  const iconNames = CATEGORY_ALIASES.map(alias => getIconName([getCategoryLabel(alias)]));

  expect(iconNames).not.toContain('Utensils');
});

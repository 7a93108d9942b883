import { rankSuggestions } from './rankSuggestions';

/** The restaurants are nearest first. */
function suggestNames(typedName, names) {
  const restaurants = names.map((name, index) => ({ name, distanceMeters: index * 100 }));
  return rankSuggestions(typedName, restaurants).map(restaurant => restaurant.name);
}

it.each([
  ['case and accents', 'CAFFE NERO', 'Caffè Nero'],
  ['an apostrophe', 'annas', "Anna's Taqueria"],
  ['"and" for "&"', 'salt and straw', 'Salt & Straw'],
  ['a missing "&"', 'salt straw', 'Salt & Straw'],
  ['other spaces', 'legal seafoods', 'Legal Sea Foods'],
  ['an unfinished word', 'neptune oy', 'Neptune Oyster'],
  ['a missing first word', 'oyster', 'Neptune Oyster'],
  ['another word order', 'pizzeria regina', 'Regina Pizzeria'],
  ['generic words', 'the sarma restaurant', 'Sarma'],
  ['words after the name', 'toro boston', 'Toro'],
  ['a missing letter', 'nptune', 'Neptune Oyster'],
  ['an extra letter', 'nepttune', 'Neptune Oyster'],
  ['a wrong first letter', 'meptune', 'Neptune Oyster'],
  ['transposed letters', 'enptune', 'Neptune Oyster'],
  ['a typo in a later word', 'oister', 'Neptune Oyster'],
])('forgives %s', (_title, typedName, name) => {
  expect(suggestNames(typedName, ['Other', name])).toEqual([name]);
});

it.each([
  ['two typos', 'meptume', 'Neptune'],
  ['a typo in three letters', 'phi', 'Pho 88'],
  ['the middle of a word', 'tune', 'Neptune'],
  ['a generic word in common', 'cafe luna', 'Cafe'],
  ['the syntax of a pattern', '.*(_%', 'Neptune'],
])('does not suggest a name for %s', (_title, typedName, name) => {
  expect(suggestNames(typedName, [name])).toEqual([]);
});

it('puts a better match before a nearer one', () => {
  const bestFirst = ['Toro', 'Toro Sushi', 'El Toro', 'Taro', 'Taro House', 'Little Taro'];

  expect(suggestNames('toro', bestFirst.toReversed())).toEqual(bestFirst);
});

it('returns the nearest 10 of equal matches', () => {
  const distances = [12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1];
  const branches = distances.map(distanceMeters => ({ name: 'Subway', distanceMeters }));

  expect(rankSuggestions('subway', branches)).toEqual(branches.toReversed().slice(0, 10));
});

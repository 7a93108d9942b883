import { normalizeName } from './normalizeName';

it.each([
  ['Joe’s Café & Bar', 'joes cafe and bar'],
  ["  JOE'S   cafe+bar! ", 'joes cafe and bar'],
  ['Joe´s', 'joes'],
  ['Chick-fil-A®', 'chick fil a'],
  ['Sweetgreen™', 'sweetgreen'],
  ['Phở Đa Kao', 'pho da kao'],
  ['Smørrebrød Straße', 'smorrebrod strasse'],
  ['Ｐｈｏ ８８', 'pho 88'],
  ['مطعم الشام', 'مطعم الشام'],
  ['☕️ 老四川', '老四川'],
  ['🌮 🌮', '🌮🌮'],
])('normalizes %j to %j', (name, expectedName) => {
  expect(normalizeName(name)).toBe(expectedName);
});

import { readKinds } from './kinds';

describe('readKinds', () => {
  it.each([
    [{ amenity: 'restaurant' }, ['meal']],
    [{ amenity: 'fast_food' }, ['meal']],
    [{ amenity: 'food_court' }, ['meal']],
    [{ amenity: 'bar;restaurant' }, ['meal']],
    [{ amenity: 'cafe' }, ['coffee']],
    [{ amenity: 'ice_cream' }, ['dessert']],
    [{ shop: 'bakery' }, ['dessert']],
    [{ shop: 'deli' }, ['meal']],
    [{ shop: 'hardware', name: 'Pizza Oven Supply' }, []],
  ])('reads the place type %j as %j', (tags, expectedKinds) => {
    expect(readKinds(tags)).toEqual(expectedKinds);
  });

  it.each([
    ['restaurant', 'diner', ['meal']],
    ['restaurant', 'ice_cream', ['dessert']],
    ['restaurant', 'bubble_tea', ['coffee']],
    ['restaurant', 'chinese;bubble_tea', ['meal', 'coffee']],
    ['fast_food', 'donut;coffee_shop', ['coffee', 'dessert']],
    ['fast_food', 'donut;chinese', ['coffee', 'dessert']],
    ['fast_food', 'juice', ['coffee']],
    ['fast_food', 'cookie', ['dessert']],
    ['fast_food', 'pretzel', ['dessert']],
    ['fast_food', 'ice_cream;burger', ['meal', 'dessert']],
    ['cafe', 'coffee_shop;sandwich', ['meal', 'coffee']],
    ['cafe', 'coffee_shop;yemeni', ['coffee']],
    ['cafe', 'mexican', ['meal', 'coffee']],
    ['ice_cream', 'italian', ['dessert']],
  ])('reads amenity=%s with cuisine=%s as %j', (amenity, cuisine, expectedKinds) => {
    expect(readKinds({ amenity, cuisine })).toEqual(expectedKinds);
  });

  it.each([
    [{ amenity: 'fast_food', name: 'Happy Donuts' }, ['coffee', 'dessert']],
    [{ amenity: 'fast_food', name: 'Donuts & Burgers' }, ['meal', 'coffee', 'dessert']],
    [{ amenity: 'fast_food', name: 'Mother Juice', cuisine: 'juice;salad' }, ['coffee']],
    [{ amenity: 'restaurant', name: 'Bao Bao Bakery', cuisine: 'chinese' }, ['dessert']],
    [{ amenity: 'restaurant', name: 'Tea Garden', cuisine: 'chinese' }, ['meal']],
    [{ amenity: 'cafe', name: 'Koko Coffee', cuisine: 'japanese' }, ['coffee']],
    [
      { amenity: 'cafe', name: 'Render Coffee', cuisine: 'coffee_shop;sandwich' },
      ['meal', 'coffee'],
    ],
    [{ shop: 'bakery', name: 'Ice Cream & Pie Kitchen' }, ['dessert']],
  ])('weighs the name of %j', (tags, expectedKinds) => {
    expect(readKinds(tags)).toEqual(expectedKinds);
  });

  it('does not count the sandwiches of a coffee chain as a meal', () => {
    const tags = { amenity: 'cafe', name: 'Starbucks', brand: 'Starbucks' };

    expect(readKinds({ ...tags, cuisine: 'coffee_shop;sandwich' })).toEqual(['coffee']);
  });

  it('does not count a cafe with food=no as a meal', () => {
    expect(readKinds({ amenity: 'cafe', cuisine: 'sandwich', food: 'no' })).toEqual(['coffee']);
  });

  it.each([
    [{ food: 'yes' }, ['meal']],
    [{ cuisine: 'irish' }, ['meal']],
    [{ 'opening_hours:kitchen': '12:00-22:00' }, ['meal']],
    [{ name: "Karem's Grill & Pub" }, ['meal']],
    [{}, []],
    [{ cuisine: 'tiki_bar' }, []],
    [{ name: 'The Juice Joint' }, []],
    [{ cuisine: 'irish', food: 'no' }, []],
  ])('reads a pub with %j as %j', (tags, expectedKinds) => {
    expect(readKinds({ amenity: 'pub', ...tags })).toEqual(expectedKinds);
  });
});

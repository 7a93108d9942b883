import { CATEGORY_ALIASES } from '@noshwheel/contract';

import { readCategoryAliases, readCategoryTitles } from './categories';

describe('readCategoryAliases', () => {
  it.each(CATEGORY_ALIASES)('maps the cuisine %s to itself', alias => {
    expect(readCategoryAliases({ cuisine: alias })).toContain(alias);
  });

  it.each([
    ['burger', ['burgers']],
    ['barbecue', ['barbeque']],
    ['Crêpe', ['crepes']],
    ['ice_cream', ['dessert']],
    ['tex-mex', ['mexican']],
    ['poke', ['hawaiian']],
    ['ramen', ['japanese', 'asian']],
    ['sushi', ['japanese', 'sushi', 'asian']],
    ['vietnamese', ['asian']],
    ['italian_pizza', ['italian', 'pizza']],
    [' Pizza; Burger,Frozen Yogurt ', ['pizza', 'burgers', 'dessert']],
    ['west_indian', []],
    ['non-vegetarian', []],
    ['pancake', []],
  ])('maps the cuisine %j to %j', (cuisine, expectedAliases) => {
    expect(readCategoryAliases({ cuisine })).toEqual(expectedAliases);
  });

  it.each([
    [{ 'diet:vegan': 'only' }, ['vegan', 'vegetarian']],
    [{ 'diet:vegetarian': 'yes' }, ['vegetarian']],
    [{ 'diet:vegetarian': 'only' }, ['vegetarian']],
    [{ 'diet:kosher': 'yes' }, ['kosher']],
    [{ 'diet:vegan': 'no', 'diet:vegetarian': 'limited' }, []],
    [{ amenity: 'ice_cream' }, ['dessert']],
    [{ name: 'Waffle House', cuisine: 'american' }, ['waffles']],
    [{ name: 'China Pearl' }, ['chinese', 'asian']],
    [{ name: 'Lucia Ristorante' }, ['italian']],
    [{ name: 'Diya Indian Cuisine' }, ['indian']],
    [{ name: "Rita's Italian Ice" }, []],
    [{ name: 'Indian Trail Diner' }, []],
    [{ name: 'Tacoma Photo Cafe' }, []],
  ])('maps the tags %j to %j', (tags, expectedAliases) => {
    expect(readCategoryAliases(tags)).toEqual(expectedAliases);
  });
});

describe('readCategoryTitles', () => {
  it.each([
    ['coffee_shop;tex-mex', ['Coffee Shop', 'Tex-Mex']],
    ['PIZZA, pizza', ['Pizza']],
    ['açaí', ['Açaí']],
    [' ; ', ['Fast Food']],
    [undefined, ['Fast Food']],
  ])('formats the cuisine %j as %j', (cuisine, expectedTitles) => {
    expect(readCategoryTitles({ amenity: 'fast_food', cuisine })).toEqual(expectedTitles);
  });

  it.each([
    ['only', ['Indian', 'Vegetarian']],
    ['yes', ['Indian']],
  ])('formats diet:vegetarian=%s as %j', (value, expectedTitles) => {
    const tags = { cuisine: 'indian', 'diet:vegetarian': value };

    expect(readCategoryTitles(tags)).toEqual(expectedTitles);
  });
});

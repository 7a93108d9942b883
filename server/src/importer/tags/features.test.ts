import { readFeatures } from './features';

describe('readFeatures', () => {
  it.each([
    ['takeaway', 'only', 'takeout'],
    ['outdoor_seating', 'sidewalk', 'outdoorSeating'],
    ['drive_through', 'yes', 'driveThrough'],
    ['wheelchair', 'yes', 'wheelchair'],
    ['diet:vegetarian', 'yes', 'vegetarianOptions'],
    ['diet:vegan', 'yes', 'veganOptions'],
    ['diet:gluten_free', 'yes', 'glutenFreeOptions'],
    ['diet:halal', 'yes', 'halalOptions'],
  ])('reads %s=%s as %s', (key, value, expectedFeature) => {
    expect(readFeatures({ [key]: value })).toEqual([expectedFeature]);
  });

  it.each([
    ['takeaway', 'no'],
    ['outdoor_seating', 'no'],
    ['wheelchair', 'limited'],
    ['diet:vegetarian', 'only'],
  ])('reads %s=%s as no feature', (key, value) => {
    expect(readFeatures({ [key]: value })).toEqual([]);
  });
});

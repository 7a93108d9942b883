import { readList } from './readList';
import { readNames, readPlaces } from '../../../__tests__/support/listReading';

const SHORT_LINK = 'https://maps.app.goo.gl/Ab3dEf9';
const GOOGLE_LINK =
  'https://www.google.com/maps/place/Taco+Norte/@42.35,-71.05,15z/data=!8m2!3d42.36!4d-71.06';
const coordinates = { latitude: 42.36, longitude: -71.06 };

it.each([
  `Taco Norte\n${SHORT_LINK}`,
  'Taco Norte https://example.com',
  'Taco Norte: https://example.com/?q=Other',
  'Check out Taco Norte on Yelp! https://yelp.to/Ab3dEf9',
  'Check out Taco Norte on Yelp!\nhttps://yelp.to/Ab3dEf9',
  'https://www.google.com/maps/place/Taco+Norte/@42.35,-71.05,15z',
])('reads only the name from %j', text => {
  expect(readList(text).places).toMatchObject([
    { name: 'Taco Norte', coordinates: null, nonPlaceKind: null },
  ]);
});

it.each([
  GOOGLE_LINK,
  `Taco Norte\n${GOOGLE_LINK}`,
  `- [Taco Norte](${GOOGLE_LINK})`,
  'geo:42.36,-71.06?q=42.36,-71.06(Taco%20Norte)',
  'geo:0,0?q=42.36,-71.06(Taco%20Norte)',
  'https://maps.apple.com/?ll=42.36,-71.06&q=Taco%20Norte',
])('reads the name and the coordinates from %j', text => {
  expect(readPlaces(text)).toEqual([{ name: 'Taco Norte', coordinates }]);
});

it('reads the address of an Apple Maps link', () => {
  const link =
    'https://maps.apple.com/place?address=5%20Elm%20St&coordinate=42.36,-71.06&name=Taco%20Norte';

  expect(readPlaces(link)).toEqual([{ name: 'Taco Norte', address: '5 Elm St', coordinates }]);
});

it('does not give a place the coordinates of a link with another name', () => {
  expect(readPlaces(`Pho 88\n${GOOGLE_LINK}`)).toEqual([
    { name: 'Pho 88' },
    { name: 'Taco Norte', coordinates },
  ]);
});

it('does not read the commas of several links as columns', () => {
  const text = `${GOOGLE_LINK}\n${GOOGLE_LINK.replace('Taco+Norte', 'Pho+88')}`;

  expect(readPlaces(text)).toEqual([
    { name: 'Taco Norte', coordinates },
    { name: 'Pho 88', coordinates },
  ]);
});

it('keeps a malformed escape as text', () => {
  expect(readNames('https://maps.apple.com/?q=100%+Taco')).toEqual(['100% Taco']);
});

it('reports a short link alone as a link without a name', () => {
  expect(readList(SHORT_LINK)).toEqual({ status: 'failure', failure: 'namelessLink' });
});

it('leaves out a second short link below one name', () => {
  expect(readList(`Taco Norte\n${SHORT_LINK}\n${SHORT_LINK}`).places).toMatchObject([
    { name: 'Taco Norte' },
    { nonPlaceKind: 'namelessLink' },
  ]);
});

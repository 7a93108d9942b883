import { roundCoordinates } from './coordinates';

it('wraps a longitude beyond the antimeridian', () => {
  expect(roundCoordinates({ latitude: 13.44432, longitude: -215.20634 })).toEqual({
    latitude: 13.444,
    longitude: 144.794,
  });
});

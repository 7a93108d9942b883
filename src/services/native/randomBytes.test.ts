import { getRandomBytes } from './randomBytes';

it('returns byteCount bytes from crypto.getRandomValues', () => {
  jest.spyOn(crypto, 'getRandomValues').mockImplementation(array => array.fill(7));

  expect(getRandomBytes(3)).toEqual(Uint8Array.of(7, 7, 7));
});

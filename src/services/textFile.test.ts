import { decodeTextFile } from './textFile';

const TEXT = 'Joe’s Café';

// The library would use Node's TextDecoder, which a phone can lack.
delete globalThis.TextDecoder;

it.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${TEXT}`)],
  ['UTF-16LE with a byte order mark', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['Windows-1252', Buffer.from('Joe\x92s Caf\xE9', 'latin1')],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeTextFile('a.csv', bytes, 100)).toEqual({
    status: 'success',
    name: 'a.csv',
    text: TEXT,
  });
});

it('keeps the rest of a UTF-8 file that has one damaged byte', () => {
  const bytes = Buffer.concat([Buffer.from(TEXT), Buffer.from([0xc3])]);

  expect(decodeTextFile('a.csv', bytes, 100).text).toBe(`${TEXT}\uFFFD`);
});

it('returns empty text for an empty file', () => {
  expect(decodeTextFile('a.csv', new Uint8Array(), 100).text).toBe('');
});

it.each([
  ['a.kmz', '504b030414000000'],
  ['a.jpg', 'ffd8ffe000104a46'],
])('reports %s as binary', (name, headerHex) => {
  expect(decodeTextFile(name, Buffer.from(headerHex, 'hex'), 100)).toEqual({
    status: 'binary',
    name,
  });
});

it.each([
  [100, 'success'],
  [101, 'tooLarge'],
])('reports %i bytes under a limit of 100 as %s', (byteCount, expectedStatus) => {
  expect(decodeTextFile('a.txt', Buffer.alloc(byteCount, 'a'), 100).status).toBe(expectedStatus);
});

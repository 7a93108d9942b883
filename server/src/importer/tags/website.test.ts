import { readWebsite } from './website';

describe('readWebsite', () => {
  it.each([
    ['https://example.com/menu?page=1', 'https://example.com/menu?page=1'],
    ['www.Example.com', 'https://www.example.com/'],
    ['https://example.com/lunch menu', 'https://example.com/lunch%20menu'],
    ['http://example.org; https://example.com', 'https://example.com/'],
  ])('reads %j as %j', (website, expectedUrl) => {
    expect(readWebsite({ website })).toBe(expectedUrl);
  });

  it('reads contact:website', () => {
    expect(readWebsite({ 'contact:website': 'example.com' })).toBe('https://example.com/');
  });

  it.each([
    'http://example.com',
    'mailto:info@example.com',
    'info@example.com',
    'https://192.0.2.1/',
    'none',
    'see the door',
    undefined,
  ])('returns null for %j', website => {
    expect(readWebsite({ website })).toBeNull();
  });
});

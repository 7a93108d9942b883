import { readMenuUrl, readWebsiteUrl } from './website';

describe('readWebsiteUrl', () => {
  it.each([
    ['https://example.com/menu?page=1', 'https://example.com/menu?page=1'],
    ['http://example.com', 'http://example.com/'],
    ['www.Example.com', 'https://www.example.com/'],
    ['https://example.com/lunch menu', 'https://example.com/lunch%20menu'],
    ['http://example.org; https://example.com', 'https://example.com/'],
  ])('reads %j as %j', (website, expectedUrl) => {
    expect(readWebsiteUrl({ website })).toBe(expectedUrl);
  });

  it('reads contact:website', () => {
    expect(readWebsiteUrl({ 'contact:website': 'example.com' })).toBe('https://example.com/');
  });

  it.each([
    'ftp://example.com',
    'mailto:info@example.com',
    'info@example.com',
    'https://192.0.2.1/',
    'none',
    'see the door',
    undefined,
  ])('returns null for %j', website => {
    expect(readWebsiteUrl({ website })).toBeNull();
  });
});

describe('readMenuUrl', () => {
  it('reads website:menu', () => {
    expect(readMenuUrl({ 'website:menu': 'example.com/menu' })).toBe('https://example.com/menu');
  });
});

import { createConfiguredSource } from './createConfiguredSource';

// Neither source connects before its first request.
const CATALOG_SETTINGS = { databaseUrl: 'postgres://127.0.0.1/unused' };
const YELP_SETTINGS = { yelpApiKey: 'key', yelpApiUrl: 'http://127.0.0.1' };

describe('createConfiguredSource', () => {
  it('selects the catalog when only databaseUrl is set', () => {
    expect(createConfiguredSource(CATALOG_SETTINGS).info.attributionText).toContain(
      'OpenStreetMap',
    );
  });

  it('prefers Yelp when both sources are configured', () => {
    const source = createConfiguredSource({ ...CATALOG_SETTINGS, ...YELP_SETTINGS });

    expect(source.info.attributionText).toContain('Yelp');
  });

  it('returns null when neither source is configured', () => {
    expect(createConfiguredSource({})).toBeNull();
  });
});

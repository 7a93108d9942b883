import { createConfiguredSource } from './createConfiguredSource';
import { parseSettings } from '../settings';

// Neither source connects before its first request.
const DATABASE_URL = 'postgres://127.0.0.1/unused';

describe('createConfiguredSource', () => {
  it('selects the catalog when only DATABASE_URL is set', () => {
    const source = createConfiguredSource(parseSettings({ DATABASE_URL }));

    expect(source.supportedFilters).toContain('includeUnknownHours');
  });

  it('prefers Yelp when both sources are configured', async () => {
    const source = createConfiguredSource(parseSettings({ DATABASE_URL, YELP_API_KEY: 'key' }));

    expect((await source.getAttribution()).attributionText).toContain('Yelp');
  });

  it('returns null when neither source is configured', () => {
    expect(createConfiguredSource(parseSettings({}))).toBeNull();
  });
});

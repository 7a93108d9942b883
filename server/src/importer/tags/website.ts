import { readTagValues } from './readTag';
import type { Tags } from '../osm/elements';

function parseHttpsUrl(value: string): string | null {
  const absoluteUrl = value.includes('://') ? value : `https://${value}`;
  if (!URL.canParse(absoluteUrl)) {
    return null;
  }

  // An email address parses as a URL with a username, and a single word as one with a hostname.
  const { href, protocol, username, hostname } = new URL(absoluteUrl);
  const hasTopLevelDomain = /\.[a-z][a-z\d-]+$/.test(hostname);
  return protocol === 'https:' && username === '' && hasTopLevelDomain ? href : null;
}

/** Returns the first HTTPS website. A value without a scheme counts as HTTPS. */
export function readWebsite(tags: Tags): string | null {
  const urls = readTagValues(tags, 'website', 'contact:website', 'url').map(parseHttpsUrl);
  return urls.find(url => url !== null) ?? null;
}

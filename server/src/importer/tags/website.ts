import { readTagValues, type Tags } from './readTag';

function parseWebUrl(value: string): string | null {
  const absoluteUrl = value.includes('://') ? value : `https://${value}`;
  if (!URL.canParse(absoluteUrl)) {
    return null;
  }

  // An email address parses as a URL with a username, and a single word as one with a hostname.
  const { href, protocol, username, hostname } = new URL(absoluteUrl);
  const hasTopLevelDomain = /\.[a-z][a-z\d-]+$/.test(hostname);
  return /^https?:$/.test(protocol) && username === '' && hasTopLevelDomain ? href : null;
}

/** Returns the first HTTPS URL, or else the first HTTP one. No scheme counts as HTTPS. */
function readUrl(tags: Tags, ...keys: string[]): string | null {
  const urls = readTagValues(tags, ...keys).flatMap(value => parseWebUrl(value) ?? []);
  return urls.find(url => url.startsWith('https:')) ?? urls[0] ?? null;
}

export function readWebsiteUrl(tags: Tags): string | null {
  return readUrl(tags, 'website', 'contact:website', 'url');
}

export function readMenuUrl(tags: Tags): string | null {
  return readUrl(tags, 'website:menu', 'menu:url');
}

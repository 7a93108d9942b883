import { readTagValues, type Tags } from './readTag';
import { readWebsiteUrl } from './website';
import { removeGenericWords } from '../../names/genericWords';
import { normalizeName } from '../../names/normalizeName';

const BRAND_NAME_KEYS = ['brand', 'alt_name', 'official_name', 'short_name'];

export function readBrand(tags: Tags): string | null {
  return readTagValues(tags, 'brand')[0] ?? null;
}

/** "Blue Bottle Coffee" is also "Blue Bottle", but "Pizza Hut" is not also "Hut". */
function createNameKeys(name: string): string[] {
  const words = name.split(' ');
  const distinctiveWords = removeGenericWords(words);
  return [words.join(''), ...(distinctiveWords.length > 1 ? [distinctiveWords.join('')] : [])];
}

function readDomain(tags: Tags): string {
  const websiteUrl = readWebsiteUrl(tags);
  return websiteUrl ? new URL(websiteUrl).hostname.split('.').slice(-2).join('.') : '';
}

/** Returns the names and the domain that a restaurant shares with other branches of its chain. */
export function readChainKeys(tags: Tags): string[] {
  const [name] = readTagValues(tags, 'name').map(normalizeName);
  if (!name || tags['not:brand:wikidata']) {
    return [];
  }

  // Rules out a domain such as facebook.com, and the brand tag of a previous tenant.
  const nameStart = name.replace(/^the | /g, '').slice(0, 3);
  const resemblesName = (text: string): boolean => text.replaceAll(' ', '').includes(nameStart);

  const brand = readBrand(tags);
  if (brand && !resemblesName(normalizeName(brand))) {
    return [];
  }

  const brandNames = brand ? readTagValues(tags, ...BRAND_NAME_KEYS).map(normalizeName) : [];
  const nameKeys = new Set([name, ...brandNames].flatMap(createNameKeys));
  const domain = readDomain(tags);
  return resemblesName(domain) ? [...nameKeys, domain] : [...nameKeys];
}

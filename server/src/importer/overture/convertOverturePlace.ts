import type { OverturePlace } from './place';
import { convertTaxonomyToTags } from './taxonomy';
import type { ConvertPlace } from '../createPlaceConverter';
import type { ImportRecord, OmissionReason } from '../importRecord';
import type { Tags } from '../tags/readTag';

// Most unmatched places of other datasets are closed, duplicated or not restaurants, whatever
// their confidence.
const TRUSTED_DATASET = 'meta';
const MIN_TRUSTED_CONFIDENCE = 0.95;

const STREET_ADDRESS_PATTERN = /^(\d\S*|one|pier \d\S*) \S/i;

/** Directories, delivery services and discontinued hosts: not a restaurant's own website. */
const THIRD_PARTY_URL_PATTERN =
  /^(\w+:\/\/)?([^/]*\.)?(business\.site|hub\.biz|(bzlnk|cafes-city|doordash|eat24hours?|gastrobars|groupon|grubhub|menupages|opentable|sfgate|tablehero|tripadvisor|twitter|ubereats|yelp)\.com)\b/i;

function isTrusted({ sources, confidence }: OverturePlace): boolean {
  const hasTrustedSource = sources?.some(({ dataset }) => dataset === TRUSTED_DATASET) ?? false;
  return hasTrustedSource && (confidence ?? 0) >= MIN_TRUSTED_CONFIDENCE;
}

function convertToTags(place: OverturePlace): Tags {
  const [address] = place.addresses ?? [];
  return {
    ...convertTaxonomyToTags(place.taxonomy.hierarchy),
    name: place.names?.primary ?? '',
    // A brand without a Wikidata id is often a page of the same name in another city.
    brand: (place.brand?.wikidata && place.brand.names?.primary) ?? '',
    phone: place.phones?.join(';'),
    website: place.websites?.filter(url => url && !THIRD_PARTY_URL_PATTERN.test(url)).join(';'),
    'addr:street': address?.freeform?.match(STREET_ADDRESS_PATTERN) ? address.freeform : '',
    'addr:city': address?.locality ?? '',
    'addr:state': address?.region ?? '',
    'addr:postcode': address?.postcode?.replace(/(?<=^\d{5})-\d{4}$/, ''),
    disused: place.operating_status?.endsWith('closed') ? 'yes' : 'no',
  };
}

function findOmissionReason(place: OverturePlace, address: string | null): OmissionReason | null {
  if (!isTrusted(place)) {
    return 'untrusted';
  }
  return address === null ? 'noStreetAddress' : null;
}

export function convertOverturePlace(
  place: OverturePlace,
  convertPlace: ConvertPlace,
): ImportRecord {
  const providerId = `overture-${place.id}`;
  if (!place.geometry) {
    return { type: 'unlocated', providerId };
  }

  const [longitude, latitude] = place.geometry.coordinates;
  const record = convertPlace({
    dataset: 'overture',
    providerId,
    center: { latitude, longitude },
    tags: convertToTags(place),
    mapUrl: `https://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}&zoom=19`,
    editedAt: null,
  });
  return {
    ...record,
    omissionReason: record.omissionReason ?? findOmissionReason(place, record.listing.address),
    isConfirming: isTrusted(place),
  };
}

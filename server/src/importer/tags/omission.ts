import { readTagValues, type Tags } from './readTag';
import type { OmissionReason } from '../importRecord';

interface OmissionRule {
  reason: OmissionReason;
  keys: string[];
  value: RegExp;
  /** A presumption, which `access=yes` overrules. */
  isPresumed?: true;
}

const FREE_TEXT_KEYS = ['note', 'description', 'opening_hours'];

const OMISSION_RULES: OmissionRule[] = [
  { reason: 'notRestaurant', keys: ['name'], value: /\b((dog|pet) bakery|for dogs)\b/i },
  { reason: 'closed', keys: ['disused', 'abandoned'], value: /^yes$/ },
  { reason: 'closed', keys: ['shop'], value: /^vacant$/ },
  { reason: 'closed', keys: FREE_TEXT_KEYS, value: /^"?(temporar(il)?y|permanently) closed/i },
  { reason: 'closed', keys: ['name'], value: /(\(|- )((temporarily|permanently) )?closed\)?$/i },
  {
    reason: 'restrictedAccess',
    keys: ['access'],
    value: /^(?!(yes|public|permissive|customers?|destination|designated|unknown)$)/,
  },
  { reason: 'restrictedAccess', keys: FREE_TEXT_KEYS, value: /^"?no public access/i },
  // For the students, staff or ticket holders of an institution.
  { reason: 'restrictedAccess', keys: ['fast_food'], value: /^cafeteria$/, isPresumed: true },
  {
    reason: 'restrictedAccess',
    keys: ['name'],
    value: /\b(dining hall|concessions?|vending area)\b/i,
    isPresumed: true,
  },
];

/** Returns why the tags keep a place out of the catalog, or null. */
export function readOmissionReason(tags: Tags): OmissionReason | null {
  const matchingRule = OMISSION_RULES.find(
    ({ keys, value, isPresumed }) =>
      !(isPresumed && tags.access === 'yes') &&
      readTagValues(tags, ...keys).some(tagValue => value.test(tagValue)),
  );
  return matchingRule?.reason ?? null;
}

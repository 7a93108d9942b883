import {
  ASIAN_CATEGORY_ALIASES,
  getCategoryLabel,
  restaurantFeatureSchema,
} from '@noshwheel/contract';

import { type Cell, getPointInCell, isValidCell } from './grid';
import { generateTemplates, type SampleCategory } from './listingTemplates';
import { createSeededRandom, type SeededRandom } from './seededRandom';
import {
  NAME_ADJECTIVES,
  NAME_NOUNS,
  NAME_SUFFIXES_BY_CATEGORY,
  STREET_NAMES,
  STREET_SUFFIXES,
} from './vocabulary';
import { findTimeZone } from '../../server/src/openingHours/findTimeZone';
import type { Listing } from '../../server/src/sources/listing';

const PROVIDER_ID_PATTERN = /^sample-(\d+)-(\d+)-\d+$/;
const MISSING_FIELD_PROBABILITY = 0.08;
const FEATURE_PROBABILITY = 0.3;
const WEBSITE_PROBABILITY = 0.8;
const MENU_PROBABILITY = 0.5;

const KINDS_BY_CATEGORY: Partial<Record<SampleCategory, Listing['kinds']>> = {
  coffee: ['coffee'],
  crepes: ['meal', 'dessert'],
  dessert: ['dessert'],
};

function getCategoryFields(
  category: SampleCategory,
): Pick<Listing, 'categoryTitles' | 'categoryAliases'> {
  if (category === 'coffee') {
    return { categoryTitles: ['Coffee'], categoryAliases: [] };
  }
  return {
    categoryTitles: [getCategoryLabel(category)],
    categoryAliases: ASIAN_CATEGORY_ALIASES.includes(category) ? [category, 'asian'] : [category],
  };
}

function generateName(category: SampleCategory, random: SeededRandom): string {
  const wordLists = [NAME_ADJECTIVES, NAME_NOUNS, NAME_SUFFIXES_BY_CATEGORY[category]];
  return wordLists.map(random.selectItem).join(' ');
}

function generateAddress(random: SeededRandom): string {
  const street = [STREET_NAMES, STREET_SUFFIXES].map(random.selectItem).join(' ');
  return `${random.generateInteger(1, 999)} ${street}`;
}

function generateDetails(
  providerId: string,
  random: SeededRandom,
): Pick<Listing, 'features' | 'websiteUrl' | 'menuUrl'> {
  const websiteUrl = `${random.selectItem(['https', 'https', 'http'])}://${providerId}.example.org/`;
  return {
    features: restaurantFeatureSchema.options.filter(() =>
      random.generateBoolean(FEATURE_PROBABILITY),
    ),
    websiteUrl: random.generateBoolean(WEBSITE_PROBABILITY) ? websiteUrl : null,
    menuUrl: random.generateBoolean(MENU_PROBABILITY) ? `${websiteUrl}menu` : null,
  };
}

/** Returns the same listings on each call with the same cell. */
export function generateCellListings(cell: Cell): Listing[] {
  const idPrefix = `sample-${cell.row}-${cell.column}`;
  const random = createSeededRandom(idPrefix);
  const detailsRandom = createSeededRandom(`${idPrefix} details`);
  const timeZone = findTimeZone(getPointInCell(cell, 0.5, 0.5));

  return generateTemplates(random).map(({ category, brand, priceLevel, schedule }, index) => {
    const providerId = `${idPrefix}-${index}`;
    const point = getPointInCell(cell, random.generateFraction(), random.generateFraction());
    const hasRating = !random.generateBoolean(MISSING_FIELD_PROBABILITY);
    const hasPhone = !random.generateBoolean(MISSING_FIELD_PROBABILITY);
    return {
      providerId,
      name: brand ?? generateName(category, random),
      ...getCategoryFields(category),
      kinds: KINDS_BY_CATEGORY[category] ?? ['meal'],
      brand: brand ?? null,
      rating: hasRating ? random.generateInteger(6, 10) / 2 : null,
      reviewCount: hasRating ? random.generateInteger(5, 1200) : null,
      priceLevel,
      ...point,
      address: generateAddress(random),
      // 555-0100 to 555-0199 are reserved for fictional use.
      phone: hasPhone ? `+13105550${random.generateInteger(100, 199)}` : null,
      providerUrl: `https://example.com/${providerId}`,
      ...generateDetails(providerId, detailsRandom),
      imageUrl: null,
      isUnconfirmed: false,
      timeZone,
      schedule,
    };
  });
}

export function findListing(providerId: string): Listing | undefined {
  const match = PROVIDER_ID_PATTERN.exec(providerId);
  const cell = match && { row: Number(match[1]), column: Number(match[2]) };
  if (!cell || !isValidCell(cell)) {
    return undefined;
  }
  return generateCellListings(cell).find(listing => listing.providerId === providerId);
}

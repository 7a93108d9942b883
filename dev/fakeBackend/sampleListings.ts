import {
  ASIAN_CATEGORY_ALIASES,
  CATEGORY_ALIASES,
  type CategoryAlias,
  getCategoryLabel,
  PRICE_LEVELS,
  type PriceLevel,
} from '@noshwheel/contract';

import { type Cell, getPointInCell, isValidCell } from './grid';
import { getNauticalTimeZone, SCHEDULE_GROUPS } from './schedules';
import { createSeededRandom, type SeededRandom } from './seededRandom';
import {
  NAME_ADJECTIVES,
  NAME_NOUNS,
  NAME_SUFFIXES_BY_CATEGORY,
  STREET_NAMES,
  STREET_SUFFIXES,
} from './vocabulary';
import type { Schedule } from '../../server/src/openingHours/schedule';
import type { Listing } from '../../server/src/sources/listing';

const PROVIDER_ID_PATTERN = /^sample-(\d+)-(\d+)-\d+$/;
const UNKNOWN_HOURS_LISTINGS_PER_CELL = 8;
const MISSING_FIELD_PROBABILITY = 0.08;
const WEIGHTED_PRICE_LEVELS = [1, 1, 1, 1, 2, 2, 2, 2, 3, 3, 4, null] as const;

interface ListingTemplate {
  category: CategoryAlias;
  priceLevel: PriceLevel | null;
  schedule: Schedule | null;
}

/** Gives each category, and pizza at each price level, a schedule group that covers every hour. */
function generateTemplates(random: SeededRandom): ListingTemplate[] {
  function generateGroup(category: CategoryAlias, priceLevel?: PriceLevel): ListingTemplate[] {
    return random.selectItem(SCHEDULE_GROUPS).map(schedule => ({
      category,
      priceLevel: priceLevel ?? random.selectItem(WEIGHTED_PRICE_LEVELS),
      schedule,
    }));
  }

  const otherCategories = CATEGORY_ALIASES.filter(category => category !== 'pizza');
  return [
    ...PRICE_LEVELS.flatMap(priceLevel => generateGroup('pizza', priceLevel)),
    ...otherCategories.flatMap(category => generateGroup(category)),
    ...Array.from({ length: UNKNOWN_HOURS_LISTINGS_PER_CELL }, () => ({
      category: random.selectItem(CATEGORY_ALIASES),
      priceLevel: random.selectItem(WEIGHTED_PRICE_LEVELS),
      schedule: null,
    })),
  ];
}

function generateName(category: CategoryAlias, random: SeededRandom): string {
  const wordLists = [NAME_ADJECTIVES, NAME_NOUNS, NAME_SUFFIXES_BY_CATEGORY[category]];
  return wordLists.map(random.selectItem).join(' ');
}

function generateAddress(random: SeededRandom): string {
  const street = [STREET_NAMES, STREET_SUFFIXES].map(random.selectItem).join(' ');
  return `${random.generateInteger(1, 999)} ${street}`;
}

/** Returns the same listings on each call with the same cell. */
export function generateCellListings(cell: Cell): Listing[] {
  const idPrefix = `sample-${cell.row}-${cell.column}`;
  const random = createSeededRandom(idPrefix);

  return generateTemplates(random).map(({ category, priceLevel, schedule }, index) => {
    const providerId = `${idPrefix}-${index}`;
    const point = getPointInCell(cell, random.generateFraction(), random.generateFraction());
    const hasRating = random.generateFraction() >= MISSING_FIELD_PROBABILITY;
    const hasPhone = random.generateFraction() >= MISSING_FIELD_PROBABILITY;
    return {
      providerId,
      name: generateName(category, random),
      categoryTitles: [getCategoryLabel(category)],
      categoryAliases: ASIAN_CATEGORY_ALIASES.includes(category) ? [category, 'asian'] : [category],
      rating: hasRating ? random.generateInteger(6, 10) / 2 : null,
      reviewCount: hasRating ? random.generateInteger(5, 1200) : null,
      priceLevel,
      latitude: point.latitude,
      longitude: point.longitude,
      address: generateAddress(random),
      // 555-0100 to 555-0199 are reserved for fictional use.
      phone: hasPhone ? `+13105550${random.generateInteger(100, 199)}` : null,
      providerUrl: `https://example.com/${providerId}`,
      imageUrl: null,
      timeZone: getNauticalTimeZone(point.longitude),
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

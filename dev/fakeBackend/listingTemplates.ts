import {
  CATEGORY_ALIASES,
  type CategoryAlias,
  PRICE_LEVELS,
  type PriceLevel,
} from '@noshwheel/contract';

import { ALWAYS_OPEN_SCHEDULE, DAYTIME_SCHEDULE, SCHEDULE_GROUPS } from './schedules';
import type { SeededRandom } from './seededRandom';
import type { Listing } from '../../server/src/sources/listing';

const UNKNOWN_HOURS_LISTINGS_PER_CELL = 8;
const WEIGHTED_PRICE_LEVELS = [1, 1, 1, 1, 2, 2, 2, 2, 3, 3, 4, null] as const;

export type SampleCategory = CategoryAlias | 'coffee';

interface ListingTemplate extends Pick<Listing, 'priceLevel' | 'schedule'> {
  category: SampleCategory;
  brand?: string;
}

/** Every cell has these chains and coffee shops. */
const FIXED_TEMPLATES: ListingTemplate[] = [
  { category: 'burgers', brand: 'Burger Junction', priceLevel: 1, schedule: ALWAYS_OPEN_SCHEDULE },
  {
    category: 'coffee',
    brand: 'Percolator Express',
    priceLevel: 1,
    schedule: ALWAYS_OPEN_SCHEDULE,
  },
  { category: 'coffee', priceLevel: 1, schedule: DAYTIME_SCHEDULE },
  { category: 'coffee', priceLevel: 2, schedule: DAYTIME_SCHEDULE },
];

/** Gives each category, and pizza at each price level, a schedule group that covers every hour. */
export function generateTemplates(random: SeededRandom): ListingTemplate[] {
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
    ...FIXED_TEMPLATES,
  ];
}

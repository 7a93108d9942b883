import { getPointNorthOfBoston } from './catalogFixtures';

/** Values are unknown so that a test can make any field invalid. */
export type YelpBusiness = Record<string, unknown>;

let lastBusinessNumber = 0;

/** `start` and `end` are local `HHMM`. Day 0 is Monday. */
export function createYelpHours(
  start: string,
  end: string,
  days = [0, 1, 2, 3, 4, 5, 6],
): unknown[] {
  const isOvernight = end < start && end !== '0000';
  const open = days.map(day => ({ day, start, end, is_overnight: isOvernight }));
  return [{ hours_type: 'REGULAR', is_open_now: true, open }];
}

/** Creates a fictional, always-open business north of `BOSTON`, with a unique id. */
export function createYelpBusiness(
  overrides: YelpBusiness = {},
  distanceMeters = 100,
): YelpBusiness {
  lastBusinessNumber += 1;
  return {
    id: String(lastBusinessNumber).padStart(22, '-_'),
    name: `Business ${lastBusinessNumber}`,
    is_closed: false,
    url: `https://www.yelp.com/biz/business-${lastBusinessNumber}?utm_source=example`,
    image_url: '',
    rating: 4.3,
    review_count: 210,
    price: '$$',
    phone: '+16175550100',
    categories: [{ alias: 'pizza', title: 'Pizza' }],
    coordinates: getPointNorthOfBoston(distanceMeters),
    // Yelp's own distance can disagree with its coordinates.
    distance: distanceMeters + 1_400,
    location: {
      address1: '1 Main St',
      address2: null,
      display_address: ['1 Main St', 'Boston, MA 02108'],
    },
    business_hours: createYelpHours('0000', '0000'),
    ...overrides,
  };
}

/** Creates businesses 10 m apart, nearest first. */
export function createYelpBusinesses(
  count: number,
  getOverrides: (index: number) => YelpBusiness = () => ({}),
): YelpBusiness[] {
  return Array.from({ length: count }, (_, index) =>
    createYelpBusiness(getOverrides(index), (index + 1) * 10),
  );
}

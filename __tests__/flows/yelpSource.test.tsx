import { screen } from '@testing-library/react-native';

import { createYelpError } from '../../server/test/fakeYelp';
import {
  createYelpBusiness,
  createYelpBusinesses,
  createYelpHours,
} from '../../server/test/yelpFixtures';
import { DAY_MS, HOUR_MS } from '../../src/utils/hours/duration';
import {
  getFirstRow,
  getNames,
  getRowNames,
  loadMorePages,
  readListedNames,
} from '../support/searchActions';
import { device, restartApp, runEvent } from '../support/testApp';
import { openFirstResult, openSearch, pressButton } from '../support/userActions';
import { connectToYelp } from '../support/yelpBackend';

const FRIDAY_NOON_IN_BOSTON = Date.parse('2027-01-08T12:00:00-05:00');

beforeEach(() => jest.setSystemTime(FRIDAY_NOON_IN_BOSTON));

it('lists the open businesses, nearest first', async () => {
  await connectToYelp([
    createYelpBusiness({ name: 'Far' }, 900),
    createYelpBusiness({ name: 'Dinner only', business_hours: createYelpHours('1700', '2200') }),
    createYelpBusiness({ name: 'Near' }, 300),
  ]);

  await openSearch();

  expect(getRowNames()).toEqual(['Near', 'Far']);
});

it('shows the rating, the review count and the price', async () => {
  await connectToYelp([createYelpBusiness({ rating: 4.3, review_count: 210, price: '$$' })]);

  await openSearch();

  expect(getFirstRow()).toHaveTextContent(/4\.3.*210.*\$\$/);
});

it("pages across Yelp's batches of 50 without a gap or a repeat", async () => {
  const businesses = createYelpBusinesses(55);
  await connectToYelp(businesses);
  await openSearch();

  await loadMorePages(2);

  expect(await readListedNames()).toEqual(getNames(businesses));
});

it('shows the current record on Details', async () => {
  const business = createYelpBusiness();
  await connectToYelp([business]);
  await openSearch();
  business.phone = '+16175550199';

  await openFirstResult();

  expect(screen.getByText('(617) 555-0199')).toBeVisible();
});

it("opens the business's page on Yelp inside the app", async () => {
  const business = createYelpBusiness();
  await connectToYelp([business]);
  await openSearch();
  await openFirstResult();

  await pressButton('Open review page');

  expect(screen.getByTestId('web-page')).toHaveTextContent(business.url);
});

it("keeps a saved entry's holiday closure after a search, whose records lack it", async () => {
  await connectToYelp([
    createYelpBusiness({
      business_hours: createYelpHours('1100', '2100'),
      special_hours: [{ date: '2027-01-09', is_closed: true, start: null, end: null }],
    }),
  ]);
  await openSearch();
  await openFirstResult();
  await pressButton('Add to wheel');

  await restartApp({ afterMs: HOUR_MS });
  await pressButton('Find restaurants');
  await runEvent(() => device.setOffline(true));
  await restartApp({ afterMs: DAY_MS });
  await pressButton('My list');

  expect(screen.getByTestId('entry-row')).toHaveTextContent(/Closed/);
});

it("reports Yelp's rate limit", async () => {
  const yelp = await connectToYelp([]);
  yelp.intercept = () => createYelpError(429, 'TOO_MANY_REQUESTS_PER_SECOND');

  await openSearch();

  expect(screen.getByText('Too many searches, try again in a minute')).toBeVisible();
});

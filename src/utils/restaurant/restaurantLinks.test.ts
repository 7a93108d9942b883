import { getHostName, getReviewPageUrl, getWebsiteUrl } from './restaurantLinks';

const WEBSITE_URL = 'https://tenoch.example/';
const REVIEW_PAGE_URL = 'https://www.yelp.com/biz/tenoch';
const MAP_URL = 'https://www.openstreetmap.org/node/1';
const UNRATED = { rating: null, reviewCount: null, websiteUrl: null };

it.each([
  ['a rating', { rating: 4, reviewCount: 9, providerUrl: REVIEW_PAGE_URL }, REVIEW_PAGE_URL],
  ['no reviews yet', { reviewCount: 0, providerUrl: REVIEW_PAGE_URL }, REVIEW_PAGE_URL],
  ['a website as providerUrl', { providerUrl: WEBSITE_URL }, null],
  ['a map page as providerUrl', { providerUrl: MAP_URL }, null],
])('finds the review page, if any, of a record with %s', (_title, fields, expectedUrl) => {
  expect(getReviewPageUrl({ ...UNRATED, ...fields })).toBe(expectedUrl);
});

it.each([
  ['a websiteUrl', { websiteUrl: WEBSITE_URL, providerUrl: MAP_URL }, WEBSITE_URL],
  ['a website as providerUrl', { providerUrl: WEBSITE_URL }, WEBSITE_URL],
  ['a review page as providerUrl', { rating: 4, providerUrl: REVIEW_PAGE_URL }, null],
  ['a map page as providerUrl', { providerUrl: MAP_URL }, null],
  ['a map page as websiteUrl', { websiteUrl: MAP_URL, providerUrl: MAP_URL }, null],
])('finds the website, if any, of a record with %s', (_title, fields, expectedUrl) => {
  expect(getWebsiteUrl({ ...UNRATED, ...fields })).toBe(expectedUrl);
});

it.each([
  ['HTTP://WWW.Tenoch.example:8080/menu', 'tenoch.example'],
  ['https://social.example/@tenoch', 'social.example'],
  ['https://tenoch.example@other.example/', 'other.example'],
  ['https://order.tenoch.example?from=a@b', 'order.tenoch.example'],
])('reads the host name of %s', (url, expectedName) => {
  expect(getHostName(url)).toBe(expectedName);
});

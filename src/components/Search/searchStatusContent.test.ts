import { getFailureContent } from './searchStatusContent';

it.each([
  [0, 'a minute'],
  [60, 'a minute'],
  [61, '2 minutes'],
  [3_600, '60 minutes'],
  [3_601, '2 hours'],
])('words a Retry-After of %d seconds as "%s"', (seconds, expectedDelay) => {
  const { title } = getFailureContent({ retryAfterMs: seconds * 1000 });

  expect(title).toBe(`Too many searches, try again in ${expectedDelay}`);
});

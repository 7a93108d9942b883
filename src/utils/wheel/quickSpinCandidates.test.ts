import { selectQuickSpinCandidates } from './quickSpinCandidates';
import {
  createTestInterval,
  createTestSearchResult,
  createSeededBytes,
  START_TIME,
} from '../../../__tests__/support/fixtures';

it('omits restaurants that close within 30 minutes', () => {
  const results = ['21:00', '22:10', '22:11'].map(closingTime =>
    createTestSearchResult({
      name: closingTime,
      openIntervals: [createTestInterval('08T11:00', `08T${closingTime}`)],
    }),
  );

  const candidates = selectQuickSpinCandidates(results, START_TIME, createSeededBytes(1));

  expect(candidates.map(candidate => candidate.name)).toEqual(['22:11']);
});

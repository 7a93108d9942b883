import { combineSlices } from '@reduxjs/toolkit';

import { selectEligibility } from './eligibility';
import {
  createTestFoundEntry,
  createTestInterval,
  START_TIME,
} from '../../../__tests__/support/fixtures';
import { createUserSkip } from '../../utils/lists/skip';
import {
  addEntries,
  endSkips,
  listsSlice,
  recordPick,
  setTakesTurns,
  skipEntries,
  withdrawLastPick,
} from '../slices/listsSlice';
import { setPlannedTime, spinsSlice } from '../slices/spinsSlice';

const reducer = combineSlices(listsSlice, spinsSlice);
const LUNCH_INTERVAL = createTestInterval('09T11:00', '09T14:00');
const PLAN_LUNCH = setPlannedTime('2027-01-09T12:30:00-08:00');
const PLAN_NIGHT = setPlannedTime('2027-01-09T03:00:00-08:00');

function createEntry(id, overrides) {
  return { ...createTestFoundEntry({ name: id, ...overrides }), id };
}

const ADD_OPEN_ENTRIES = addEntries(['A', 'B', 'C'].map(id => createEntry(id)));
const ADD_LUNCH_ENTRY = addEntries([createEntry('Lunch', { openIntervals: [LUNCH_INTERVAL] })]);

function getEligibilityAfter(...actions) {
  const state = actions.flat().reduce((previous, action) => reducer(previous, action), undefined);
  return selectEligibility(state, { wheelKind: 'saved', now: START_TIME });
}

function getEligibleIdsAfter(...actions) {
  return getEligibilityAfter(...actions).eligibleEntries.map(entry => entry.id);
}

function recordPicks(...entryIds) {
  return entryIds.map((entryId, index) =>
    recordPick({ entryId, pickedAt: new Date(START_TIME + index).toISOString() }),
  );
}

function skipForToday(entryId) {
  return skipEntries([{ entryId, skip: createUserSkip(START_TIME) }]);
}

it('keeps a closed entry on the wheel until it is skipped', () => {
  expect(getEligibilityAfter(ADD_LUNCH_ENTRY).unavailableStates).toMatchObject([
    { availability: 'closed', opensAt: LUNCH_INTERVAL.opensAt, skip: null },
  ]);
});

it('reports the stored reason of a skip', () => {
  expect(getEligibilityAfter(ADD_OPEN_ENTRIES, skipForToday('B')).skippedStates).toMatchObject([
    { entry: { id: 'B' }, skip: { reason: 'user' } },
  ]);
});

it('evaluates hours at the planned time', () => {
  expect(getEligibilityAfter(ADD_LUNCH_ENTRY, PLAN_LUNCH).entryStates).toMatchObject([
    { availability: 'open' },
  ]);
});

it('ignores a planned time that has passed', () => {
  const planPastTime = setPlannedTime('2027-01-09T12:30:00+09:00');

  expect(getEligibilityAfter(ADD_LUNCH_ENTRY, planPastTime).entryStates).toMatchObject([
    { availability: 'closed' },
  ]);
});

it('ignores a skip for being closed while the restaurant is open', () => {
  const skipAsClosed = skipEntries([{ entryId: 'A', skip: { reason: 'closed', endsAt: null } }]);

  expect(getEligibleIdsAfter(ADD_OPEN_ENTRIES, skipAsClosed)).toEqual(['A', 'B', 'C']);
});

it('keeps earlier picks on a list that does not take turns', () => {
  expect(getEligibleIdsAfter(ADD_OPEN_ENTRIES, recordPicks('A', 'B'))).toEqual(['A', 'B', 'C']);
});

describe('on a list that takes turns', () => {
  it.each([
    ['earlier picks sit out', recordPicks('A', 'B'), ['C']],
    ['a new round omits the latest pick', recordPicks('A', 'C', 'B'), ['A', 'C']],
    [
      'the latest pick returns after the first of a new round',
      recordPicks('A', 'B', 'C', 'A'),
      ['B', 'C'],
    ],
    ['a withdrawn pick is no turn', [...recordPicks('A', 'B'), withdrawLastPick()], ['B', 'C']],
    [
      'a withdrawn pick begins no round',
      [...recordPicks('A', 'B', 'C', 'A'), withdrawLastPick()],
      ['A', 'B'],
    ],
    [
      'a skipped entry does not stall a round',
      [skipForToday('C'), ...recordPicks('A', 'B')],
      ['A'],
    ],
    [
      'a closed entry does not stall a round',
      [ADD_LUNCH_ENTRY, ...recordPicks('A', 'B', 'C')],
      ['A', 'B', 'Lunch'],
    ],
    [
      'the only viable entry can repeat',
      [skipForToday('B'), skipForToday('C'), ...recordPicks('A')],
      ['A'],
    ],
    [
      'a time when all are closed does not end a round',
      [...recordPicks('A'), PLAN_NIGHT],
      ['B', 'C'],
    ],
    [
      'a round that begins while all are closed omits the latest pick',
      [...recordPicks('A', 'B', 'C'), PLAN_NIGHT],
      ['A', 'B'],
    ],
    [
      'a skip of the last pick outlasts the round',
      [...recordPicks('A'), ...['A', 'B', 'C'].map(skipForToday)],
      [],
    ],
    ['the last pick can be brought back', [...recordPicks('A', 'B'), endSkips(['B'])], ['B', 'C']],
    [
      'turning it off ends the round',
      [...recordPicks('A', 'B'), setTakesTurns(false)],
      ['A', 'B', 'C'],
    ],
  ])('%s', (_title, actions, expectedIds) => {
    expect(getEligibleIdsAfter(ADD_OPEN_ENTRIES, setTakesTurns(true), actions)).toEqual(
      expectedIds,
    );
  });
});

import fc from 'fast-check';

import {
  activateList,
  addEntries,
  addList,
  deleteList,
  removeEntries,
  restoreEntries,
  listsSlice,
  listsStateSchema,
} from './listsSlice';
import {
  createTestCustomEntries,
  createTestCustomEntry,
  createTestFoundEntry,
} from '../../../__tests__/support/fixtures';
import { checkProperty } from '../../../__tests__/support/properties';

const { selectEntries } = listsSlice.getSelectors();

function applyActions(actions, state = listsSlice.getInitialState()) {
  return actions.reduce(listsSlice.reducer, state);
}

it('does not add the same providerId twice', () => {
  const state = applyActions([
    addEntries([createTestFoundEntry()]),
    addEntries([createTestFoundEntry()]),
  ]);

  expect(selectEntries(state)).toHaveLength(1);
});

it('adds the same providerId to two lists', () => {
  const state = applyActions([
    addEntries([createTestFoundEntry()]),
    addList({ id: 'second', name: 'Second' }),
    addEntries([createTestFoundEntry()]),
  ]);

  expect(state.lists.map(list => list.entries.length)).toEqual([1, 1]);
});

it('restores entries ahead of those added since their removal', () => {
  const filledState = applyActions([addEntries(createTestCustomEntries(2))]);
  const entries = selectEntries(filledState);

  const state = applyActions(
    [
      removeEntries(entries.map(entry => entry.id)),
      addEntries([createTestCustomEntry('Later')]),
      restoreEntries({ listId: filledState.activeListId, entries }),
    ],
    filledState,
  );

  expect(selectEntries(state).map(entry => entry.name)).toEqual(['Place 1', 'Place 2', 'Later']);
});

describe('any sequence of actions', () => {
  /** Each creates actions from the current state, an earlier state, and an arbitrary number. */
  const ACTION_FACTORIES = [
    ({ number }) => [addEntries(createTestCustomEntries(number))],
    ({ number }) => [addEntries([createTestFoundEntry({ providerId: `r${number % 3}` })])],
    ({ state, number }) => [
      removeEntries(
        selectEntries(state)
          .slice(number)
          .map(({ id }) => id),
      ),
    ],
    ({ earlierState }) => [
      restoreEntries({ listId: earlierState.activeListId, entries: selectEntries(earlierState) }),
    ],
    ({ number }) => createTestCustomEntries(number).map(({ id }) => addList({ id, name: id })),
    ({ earlierState }) => [activateList(earlierState.activeListId)],
    ({ earlierState }) => [deleteList(earlierState.activeListId)],
  ];

  function expectUnique(values) {
    expect(new Set(values).size).toBe(values.length);
  }

  function expectListRules(state) {
    expect(listsStateSchema.parse(state)).toEqual(state);
    expect(state.lists.length).toBeLessThanOrEqual(20);
    expect(state.lists.map(list => list.id)).toContain(state.activeListId);
    for (const { entries } of state.lists) {
      const sortIndexes = entries.map(entry => entry.sortIndex);
      expect(entries.length).toBeLessThanOrEqual(30);
      expect(sortIndexes).toEqual(sortIndexes.toSorted((a, b) => a - b));
      expectUnique(sortIndexes);
      expectUnique(entries.map(entry => entry.providerId ?? entry.id));
    }
  }

  it('keeps the list rules', () => {
    const arbitraryStep = fc.tuple(fc.constantFrom(...ACTION_FACTORIES), fc.nat(20));

    checkProperty(fc.array(arbitraryStep, { maxLength: 30, size: 'max' }), steps => {
      const states = [listsSlice.getInitialState()];
      for (const [createActions, number] of steps) {
        const state = states.at(-1);
        const earlierState = states[number % states.length];
        states.push(applyActions(createActions({ state, earlierState, number }), state));
      }

      expectListRules(states.at(-1));
    });
  });
});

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
  createTestList,
} from '../../../__tests__/support/fixtures';
import { checkProperty } from '../../../__tests__/support/properties';

const { selectEntries } = listsSlice.getSelectors();

function applyActions(actions, state = listsSlice.getInitialState()) {
  return actions.reduce(listsSlice.reducer, state);
}

function addEmptyList(id) {
  return addList({ list: createTestList(id, []) });
}

function restoreEntriesOf(state) {
  return restoreEntries(selectEntries(state).map(item => ({ listId: state.activeListId, item })));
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
    addEmptyList('second'),
    activateList('second'),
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
      restoreEntriesOf(filledState),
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
    ({ earlierState }) => [restoreEntriesOf(earlierState)],
    ({ number }) => createTestCustomEntries(number).map(({ id }) => addEmptyList(id)),
    ({ earlierState }) => [activateList(earlierState.activeListId)],
    ({ earlierState }) => [deleteList(earlierState.activeListId)],
  ];

  function expectAfterAnyActions(assertState) {
    const arbitraryStep = fc.tuple(fc.constantFrom(...ACTION_FACTORIES), fc.nat(20));

    checkProperty(fc.array(arbitraryStep, { maxLength: 30, size: 'max' }), steps => {
      const states = [listsSlice.getInitialState()];
      for (const [createActions, number] of steps) {
        const state = states.at(-1);
        const earlierState = states[number % states.length];
        states.push(applyActions(createActions({ state, earlierState, number }), state));
      }
      assertState(states.at(-1));
    });
  }

  function expectOfEveryList(assertEntries) {
    expectAfterAnyActions(state => state.lists.forEach(list => assertEntries(list.entries)));
  }

  it('leaves a state that can be stored', () => {
    expectAfterAnyActions(state => expect(listsStateSchema.parse(state)).toEqual(state));
  });

  it('leaves at most 20 lists', () => {
    expectAfterAnyActions(state => expect(state.lists.length).toBeLessThanOrEqual(20));
  });

  it('leaves an existing list active', () => {
    expectAfterAnyActions(({ lists, activeListId }) =>
      expect(lists.map(list => list.id)).toContain(activeListId),
    );
  });

  it('leaves at most 30 entries on a list', () => {
    expectOfEveryList(entries => expect(entries.length).toBeLessThanOrEqual(30));
  });

  it('leaves entries in strictly ascending sortIndex order', () => {
    expectOfEveryList(entries => {
      const sortIndexes = entries.map(entry => entry.sortIndex);
      expect(sortIndexes).toEqual([...new Set(sortIndexes)].sort((a, b) => a - b));
    });
  });

  it('leaves no restaurant twice on a list', () => {
    expectOfEveryList(entries => {
      const ids = entries.map(entry => entry.providerId ?? entry.id);
      expect(ids).toEqual([...new Set(ids)]);
    });
  });
});

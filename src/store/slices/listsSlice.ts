import type { PlacesResponse } from '@noshwheel/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { getRestaurant, getRestaurants } from '../../api/restaurantApi';
import { getOpenStatus } from '../../utils/hours/openStatus';
import {
  appendEntries,
  createEntryList,
  type EntryList,
  entryListSchema,
  findEntry,
  getInsertionFailure,
  MAX_LIST_COUNT,
} from '../../utils/lists/entryList';
import type { EntryRemoval } from '../../utils/lists/removal';
import { createClosedSkip, type Skip } from '../../utils/lists/skip';
import { clearTurns, commitTurn, withdrawTurn } from '../../utils/lists/turns';
import {
  type CustomEntryInput,
  isFoundEntry,
  updateCustomEntry,
  type WheelEntry,
} from '../../utils/lists/wheelEntry';
import { type FoundSnapshot, updateSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { findByName } from '../../utils/text/nameMatching';

export const listsStateSchema = z.object({
  lists: z.tuple([entryListSchema], entryListSchema),
  activeListId: z.string(),
});
export type ListsState = z.infer<typeof listsStateSchema>;

const initialList = createEntryList('default', 'My list');

const initialState: ListsState = { lists: [initialList], activeListId: initialList.id };

function findList(state: ListsState, listId: string): EntryList | undefined {
  return state.lists.find(list => list.id === listId);
}

function getActiveList(state: ListsState): EntryList {
  return findList(state, state.activeListId) ?? state.lists[0];
}

/** Does nothing when the array is empty. */
function replaceLists(state: ListsState, [firstList, ...otherLists]: EntryList[]): void {
  if (firstList) {
    state.lists = [firstList, ...otherLists];
    state.activeListId = getActiveList(state).id;
  }
}

/** Precedes each change to a skip, which the last pick's turn would otherwise overwrite. */
function commitActiveTurn(state: ListsState): EntryList {
  const list = getActiveList(state);
  return Object.assign(list, commitTurn(list));
}

/** Search results are not applied: Yelp's lack the holiday hours that its details have. */
function applyRefresh(state: ListsState, { results, unlistedIds }: PlacesResponse): void {
  for (const entry of state.lists.flatMap(list => list.entries).filter(isFoundEntry)) {
    const restaurant = results.find(({ providerId }) => providerId === entry.providerId);
    if (restaurant) {
      Object.assign(entry, updateSnapshot(entry, restaurant));
      if (entry.skip?.reason === 'closed' && entry.skip.endsAt === null) {
        const openStatus = getOpenStatus(entry, Date.parse(entry.fetchedAt));
        entry.skip = openStatus.kind === 'closed' ? createClosedSkip(openStatus.opensAt) : null;
      }
    } else if (unlistedIds.includes(entry.providerId)) {
      entry.isUnlisted = true;
    }
  }
}

/** An entry action without a `listId` applies to the active list. */
export const listsSlice = createSlice({
  name: 'lists',
  initialState,
  reducers: {
    addEntries(state, { payload: entries }: PayloadAction<WheelEntry[]>) {
      appendEntries(getActiveList(state), entries);
    },
    removeEntries(state, { payload: entryIds }: PayloadAction<string[]>) {
      const list = getActiveList(state);
      list.entries = list.entries.filter(entry => !entryIds.includes(entry.id));
    },
    restoreEntries(state, { payload: removals }: PayloadAction<EntryRemoval[]>) {
      for (const { listId, item: entry } of removals) {
        const list = findList(state, listId);
        if (list && getInsertionFailure(list, entry) === null) {
          list.entries.push(entry);
          list.entries.sort((a, b) => a.sortIndex - b.sortIndex);
        }
      }
    },
    /** Of a found entry, only the notes change. */
    editEntry(state, { payload }: PayloadAction<{ id: string; input: CustomEntryInput }>) {
      const entry = findEntry(getActiveList(state).entries, { entryId: payload.id });
      if (entry?.source === 'custom') {
        Object.assign(entry, updateCustomEntry(entry, payload.input));
      } else if (entry) {
        entry.notes = payload.input.notes || null;
      }
    },
    /** The entry keeps its id, notes, position and skip. */
    convertToFoundEntry(
      state,
      { payload }: PayloadAction<{ id: string; restaurant: FoundSnapshot }>,
    ) {
      const { entries } = getActiveList(state);
      const entry = findEntry(entries, { entryId: payload.id });
      if (entry?.source === 'custom' && !findEntry(entries, payload.restaurant)) {
        Object.assign(entry, payload.restaurant);
      }
    },
    skipEntries(state, { payload: skips }: PayloadAction<{ entryId: string; skip: Skip }[]>) {
      const list = commitActiveTurn(state);
      for (const entry of list.entries) {
        entry.skip = skips.find(({ entryId }) => entryId === entry.id)?.skip ?? entry.skip;
      }
    },
    endSkips(state, { payload: entryIds }: PayloadAction<string[]>) {
      const list = commitActiveTurn(state);
      for (const entry of list.entries.filter(({ id }) => entryIds.includes(id))) {
        entry.skip = null;
      }
    },
    recordPick(state, { payload: pick }: PayloadAction<{ entryId: string; pickedAt: string }>) {
      const list = commitActiveTurn(state);
      list.lastPick = { ...pick, isCommitted: false };
    },
    withdrawLastPick(state) {
      const list = getActiveList(state);
      Object.assign(list, withdrawTurn(list));
    },
    setTakesTurns(state, { payload: takesTurns }: PayloadAction<boolean>) {
      const list = getActiveList(state);
      list.takesTurns = takesTurns;
      list.entries = clearTurns(list.entries);
    },
    addList(state, { payload }: PayloadAction<{ list: EntryList; index?: number }>) {
      const { list, index = state.lists.length } = payload;
      const duplicate = findList(state, list.id) ?? findByName(state.lists, list.name);
      if (state.lists.length < MAX_LIST_COUNT && !duplicate) {
        state.lists.splice(index, 0, list);
      }
    },
    applyMergedLists(state, { payload: lists }: PayloadAction<EntryList[]>) {
      replaceLists(state, lists);
    },
    renameList(state, { payload }: PayloadAction<{ id: string; name: string }>) {
      const list = findList(state, payload.id);
      if (list) {
        list.name = payload.name;
      }
    },
    activateList(state, { payload: listId }: PayloadAction<string>) {
      if (findList(state, listId)) {
        state.activeListId = listId;
      }
    },
    /** The only list cannot be deleted. */
    deleteList(state, { payload: listId }: PayloadAction<string>) {
      const otherLists = state.lists.filter(list => list.id !== listId);
      replaceLists(state, otherLists);
    },
  },
  extraReducers: builder => {
    builder
      .addMatcher(getRestaurants.matchFulfilled, (state, { payload: response }) => {
        applyRefresh(state, response);
      })
      .addMatcher(getRestaurant.matchFulfilled, (state, { payload: restaurant }) => {
        applyRefresh(state, { results: [restaurant], unlistedIds: [] });
      })
      .addMatcher(getRestaurant.matchRejected, (state, { payload: failure, meta }) => {
        if (failure === 'restaurantNotFound') {
          applyRefresh(state, { results: [], unlistedIds: [meta.arg.originalArgs] });
        }
      });
  },
  selectors: {
    selectLists: (state): EntryList[] => state.lists,
    selectHasOnlyInitialList: ({ lists }) =>
      lists.every(list => list.name === initialList.name && list.entries.length === 0),
    selectActiveList: getActiveList,
    selectEntries: state => getActiveList(state).entries,
  },
});

export const {
  addEntries,
  removeEntries,
  restoreEntries,
  editEntry,
  convertToFoundEntry,
  skipEntries,
  endSkips,
  recordPick,
  withdrawLastPick,
  setTakesTurns,
  addList,
  applyMergedLists,
  renameList,
  activateList,
  deleteList,
} = listsSlice.actions;

export const { selectLists, selectHasOnlyInitialList, selectActiveList, selectEntries } =
  listsSlice.selectors;

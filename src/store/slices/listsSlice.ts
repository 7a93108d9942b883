import { type Restaurant, timestampSchema } from '@noshwheel/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { getRestaurant, searchRestaurants } from '../../api/restaurantApi';
import {
  createEntryList,
  type EntryList,
  entryListSchema,
  getInsertionFailure,
  MAX_LIST_COUNT,
} from '../../utils/lists/entryList';
import type { Exclusion } from '../../utils/lists/skip';
import {
  createCustomContent,
  type CustomEntryInput,
  type WheelEntry,
} from '../../utils/lists/wheelEntry';
import { updateSnapshot } from '../../utils/restaurant/restaurantSnapshot';
import { findByName } from '../../utils/text/nameMatching';

const MAX_SPIN_RECORD_COUNT = 50;

export const spinRecordSchema = z.object({
  id: z.string(),
  entryId: z.string(),
  entryName: z.string(),
  spunAt: timestampSchema,
  /** Degrees. The next spin starts here. */
  restingAngle: z.number(),
});
type SpinRecord = z.infer<typeof spinRecordSchema>;

export const wheelStateSchema = z.object({
  lists: z.tuple([entryListSchema], entryListSchema),
  activeListId: z.string(),
  /** Newest first. */
  spinRecords: z.array(spinRecordSchema),
});
export type WheelState = z.infer<typeof wheelStateSchema>;

const initialList = createEntryList('default', 'My list');

const initialState: WheelState = {
  lists: [initialList],
  activeListId: initialList.id,
  spinRecords: [],
};

function findList(state: WheelState, listId: string): EntryList | undefined {
  return state.lists.find(list => list.id === listId);
}

function getActiveList(state: WheelState): EntryList {
  return findList(state, state.activeListId) ?? state.lists[0];
}

function getAllEntries(state: WheelState): WheelEntry[] {
  return state.lists.flatMap(list => list.entries);
}

function updateFoundEntries(state: WheelState, restaurants: Restaurant[]): void {
  const restaurantsById = new Map(restaurants.map(record => [record.providerId, record]));
  for (const entry of getAllEntries(state)) {
    const restaurant = entry.providerId && restaurantsById.get(entry.providerId);
    if (restaurant) {
      Object.assign(entry, updateSnapshot(entry, restaurant), { isUnlisted: false });
      if (entry.excludedUntil === 'indefinite') {
        entry.excludedUntil = restaurant.openIntervals?.[0]?.opensAt ?? 'indefinite';
      }
    }
  }
}

/** An entry action without a `listId` applies to the active list. */
export const wheelSlice = createSlice({
  name: 'wheel',
  initialState,
  reducers: {
    addEntries(state, { payload: entries }: PayloadAction<WheelEntry[]>) {
      const list = getActiveList(state);
      for (const entry of entries) {
        if (getInsertionFailure(list, entry) === null) {
          list.entries.push({ ...entry, sortIndex: list.nextSortIndex });
          list.nextSortIndex += 1;
        }
      }
    },
    removeEntries(state, { payload: entryIds }: PayloadAction<string[]>) {
      const list = getActiveList(state);
      list.entries = list.entries.filter(entry => !entryIds.includes(entry.id));
    },
    restoreEntries(state, { payload }: PayloadAction<{ listId: string; entries: WheelEntry[] }>) {
      const list = findList(state, payload.listId);
      if (list === undefined) {
        return;
      }
      for (const entry of payload.entries) {
        if (getInsertionFailure(list, entry) === null) {
          list.entries.push(entry);
        }
      }
      list.entries.sort((a, b) => a.sortIndex - b.sortIndex);
    },
    editCustomEntry(state, { payload }: PayloadAction<{ id: string; input: CustomEntryInput }>) {
      const entry = getActiveList(state).entries.find(({ id }) => id === payload.id);
      if (entry?.source === 'custom') {
        Object.assign(entry, createCustomContent(payload.input));
      }
    },
    setExclusions(state, { payload: exclusions }: PayloadAction<Exclusion[]>) {
      for (const entry of getActiveList(state).entries) {
        const exclusion = exclusions.find(({ entryId }) => entryId === entry.id);
        if (exclusion) {
          entry.excludedUntil = exclusion.excludedUntil;
        }
      }
    },
    addList(state, { payload }: PayloadAction<{ id: string; name: string }>) {
      if (state.lists.length < MAX_LIST_COUNT && !findByName(state.lists, payload.name)) {
        state.lists.push(createEntryList(payload.id, payload.name));
        state.activeListId = payload.id;
      }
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
      const [firstList, ...otherLists] = state.lists.filter(list => list.id !== listId);
      if (firstList) {
        state.lists = [firstList, ...otherLists];
        state.activeListId = getActiveList(state).id;
      }
    },
    recordSpin(state, { payload: record }: PayloadAction<SpinRecord>) {
      state.spinRecords = [record, ...state.spinRecords].slice(0, MAX_SPIN_RECORD_COUNT);
    },
  },
  extraReducers: builder => {
    builder
      .addMatcher(searchRestaurants.matchFulfilled, (state, { payload }) => {
        updateFoundEntries(state, payload.pages.at(-1)?.results ?? []);
      })
      .addMatcher(getRestaurant.matchFulfilled, (state, { payload: restaurant }) => {
        updateFoundEntries(state, [restaurant]);
      })
      .addMatcher(getRestaurant.matchRejected, (state, { payload: failure, meta }) => {
        if (failure !== 'restaurantNotFound') {
          return;
        }
        for (const entry of getAllEntries(state)) {
          if (entry.providerId === meta.arg.originalArgs) {
            entry.isUnlisted = true;
          }
        }
      });
  },
  selectors: {
    selectLists: (state): EntryList[] => state.lists,
    selectActiveList: getActiveList,
    selectEntries: state => getActiveList(state).entries,
    selectRestingAngle: state => state.spinRecords[0]?.restingAngle ?? 0,
  },
});

export const {
  addEntries,
  removeEntries,
  restoreEntries,
  editCustomEntry,
  setExclusions,
  addList,
  renameList,
  activateList,
  deleteList,
  recordSpin,
} = wheelSlice.actions;

export const { selectLists, selectActiveList, selectEntries, selectRestingAngle } =
  wheelSlice.selectors;

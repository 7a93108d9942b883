import {
  appendEntries,
  createEntryList,
  type EntryList,
  findEntry,
  findFreeListName,
  getRestaurantKey,
  MAX_ENTRY_COUNT,
  MAX_LIST_COUNT,
} from '../lists/entryList';
import { clearTurns } from '../lists/turns';
import type { WheelEntry } from '../lists/wheelEntry';
import { findByName, getNameKey } from '../text/nameMatching';
import { createId, type RandomByteSource } from '../wheel/random';

export interface MergedLists {
  lists: EntryList[];
  addedEntryCount: number;
  /** The entries for which no list was left. */
  omittedEntryCount: number;
}

/** The list with the same name or else, for a list that was renamed, with one of its entries. */
function findCounterpart(lists: EntryList[], { name, entries }: EntryList): EntryList | undefined {
  const entryIds = new Set(entries.map(entry => entry.id));
  return (
    findByName(lists, name) ?? lists.find(list => list.entries.some(({ id }) => entryIds.has(id)))
  );
}

function findSameRestaurant(entries: WheelEntry[], entry: WheelEntry): WheelEntry | undefined {
  if (entry.source === 'found') {
    return findEntry(entries, getRestaurantKey(entry));
  }
  return entries.find(
    other =>
      getNameKey(other.name) === getNameKey(entry.name) &&
      other.address === entry.address &&
      other.latitude === entry.latitude &&
      other.longitude === entry.longitude &&
      other.notes === entry.notes,
  );
}

function fillMissingNotes(list: EntryList, restoredList: EntryList): EntryList {
  const entries = list.entries.map(entry => ({
    ...entry,
    notes: entry.notes ?? findEntry(restoredList.entries, getRestaurantKey(entry))?.notes ?? null,
  }));
  return { ...list, entries };
}

/**
 * Adds what `currentLists` lacks of `restoredLists`, and removes nothing. Entries that their list
 * has no room for go to a new list.
 */
export function mergeLists(
  currentLists: EntryList[],
  restoredLists: EntryList[],
  getRandomBytes: RandomByteSource,
): MergedLists {
  const lists = [...currentLists];
  const currentIds = new Set(lists.flatMap(list => list.entries).map(entry => entry.id));
  let missingEntryCount = 0;
  let omittedEntryCount = 0;

  function addList(list: EntryList): void {
    if (lists.length < MAX_LIST_COUNT) {
      lists.push({
        ...list,
        id: createId(getRandomBytes),
        name: findFreeListName(lists, list.name),
      });
    } else {
      omittedEntryCount += list.entries.length;
    }
  }

  for (const restoredList of restoredLists) {
    const list = findCounterpart(lists, restoredList);
    // A turn belongs to the round of its own list, and would never end on a list without turns.
    const missingEntries = clearTurns(restoredList.entries).filter(
      entry => !currentIds.has(entry.id) && !findSameRestaurant(list?.entries ?? [], entry),
    );
    missingEntryCount += missingEntries.length;
    if (list === undefined) {
      addList(restoredList);
      continue;
    }
    const mergedList = fillMissingNotes(list, restoredList);
    appendEntries(mergedList, missingEntries);
    lists[lists.indexOf(list)] = mergedList;
    const overflowEntries = missingEntries.slice(MAX_ENTRY_COUNT - list.entries.length);
    if (overflowEntries.length > 0) {
      addList(createEntryList(list.id, list.name, overflowEntries));
    }
  }
  return { lists, addedEntryCount: missingEntryCount - omittedEntryCount, omittedEntryCount };
}

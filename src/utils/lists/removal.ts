import { type EntryList, findEntry, getRestaurantKey } from './entryList';
import { shortenName } from './shortName';
import type { WheelEntry } from './wheelEntry';
import { formatPlaceCount } from '../text/countText';
import { joinParts } from '../text/text';

export interface EntryRemoval {
  kind: 'entry';
  item: WheelEntry;
  listId: string;
  /** Epoch milliseconds. */
  removedAt: number;
}

export interface ListRemoval {
  kind: 'list';
  item: EntryList;
  index: number;
  shouldActivate: boolean;
  /** Epoch milliseconds. */
  removedAt: number;
}

/** A removed entry or list, with what is needed to put it back. */
export type Removal = EntryRemoval | ListRemoval;

/** Whether both removed the same restaurant from the same list. */
export function isSameRestaurant(first: Removal, second: Removal): boolean {
  return (
    first.kind === 'entry' &&
    second.kind === 'entry' &&
    first.listId === second.listId &&
    findEntry([first.item], getRestaurantKey(second.item)) !== undefined
  );
}

export function getItemIds(removals: Removal[]): string[] {
  return removals.map(({ item }) => item.id);
}

function formatGroup(removals: Removal[], formatCount: (count: number) => string): string | null {
  const [firstRemoval] = removals;
  if (firstRemoval === undefined) {
    return null;
  }
  return removals.length === 1 ? shortenName(firstRemoval.item.name) : formatCount(removals.length);
}

/** Returns text such as "Slice House", "2 places" or "Work lunch and 2 places". */
export function formatRemovals(removals: Removal[]): string {
  const listRemovals = removals.filter(({ kind }) => kind === 'list');
  const entryRemovals = removals.filter(({ kind }) => kind === 'entry');
  return joinParts(
    [
      formatGroup(listRemovals, count => `${count} lists`),
      formatGroup(entryRemovals, formatPlaceCount),
    ],
    ' and ',
  );
}

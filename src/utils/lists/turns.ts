import type { EntryList } from './entryList';
import type { WheelEntry } from './wheelEntry';

export function hasHadTurn(entry: WheelEntry): boolean {
  return entry.skip?.reason === 'hadTurn';
}

export function clearTurns(entries: WheelEntry[]): WheelEntry[] {
  return entries.map(entry => (hasHadTurn(entry) ? { ...entry, skip: null } : entry));
}

/**
 * Counts the last pick as its entry's turn. A second turn for an entry begins a new round. The
 * store does this only at the next pick or skip, so a withdrawn pick begins no round.
 */
export function commitTurn(list: EntryList): EntryList {
  const { takesTurns, lastPick } = list;
  if (!takesTurns || lastPick === null || lastPick.isCommitted) {
    return list;
  }
  const { entryId, pickedAt } = lastPick;
  const beginsRound = list.entries.some(entry => entry.id === entryId && hasHadTurn(entry));
  const entries = beginsRound ? clearTurns(list.entries) : list.entries;
  return {
    ...list,
    entries: entries.map(entry =>
      entry.id === entryId ? { ...entry, skip: { reason: 'hadTurn', pickedAt } } : entry,
    ),
    lastPick: { ...lastPick, isCommitted: true },
  };
}

/** Removes the last pick, and its turn if that has been committed. */
export function withdrawTurn(list: EntryList): EntryList {
  const entries = list.entries.map(entry =>
    entry.skip?.reason === 'hadTurn' && entry.skip.pickedAt === list.lastPick?.pickedAt
      ? { ...entry, skip: null }
      : entry,
  );
  return { ...list, entries, lastPick: null };
}

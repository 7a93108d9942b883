import { normalizeLine } from './text';

/** Names that differ only in case, spacing, accents or apostrophes have the same key. */
export function getNameKey(name: string): string {
  return normalizeLine(name)
    .normalize('NFKD')
    .replace(/[\u0300-\u036F'‘’]/g, '')
    .toLowerCase();
}

export function findByName<Item extends { name: string }>(
  items: Item[],
  name: string,
): Item | undefined {
  const nameKey = getNameKey(name);
  return items.find(item => getNameKey(item.name) === nameKey);
}

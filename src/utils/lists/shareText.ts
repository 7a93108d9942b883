import type { EntryList } from './entryList';
import { createMapLink } from '../restaurant/directionsUrl';
import type { RestaurantSnapshot } from '../restaurant/restaurantSnapshot';
import { joinParts, normalizeLine } from '../text/text';

const LIST_HEADING_SUFFIX = ', from Noshwheel:';

/** Each value has a line of its own after a fixed prefix, so it needs no escaping. */
const LINE_FORMATS = {
  spinResult: { prefix: 'The wheel says: ', field: 'name' },
  restaurant: { prefix: 'From Noshwheel: ', field: 'name' },
  entry: { prefix: '• ', field: 'name' },
  category: { prefix: 'Category: ', field: 'category' },
  address: { prefix: 'Address: ', field: 'address' },
} as const;

interface ShareLine {
  field: 'name' | 'category' | 'address';
  value: string;
}

function formatLine(format: keyof typeof LINE_FORMATS, value: string | null = null): string | null {
  return value && LINE_FORMATS[format].prefix + normalizeLine(value);
}

/** Notes are private, so no shared text has them. */
function formatPlace(format: keyof typeof LINE_FORMATS, restaurant: RestaurantSnapshot): string {
  return joinParts(
    [
      formatLine(format, restaurant.name),
      format === 'entry' && formatLine('category', restaurant.categoryTitles[0]),
      formatLine('address', restaurant.address),
      createMapLink(restaurant),
    ],
    '\n',
  );
}

export function formatRestaurantShareText(restaurant: RestaurantSnapshot): string {
  return formatPlace('restaurant', restaurant);
}

export function formatResultShareText(restaurant: RestaurantSnapshot): string {
  return formatPlace('spinResult', restaurant);
}

export function formatListShareText(list: EntryList): string {
  const places = list.entries.map(entry => formatPlace('entry', entry));
  return [`Places on ${list.name}${LIST_HEADING_SUFFIX}`, ...places].join('\n\n');
}

/** Whether `line` is the first line of a text that this module formats. */
export function isShareHeading(line: string): boolean {
  return (
    line.includes(LIST_HEADING_SUFFIX) ||
    line.startsWith(LINE_FORMATS.spinResult.prefix) ||
    line.startsWith(LINE_FORMATS.restaurant.prefix)
  );
}

export function parseShareLine(line: string): ShareLine | null {
  const format = Object.values(LINE_FORMATS).find(({ prefix }) => line.startsWith(prefix));
  return format ? { field: format.field, value: line.slice(format.prefix.length) } : null;
}

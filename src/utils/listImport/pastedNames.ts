import { countGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_ENTRY_COUNT } from '../lists/entryList';
import { MAX_NAME_LENGTH } from '../restaurant/restaurantSnapshot';
import { getNameKey } from '../text/nameMatching';
import { normalizeLine } from '../text/text';

export const MAX_PASTE_LENGTH = 5_000;

const LINE_BREAKS = /[\n\r\v\u0085\u2028\u2029]/;

/** Only the first match is removed, so a name that resembles a marker survives sharing. */
const LIST_MARKERS = [
  /^([-*] )?\[[ x]?\]/i, // "- [ ] Name"
  /^[-*•‣◦▪●○·–—☐☑✓✔✅]\uFE0F?/, // "• Name"
  /^[+>]( |$)/, // "> Name", but not "+39 Trattoria"
  /^\(?\d{1,3}[.):](?!\d)/, // "1. Name" and "(1) Name", but not "3.14 Pies"
  /^\d{1,2} [-–—] /, // "1 - Name", but not "7-Eleven"
  /^\d\uFE0F?\u20E3/, // keycap digit emoji
  /^\(?[a-z]\) /i, // "a) Name"
];

export type PastedNameStatus = 'new' | 'duplicate' | 'tooLong' | 'listFull';

export interface PastedName {
  name: string;
  status: PastedNameStatus;
}

function parseName(line: string): string {
  const marker = LIST_MARKERS.find(pattern => pattern.test(line));
  if (marker) {
    return line.replace(marker, '').trim();
  }
  const isHeading = line.endsWith(':');
  return isHeading ? '' : line;
}

/** Reads one name from each line, without list markers, headings, rules and blank lines. */
export function parsePastedNames(text: string): string[] {
  return text
    .split(LINE_BREAKS)
    .map(normalizeLine)
    .filter(line => !/^[-*_=–— ]*$/.test(line))
    .map(parseName)
    .filter(name => name !== '');
}

/** A duplicate is added with a warning, as in the entry form. */
export function isAccepted({ status }: PastedName): boolean {
  return status === 'new' || status === 'duplicate';
}

export function classifyPastedNames(names: string[], existingNames: string[]): PastedName[] {
  const nameKeys = existingNames.map(getNameKey);
  return names.map(name => {
    if (countGraphemes(name) > MAX_NAME_LENGTH) {
      return { name, status: 'tooLong' };
    }
    if (nameKeys.length >= MAX_ENTRY_COUNT) {
      return { name, status: 'listFull' };
    }
    const nameKey = getNameKey(name);
    const status = nameKeys.includes(nameKey) ? 'duplicate' : 'new';
    nameKeys.push(nameKey);
    return { name, status };
  });
}

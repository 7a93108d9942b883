import { truncateText } from '../text/text';

const MAX_SHORT_NAME_LENGTH = 22;

/** Keeps a message that names an entry or a list to one line on most phones. */
export function shortenName(name: string): string {
  return truncateText(name, MAX_SHORT_NAME_LENGTH);
}

import type { Tags } from './readTag';

const CHECK_DATE_KEY_PATTERN = /^check_date(:|$)/;
const DATE_PATTERN = /^20\d\d(-\d\d){0,2}$/;

/** Returns the latest of `editedAt` and the `check_date` tags that are not in the future. */
export function readLastCheckDate(tags: Tags, editedAt: Date | null, now: Date): Date | null {
  const times = Object.entries(tags)
    .filter(([key, value = '']) => CHECK_DATE_KEY_PATTERN.test(key) && DATE_PATTERN.test(value))
    .map(([, value = '']) => Date.parse(value))
    .filter(time => time <= now.getTime())
    .concat(editedAt?.getTime() ?? []);
  return times.length > 0 ? new Date(Math.max(...times)) : null;
}

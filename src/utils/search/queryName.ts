import { MAX_QUERY_NAME_LENGTH, queryNameSchema } from '@noshwheel/contract';

import { normalizeLine } from '../text/text';

/** Returns the `name` to send for typed `text`, or null while `text` is too short. */
export function parseQueryName(text: string): string | null {
  const name = normalizeLine(text.slice(0, MAX_QUERY_NAME_LENGTH));
  return queryNameSchema.safeParse(name).data ?? null;
}

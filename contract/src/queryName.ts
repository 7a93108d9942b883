import { z } from 'zod';

import { MAX_QUERY_NAME_LENGTH, MIN_QUERY_NAME_LENGTH } from './limits';

/** PostgreSQL accepts neither NUL nor half of a surrogate pair, which a cut emoji leaves. */
export const queryTextSchema = z
  .string()
  .overwrite(text => text.replace(/[\ud800-\udfff]/gu, ''))
  .trim()
  .refine(text => !text.includes('\0'), 'must not contain a NUL character');

/** A name that the user typed. It must not reach a log. */
export const queryNameSchema = queryTextSchema
  .min(MIN_QUERY_NAME_LENGTH)
  .max(MAX_QUERY_NAME_LENGTH);

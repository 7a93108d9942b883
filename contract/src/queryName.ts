import { z } from 'zod';

import { MAX_QUERY_NAME_LENGTH, MIN_QUERY_NAME_LENGTH } from './limits';

/** A name that the user typed. It must not reach a log. */
export const queryNameSchema = z
  .string()
  .trim()
  .min(MIN_QUERY_NAME_LENGTH)
  .max(MAX_QUERY_NAME_LENGTH);

import { type SearchQuery, searchQuerySchema } from '@noshwheel/contract';
import type { z } from 'zod';

import { ApiError } from '../ApiError';

function describeConstraint(issue: z.core.$ZodIssue): string {
  switch (issue.code) {
    case 'too_small':
      return `must be >= ${issue.minimum}`;
    case 'too_big':
      return `must be <= ${issue.maximum}`;
    case 'invalid_value':
      return `must be one of ${issue.values.join(', ')}`;
    case 'invalid_type':
      return `must be of type ${issue.expected}`;
    case 'invalid_format':
      // zip is the only parameter with a format.
      return 'must be 5 digits';
    default:
      return issue.message;
  }
}

function describeIssue(issue: z.core.$ZodIssue, query: Record<string, unknown>): string {
  const [parameterName] = issue.path;
  if (typeof parameterName !== 'string') {
    return issue.message;
  }

  const value = query[parameterName];
  if (value === undefined) {
    return `${parameterName} is required`;
  }
  return `${parameterName} ${describeConstraint(issue)}, received ${value || 'an empty value'}`;
}

/** Throws an `invalid_query` error that names each invalid parameter. */
export function parseSearchQuery(query: Record<string, unknown>): SearchQuery {
  const result = searchQuerySchema.safeParse(query);
  if (!result.success) {
    const messages = new Set(result.error.issues.map(issue => describeIssue(issue, query)));
    throw new ApiError('invalid_query', [...messages].join('; '));
  }
  return result.data;
}

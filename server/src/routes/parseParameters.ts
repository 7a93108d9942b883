import { z } from 'zod';

import { ApiError } from '../ApiError';

const MAX_MESSAGE_COUNT = 20;
const MAX_QUOTED_LENGTH = 60;
const UNITS_BY_TYPE: Record<string, string> = { string: 'characters', array: 'items' };

/** Applies to an issue whose schema has no message of its own. */
function describeConstraint(issue: z.core.$ZodRawIssue): string | undefined {
  switch (issue.code) {
    case 'too_small':
      return issue.origin in UNITS_BY_TYPE
        ? `must have >= ${issue.minimum} ${UNITS_BY_TYPE[issue.origin]}`
        : `must be >= ${issue.minimum}`;
    case 'too_big':
      return issue.origin in UNITS_BY_TYPE
        ? `must have <= ${issue.maximum} ${UNITS_BY_TYPE[issue.origin]}`
        : `must be <= ${issue.maximum}`;
    case 'invalid_value':
      return `must be one of ${issue.values.join(', ')}`;
    case 'invalid_type':
      return `must be of type ${issue.expected}`;
    default:
      return undefined;
  }
}

function isObject(value: unknown): value is Record<PropertyKey, unknown> {
  return typeof value === 'object' && value !== null;
}

function describeValue(value: unknown): string {
  if (isObject(value)) {
    return Array.isArray(value) ? `${value.length} items` : 'an object';
  }
  const text = String(value) || 'an empty value';
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}...` : text;
}

function describeIssue(issue: z.core.$ZodIssue, parameters: unknown): string {
  // The path of an item in a comma-separated list continues past the parameter.
  const path: PropertyKey[] = [];
  let value = parameters;
  for (const key of issue.path) {
    if (isObject(value)) {
      path.push(key);
      value = value[key];
    }
  }

  const name = z.core.toDotPath(path);
  if (name === '') {
    return issue.message;
  }
  return value === undefined
    ? `${name} is required`
    : `${name} ${issue.message}, received ${describeValue(value)}`;
}

/** Parses a query or a body. Throws an `invalid_query` error that names each invalid parameter. */
export function parseParameters<Output>(schema: z.ZodType<Output>, parameters: unknown): Output {
  const result = schema.safeParse(parameters, { error: describeConstraint });
  if (!result.success) {
    const messages = new Set(result.error.issues.map(issue => describeIssue(issue, parameters)));
    throw new ApiError('invalid_query', [...messages].slice(0, MAX_MESSAGE_COUNT).join('; '));
  }
  return result.data;
}

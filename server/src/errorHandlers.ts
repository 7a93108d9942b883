import { type ErrorCode, type ErrorResponse, HTTP_STATUS_BY_ERROR_CODE } from '@noshwheel/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './ApiError';
import { SourceRateLimitError, SourceUnavailableError } from './sources/errors';

function sendError(reply: FastifyReply, code: ErrorCode, message: string): void {
  const body: ErrorResponse = { error: { code, message } };
  reply.status(HTTP_STATUS_BY_ERROR_CODE[code]).send(body);
}

/** Describes why Fastify rejected a request before it reached its route. */
function describeRequestError(error: FastifyError, request: FastifyRequest): string {
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return `body must be <= ${request.routeOptions.bodyLimit} bytes`;
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return 'Content-Type must be application/json';
    default:
      return error.message;
  }
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error instanceof ApiError) {
    sendError(reply, error.code, error.message);
  } else if (error instanceof SourceRateLimitError) {
    request.log.warn(error.message);
    reply.header('retry-after', error.retryAfterSeconds);
    sendError(reply, 'rate_limited', error.message);
  } else if (error instanceof SourceUnavailableError) {
    request.log.error(error.message);
    sendError(reply, 'source_unavailable', 'the restaurant source is unavailable');
  } else if (error.statusCode !== undefined && error.statusCode < 500) {
    sendError(reply, 'invalid_query', describeRequestError(error, request));
  } else {
    request.log.error({ err: error }, 'unexpected error');
    sendError(reply, 'internal_error', 'internal server error');
  }
}

export function handleUnknownRoute(request: FastifyRequest, reply: FastifyReply): void {
  sendError(reply, 'route_not_found', `no route matches ${request.method} ${request.url}`);
}

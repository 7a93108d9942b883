import { constants as zlibConstants } from 'node:zlib';

import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import fastify, { type FastifyInstance, type FastifyReply } from 'fastify';

import { ApiError } from './ApiError';
import { getClientKey } from './clientKey';
import { handleError, handleUnknownRoute } from './errorHandlers';
import { createLoggerConfig, type LoggingOptions } from './logging';
import { registerRoutes } from './routes';
import type { RestaurantSource } from './sources/RestaurantSource';

const DEFAULT_RATE_LIMIT_PER_MINUTE = 120;
const MAX_RATE_COUNTER_COUNT = 100_000;
const REQUEST_RECEIVE_TIMEOUT_MS = 10_000;

// The largest valid body of /matches, with every character escaped, is about 75 KB.
const MAX_BODY_BYTES = 100_000;

// A page is about 25 KB, for which a zlib stream costs more than the compression itself.
const MAX_SYNC_COMPRESSION_BYTES = 64 * 1024;

export interface ServerOptions {
  /** The server closes the source when it closes. */
  source: RestaurantSource;
  getNow?: () => Date;
  /** Requests allowed for each client and route. */
  rateLimitPerMinute?: number;
  /** Addresses and CIDR ranges whose X-Forwarded-For header is trusted. Default: none. */
  trustedProxies?: string[];
  /** Logging is off without it. */
  logging?: LoggingOptions;
}

/** A response depends on the current time, and its URL holds the user's position. */
function disableCaching(reply: FastifyReply): FastifyReply {
  return reply.header('cache-control', 'no-store');
}

export function createServer({
  source,
  getNow = () => new Date(),
  rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE,
  trustedProxies,
  logging,
}: ServerOptions): FastifyInstance {
  const server = fastify({
    ...(logging && createLoggerConfig(logging)),
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    // The router reports these errors before any hook runs.
    frameworkErrors: (error, request, reply) => handleError(error, request, disableCaching(reply)),
    // Serves a request that arrives on an open connection during shutdown.
    return503OnClosing: false,
  });

  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleUnknownRoute);
  server.addHook('onClose', () => source.close());
  server.addHook('onRequest', (_request, reply, done) => {
    disableCaching(reply);
    done();
  });

  server.register(rateLimit, {
    max: rateLimitPerMinute,
    timeWindow: '1 minute',
    cache: MAX_RATE_COUNTER_COUNT,
    keyGenerator: request => `${getClientKey(request)} ${request.routeOptions.url}`,
    errorResponseBuilder: (_request, { max, after }) =>
      new ApiError('rate_limited', `exceeded ${max} requests a minute, retry in ${after}`),
  });
  server.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: zlibConstants.Z_BEST_SPEED },
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
    globalDecompression: false,
  });
  server.register(registerRoutes, { source, getNow });

  return server;
}

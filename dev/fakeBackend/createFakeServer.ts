import type { FastifyInstance } from 'fastify';

import type { FakeSource } from './FakeSource';
import { SCENARIOS } from './scenarios';
import { ApiError } from '../../server/src/ApiError';
import { createServer } from '../../server/src/createServer';

const RESTAURANT_ROUTE_PATTERN = /^\/(search|candidates|suggestions|matches|places?)\b/;
const MALFORMED_BODY = { results: [{ name: 42 }] };

/** Creates the real server over `source`, and adds `PUT /dev/scenario/:name`. */
export function createFakeServer(source: FakeSource, getNow?: () => Date): FastifyInstance {
  const server = createServer({ source, getNow, rateLimitPerMinute: Number.MAX_SAFE_INTEGER });

  // A source's types rule out a malformed response, so this scenario replaces the body instead.
  server.addHook('preSerialization', async (request, _reply, body) =>
    source.scenario === 'malformed' && RESTAURANT_ROUTE_PATTERN.test(request.url)
      ? MALFORMED_BODY
      : body,
  );

  server.put<{ Params: { name: string } }>('/dev/scenario/:name', async ({ params }) => {
    const scenario = SCENARIOS.find(name => name === params.name);
    if (!scenario) {
      const message = `name must be one of ${SCENARIOS.join(', ')}, received ${params.name}`;
      throw new ApiError('invalid_query', message);
    }
    source.scenario = scenario;
    return { scenario };
  });

  // Requests of the timeout scenario never finish, and would block the shutdown.
  server.addHook('preClose', async () => server.server.closeAllConnections());

  return server;
}

import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';

// Longer than the slowest request, which a source ends within 8 s.
const SHUTDOWN_TIMEOUT_MS = 10_000;

/** On a termination signal or an uncaught error, lets requests in flight finish, then exits. */
export function enableGracefulShutdown(server: FastifyInstance): void {
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    server.log[err ? 'error' : 'info']({ err, signal }, 'shutting down');
    // close() ends only the connections that are idle now. This ends each other one after its
    // response, instead of after the keep-alive timeout.
    server.server.keepAliveTimeout = 1;
    await server.close();
  });
}

export function exitWithStartupError(error: Error): never {
  console.error(`Cannot start the server: ${error.message}`);
  process.exit(1);
}

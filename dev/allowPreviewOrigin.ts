import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Only a browser needs CORS, so the production server has none. */
export async function allowPreviewOrigin(server: FastifyInstance): Promise<void> {
  await server.register(cors, { origin: PREVIEW_ORIGIN_PATTERN, exposedHeaders: 'retry-after' });
}

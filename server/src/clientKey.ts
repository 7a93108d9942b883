import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

// An IPv6 client can send from any address in its /64.
const IPV6_PREFIX_LENGTH = 64;

/** Returns the identity to which rate limits and quotas apply. */
export function getClientKey(request: FastifyRequest): string {
  return normalizeIP(request.ip, IPV6_PREFIX_LENGTH);
}

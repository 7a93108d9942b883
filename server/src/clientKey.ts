import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

// An IPv6 client can send from any address in its /64.
const IPV6_PREFIX_LENGTH = 64;

// Some proxies forward `192.0.2.1:5001` or `[2001:db8::1]:5001`.
const ADDRESS_WITH_PORT_PATTERN = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/** Returns the identity to which rate limits and quotas apply. */
export function getClientKey(request: FastifyRequest): string {
  const address = request.ip.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2');
  return normalizeIP(address, IPV6_PREFIX_LENGTH);
}

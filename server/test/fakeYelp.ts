import fastify from 'fastify';

import type { YelpBusiness } from './yelpFixtures';

export const YELP_API_KEY = 'secret-yelp-key';

export interface FakeYelpResponse {
  status: number;
  /** A string is sent as it is, and any other value as JSON. */
  body: unknown;
  headers?: Record<string, string>;
}

export interface FakeYelp {
  url: string;
  /** A search pages through these in order, whatever its radius, categories and open_at. */
  businesses: YelpBusiness[];
  requestUrls: URL[];
  /** Runs before each response, and replaces it by returning one. */
  intercept(url: URL): FakeYelpResponse | void | Promise<FakeYelpResponse | void>;
  close(): Promise<void>;
}

export function createYelpError(
  status: number,
  code: string,
  fields: object = {},
): FakeYelpResponse {
  return { status, body: { error: { code, description: 'Description from Yelp', ...fields } } };
}

/** Looser than any rule of the server, as Yelp's own matching is. */
function matchesTerm({ name }: YelpBusiness, term: string): boolean {
  return term.split(' ').some(word => String(name).toLowerCase().includes(word.slice(0, 4)));
}

function searchBusinesses(businesses: YelpBusiness[], query: URLSearchParams): FakeYelpResponse {
  const offset = Number(query.get('offset'));
  const limit = Number(query.get('limit'));
  const radius = Number(query.get('radius'));
  const categories = query.get('categories')?.split(',') ?? [];
  const isValid =
    query.has('latitude') &&
    query.has('longitude') &&
    Number.isInteger(radius) &&
    radius <= 40_000 &&
    limit <= 50 &&
    offset + limit <= 240 &&
    new Set(categories).size === categories.length;
  if (!isValid) {
    return createYelpError(400, 'VALIDATION_ERROR');
  }

  const matches = businesses.filter(business => matchesTerm(business, query.get('term') ?? ''));
  const batch = matches
    .slice(offset, offset + limit)
    .map(business => ({ ...business, special_hours: undefined }));
  return { status: 200, body: { businesses: batch, total: matches.length } };
}

function getBusiness(businesses: YelpBusiness[], path: string): FakeYelpResponse {
  const business = businesses.find(({ id }) => path === `/v3/businesses/${id}`);
  if (!business) {
    return createYelpError(404, 'BUSINESS_NOT_FOUND');
  }
  const { business_hours: hours, ...fields } = business;
  return { status: 200, body: { ...fields, hours, distance: undefined } };
}

function createResponse(
  businesses: YelpBusiness[],
  url: URL,
  authorization?: string,
): FakeYelpResponse {
  if (authorization !== `Bearer ${YELP_API_KEY}`) {
    // Yelp echoes a malformed key.
    return createYelpError(400, 'VALIDATION_ERROR', {
      description: `'${authorization}' is invalid`,
    });
  }
  return url.pathname === '/v3/businesses/search'
    ? searchBusinesses(businesses, url.searchParams)
    : getBusiness(businesses, url.pathname);
}

/** Starts a stand-in for the two Yelp endpoints, on the loopback interface. */
export async function startFakeYelp(): Promise<FakeYelp> {
  const server = fastify({ forceCloseConnections: true });

  server.get('*', async (request, reply) => {
    const url = new URL(request.url, yelp.url);
    yelp.requestUrls.push(url);
    const { status, headers, body } =
      (await yelp.intercept(url)) ??
      createResponse(yelp.businesses, url, request.headers.authorization);
    reply.status(status).headers({ ...headers });
    return typeof body === 'string' ? body : JSON.stringify(body);
  });

  const yelp: FakeYelp = {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    businesses: [],
    requestUrls: [],
    intercept() {},
    close: () => server.close(),
  };
  return yelp;
}

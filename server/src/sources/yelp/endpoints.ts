import { z } from 'zod';

import { parseBusiness } from './business';
import type { SendRequest } from './http';
import { createResponseError, getErrorCode } from './responseErrors';
import { type BatchRequest, MAX_BUSINESS_COUNT } from './searchRequests';
import type { Listing } from '../listing';

const UNLISTED_ERROR_CODES = ['BUSINESS_NOT_FOUND', 'BUSINESS_UNAVAILABLE'];

/** Excludes URL syntax and, by its length, the names of sibling endpoints such as `search`. */
export const BUSINESS_ID_PATTERN = /^[\w-]{22}$/;

const searchBodySchema = z.object({ businesses: z.array(z.unknown()), total: z.number().catch(0) });
const missingCoordinatesSchema = z.object({ coordinates: z.object({ latitude: z.null() }) });
const migrationBodySchema = z.object({
  error: z.object({ new_business_id: z.string().regex(BUSINESS_ID_PATTERN) }),
});

export interface Batch {
  listings: Listing[];
  isLast: boolean;
}

export async function fetchBatch(
  { path, offset, limit }: BatchRequest,
  sendRequest: SendRequest,
): Promise<Batch> {
  const response = await sendRequest(path);
  const body = searchBodySchema.safeParse(response.body).data;
  if (response.status !== 200 || !body) {
    throw createResponseError(response);
  }

  const businessCount = body.businesses.length;
  const listings = body.businesses.flatMap(business => parseBusiness(business) ?? []);
  // A full batch without one valid record means that the format has changed.
  if (businessCount === limit && listings.length === 0) {
    throw createResponseError(response);
  }

  // `total` can be wrong and a batch can be short, so neither marks the end on its own.
  const isExhausted =
    businessCount === 0 || (businessCount < limit && offset + limit >= body.total);
  return {
    listings,
    isLast: isExhausted || offset + limit >= MAX_BUSINESS_COUNT,
  };
}

/** `businessId` must match `BUSINESS_ID_PATTERN`. Resolves to null when Yelp does not list it. */
export async function fetchBusiness(
  businessId: string,
  sendRequest: SendRequest,
): Promise<Listing | null> {
  let response = await sendRequest(`/v3/businesses/${businessId}`);
  const migration = migrationBodySchema.safeParse(response.body).data;
  if (migration) {
    response = await sendRequest(`/v3/businesses/${migration.error.new_business_id}`);
  }

  const hasNoCoordinates = missingCoordinatesSchema.safeParse(response.body).success;
  if (hasNoCoordinates || UNLISTED_ERROR_CODES.includes(getErrorCode(response))) {
    return null;
  }
  const listing = parseBusiness(response.body);
  if (response.status !== 200 || !listing) {
    throw createResponseError(response);
  }
  // The app finds its saved entry by the id that it requested, also after a migration.
  return { ...listing, providerId: businessId };
}

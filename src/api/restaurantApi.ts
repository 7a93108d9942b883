import { type Restaurant, type SearchResponse, type SourceInfo } from '@noshwheel/contract';
import { createApi } from '@reduxjs/toolkit/query/react';

import type { ApiFailure } from './apiFailure';
import { axiosBaseQuery } from './axiosBaseQuery';
import {
  lenientRestaurantSchema,
  lenientSearchResponseSchema,
  lenientSourceInfoSchema,
} from './responseSchemas';
import { createSearchParameters, type SearchRequest } from '../utils/search/searchRequest';
import { getNextOffset, type ResultSet } from '../utils/search/searchResults';

const REUSE_RESPONSE_SECONDS = 60;

export const restaurantApi = createApi({
  baseQuery: axiosBaseQuery,
  catchSchemaFailure: (): ApiFailure => 'malformedResponse',
  refetchOnMountOrArgChange: REUSE_RESPONSE_SECONDS,
  endpoints: build => ({
    searchRestaurants: build.infiniteQuery<ResultSet, SearchRequest, number, SearchResponse>({
      query: ({ queryArg: request, pageParam: offset }) => ({
        url: '/search',
        params: createSearchParameters(request, offset),
      }),
      rawResponseSchema: lenientSearchResponseSchema,
      transformResponse: response => ({ ...response, receivedAt: Date.now() }),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: getNextOffset,
        refetchCachedPages: false,
      },
    }),
    getRestaurant: build.query<Restaurant, string>({
      query: providerId => ({ url: `/place/${encodeURIComponent(providerId)}` }),
      responseSchema: lenientRestaurantSchema,
    }),
    getSourceInfo: build.query<SourceInfo, void>({
      query: () => ({ url: '/source' }),
      responseSchema: lenientSourceInfoSchema,
    }),
  }),
});

export const { searchRestaurants, getRestaurant, getSourceInfo } = restaurantApi.endpoints;

export const { useSearchRestaurantsInfiniteQuery, useGetRestaurantQuery, useGetSourceInfoQuery } =
  restaurantApi;

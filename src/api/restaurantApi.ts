import {
  type Restaurant,
  restaurantSchema,
  type SearchResponse,
  searchResponseSchema,
  type SourceInfo,
  sourceInfoSchema,
} from '@noshwheel/contract';
import { createApi } from '@reduxjs/toolkit/query/react';

import type { ApiFailure } from './apiFailure';
import { axiosBaseQuery } from './axiosBaseQuery';
import { createSearchParameters, type SearchRequest } from '../utils/searchRequest';
import { getNextOffset, type ResultSet } from '../utils/searchResults';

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
      rawResponseSchema: searchResponseSchema,
      transformResponse: response => ({ ...response, receivedAt: Date.now() }),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: getNextOffset,
        refetchCachedPages: false,
      },
    }),
    getRestaurant: build.query<Restaurant, string>({
      query: providerId => ({ url: `/place/${encodeURIComponent(providerId)}` }),
      responseSchema: restaurantSchema,
    }),
    getSourceInfo: build.query<SourceInfo, void>({
      query: () => ({ url: '/source' }),
      responseSchema: sourceInfoSchema,
    }),
  }),
});

export const { searchRestaurants, getRestaurant, getSourceInfo } = restaurantApi.endpoints;

export const { useSearchRestaurantsInfiniteQuery, useGetRestaurantQuery, useGetSourceInfoQuery } =
  restaurantApi;

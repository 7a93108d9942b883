import {
  type CandidatesResponse,
  type LocalitiesQuery,
  type LocalitiesResponse,
  type MatchesRequest,
  type MatchesResponse,
  PAGE_SIZE,
  type PlacesResponse,
  type Restaurant,
  type SearchResponse,
  type SourceInfo,
  type SuggestionsQuery,
  type SuggestionsResponse,
} from '@noshwheel/contract';
import { createApi } from '@reduxjs/toolkit/query/react';

import type { ApiFailure } from './apiFailure';
import { axiosBaseQuery } from './axiosBaseQuery';
import {
  lenientCandidatesResponseSchema,
  lenientLocalitiesResponseSchema,
  lenientMatchesResponseSchema,
  lenientPlacesResponseSchema,
  lenientRestaurantSchema,
  lenientSearchResponseSchema,
  lenientSourceInfoSchema,
  lenientSuggestionsResponseSchema,
} from './responseSchemas';
import { createSearchParameters, type SearchRequest } from '../utils/search/searchRequest';
import {
  getNextPageCursor,
  type PageCursor,
  type ReceivedSearchResponse,
} from '../utils/search/searchResponse';

const REUSE_RESPONSE_SECONDS = 60;

export const restaurantApi = createApi({
  baseQuery: axiosBaseQuery,
  catchSchemaFailure: (): ApiFailure => 'malformedResponse',
  refetchOnMountOrArgChange: REUSE_RESPONSE_SECONDS,
  endpoints: builder => ({
    searchRestaurants: builder.infiniteQuery<ReceivedSearchResponse, SearchRequest, PageCursor>({
      query: ({ queryArg: request, pageParam: cursor }) => ({
        url: '/search',
        params: { ...createSearchParameters(request), ...cursor, limit: PAGE_SIZE },
      }),
      rawResponseSchema: lenientSearchResponseSchema,
      transformResponse: (response: SearchResponse) => ({ ...response, receivedAt: Date.now() }),
      infiniteQueryOptions: {
        initialPageParam: { offset: 0 },
        getNextPageParam: getNextPageCursor,
        refetchCachedPages: false,
      },
    }),
    getCandidates: builder.query<CandidatesResponse, SearchRequest & { openAt?: string }>({
      query: ({ openAt, ...request }) => ({
        url: '/candidates',
        params: { ...createSearchParameters(request), openAt },
      }),
      rawResponseSchema: lenientCandidatesResponseSchema,
    }),
    getSuggestions: builder.query<SuggestionsResponse, SuggestionsQuery>({
      query: params => ({ url: '/suggestions', params }),
      rawResponseSchema: lenientSuggestionsResponseSchema,
    }),
    matchNames: builder.mutation<MatchesResponse, MatchesRequest>({
      query: data => ({ url: '/matches', method: 'POST', data }),
      rawResponseSchema: lenientMatchesResponseSchema,
    }),
    getRestaurant: builder.query<Restaurant, string>({
      query: providerId => ({ url: `/place/${encodeURIComponent(providerId)}` }),
      rawResponseSchema: lenientRestaurantSchema,
    }),
    getRestaurants: builder.query<PlacesResponse, string[]>({
      query: providerIds => ({ url: '/places', params: { providerIds: providerIds.join(',') } }),
      rawResponseSchema: lenientPlacesResponseSchema,
    }),
    getLocalities: builder.query<LocalitiesResponse, LocalitiesQuery>({
      query: params => ({ url: '/localities', params }),
      rawResponseSchema: lenientLocalitiesResponseSchema,
    }),
    getSourceInfo: builder.query<SourceInfo, void>({
      query: () => ({ url: '/source' }),
      rawResponseSchema: lenientSourceInfoSchema,
    }),
  }),
});

export const {
  searchRestaurants,
  getCandidates,
  matchNames,
  getRestaurant,
  getRestaurants,
  getSourceInfo,
} = restaurantApi.endpoints;

export const {
  useSearchRestaurantsInfiniteQuery,
  useGetSuggestionsQuery,
  useGetRestaurantQuery,
  useGetLocalitiesQuery,
  useGetSourceInfoQuery,
} = restaurantApi;

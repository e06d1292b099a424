/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import {
  useInfiniteQuery,
  useQuery
} from '@tanstack/react-query';
import type {
  DataTag,
  DefinedInitialDataOptions,
  DefinedUseInfiniteQueryResult,
  DefinedUseQueryResult,
  InfiniteData,
  QueryClient,
  QueryFunction,
  QueryKey,
  UndefinedInitialDataOptions,
  UseInfiniteQueryOptions,
  UseInfiniteQueryResult,
  UseQueryOptions,
  UseQueryResult
} from '@tanstack/react-query';

import type {
  ListAccessLogs200,
  ListAccessLogsParams,
  Refusal
} from './model';

import { request } from '../http/request.ts';
import type { ErrorType } from '../http/request.ts';


type AwaitedInput<T> = PromiseLike<T> | T;

      type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;


type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];



const withQueryKey = <T extends object, K>(query: T, queryKey: K): T & { queryKey: K } => {
  const result = { queryKey } as T & { queryKey: K };
  for (const key of Object.keys(query)) {
    // The explicit queryKey always wins, matching the previous
    // `{ ...query, queryKey }` spread where it was set last.
    if (key === 'queryKey') continue;
    Object.defineProperty(result, key, {
      enumerable: true,
      configurable: true,
      get: () => (query as Record<string, unknown>)[key],
    });
  }
  return result;
};

/**
 * @summary The unit's entries and exits
 */
export const listAccessLogs = (
    params?: ListAccessLogsParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<ListAccessLogs200>(
      {url: `/access-logs`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListAccessLogsInfiniteQueryKey = (params?: ListAccessLogsParams,) => {
    return [
    'infinite', `/access-logs`, ...(params ? [params] : [])
    ] as const;
    }

export const getListAccessLogsQueryKey = (params?: ListAccessLogsParams,) => {
    return [
    `/access-logs`, ...(params ? [params] : [])
    ] as const;
    }


export const getListAccessLogsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listAccessLogs>>, ListAccessLogsParams['cursor']>, TError = ErrorType<Refusal>>(params?: ListAccessLogsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAccessLogs>>, TError, TData, QueryKey, ListAccessLogsParams['cursor']>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListAccessLogsInfiniteQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listAccessLogs>>, QueryKey, ListAccessLogsParams['cursor']> = ({ signal, pageParam }) => listAccessLogs({...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAccessLogs>>, TError, TData, QueryKey, ListAccessLogsParams['cursor']> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListAccessLogsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listAccessLogs>>>
export type ListAccessLogsInfiniteQueryError = ErrorType<Refusal>


/** @summary The unit's entries and exits */
export function useListAccessLogsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAccessLogs>>, ListAccessLogsParams['cursor']>, TError = ErrorType<Refusal>>(
 params: undefined |  ListAccessLogsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAccessLogs>>, TError, TData, QueryKey, ListAccessLogsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAccessLogs>>,
          TError,
          Awaited<ReturnType<typeof listAccessLogs>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's entries and exits */
export function useListAccessLogsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAccessLogs>>, ListAccessLogsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListAccessLogsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAccessLogs>>, TError, TData, QueryKey, ListAccessLogsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAccessLogs>>,
          TError,
          Awaited<ReturnType<typeof listAccessLogs>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's entries and exits */
export function useListAccessLogsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAccessLogs>>, ListAccessLogsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListAccessLogsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAccessLogs>>, TError, TData, QueryKey, ListAccessLogsParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's entries and exits */
export function useListAccessLogsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAccessLogs>>, ListAccessLogsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListAccessLogsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAccessLogs>>, TError, TData, QueryKey, ListAccessLogsParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListAccessLogsInfiniteQueryOptions(params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListAccessLogsQueryOptions = <TData = Awaited<ReturnType<typeof listAccessLogs>>, TError = ErrorType<Refusal>>(params?: ListAccessLogsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAccessLogs>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListAccessLogsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listAccessLogs>>> = ({ signal }) => listAccessLogs(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listAccessLogs>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListAccessLogsQueryResult = NonNullable<Awaited<ReturnType<typeof listAccessLogs>>>
export type ListAccessLogsQueryError = ErrorType<Refusal>


/** @summary The unit's entries and exits */
export function useListAccessLogs<TData = Awaited<ReturnType<typeof listAccessLogs>>, TError = ErrorType<Refusal>>(
 params: undefined |  ListAccessLogsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAccessLogs>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAccessLogs>>,
          TError,
          Awaited<ReturnType<typeof listAccessLogs>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's entries and exits */
export function useListAccessLogs<TData = Awaited<ReturnType<typeof listAccessLogs>>, TError = ErrorType<Refusal>>(
 params?: ListAccessLogsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAccessLogs>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAccessLogs>>,
          TError,
          Awaited<ReturnType<typeof listAccessLogs>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's entries and exits */
export function useListAccessLogs<TData = Awaited<ReturnType<typeof listAccessLogs>>, TError = ErrorType<Refusal>>(
 params?: ListAccessLogsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAccessLogs>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's entries and exits */
export function useListAccessLogs<TData = Awaited<ReturnType<typeof listAccessLogs>>, TError = ErrorType<Refusal>>(
 params?: ListAccessLogsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAccessLogs>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListAccessLogsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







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
  ListIncidentReports200,
  ListIncidentReportsParams,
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
 * @summary The condominium's incident reports
 */
export const listIncidentReports = (
    params?: ListIncidentReportsParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<ListIncidentReports200>(
      {url: `/incident-reports`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListIncidentReportsInfiniteQueryKey = (params?: ListIncidentReportsParams,) => {
    return [
    'infinite', `/incident-reports`, ...(params ? [params] : [])
    ] as const;
    }

export const getListIncidentReportsQueryKey = (params?: ListIncidentReportsParams,) => {
    return [
    `/incident-reports`, ...(params ? [params] : [])
    ] as const;
    }


export const getListIncidentReportsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listIncidentReports>>, ListIncidentReportsParams['cursor']>, TError = ErrorType<Refusal>>(params?: ListIncidentReportsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listIncidentReports>>, TError, TData, QueryKey, ListIncidentReportsParams['cursor']>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListIncidentReportsInfiniteQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listIncidentReports>>, QueryKey, ListIncidentReportsParams['cursor']> = ({ signal, pageParam }) => listIncidentReports({...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listIncidentReports>>, TError, TData, QueryKey, ListIncidentReportsParams['cursor']> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListIncidentReportsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listIncidentReports>>>
export type ListIncidentReportsInfiniteQueryError = ErrorType<Refusal>


/** @summary The condominium's incident reports */
export function useListIncidentReportsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listIncidentReports>>, ListIncidentReportsParams['cursor']>, TError = ErrorType<Refusal>>(
 params: undefined |  ListIncidentReportsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listIncidentReports>>, TError, TData, QueryKey, ListIncidentReportsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listIncidentReports>>,
          TError,
          Awaited<ReturnType<typeof listIncidentReports>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The condominium's incident reports */
export function useListIncidentReportsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listIncidentReports>>, ListIncidentReportsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListIncidentReportsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listIncidentReports>>, TError, TData, QueryKey, ListIncidentReportsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listIncidentReports>>,
          TError,
          Awaited<ReturnType<typeof listIncidentReports>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The condominium's incident reports */
export function useListIncidentReportsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listIncidentReports>>, ListIncidentReportsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListIncidentReportsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listIncidentReports>>, TError, TData, QueryKey, ListIncidentReportsParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The condominium's incident reports */
export function useListIncidentReportsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listIncidentReports>>, ListIncidentReportsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListIncidentReportsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listIncidentReports>>, TError, TData, QueryKey, ListIncidentReportsParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListIncidentReportsInfiniteQueryOptions(params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListIncidentReportsQueryOptions = <TData = Awaited<ReturnType<typeof listIncidentReports>>, TError = ErrorType<Refusal>>(params?: ListIncidentReportsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listIncidentReports>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListIncidentReportsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listIncidentReports>>> = ({ signal }) => listIncidentReports(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listIncidentReports>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListIncidentReportsQueryResult = NonNullable<Awaited<ReturnType<typeof listIncidentReports>>>
export type ListIncidentReportsQueryError = ErrorType<Refusal>


/** @summary The condominium's incident reports */
export function useListIncidentReports<TData = Awaited<ReturnType<typeof listIncidentReports>>, TError = ErrorType<Refusal>>(
 params: undefined |  ListIncidentReportsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listIncidentReports>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listIncidentReports>>,
          TError,
          Awaited<ReturnType<typeof listIncidentReports>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The condominium's incident reports */
export function useListIncidentReports<TData = Awaited<ReturnType<typeof listIncidentReports>>, TError = ErrorType<Refusal>>(
 params?: ListIncidentReportsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listIncidentReports>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listIncidentReports>>,
          TError,
          Awaited<ReturnType<typeof listIncidentReports>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The condominium's incident reports */
export function useListIncidentReports<TData = Awaited<ReturnType<typeof listIncidentReports>>, TError = ErrorType<Refusal>>(
 params?: ListIncidentReportsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listIncidentReports>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The condominium's incident reports */
export function useListIncidentReports<TData = Awaited<ReturnType<typeof listIncidentReports>>, TError = ErrorType<Refusal>>(
 params?: ListIncidentReportsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listIncidentReports>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListIncidentReportsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







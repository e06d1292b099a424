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
  ExportVisitsParams,
  GetVisitSummaryParams,
  GetVisitorStatementParams,
  ListDaysToCheck200,
  ListDaysToCheckParams,
  ListVisitRecords200,
  ListVisitRecordsParams,
  ListVisitsByVisitor200,
  ListVisitsByVisitorParams,
  Refusal,
  VisitSummary,
  VisitorStatement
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
 * @summary The visits that touch a range of days
 */
export const listVisitRecords = (
    params?: ListVisitRecordsParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<ListVisitRecords200>(
      {url: `/visit-records`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListVisitRecordsInfiniteQueryKey = (params?: ListVisitRecordsParams,) => {
    return [
    'infinite', `/visit-records`, ...(params ? [params] : [])
    ] as const;
    }

export const getListVisitRecordsQueryKey = (params?: ListVisitRecordsParams,) => {
    return [
    `/visit-records`, ...(params ? [params] : [])
    ] as const;
    }


export const getListVisitRecordsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listVisitRecords>>, ListVisitRecordsParams['cursor']>, TError = ErrorType<Refusal>>(params?: ListVisitRecordsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitRecords>>, TError, TData, QueryKey, ListVisitRecordsParams['cursor']>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListVisitRecordsInfiniteQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listVisitRecords>>, QueryKey, ListVisitRecordsParams['cursor']> = ({ signal, pageParam }) => listVisitRecords({...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitRecords>>, TError, TData, QueryKey, ListVisitRecordsParams['cursor']> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListVisitRecordsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listVisitRecords>>>
export type ListVisitRecordsInfiniteQueryError = ErrorType<Refusal>


/** @summary The visits that touch a range of days */
export function useListVisitRecordsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVisitRecords>>, ListVisitRecordsParams['cursor']>, TError = ErrorType<Refusal>>(
 params: undefined |  ListVisitRecordsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitRecords>>, TError, TData, QueryKey, ListVisitRecordsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVisitRecords>>,
          TError,
          Awaited<ReturnType<typeof listVisitRecords>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The visits that touch a range of days */
export function useListVisitRecordsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVisitRecords>>, ListVisitRecordsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListVisitRecordsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitRecords>>, TError, TData, QueryKey, ListVisitRecordsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVisitRecords>>,
          TError,
          Awaited<ReturnType<typeof listVisitRecords>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The visits that touch a range of days */
export function useListVisitRecordsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVisitRecords>>, ListVisitRecordsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListVisitRecordsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitRecords>>, TError, TData, QueryKey, ListVisitRecordsParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The visits that touch a range of days */
export function useListVisitRecordsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVisitRecords>>, ListVisitRecordsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListVisitRecordsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitRecords>>, TError, TData, QueryKey, ListVisitRecordsParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListVisitRecordsInfiniteQueryOptions(params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListVisitRecordsQueryOptions = <TData = Awaited<ReturnType<typeof listVisitRecords>>, TError = ErrorType<Refusal>>(params?: ListVisitRecordsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVisitRecords>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListVisitRecordsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listVisitRecords>>> = ({ signal }) => listVisitRecords(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listVisitRecords>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListVisitRecordsQueryResult = NonNullable<Awaited<ReturnType<typeof listVisitRecords>>>
export type ListVisitRecordsQueryError = ErrorType<Refusal>


/** @summary The visits that touch a range of days */
export function useListVisitRecords<TData = Awaited<ReturnType<typeof listVisitRecords>>, TError = ErrorType<Refusal>>(
 params: undefined |  ListVisitRecordsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVisitRecords>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVisitRecords>>,
          TError,
          Awaited<ReturnType<typeof listVisitRecords>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The visits that touch a range of days */
export function useListVisitRecords<TData = Awaited<ReturnType<typeof listVisitRecords>>, TError = ErrorType<Refusal>>(
 params?: ListVisitRecordsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVisitRecords>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVisitRecords>>,
          TError,
          Awaited<ReturnType<typeof listVisitRecords>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The visits that touch a range of days */
export function useListVisitRecords<TData = Awaited<ReturnType<typeof listVisitRecords>>, TError = ErrorType<Refusal>>(
 params?: ListVisitRecordsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVisitRecords>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The visits that touch a range of days */
export function useListVisitRecords<TData = Awaited<ReturnType<typeof listVisitRecords>>, TError = ErrorType<Refusal>>(
 params?: ListVisitRecordsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVisitRecords>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListVisitRecordsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary Totals, and visits by day
 */
export const getVisitSummary = (
    params?: GetVisitSummaryParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<VisitSummary>(
      {url: `/visit-records/summary`, method: 'GET',
        params, signal
    },
      options);
    }




export const getGetVisitSummaryQueryKey = (params?: GetVisitSummaryParams,) => {
    return [
    `/visit-records/summary`, ...(params ? [params] : [])
    ] as const;
    }


export const getGetVisitSummaryQueryOptions = <TData = Awaited<ReturnType<typeof getVisitSummary>>, TError = ErrorType<Refusal>>(params?: GetVisitSummaryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVisitSummary>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetVisitSummaryQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getVisitSummary>>> = ({ signal }) => getVisitSummary(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getVisitSummary>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetVisitSummaryQueryResult = NonNullable<Awaited<ReturnType<typeof getVisitSummary>>>
export type GetVisitSummaryQueryError = ErrorType<Refusal>


/** @summary Totals, and visits by day */
export function useGetVisitSummary<TData = Awaited<ReturnType<typeof getVisitSummary>>, TError = ErrorType<Refusal>>(
 params: undefined |  GetVisitSummaryParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVisitSummary>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getVisitSummary>>,
          TError,
          Awaited<ReturnType<typeof getVisitSummary>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Totals, and visits by day */
export function useGetVisitSummary<TData = Awaited<ReturnType<typeof getVisitSummary>>, TError = ErrorType<Refusal>>(
 params?: GetVisitSummaryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVisitSummary>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getVisitSummary>>,
          TError,
          Awaited<ReturnType<typeof getVisitSummary>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Totals, and visits by day */
export function useGetVisitSummary<TData = Awaited<ReturnType<typeof getVisitSummary>>, TError = ErrorType<Refusal>>(
 params?: GetVisitSummaryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVisitSummary>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Totals, and visits by day */
export function useGetVisitSummary<TData = Awaited<ReturnType<typeof getVisitSummary>>, TError = ErrorType<Refusal>>(
 params?: GetVisitSummaryParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVisitSummary>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetVisitSummaryQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary One row for each person who came or could have, most visits first
 */
export const listVisitsByVisitor = (
    params?: ListVisitsByVisitorParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<ListVisitsByVisitor200>(
      {url: `/visit-records/by-visitor`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListVisitsByVisitorInfiniteQueryKey = (params?: ListVisitsByVisitorParams,) => {
    return [
    'infinite', `/visit-records/by-visitor`, ...(params ? [params] : [])
    ] as const;
    }

export const getListVisitsByVisitorQueryKey = (params?: ListVisitsByVisitorParams,) => {
    return [
    `/visit-records/by-visitor`, ...(params ? [params] : [])
    ] as const;
    }


export const getListVisitsByVisitorInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listVisitsByVisitor>>, ListVisitsByVisitorParams['cursor']>, TError = ErrorType<Refusal>>(params?: ListVisitsByVisitorParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitsByVisitor>>, TError, TData, QueryKey, ListVisitsByVisitorParams['cursor']>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListVisitsByVisitorInfiniteQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listVisitsByVisitor>>, QueryKey, ListVisitsByVisitorParams['cursor']> = ({ signal, pageParam }) => listVisitsByVisitor({...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitsByVisitor>>, TError, TData, QueryKey, ListVisitsByVisitorParams['cursor']> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListVisitsByVisitorInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listVisitsByVisitor>>>
export type ListVisitsByVisitorInfiniteQueryError = ErrorType<Refusal>


/** @summary One row for each person who came or could have, most visits first */
export function useListVisitsByVisitorInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVisitsByVisitor>>, ListVisitsByVisitorParams['cursor']>, TError = ErrorType<Refusal>>(
 params: undefined |  ListVisitsByVisitorParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitsByVisitor>>, TError, TData, QueryKey, ListVisitsByVisitorParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVisitsByVisitor>>,
          TError,
          Awaited<ReturnType<typeof listVisitsByVisitor>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One row for each person who came or could have, most visits first */
export function useListVisitsByVisitorInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVisitsByVisitor>>, ListVisitsByVisitorParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListVisitsByVisitorParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitsByVisitor>>, TError, TData, QueryKey, ListVisitsByVisitorParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVisitsByVisitor>>,
          TError,
          Awaited<ReturnType<typeof listVisitsByVisitor>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One row for each person who came or could have, most visits first */
export function useListVisitsByVisitorInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVisitsByVisitor>>, ListVisitsByVisitorParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListVisitsByVisitorParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitsByVisitor>>, TError, TData, QueryKey, ListVisitsByVisitorParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One row for each person who came or could have, most visits first */
export function useListVisitsByVisitorInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVisitsByVisitor>>, ListVisitsByVisitorParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListVisitsByVisitorParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitsByVisitor>>, TError, TData, QueryKey, ListVisitsByVisitorParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListVisitsByVisitorInfiniteQueryOptions(params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListVisitsByVisitorQueryOptions = <TData = Awaited<ReturnType<typeof listVisitsByVisitor>>, TError = ErrorType<Refusal>>(params?: ListVisitsByVisitorParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVisitsByVisitor>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListVisitsByVisitorQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listVisitsByVisitor>>> = ({ signal }) => listVisitsByVisitor(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listVisitsByVisitor>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListVisitsByVisitorQueryResult = NonNullable<Awaited<ReturnType<typeof listVisitsByVisitor>>>
export type ListVisitsByVisitorQueryError = ErrorType<Refusal>


/** @summary One row for each person who came or could have, most visits first */
export function useListVisitsByVisitor<TData = Awaited<ReturnType<typeof listVisitsByVisitor>>, TError = ErrorType<Refusal>>(
 params: undefined |  ListVisitsByVisitorParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVisitsByVisitor>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVisitsByVisitor>>,
          TError,
          Awaited<ReturnType<typeof listVisitsByVisitor>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One row for each person who came or could have, most visits first */
export function useListVisitsByVisitor<TData = Awaited<ReturnType<typeof listVisitsByVisitor>>, TError = ErrorType<Refusal>>(
 params?: ListVisitsByVisitorParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVisitsByVisitor>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVisitsByVisitor>>,
          TError,
          Awaited<ReturnType<typeof listVisitsByVisitor>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One row for each person who came or could have, most visits first */
export function useListVisitsByVisitor<TData = Awaited<ReturnType<typeof listVisitsByVisitor>>, TError = ErrorType<Refusal>>(
 params?: ListVisitsByVisitorParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVisitsByVisitor>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One row for each person who came or could have, most visits first */
export function useListVisitsByVisitor<TData = Awaited<ReturnType<typeof listVisitsByVisitor>>, TError = ErrorType<Refusal>>(
 params?: ListVisitsByVisitorParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVisitsByVisitor>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListVisitsByVisitorQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary One person's days, with their times and what is to check
 */
export const getVisitorStatement = (
    params: GetVisitorStatementParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<VisitorStatement>(
      {url: `/visit-records/statement`, method: 'GET',
        params, signal
    },
      options);
    }




export const getGetVisitorStatementQueryKey = (params?: GetVisitorStatementParams,) => {
    return [
    `/visit-records/statement`, ...(params ? [params] : [])
    ] as const;
    }


export const getGetVisitorStatementQueryOptions = <TData = Awaited<ReturnType<typeof getVisitorStatement>>, TError = ErrorType<Refusal>>(params: GetVisitorStatementParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVisitorStatement>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetVisitorStatementQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getVisitorStatement>>> = ({ signal }) => getVisitorStatement(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getVisitorStatement>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetVisitorStatementQueryResult = NonNullable<Awaited<ReturnType<typeof getVisitorStatement>>>
export type GetVisitorStatementQueryError = ErrorType<Refusal>


/** @summary One person's days, with their times and what is to check */
export function useGetVisitorStatement<TData = Awaited<ReturnType<typeof getVisitorStatement>>, TError = ErrorType<Refusal>>(
 params: GetVisitorStatementParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVisitorStatement>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getVisitorStatement>>,
          TError,
          Awaited<ReturnType<typeof getVisitorStatement>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One person's days, with their times and what is to check */
export function useGetVisitorStatement<TData = Awaited<ReturnType<typeof getVisitorStatement>>, TError = ErrorType<Refusal>>(
 params: GetVisitorStatementParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVisitorStatement>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getVisitorStatement>>,
          TError,
          Awaited<ReturnType<typeof getVisitorStatement>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One person's days, with their times and what is to check */
export function useGetVisitorStatement<TData = Awaited<ReturnType<typeof getVisitorStatement>>, TError = ErrorType<Refusal>>(
 params: GetVisitorStatementParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVisitorStatement>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One person's days, with their times and what is to check */
export function useGetVisitorStatement<TData = Awaited<ReturnType<typeof getVisitorStatement>>, TError = ErrorType<Refusal>>(
 params: GetVisitorStatementParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVisitorStatement>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetVisitorStatementQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary Everyone's days to check, newest first
 */
export const listDaysToCheck = (
    params?: ListDaysToCheckParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<ListDaysToCheck200>(
      {url: `/visit-records/to-check`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListDaysToCheckInfiniteQueryKey = (params?: ListDaysToCheckParams,) => {
    return [
    'infinite', `/visit-records/to-check`, ...(params ? [params] : [])
    ] as const;
    }

export const getListDaysToCheckQueryKey = (params?: ListDaysToCheckParams,) => {
    return [
    `/visit-records/to-check`, ...(params ? [params] : [])
    ] as const;
    }


export const getListDaysToCheckInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listDaysToCheck>>, ListDaysToCheckParams['cursor']>, TError = ErrorType<Refusal>>(params?: ListDaysToCheckParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listDaysToCheck>>, TError, TData, QueryKey, ListDaysToCheckParams['cursor']>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListDaysToCheckInfiniteQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listDaysToCheck>>, QueryKey, ListDaysToCheckParams['cursor']> = ({ signal, pageParam }) => listDaysToCheck({...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listDaysToCheck>>, TError, TData, QueryKey, ListDaysToCheckParams['cursor']> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListDaysToCheckInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listDaysToCheck>>>
export type ListDaysToCheckInfiniteQueryError = ErrorType<Refusal>


/** @summary Everyone's days to check, newest first */
export function useListDaysToCheckInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listDaysToCheck>>, ListDaysToCheckParams['cursor']>, TError = ErrorType<Refusal>>(
 params: undefined |  ListDaysToCheckParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listDaysToCheck>>, TError, TData, QueryKey, ListDaysToCheckParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listDaysToCheck>>,
          TError,
          Awaited<ReturnType<typeof listDaysToCheck>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Everyone's days to check, newest first */
export function useListDaysToCheckInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listDaysToCheck>>, ListDaysToCheckParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListDaysToCheckParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listDaysToCheck>>, TError, TData, QueryKey, ListDaysToCheckParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listDaysToCheck>>,
          TError,
          Awaited<ReturnType<typeof listDaysToCheck>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Everyone's days to check, newest first */
export function useListDaysToCheckInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listDaysToCheck>>, ListDaysToCheckParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListDaysToCheckParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listDaysToCheck>>, TError, TData, QueryKey, ListDaysToCheckParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Everyone's days to check, newest first */
export function useListDaysToCheckInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listDaysToCheck>>, ListDaysToCheckParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListDaysToCheckParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listDaysToCheck>>, TError, TData, QueryKey, ListDaysToCheckParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListDaysToCheckInfiniteQueryOptions(params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListDaysToCheckQueryOptions = <TData = Awaited<ReturnType<typeof listDaysToCheck>>, TError = ErrorType<Refusal>>(params?: ListDaysToCheckParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDaysToCheck>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListDaysToCheckQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listDaysToCheck>>> = ({ signal }) => listDaysToCheck(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listDaysToCheck>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListDaysToCheckQueryResult = NonNullable<Awaited<ReturnType<typeof listDaysToCheck>>>
export type ListDaysToCheckQueryError = ErrorType<Refusal>


/** @summary Everyone's days to check, newest first */
export function useListDaysToCheck<TData = Awaited<ReturnType<typeof listDaysToCheck>>, TError = ErrorType<Refusal>>(
 params: undefined |  ListDaysToCheckParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDaysToCheck>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listDaysToCheck>>,
          TError,
          Awaited<ReturnType<typeof listDaysToCheck>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Everyone's days to check, newest first */
export function useListDaysToCheck<TData = Awaited<ReturnType<typeof listDaysToCheck>>, TError = ErrorType<Refusal>>(
 params?: ListDaysToCheckParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDaysToCheck>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listDaysToCheck>>,
          TError,
          Awaited<ReturnType<typeof listDaysToCheck>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Everyone's days to check, newest first */
export function useListDaysToCheck<TData = Awaited<ReturnType<typeof listDaysToCheck>>, TError = ErrorType<Refusal>>(
 params?: ListDaysToCheckParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDaysToCheck>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Everyone's days to check, newest first */
export function useListDaysToCheck<TData = Awaited<ReturnType<typeof listDaysToCheck>>, TError = ErrorType<Refusal>>(
 params?: ListDaysToCheckParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listDaysToCheck>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListDaysToCheckQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary The whole filtered report as a file; 413 past 50,000 rows
 */
export const exportVisits = (
    params?: ExportVisitsParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Blob>(
      {url: `/visit-records/export`, method: 'GET',
        params,
        responseType: 'blob', signal
    },
      options);
    }




export const getExportVisitsQueryKey = (params?: ExportVisitsParams,) => {
    return [
    `/visit-records/export`, ...(params ? [params] : [])
    ] as const;
    }


export const getExportVisitsQueryOptions = <TData = Awaited<ReturnType<typeof exportVisits>>, TError = ErrorType<Refusal>>(params?: ExportVisitsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportVisits>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getExportVisitsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof exportVisits>>> = ({ signal }) => exportVisits(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof exportVisits>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ExportVisitsQueryResult = NonNullable<Awaited<ReturnType<typeof exportVisits>>>
export type ExportVisitsQueryError = ErrorType<Refusal>


/** @summary The whole filtered report as a file; 413 past 50,000 rows */
export function useExportVisits<TData = Awaited<ReturnType<typeof exportVisits>>, TError = ErrorType<Refusal>>(
 params: undefined |  ExportVisitsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportVisits>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof exportVisits>>,
          TError,
          Awaited<ReturnType<typeof exportVisits>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The whole filtered report as a file; 413 past 50,000 rows */
export function useExportVisits<TData = Awaited<ReturnType<typeof exportVisits>>, TError = ErrorType<Refusal>>(
 params?: ExportVisitsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportVisits>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof exportVisits>>,
          TError,
          Awaited<ReturnType<typeof exportVisits>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The whole filtered report as a file; 413 past 50,000 rows */
export function useExportVisits<TData = Awaited<ReturnType<typeof exportVisits>>, TError = ErrorType<Refusal>>(
 params?: ExportVisitsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportVisits>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The whole filtered report as a file; 413 past 50,000 rows */
export function useExportVisits<TData = Awaited<ReturnType<typeof exportVisits>>, TError = ErrorType<Refusal>>(
 params?: ExportVisitsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof exportVisits>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getExportVisitsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







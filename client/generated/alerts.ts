/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import {
  useInfiniteQuery,
  useMutation,
  useQuery
} from '@tanstack/react-query';
import type {
  DataTag,
  DefinedInitialDataOptions,
  DefinedUseInfiniteQueryResult,
  DefinedUseQueryResult,
  InfiniteData,
  MutationFunction,
  QueryClient,
  QueryFunction,
  QueryKey,
  UndefinedInitialDataOptions,
  UseInfiniteQueryOptions,
  UseInfiniteQueryResult,
  UseMutationOptions,
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult
} from '@tanstack/react-query';

import type {
  Alert,
  ListAlerts200,
  ListAlertsParams,
  MarkAlertReadBody,
  MarkAllAlertsReadBody,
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
 * @summary The inbox, worded in the language of `Accept-Language`
 */
export const listAlerts = (
    params?: ListAlertsParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<ListAlerts200>(
      {url: `/alerts`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListAlertsInfiniteQueryKey = (params?: ListAlertsParams,) => {
    return [
    'infinite', `/alerts`, ...(params ? [params] : [])
    ] as const;
    }

export const getListAlertsQueryKey = (params?: ListAlertsParams,) => {
    return [
    `/alerts`, ...(params ? [params] : [])
    ] as const;
    }


export const getListAlertsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listAlerts>>, ListAlertsParams['cursor']>, TError = ErrorType<Refusal>>(params?: ListAlertsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAlerts>>, TError, TData, QueryKey, ListAlertsParams['cursor']>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListAlertsInfiniteQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listAlerts>>, QueryKey, ListAlertsParams['cursor']> = ({ signal, pageParam }) => listAlerts({...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAlerts>>, TError, TData, QueryKey, ListAlertsParams['cursor']> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListAlertsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listAlerts>>>
export type ListAlertsInfiniteQueryError = ErrorType<Refusal>


/** @summary The inbox, worded in the language of `Accept-Language` */
export function useListAlertsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAlerts>>, ListAlertsParams['cursor']>, TError = ErrorType<Refusal>>(
 params: undefined |  ListAlertsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAlerts>>, TError, TData, QueryKey, ListAlertsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAlerts>>,
          TError,
          Awaited<ReturnType<typeof listAlerts>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The inbox, worded in the language of `Accept-Language` */
export function useListAlertsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAlerts>>, ListAlertsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListAlertsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAlerts>>, TError, TData, QueryKey, ListAlertsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAlerts>>,
          TError,
          Awaited<ReturnType<typeof listAlerts>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The inbox, worded in the language of `Accept-Language` */
export function useListAlertsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAlerts>>, ListAlertsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListAlertsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAlerts>>, TError, TData, QueryKey, ListAlertsParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The inbox, worded in the language of `Accept-Language` */
export function useListAlertsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listAlerts>>, ListAlertsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListAlertsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listAlerts>>, TError, TData, QueryKey, ListAlertsParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListAlertsInfiniteQueryOptions(params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListAlertsQueryOptions = <TData = Awaited<ReturnType<typeof listAlerts>>, TError = ErrorType<Refusal>>(params?: ListAlertsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAlerts>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListAlertsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listAlerts>>> = ({ signal }) => listAlerts(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listAlerts>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListAlertsQueryResult = NonNullable<Awaited<ReturnType<typeof listAlerts>>>
export type ListAlertsQueryError = ErrorType<Refusal>


/** @summary The inbox, worded in the language of `Accept-Language` */
export function useListAlerts<TData = Awaited<ReturnType<typeof listAlerts>>, TError = ErrorType<Refusal>>(
 params: undefined |  ListAlertsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAlerts>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAlerts>>,
          TError,
          Awaited<ReturnType<typeof listAlerts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The inbox, worded in the language of `Accept-Language` */
export function useListAlerts<TData = Awaited<ReturnType<typeof listAlerts>>, TError = ErrorType<Refusal>>(
 params?: ListAlertsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAlerts>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listAlerts>>,
          TError,
          Awaited<ReturnType<typeof listAlerts>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The inbox, worded in the language of `Accept-Language` */
export function useListAlerts<TData = Awaited<ReturnType<typeof listAlerts>>, TError = ErrorType<Refusal>>(
 params?: ListAlertsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAlerts>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The inbox, worded in the language of `Accept-Language` */
export function useListAlerts<TData = Awaited<ReturnType<typeof listAlerts>>, TError = ErrorType<Refusal>>(
 params?: ListAlertsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listAlerts>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListAlertsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary One alert
 */
export const getAlert = (
    id: string,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Alert>(
      {url: `/alerts/${id}`, method: 'GET', signal
    },
      options);
    }




export const getGetAlertQueryKey = (id: string,) => {
    return [
    `/alerts/${id}`
    ] as const;
    }


export const getGetAlertQueryOptions = <TData = Awaited<ReturnType<typeof getAlert>>, TError = ErrorType<Refusal>>(id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAlert>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetAlertQueryKey(id);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getAlert>>> = ({ signal }) => getAlert(id, requestOptions, signal);





   return  { queryKey, queryFn, enabled: id !== null && id !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getAlert>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetAlertQueryResult = NonNullable<Awaited<ReturnType<typeof getAlert>>>
export type GetAlertQueryError = ErrorType<Refusal>


/** @summary One alert */
export function useGetAlert<TData = Awaited<ReturnType<typeof getAlert>>, TError = ErrorType<Refusal>>(
 id: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAlert>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getAlert>>,
          TError,
          Awaited<ReturnType<typeof getAlert>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One alert */
export function useGetAlert<TData = Awaited<ReturnType<typeof getAlert>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAlert>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getAlert>>,
          TError,
          Awaited<ReturnType<typeof getAlert>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One alert */
export function useGetAlert<TData = Awaited<ReturnType<typeof getAlert>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAlert>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One alert */
export function useGetAlert<TData = Awaited<ReturnType<typeof getAlert>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getAlert>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetAlertQueryOptions(id,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary Mark an alert read
 */
export const markAlertRead = (
    id: string,
    markAlertReadBody: MarkAlertReadBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Alert>(
      {url: `/alerts/${id}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: markAlertReadBody, signal
    },
      options);
    }




export const getMarkAlertReadMutationKey = () => ['markAlertRead'] as const;

export const getMarkAlertReadMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof markAlertRead>>, TError,MarkAlertReadMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof markAlertRead>>, TError,MarkAlertReadMutationVariables, TContext> => {

const mutationKey = getMarkAlertReadMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof markAlertRead>>, MarkAlertReadMutationVariables> = (props) => {
          const {id,data} = props ?? {};

          return  markAlertRead(id,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type MarkAlertReadMutationResult = NonNullable<Awaited<ReturnType<typeof markAlertRead>>>
    export type MarkAlertReadMutationBody = MarkAlertReadBody
    export type MarkAlertReadMutationError = ErrorType<Refusal>
    export type MarkAlertReadMutationVariables = {id: string;data: MarkAlertReadBody}

    /** @summary Mark an alert read */
export const useMarkAlertRead = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof markAlertRead>>, TError,MarkAlertReadMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof markAlertRead>>,
        TError,
        MarkAlertReadMutationVariables,
        TContext
      > => {
      return useMutation(getMarkAlertReadMutationOptions(options), queryClient);
    }
    /**
 * @summary Mark the inbox read
 */
export const markAllAlertsRead = (
    markAllAlertsReadBody: MarkAllAlertsReadBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<void>(
      {url: `/alerts/read-all`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: markAllAlertsReadBody, signal
    },
      options);
    }




export const getMarkAllAlertsReadMutationKey = () => ['markAllAlertsRead'] as const;

export const getMarkAllAlertsReadMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof markAllAlertsRead>>, TError,MarkAllAlertsReadMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof markAllAlertsRead>>, TError,MarkAllAlertsReadMutationVariables, TContext> => {

const mutationKey = getMarkAllAlertsReadMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof markAllAlertsRead>>, MarkAllAlertsReadMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  markAllAlertsRead(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type MarkAllAlertsReadMutationResult = NonNullable<Awaited<ReturnType<typeof markAllAlertsRead>>>
    export type MarkAllAlertsReadMutationBody = MarkAllAlertsReadBody
    export type MarkAllAlertsReadMutationError = ErrorType<Refusal>
    export type MarkAllAlertsReadMutationVariables = {data: MarkAllAlertsReadBody}

    /** @summary Mark the inbox read */
export const useMarkAllAlertsRead = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof markAllAlertsRead>>, TError,MarkAllAlertsReadMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof markAllAlertsRead>>,
        TError,
        MarkAllAlertsReadMutationVariables,
        TContext
      > => {
      return useMutation(getMarkAllAlertsReadMutationOptions(options), queryClient);
    }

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
  ListPanics200,
  ListPanicsParams,
  PanicEvent,
  PlacePanicBody,
  Refusal,
  SendPanicBody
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
 * @summary Raise an alarm, at most one a minute. A retry with the same `Idempotency-Key` gets the first
 */
export const sendPanic = (
    sendPanicBody: SendPanicBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<PanicEvent>(
      {url: `/panic`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: sendPanicBody, signal
    },
      options);
    }




export const getSendPanicMutationKey = () => ['sendPanic'] as const;

export const getSendPanicMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof sendPanic>>, TError,SendPanicMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof sendPanic>>, TError,SendPanicMutationVariables, TContext> => {

const mutationKey = getSendPanicMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof sendPanic>>, SendPanicMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  sendPanic(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SendPanicMutationResult = NonNullable<Awaited<ReturnType<typeof sendPanic>>>
    export type SendPanicMutationBody = SendPanicBody
    export type SendPanicMutationError = ErrorType<Refusal>
    export type SendPanicMutationVariables = {data: SendPanicBody}

    /** @summary Raise an alarm, at most one a minute. A retry with the same `Idempotency-Key` gets the first */
export const useSendPanic = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof sendPanic>>, TError,SendPanicMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof sendPanic>>,
        TError,
        SendPanicMutationVariables,
        TContext
      > => {
      return useMutation(getSendPanicMutationOptions(options), queryClient);
    }
    /**
 * @summary This resident's own alarms
 */
export const listPanics = (
    params?: ListPanicsParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<ListPanics200>(
      {url: `/panic`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListPanicsInfiniteQueryKey = (params?: ListPanicsParams,) => {
    return [
    'infinite', `/panic`, ...(params ? [params] : [])
    ] as const;
    }

export const getListPanicsQueryKey = (params?: ListPanicsParams,) => {
    return [
    `/panic`, ...(params ? [params] : [])
    ] as const;
    }


export const getListPanicsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listPanics>>, ListPanicsParams['cursor']>, TError = ErrorType<Refusal>>(params?: ListPanicsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPanics>>, TError, TData, QueryKey, ListPanicsParams['cursor']>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPanicsInfiniteQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPanics>>, QueryKey, ListPanicsParams['cursor']> = ({ signal, pageParam }) => listPanics({...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPanics>>, TError, TData, QueryKey, ListPanicsParams['cursor']> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListPanicsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listPanics>>>
export type ListPanicsInfiniteQueryError = ErrorType<Refusal>


/** @summary This resident's own alarms */
export function useListPanicsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPanics>>, ListPanicsParams['cursor']>, TError = ErrorType<Refusal>>(
 params: undefined |  ListPanicsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPanics>>, TError, TData, QueryKey, ListPanicsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPanics>>,
          TError,
          Awaited<ReturnType<typeof listPanics>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary This resident's own alarms */
export function useListPanicsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPanics>>, ListPanicsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListPanicsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPanics>>, TError, TData, QueryKey, ListPanicsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPanics>>,
          TError,
          Awaited<ReturnType<typeof listPanics>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary This resident's own alarms */
export function useListPanicsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPanics>>, ListPanicsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListPanicsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPanics>>, TError, TData, QueryKey, ListPanicsParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary This resident's own alarms */
export function useListPanicsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listPanics>>, ListPanicsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListPanicsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listPanics>>, TError, TData, QueryKey, ListPanicsParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListPanicsInfiniteQueryOptions(params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListPanicsQueryOptions = <TData = Awaited<ReturnType<typeof listPanics>>, TError = ErrorType<Refusal>>(params?: ListPanicsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPanics>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListPanicsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listPanics>>> = ({ signal }) => listPanics(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listPanics>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListPanicsQueryResult = NonNullable<Awaited<ReturnType<typeof listPanics>>>
export type ListPanicsQueryError = ErrorType<Refusal>


/** @summary This resident's own alarms */
export function useListPanics<TData = Awaited<ReturnType<typeof listPanics>>, TError = ErrorType<Refusal>>(
 params: undefined |  ListPanicsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPanics>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPanics>>,
          TError,
          Awaited<ReturnType<typeof listPanics>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary This resident's own alarms */
export function useListPanics<TData = Awaited<ReturnType<typeof listPanics>>, TError = ErrorType<Refusal>>(
 params?: ListPanicsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPanics>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listPanics>>,
          TError,
          Awaited<ReturnType<typeof listPanics>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary This resident's own alarms */
export function useListPanics<TData = Awaited<ReturnType<typeof listPanics>>, TError = ErrorType<Refusal>>(
 params?: ListPanicsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPanics>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary This resident's own alarms */
export function useListPanics<TData = Awaited<ReturnType<typeof listPanics>>, TError = ErrorType<Refusal>>(
 params?: ListPanicsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listPanics>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListPanicsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary Give this resident's newest open alarm a later location fix. It never raises an alarm
 */
export const placePanic = (
    placePanicBody: PlacePanicBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<PanicEvent>(
      {url: `/panic/place`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: placePanicBody, signal
    },
      options);
    }




export const getPlacePanicMutationKey = () => ['placePanic'] as const;

export const getPlacePanicMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof placePanic>>, TError,PlacePanicMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof placePanic>>, TError,PlacePanicMutationVariables, TContext> => {

const mutationKey = getPlacePanicMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof placePanic>>, PlacePanicMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  placePanic(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type PlacePanicMutationResult = NonNullable<Awaited<ReturnType<typeof placePanic>>>
    export type PlacePanicMutationBody = PlacePanicBody
    export type PlacePanicMutationError = ErrorType<Refusal>
    export type PlacePanicMutationVariables = {data: PlacePanicBody}

    /** @summary Give this resident's newest open alarm a later location fix. It never raises an alarm */
export const usePlacePanic = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof placePanic>>, TError,PlacePanicMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof placePanic>>,
        TError,
        PlacePanicMutationVariables,
        TContext
      > => {
      return useMutation(getPlacePanicMutationOptions(options), queryClient);
    }
    /**
 * @summary One alarm
 */
export const getPanic = (
    id: string,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<PanicEvent>(
      {url: `/panic/${id}`, method: 'GET', signal
    },
      options);
    }




export const getGetPanicQueryKey = (id: string,) => {
    return [
    `/panic/${id}`
    ] as const;
    }


export const getGetPanicQueryOptions = <TData = Awaited<ReturnType<typeof getPanic>>, TError = ErrorType<Refusal>>(id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPanic>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetPanicQueryKey(id);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getPanic>>> = ({ signal }) => getPanic(id, requestOptions, signal);





   return  { queryKey, queryFn, enabled: id !== null && id !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getPanic>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetPanicQueryResult = NonNullable<Awaited<ReturnType<typeof getPanic>>>
export type GetPanicQueryError = ErrorType<Refusal>


/** @summary One alarm */
export function useGetPanic<TData = Awaited<ReturnType<typeof getPanic>>, TError = ErrorType<Refusal>>(
 id: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPanic>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPanic>>,
          TError,
          Awaited<ReturnType<typeof getPanic>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One alarm */
export function useGetPanic<TData = Awaited<ReturnType<typeof getPanic>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPanic>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPanic>>,
          TError,
          Awaited<ReturnType<typeof getPanic>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One alarm */
export function useGetPanic<TData = Awaited<ReturnType<typeof getPanic>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPanic>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One alarm */
export function useGetPanic<TData = Awaited<ReturnType<typeof getPanic>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPanic>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetPanicQueryOptions(id,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







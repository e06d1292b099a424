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
  CreateReservationBody,
  ListCommonAreas200,
  ListCommonAreasParams,
  ListFreeSlots200,
  ListFreeSlotsParams,
  ListReservations200,
  ListReservationsParams,
  Refusal,
  Reservation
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
 * @summary The condominium's common areas, while reservations or QR access is on
 */
export const listCommonAreas = (
    params?: ListCommonAreasParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<ListCommonAreas200>(
      {url: `/common-areas`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListCommonAreasInfiniteQueryKey = (params?: ListCommonAreasParams,) => {
    return [
    'infinite', `/common-areas`, ...(params ? [params] : [])
    ] as const;
    }

export const getListCommonAreasQueryKey = (params?: ListCommonAreasParams,) => {
    return [
    `/common-areas`, ...(params ? [params] : [])
    ] as const;
    }


export const getListCommonAreasInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listCommonAreas>>, ListCommonAreasParams['cursor']>, TError = ErrorType<Refusal>>(params?: ListCommonAreasParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listCommonAreas>>, TError, TData, QueryKey, ListCommonAreasParams['cursor']>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListCommonAreasInfiniteQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listCommonAreas>>, QueryKey, ListCommonAreasParams['cursor']> = ({ signal, pageParam }) => listCommonAreas({...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listCommonAreas>>, TError, TData, QueryKey, ListCommonAreasParams['cursor']> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListCommonAreasInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listCommonAreas>>>
export type ListCommonAreasInfiniteQueryError = ErrorType<Refusal>


/** @summary The condominium's common areas, while reservations or QR access is on */
export function useListCommonAreasInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listCommonAreas>>, ListCommonAreasParams['cursor']>, TError = ErrorType<Refusal>>(
 params: undefined |  ListCommonAreasParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listCommonAreas>>, TError, TData, QueryKey, ListCommonAreasParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listCommonAreas>>,
          TError,
          Awaited<ReturnType<typeof listCommonAreas>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The condominium's common areas, while reservations or QR access is on */
export function useListCommonAreasInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listCommonAreas>>, ListCommonAreasParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListCommonAreasParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listCommonAreas>>, TError, TData, QueryKey, ListCommonAreasParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listCommonAreas>>,
          TError,
          Awaited<ReturnType<typeof listCommonAreas>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The condominium's common areas, while reservations or QR access is on */
export function useListCommonAreasInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listCommonAreas>>, ListCommonAreasParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListCommonAreasParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listCommonAreas>>, TError, TData, QueryKey, ListCommonAreasParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The condominium's common areas, while reservations or QR access is on */
export function useListCommonAreasInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listCommonAreas>>, ListCommonAreasParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListCommonAreasParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listCommonAreas>>, TError, TData, QueryKey, ListCommonAreasParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListCommonAreasInfiniteQueryOptions(params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListCommonAreasQueryOptions = <TData = Awaited<ReturnType<typeof listCommonAreas>>, TError = ErrorType<Refusal>>(params?: ListCommonAreasParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCommonAreas>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListCommonAreasQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listCommonAreas>>> = ({ signal }) => listCommonAreas(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listCommonAreas>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListCommonAreasQueryResult = NonNullable<Awaited<ReturnType<typeof listCommonAreas>>>
export type ListCommonAreasQueryError = ErrorType<Refusal>


/** @summary The condominium's common areas, while reservations or QR access is on */
export function useListCommonAreas<TData = Awaited<ReturnType<typeof listCommonAreas>>, TError = ErrorType<Refusal>>(
 params: undefined |  ListCommonAreasParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCommonAreas>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listCommonAreas>>,
          TError,
          Awaited<ReturnType<typeof listCommonAreas>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The condominium's common areas, while reservations or QR access is on */
export function useListCommonAreas<TData = Awaited<ReturnType<typeof listCommonAreas>>, TError = ErrorType<Refusal>>(
 params?: ListCommonAreasParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCommonAreas>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listCommonAreas>>,
          TError,
          Awaited<ReturnType<typeof listCommonAreas>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The condominium's common areas, while reservations or QR access is on */
export function useListCommonAreas<TData = Awaited<ReturnType<typeof listCommonAreas>>, TError = ErrorType<Refusal>>(
 params?: ListCommonAreasParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCommonAreas>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The condominium's common areas, while reservations or QR access is on */
export function useListCommonAreas<TData = Awaited<ReturnType<typeof listCommonAreas>>, TError = ErrorType<Refusal>>(
 params?: ListCommonAreasParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listCommonAreas>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListCommonAreasQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary An area's free slots on one day, earliest first
 */
export const listFreeSlots = (
    id: string,
    params: ListFreeSlotsParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<ListFreeSlots200>(
      {url: `/common-areas/${id}/slots`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListFreeSlotsQueryKey = (id: string,
    params?: ListFreeSlotsParams,) => {
    return [
    `/common-areas/${id}/slots`, ...(params ? [params] : [])
    ] as const;
    }


export const getListFreeSlotsQueryOptions = <TData = Awaited<ReturnType<typeof listFreeSlots>>, TError = ErrorType<Refusal>>(id: string,
    params: ListFreeSlotsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFreeSlots>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListFreeSlotsQueryKey(id,params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listFreeSlots>>> = ({ signal }) => listFreeSlots(id,params, requestOptions, signal);





   return  { queryKey, queryFn, enabled: id !== null && id !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listFreeSlots>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListFreeSlotsQueryResult = NonNullable<Awaited<ReturnType<typeof listFreeSlots>>>
export type ListFreeSlotsQueryError = ErrorType<Refusal>


/** @summary An area's free slots on one day, earliest first */
export function useListFreeSlots<TData = Awaited<ReturnType<typeof listFreeSlots>>, TError = ErrorType<Refusal>>(
 id: string,
    params: ListFreeSlotsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFreeSlots>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFreeSlots>>,
          TError,
          Awaited<ReturnType<typeof listFreeSlots>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary An area's free slots on one day, earliest first */
export function useListFreeSlots<TData = Awaited<ReturnType<typeof listFreeSlots>>, TError = ErrorType<Refusal>>(
 id: string,
    params: ListFreeSlotsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFreeSlots>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listFreeSlots>>,
          TError,
          Awaited<ReturnType<typeof listFreeSlots>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary An area's free slots on one day, earliest first */
export function useListFreeSlots<TData = Awaited<ReturnType<typeof listFreeSlots>>, TError = ErrorType<Refusal>>(
 id: string,
    params: ListFreeSlotsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFreeSlots>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary An area's free slots on one day, earliest first */
export function useListFreeSlots<TData = Awaited<ReturnType<typeof listFreeSlots>>, TError = ErrorType<Refusal>>(
 id: string,
    params: ListFreeSlotsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listFreeSlots>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListFreeSlotsQueryOptions(id,params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary The resident's reservations, latest start first
 */
export const listReservations = (
    params?: ListReservationsParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<ListReservations200>(
      {url: `/reservations`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListReservationsInfiniteQueryKey = (params?: ListReservationsParams,) => {
    return [
    'infinite', `/reservations`, ...(params ? [params] : [])
    ] as const;
    }

export const getListReservationsQueryKey = (params?: ListReservationsParams,) => {
    return [
    `/reservations`, ...(params ? [params] : [])
    ] as const;
    }


export const getListReservationsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listReservations>>, ListReservationsParams['cursor']>, TError = ErrorType<Refusal>>(params?: ListReservationsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listReservations>>, TError, TData, QueryKey, ListReservationsParams['cursor']>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListReservationsInfiniteQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listReservations>>, QueryKey, ListReservationsParams['cursor']> = ({ signal, pageParam }) => listReservations({...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listReservations>>, TError, TData, QueryKey, ListReservationsParams['cursor']> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListReservationsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listReservations>>>
export type ListReservationsInfiniteQueryError = ErrorType<Refusal>


/** @summary The resident's reservations, latest start first */
export function useListReservationsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listReservations>>, ListReservationsParams['cursor']>, TError = ErrorType<Refusal>>(
 params: undefined |  ListReservationsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listReservations>>, TError, TData, QueryKey, ListReservationsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listReservations>>,
          TError,
          Awaited<ReturnType<typeof listReservations>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The resident's reservations, latest start first */
export function useListReservationsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listReservations>>, ListReservationsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListReservationsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listReservations>>, TError, TData, QueryKey, ListReservationsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listReservations>>,
          TError,
          Awaited<ReturnType<typeof listReservations>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The resident's reservations, latest start first */
export function useListReservationsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listReservations>>, ListReservationsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListReservationsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listReservations>>, TError, TData, QueryKey, ListReservationsParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The resident's reservations, latest start first */
export function useListReservationsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listReservations>>, ListReservationsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListReservationsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listReservations>>, TError, TData, QueryKey, ListReservationsParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListReservationsInfiniteQueryOptions(params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListReservationsQueryOptions = <TData = Awaited<ReturnType<typeof listReservations>>, TError = ErrorType<Refusal>>(params?: ListReservationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listReservations>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListReservationsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listReservations>>> = ({ signal }) => listReservations(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listReservations>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListReservationsQueryResult = NonNullable<Awaited<ReturnType<typeof listReservations>>>
export type ListReservationsQueryError = ErrorType<Refusal>


/** @summary The resident's reservations, latest start first */
export function useListReservations<TData = Awaited<ReturnType<typeof listReservations>>, TError = ErrorType<Refusal>>(
 params: undefined |  ListReservationsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listReservations>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listReservations>>,
          TError,
          Awaited<ReturnType<typeof listReservations>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The resident's reservations, latest start first */
export function useListReservations<TData = Awaited<ReturnType<typeof listReservations>>, TError = ErrorType<Refusal>>(
 params?: ListReservationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listReservations>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listReservations>>,
          TError,
          Awaited<ReturnType<typeof listReservations>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The resident's reservations, latest start first */
export function useListReservations<TData = Awaited<ReturnType<typeof listReservations>>, TError = ErrorType<Refusal>>(
 params?: ListReservationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listReservations>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The resident's reservations, latest start first */
export function useListReservations<TData = Awaited<ReturnType<typeof listReservations>>, TError = ErrorType<Refusal>>(
 params?: ListReservationsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listReservations>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListReservationsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary Book a slot; 409 `slot_unavailable` when it overlaps another
 */
export const createReservation = (
    createReservationBody: CreateReservationBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Reservation>(
      {url: `/reservations`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: createReservationBody, signal
    },
      options);
    }




export const getCreateReservationMutationKey = () => ['createReservation'] as const;

export const getCreateReservationMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createReservation>>, TError,CreateReservationMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof createReservation>>, TError,CreateReservationMutationVariables, TContext> => {

const mutationKey = getCreateReservationMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createReservation>>, CreateReservationMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  createReservation(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreateReservationMutationResult = NonNullable<Awaited<ReturnType<typeof createReservation>>>
    export type CreateReservationMutationBody = CreateReservationBody
    export type CreateReservationMutationError = ErrorType<Refusal>
    export type CreateReservationMutationVariables = {data: CreateReservationBody}

    /** @summary Book a slot; 409 `slot_unavailable` when it overlaps another */
export const useCreateReservation = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createReservation>>, TError,CreateReservationMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createReservation>>,
        TError,
        CreateReservationMutationVariables,
        TContext
      > => {
      return useMutation(getCreateReservationMutationOptions(options), queryClient);
    }
    /**
 * @summary One of the resident's reservations
 */
export const getReservation = (
    id: string,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Reservation>(
      {url: `/reservations/${id}`, method: 'GET', signal
    },
      options);
    }




export const getGetReservationQueryKey = (id: string,) => {
    return [
    `/reservations/${id}`
    ] as const;
    }


export const getGetReservationQueryOptions = <TData = Awaited<ReturnType<typeof getReservation>>, TError = ErrorType<Refusal>>(id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReservation>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetReservationQueryKey(id);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getReservation>>> = ({ signal }) => getReservation(id, requestOptions, signal);





   return  { queryKey, queryFn, enabled: id !== null && id !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getReservation>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetReservationQueryResult = NonNullable<Awaited<ReturnType<typeof getReservation>>>
export type GetReservationQueryError = ErrorType<Refusal>


/** @summary One of the resident's reservations */
export function useGetReservation<TData = Awaited<ReturnType<typeof getReservation>>, TError = ErrorType<Refusal>>(
 id: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReservation>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getReservation>>,
          TError,
          Awaited<ReturnType<typeof getReservation>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One of the resident's reservations */
export function useGetReservation<TData = Awaited<ReturnType<typeof getReservation>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReservation>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getReservation>>,
          TError,
          Awaited<ReturnType<typeof getReservation>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One of the resident's reservations */
export function useGetReservation<TData = Awaited<ReturnType<typeof getReservation>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReservation>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One of the resident's reservations */
export function useGetReservation<TData = Awaited<ReturnType<typeof getReservation>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getReservation>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetReservationQueryOptions(id,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary Cancel a reservation before its area's cutoff
 */
export const cancelReservation = (
    id: string,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Reservation>(
      {url: `/reservations/${id}`, method: 'DELETE', signal
    },
      options);
    }




export const getCancelReservationMutationKey = () => ['cancelReservation'] as const;

export const getCancelReservationMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelReservation>>, TError,CancelReservationMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof cancelReservation>>, TError,CancelReservationMutationVariables, TContext> => {

const mutationKey = getCancelReservationMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof cancelReservation>>, CancelReservationMutationVariables> = (props) => {
          const {id} = props ?? {};

          return  cancelReservation(id,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CancelReservationMutationResult = NonNullable<Awaited<ReturnType<typeof cancelReservation>>>

    export type CancelReservationMutationError = ErrorType<Refusal>
    export type CancelReservationMutationVariables = {id: string}

    /** @summary Cancel a reservation before its area's cutoff */
export const useCancelReservation = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelReservation>>, TError,CancelReservationMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof cancelReservation>>,
        TError,
        CancelReservationMutationVariables,
        TContext
      > => {
      return useMutation(getCancelReservationMutationOptions(options), queryClient);
    }

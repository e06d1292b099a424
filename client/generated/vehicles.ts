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
  CreateVehicleBody,
  ListVehicles200,
  ListVehiclesParams,
  Refusal,
  UpdateVehicleBody,
  Vehicle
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
 * @summary The unit's vehicles, those pending removal included
 */
export const listVehicles = (
    params?: ListVehiclesParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<ListVehicles200>(
      {url: `/vehicles`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListVehiclesInfiniteQueryKey = (params?: ListVehiclesParams,) => {
    return [
    'infinite', `/vehicles`, ...(params ? [params] : [])
    ] as const;
    }

export const getListVehiclesQueryKey = (params?: ListVehiclesParams,) => {
    return [
    `/vehicles`, ...(params ? [params] : [])
    ] as const;
    }


export const getListVehiclesInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listVehicles>>, ListVehiclesParams['cursor']>, TError = ErrorType<Refusal>>(params?: ListVehiclesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData, QueryKey, ListVehiclesParams['cursor']>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListVehiclesInfiniteQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listVehicles>>, QueryKey, ListVehiclesParams['cursor']> = ({ signal, pageParam }) => listVehicles({...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData, QueryKey, ListVehiclesParams['cursor']> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListVehiclesInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listVehicles>>>
export type ListVehiclesInfiniteQueryError = ErrorType<Refusal>


/** @summary The unit's vehicles, those pending removal included */
export function useListVehiclesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVehicles>>, ListVehiclesParams['cursor']>, TError = ErrorType<Refusal>>(
 params: undefined |  ListVehiclesParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData, QueryKey, ListVehiclesParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVehicles>>,
          TError,
          Awaited<ReturnType<typeof listVehicles>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's vehicles, those pending removal included */
export function useListVehiclesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVehicles>>, ListVehiclesParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListVehiclesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData, QueryKey, ListVehiclesParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVehicles>>,
          TError,
          Awaited<ReturnType<typeof listVehicles>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's vehicles, those pending removal included */
export function useListVehiclesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVehicles>>, ListVehiclesParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListVehiclesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData, QueryKey, ListVehiclesParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's vehicles, those pending removal included */
export function useListVehiclesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVehicles>>, ListVehiclesParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListVehiclesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData, QueryKey, ListVehiclesParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListVehiclesInfiniteQueryOptions(params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListVehiclesQueryOptions = <TData = Awaited<ReturnType<typeof listVehicles>>, TError = ErrorType<Refusal>>(params?: ListVehiclesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListVehiclesQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listVehicles>>> = ({ signal }) => listVehicles(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListVehiclesQueryResult = NonNullable<Awaited<ReturnType<typeof listVehicles>>>
export type ListVehiclesQueryError = ErrorType<Refusal>


/** @summary The unit's vehicles, those pending removal included */
export function useListVehicles<TData = Awaited<ReturnType<typeof listVehicles>>, TError = ErrorType<Refusal>>(
 params: undefined |  ListVehiclesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVehicles>>,
          TError,
          Awaited<ReturnType<typeof listVehicles>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's vehicles, those pending removal included */
export function useListVehicles<TData = Awaited<ReturnType<typeof listVehicles>>, TError = ErrorType<Refusal>>(
 params?: ListVehiclesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVehicles>>,
          TError,
          Awaited<ReturnType<typeof listVehicles>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's vehicles, those pending removal included */
export function useListVehicles<TData = Awaited<ReturnType<typeof listVehicles>>, TError = ErrorType<Refusal>>(
 params?: ListVehiclesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's vehicles, those pending removal included */
export function useListVehicles<TData = Awaited<ReturnType<typeof listVehicles>>, TError = ErrorType<Refusal>>(
 params?: ListVehiclesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVehicles>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListVehiclesQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary Register a vehicle; 409 `duplicate_plate` when the condominium has its plate
 */
export const createVehicle = (
    createVehicleBody: CreateVehicleBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Vehicle>(
      {url: `/vehicles`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: createVehicleBody, signal
    },
      options);
    }




export const getCreateVehicleMutationKey = () => ['createVehicle'] as const;

export const getCreateVehicleMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createVehicle>>, TError,CreateVehicleMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof createVehicle>>, TError,CreateVehicleMutationVariables, TContext> => {

const mutationKey = getCreateVehicleMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createVehicle>>, CreateVehicleMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  createVehicle(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreateVehicleMutationResult = NonNullable<Awaited<ReturnType<typeof createVehicle>>>
    export type CreateVehicleMutationBody = CreateVehicleBody
    export type CreateVehicleMutationError = ErrorType<Refusal>
    export type CreateVehicleMutationVariables = {data: CreateVehicleBody}

    /** @summary Register a vehicle; 409 `duplicate_plate` when the condominium has its plate */
export const useCreateVehicle = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createVehicle>>, TError,CreateVehicleMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createVehicle>>,
        TError,
        CreateVehicleMutationVariables,
        TContext
      > => {
      return useMutation(getCreateVehicleMutationOptions(options), queryClient);
    }
    /**
 * @summary One of the unit's vehicles, even a removed one
 */
export const getVehicle = (
    id: string,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Vehicle>(
      {url: `/vehicles/${id}`, method: 'GET', signal
    },
      options);
    }




export const getGetVehicleQueryKey = (id: string,) => {
    return [
    `/vehicles/${id}`
    ] as const;
    }


export const getGetVehicleQueryOptions = <TData = Awaited<ReturnType<typeof getVehicle>>, TError = ErrorType<Refusal>>(id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVehicle>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetVehicleQueryKey(id);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getVehicle>>> = ({ signal }) => getVehicle(id, requestOptions, signal);





   return  { queryKey, queryFn, enabled: id !== null && id !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getVehicle>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetVehicleQueryResult = NonNullable<Awaited<ReturnType<typeof getVehicle>>>
export type GetVehicleQueryError = ErrorType<Refusal>


/** @summary One of the unit's vehicles, even a removed one */
export function useGetVehicle<TData = Awaited<ReturnType<typeof getVehicle>>, TError = ErrorType<Refusal>>(
 id: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVehicle>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getVehicle>>,
          TError,
          Awaited<ReturnType<typeof getVehicle>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One of the unit's vehicles, even a removed one */
export function useGetVehicle<TData = Awaited<ReturnType<typeof getVehicle>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVehicle>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getVehicle>>,
          TError,
          Awaited<ReturnType<typeof getVehicle>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One of the unit's vehicles, even a removed one */
export function useGetVehicle<TData = Awaited<ReturnType<typeof getVehicle>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVehicle>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One of the unit's vehicles, even a removed one */
export function useGetVehicle<TData = Awaited<ReturnType<typeof getVehicle>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVehicle>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetVehicleQueryOptions(id,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary Change an active vehicle's details
 */
export const updateVehicle = (
    id: string,
    updateVehicleBody: UpdateVehicleBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Vehicle>(
      {url: `/vehicles/${id}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: updateVehicleBody, signal
    },
      options);
    }




export const getUpdateVehicleMutationKey = () => ['updateVehicle'] as const;

export const getUpdateVehicleMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateVehicle>>, TError,UpdateVehicleMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof updateVehicle>>, TError,UpdateVehicleMutationVariables, TContext> => {

const mutationKey = getUpdateVehicleMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateVehicle>>, UpdateVehicleMutationVariables> = (props) => {
          const {id,data} = props ?? {};

          return  updateVehicle(id,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UpdateVehicleMutationResult = NonNullable<Awaited<ReturnType<typeof updateVehicle>>>
    export type UpdateVehicleMutationBody = UpdateVehicleBody
    export type UpdateVehicleMutationError = ErrorType<Refusal>
    export type UpdateVehicleMutationVariables = {id: string;data: UpdateVehicleBody}

    /** @summary Change an active vehicle's details */
export const useUpdateVehicle = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateVehicle>>, TError,UpdateVehicleMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateVehicle>>,
        TError,
        UpdateVehicleMutationVariables,
        TContext
      > => {
      return useMutation(getUpdateVehicleMutationOptions(options), queryClient);
    }
    /**
 * @summary Ask the operator to remove a vehicle
 */
export const requestVehicleRemoval = (
    id: string,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Vehicle>(
      {url: `/vehicles/${id}`, method: 'DELETE', signal
    },
      options);
    }




export const getRequestVehicleRemovalMutationKey = () => ['requestVehicleRemoval'] as const;

export const getRequestVehicleRemovalMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestVehicleRemoval>>, TError,RequestVehicleRemovalMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof requestVehicleRemoval>>, TError,RequestVehicleRemovalMutationVariables, TContext> => {

const mutationKey = getRequestVehicleRemovalMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof requestVehicleRemoval>>, RequestVehicleRemovalMutationVariables> = (props) => {
          const {id} = props ?? {};

          return  requestVehicleRemoval(id,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RequestVehicleRemovalMutationResult = NonNullable<Awaited<ReturnType<typeof requestVehicleRemoval>>>

    export type RequestVehicleRemovalMutationError = ErrorType<Refusal>
    export type RequestVehicleRemovalMutationVariables = {id: string}

    /** @summary Ask the operator to remove a vehicle */
export const useRequestVehicleRemoval = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestVehicleRemoval>>, TError,RequestVehicleRemovalMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof requestVehicleRemoval>>,
        TError,
        RequestVehicleRemovalMutationVariables,
        TContext
      > => {
      return useMutation(getRequestVehicleRemovalMutationOptions(options), queryClient);
    }

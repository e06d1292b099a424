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
  CreateVisitorBody,
  ListVisitors200,
  ListVisitorsParams,
  LookUpVisitors200,
  LookUpVisitorsBody,
  Refusal,
  UpdateVisitorBody,
  Visitor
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
 * @summary The unit's visitors
 */
export const listVisitors = (
    params?: ListVisitorsParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<ListVisitors200>(
      {url: `/visitors`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListVisitorsInfiniteQueryKey = (params?: ListVisitorsParams,) => {
    return [
    'infinite', `/visitors`, ...(params ? [params] : [])
    ] as const;
    }

export const getListVisitorsQueryKey = (params?: ListVisitorsParams,) => {
    return [
    `/visitors`, ...(params ? [params] : [])
    ] as const;
    }


export const getListVisitorsInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listVisitors>>, ListVisitorsParams['cursor']>, TError = ErrorType<Refusal>>(params?: ListVisitorsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitors>>, TError, TData, QueryKey, ListVisitorsParams['cursor']>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListVisitorsInfiniteQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listVisitors>>, QueryKey, ListVisitorsParams['cursor']> = ({ signal, pageParam }) => listVisitors({...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitors>>, TError, TData, QueryKey, ListVisitorsParams['cursor']> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListVisitorsInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listVisitors>>>
export type ListVisitorsInfiniteQueryError = ErrorType<Refusal>


/** @summary The unit's visitors */
export function useListVisitorsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVisitors>>, ListVisitorsParams['cursor']>, TError = ErrorType<Refusal>>(
 params: undefined |  ListVisitorsParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitors>>, TError, TData, QueryKey, ListVisitorsParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVisitors>>,
          TError,
          Awaited<ReturnType<typeof listVisitors>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's visitors */
export function useListVisitorsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVisitors>>, ListVisitorsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListVisitorsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitors>>, TError, TData, QueryKey, ListVisitorsParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVisitors>>,
          TError,
          Awaited<ReturnType<typeof listVisitors>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's visitors */
export function useListVisitorsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVisitors>>, ListVisitorsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListVisitorsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitors>>, TError, TData, QueryKey, ListVisitorsParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's visitors */
export function useListVisitorsInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listVisitors>>, ListVisitorsParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListVisitorsParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listVisitors>>, TError, TData, QueryKey, ListVisitorsParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListVisitorsInfiniteQueryOptions(params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListVisitorsQueryOptions = <TData = Awaited<ReturnType<typeof listVisitors>>, TError = ErrorType<Refusal>>(params?: ListVisitorsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVisitors>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListVisitorsQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listVisitors>>> = ({ signal }) => listVisitors(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listVisitors>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListVisitorsQueryResult = NonNullable<Awaited<ReturnType<typeof listVisitors>>>
export type ListVisitorsQueryError = ErrorType<Refusal>


/** @summary The unit's visitors */
export function useListVisitors<TData = Awaited<ReturnType<typeof listVisitors>>, TError = ErrorType<Refusal>>(
 params: undefined |  ListVisitorsParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVisitors>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVisitors>>,
          TError,
          Awaited<ReturnType<typeof listVisitors>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's visitors */
export function useListVisitors<TData = Awaited<ReturnType<typeof listVisitors>>, TError = ErrorType<Refusal>>(
 params?: ListVisitorsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVisitors>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listVisitors>>,
          TError,
          Awaited<ReturnType<typeof listVisitors>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's visitors */
export function useListVisitors<TData = Awaited<ReturnType<typeof listVisitors>>, TError = ErrorType<Refusal>>(
 params?: ListVisitorsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVisitors>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's visitors */
export function useListVisitors<TData = Awaited<ReturnType<typeof listVisitors>>, TError = ErrorType<Refusal>>(
 params?: ListVisitorsParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listVisitors>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListVisitorsQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary Register a visitor
 */
export const createVisitor = (
    createVisitorBody: CreateVisitorBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Visitor>(
      {url: `/visitors`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: createVisitorBody, signal
    },
      options);
    }




export const getCreateVisitorMutationKey = () => ['createVisitor'] as const;

export const getCreateVisitorMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createVisitor>>, TError,CreateVisitorMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof createVisitor>>, TError,CreateVisitorMutationVariables, TContext> => {

const mutationKey = getCreateVisitorMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createVisitor>>, CreateVisitorMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  createVisitor(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreateVisitorMutationResult = NonNullable<Awaited<ReturnType<typeof createVisitor>>>
    export type CreateVisitorMutationBody = CreateVisitorBody
    export type CreateVisitorMutationError = ErrorType<Refusal>
    export type CreateVisitorMutationVariables = {data: CreateVisitorBody}

    /** @summary Register a visitor */
export const useCreateVisitor = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createVisitor>>, TError,CreateVisitorMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createVisitor>>,
        TError,
        CreateVisitorMutationVariables,
        TContext
      > => {
      return useMutation(getCreateVisitorMutationOptions(options), queryClient);
    }
    /**
 * @summary The unit's visitors with a document: the 200 whose dates end last
 */
export const lookUpVisitors = (
    lookUpVisitorsBody: LookUpVisitorsBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<LookUpVisitors200>(
      {url: `/visitors/lookup`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: lookUpVisitorsBody, signal
    },
      options);
    }




export const getLookUpVisitorsMutationKey = () => ['lookUpVisitors'] as const;

export const getLookUpVisitorsMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof lookUpVisitors>>, TError,LookUpVisitorsMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof lookUpVisitors>>, TError,LookUpVisitorsMutationVariables, TContext> => {

const mutationKey = getLookUpVisitorsMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof lookUpVisitors>>, LookUpVisitorsMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  lookUpVisitors(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type LookUpVisitorsMutationResult = NonNullable<Awaited<ReturnType<typeof lookUpVisitors>>>
    export type LookUpVisitorsMutationBody = LookUpVisitorsBody
    export type LookUpVisitorsMutationError = ErrorType<Refusal>
    export type LookUpVisitorsMutationVariables = {data: LookUpVisitorsBody}

    /** @summary The unit's visitors with a document: the 200 whose dates end last */
export const useLookUpVisitors = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof lookUpVisitors>>, TError,LookUpVisitorsMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof lookUpVisitors>>,
        TError,
        LookUpVisitorsMutationVariables,
        TContext
      > => {
      return useMutation(getLookUpVisitorsMutationOptions(options), queryClient);
    }
    /**
 * @summary One visitor
 */
export const getVisitor = (
    id: string,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Visitor>(
      {url: `/visitors/${id}`, method: 'GET', signal
    },
      options);
    }




export const getGetVisitorQueryKey = (id: string,) => {
    return [
    `/visitors/${id}`
    ] as const;
    }


export const getGetVisitorQueryOptions = <TData = Awaited<ReturnType<typeof getVisitor>>, TError = ErrorType<Refusal>>(id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVisitor>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetVisitorQueryKey(id);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getVisitor>>> = ({ signal }) => getVisitor(id, requestOptions, signal);





   return  { queryKey, queryFn, enabled: id !== null && id !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getVisitor>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetVisitorQueryResult = NonNullable<Awaited<ReturnType<typeof getVisitor>>>
export type GetVisitorQueryError = ErrorType<Refusal>


/** @summary One visitor */
export function useGetVisitor<TData = Awaited<ReturnType<typeof getVisitor>>, TError = ErrorType<Refusal>>(
 id: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVisitor>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getVisitor>>,
          TError,
          Awaited<ReturnType<typeof getVisitor>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One visitor */
export function useGetVisitor<TData = Awaited<ReturnType<typeof getVisitor>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVisitor>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getVisitor>>,
          TError,
          Awaited<ReturnType<typeof getVisitor>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One visitor */
export function useGetVisitor<TData = Awaited<ReturnType<typeof getVisitor>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVisitor>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One visitor */
export function useGetVisitor<TData = Awaited<ReturnType<typeof getVisitor>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getVisitor>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetVisitorQueryOptions(id,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary Edit a visitor; fields left out stay as they are
 */
export const updateVisitor = (
    id: string,
    updateVisitorBody: UpdateVisitorBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Visitor>(
      {url: `/visitors/${id}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: updateVisitorBody, signal
    },
      options);
    }




export const getUpdateVisitorMutationKey = () => ['updateVisitor'] as const;

export const getUpdateVisitorMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateVisitor>>, TError,UpdateVisitorMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof updateVisitor>>, TError,UpdateVisitorMutationVariables, TContext> => {

const mutationKey = getUpdateVisitorMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateVisitor>>, UpdateVisitorMutationVariables> = (props) => {
          const {id,data} = props ?? {};

          return  updateVisitor(id,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UpdateVisitorMutationResult = NonNullable<Awaited<ReturnType<typeof updateVisitor>>>
    export type UpdateVisitorMutationBody = UpdateVisitorBody
    export type UpdateVisitorMutationError = ErrorType<Refusal>
    export type UpdateVisitorMutationVariables = {id: string;data: UpdateVisitorBody}

    /** @summary Edit a visitor; fields left out stay as they are */
export const useUpdateVisitor = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateVisitor>>, TError,UpdateVisitorMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateVisitor>>,
        TError,
        UpdateVisitorMutationVariables,
        TContext
      > => {
      return useMutation(getUpdateVisitorMutationOptions(options), queryClient);
    }
    /**
 * @summary Cancel a visitor and void their passes
 */
export const cancelVisitor = (
    id: string,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Visitor>(
      {url: `/visitors/${id}`, method: 'DELETE', signal
    },
      options);
    }




export const getCancelVisitorMutationKey = () => ['cancelVisitor'] as const;

export const getCancelVisitorMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelVisitor>>, TError,CancelVisitorMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof cancelVisitor>>, TError,CancelVisitorMutationVariables, TContext> => {

const mutationKey = getCancelVisitorMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof cancelVisitor>>, CancelVisitorMutationVariables> = (props) => {
          const {id} = props ?? {};

          return  cancelVisitor(id,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CancelVisitorMutationResult = NonNullable<Awaited<ReturnType<typeof cancelVisitor>>>

    export type CancelVisitorMutationError = ErrorType<Refusal>
    export type CancelVisitorMutationVariables = {id: string}

    /** @summary Cancel a visitor and void their passes */
export const useCancelVisitor = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof cancelVisitor>>, TError,CancelVisitorMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof cancelVisitor>>,
        TError,
        CancelVisitorMutationVariables,
        TContext
      > => {
      return useMutation(getCancelVisitorMutationOptions(options), queryClient);
    }

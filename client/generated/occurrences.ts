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
  CreateOccurrenceBody,
  ListOccurrences200,
  ListOccurrencesParams,
  Occurrence,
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
 * @summary The resident's occurrences
 */
export const listOccurrences = (
    params?: ListOccurrencesParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<ListOccurrences200>(
      {url: `/occurrences`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListOccurrencesInfiniteQueryKey = (params?: ListOccurrencesParams,) => {
    return [
    'infinite', `/occurrences`, ...(params ? [params] : [])
    ] as const;
    }

export const getListOccurrencesQueryKey = (params?: ListOccurrencesParams,) => {
    return [
    `/occurrences`, ...(params ? [params] : [])
    ] as const;
    }


export const getListOccurrencesInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listOccurrences>>, ListOccurrencesParams['cursor']>, TError = ErrorType<Refusal>>(params?: ListOccurrencesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listOccurrences>>, TError, TData, QueryKey, ListOccurrencesParams['cursor']>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListOccurrencesInfiniteQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listOccurrences>>, QueryKey, ListOccurrencesParams['cursor']> = ({ signal, pageParam }) => listOccurrences({...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listOccurrences>>, TError, TData, QueryKey, ListOccurrencesParams['cursor']> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListOccurrencesInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listOccurrences>>>
export type ListOccurrencesInfiniteQueryError = ErrorType<Refusal>


/** @summary The resident's occurrences */
export function useListOccurrencesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listOccurrences>>, ListOccurrencesParams['cursor']>, TError = ErrorType<Refusal>>(
 params: undefined |  ListOccurrencesParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listOccurrences>>, TError, TData, QueryKey, ListOccurrencesParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listOccurrences>>,
          TError,
          Awaited<ReturnType<typeof listOccurrences>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The resident's occurrences */
export function useListOccurrencesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listOccurrences>>, ListOccurrencesParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListOccurrencesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listOccurrences>>, TError, TData, QueryKey, ListOccurrencesParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listOccurrences>>,
          TError,
          Awaited<ReturnType<typeof listOccurrences>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The resident's occurrences */
export function useListOccurrencesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listOccurrences>>, ListOccurrencesParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListOccurrencesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listOccurrences>>, TError, TData, QueryKey, ListOccurrencesParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The resident's occurrences */
export function useListOccurrencesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listOccurrences>>, ListOccurrencesParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListOccurrencesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listOccurrences>>, TError, TData, QueryKey, ListOccurrencesParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListOccurrencesInfiniteQueryOptions(params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListOccurrencesQueryOptions = <TData = Awaited<ReturnType<typeof listOccurrences>>, TError = ErrorType<Refusal>>(params?: ListOccurrencesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOccurrences>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListOccurrencesQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listOccurrences>>> = ({ signal }) => listOccurrences(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listOccurrences>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListOccurrencesQueryResult = NonNullable<Awaited<ReturnType<typeof listOccurrences>>>
export type ListOccurrencesQueryError = ErrorType<Refusal>


/** @summary The resident's occurrences */
export function useListOccurrences<TData = Awaited<ReturnType<typeof listOccurrences>>, TError = ErrorType<Refusal>>(
 params: undefined |  ListOccurrencesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOccurrences>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listOccurrences>>,
          TError,
          Awaited<ReturnType<typeof listOccurrences>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The resident's occurrences */
export function useListOccurrences<TData = Awaited<ReturnType<typeof listOccurrences>>, TError = ErrorType<Refusal>>(
 params?: ListOccurrencesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOccurrences>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listOccurrences>>,
          TError,
          Awaited<ReturnType<typeof listOccurrences>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The resident's occurrences */
export function useListOccurrences<TData = Awaited<ReturnType<typeof listOccurrences>>, TError = ErrorType<Refusal>>(
 params?: ListOccurrencesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOccurrences>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The resident's occurrences */
export function useListOccurrences<TData = Awaited<ReturnType<typeof listOccurrences>>, TError = ErrorType<Refusal>>(
 params?: ListOccurrencesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listOccurrences>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListOccurrencesQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary Open an occurrence, as a form with up to 3 photos or as JSON with none
 */
export const createOccurrence = (
    createOccurrenceBody: CreateOccurrenceBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {

      const formData = new FormData();
formData.append(`type`, createOccurrenceBody.type);
formData.append(`subject`, createOccurrenceBody.subject);
formData.append(`body`, createOccurrenceBody.body);
if(createOccurrenceBody.photos !== undefined) {
 createOccurrenceBody.photos.forEach(value => formData.append(`photos`, value));
 }

      return request<Occurrence>(
      {url: `/occurrences`, method: 'POST',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData, signal
    },
      options);
    }




export const getCreateOccurrenceMutationKey = () => ['createOccurrence'] as const;

export const getCreateOccurrenceMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createOccurrence>>, TError,CreateOccurrenceMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof createOccurrence>>, TError,CreateOccurrenceMutationVariables, TContext> => {

const mutationKey = getCreateOccurrenceMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createOccurrence>>, CreateOccurrenceMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  createOccurrence(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreateOccurrenceMutationResult = NonNullable<Awaited<ReturnType<typeof createOccurrence>>>
    export type CreateOccurrenceMutationBody = CreateOccurrenceBody
    export type CreateOccurrenceMutationError = ErrorType<Refusal>
    export type CreateOccurrenceMutationVariables = {data: CreateOccurrenceBody}

    /** @summary Open an occurrence, as a form with up to 3 photos or as JSON with none */
export const useCreateOccurrence = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createOccurrence>>, TError,CreateOccurrenceMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createOccurrence>>,
        TError,
        CreateOccurrenceMutationVariables,
        TContext
      > => {
      return useMutation(getCreateOccurrenceMutationOptions(options), queryClient);
    }
    /**
 * @summary One of the resident's occurrences, with management's replies
 */
export const getOccurrence = (
    id: string,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Occurrence>(
      {url: `/occurrences/${id}`, method: 'GET', signal
    },
      options);
    }




export const getGetOccurrenceQueryKey = (id: string,) => {
    return [
    `/occurrences/${id}`
    ] as const;
    }


export const getGetOccurrenceQueryOptions = <TData = Awaited<ReturnType<typeof getOccurrence>>, TError = ErrorType<Refusal>>(id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getOccurrence>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetOccurrenceQueryKey(id);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getOccurrence>>> = ({ signal }) => getOccurrence(id, requestOptions, signal);





   return  { queryKey, queryFn, enabled: id !== null && id !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getOccurrence>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetOccurrenceQueryResult = NonNullable<Awaited<ReturnType<typeof getOccurrence>>>
export type GetOccurrenceQueryError = ErrorType<Refusal>


/** @summary One of the resident's occurrences, with management's replies */
export function useGetOccurrence<TData = Awaited<ReturnType<typeof getOccurrence>>, TError = ErrorType<Refusal>>(
 id: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getOccurrence>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getOccurrence>>,
          TError,
          Awaited<ReturnType<typeof getOccurrence>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One of the resident's occurrences, with management's replies */
export function useGetOccurrence<TData = Awaited<ReturnType<typeof getOccurrence>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getOccurrence>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getOccurrence>>,
          TError,
          Awaited<ReturnType<typeof getOccurrence>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One of the resident's occurrences, with management's replies */
export function useGetOccurrence<TData = Awaited<ReturnType<typeof getOccurrence>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getOccurrence>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One of the resident's occurrences, with management's replies */
export function useGetOccurrence<TData = Awaited<ReturnType<typeof getOccurrence>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getOccurrence>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetOccurrenceQueryOptions(id,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import {
  useMutation,
  useQuery
} from '@tanstack/react-query';
import type {
  DataTag,
  DefinedInitialDataOptions,
  DefinedUseQueryResult,
  MutationFunction,
  QueryClient,
  QueryFunction,
  QueryKey,
  UndefinedInitialDataOptions,
  UseMutationOptions,
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult
} from '@tanstack/react-query';

import type {
  AccessPass,
  CreatePassBody,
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
 * @summary The resident's QR pass for an active visitor and an area: the same one while it still works
 */
export const createPass = (
    id: string,
    createPassBody: CreatePassBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<AccessPass>(
      {url: `/visitors/${id}/passes`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: createPassBody, signal
    },
      options);
    }




export const getCreatePassMutationKey = () => ['createPass'] as const;

export const getCreatePassMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createPass>>, TError,CreatePassMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof createPass>>, TError,CreatePassMutationVariables, TContext> => {

const mutationKey = getCreatePassMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createPass>>, CreatePassMutationVariables> = (props) => {
          const {id,data} = props ?? {};

          return  createPass(id,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreatePassMutationResult = NonNullable<Awaited<ReturnType<typeof createPass>>>
    export type CreatePassMutationBody = CreatePassBody
    export type CreatePassMutationError = ErrorType<Refusal>
    export type CreatePassMutationVariables = {id: string;data: CreatePassBody}

    /** @summary The resident's QR pass for an active visitor and an area: the same one while it still works */
export const useCreatePass = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createPass>>, TError,CreatePassMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createPass>>,
        TError,
        CreatePassMutationVariables,
        TContext
      > => {
      return useMutation(getCreatePassMutationOptions(options), queryClient);
    }
    /**
 * @summary One of the resident's own passes, with its latest use
 */
export const getPass = (
    id: string,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<AccessPass>(
      {url: `/passes/${id}`, method: 'GET', signal
    },
      options);
    }




export const getGetPassQueryKey = (id: string,) => {
    return [
    `/passes/${id}`
    ] as const;
    }


export const getGetPassQueryOptions = <TData = Awaited<ReturnType<typeof getPass>>, TError = ErrorType<Refusal>>(id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPass>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetPassQueryKey(id);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getPass>>> = ({ signal }) => getPass(id, requestOptions, signal);





   return  { queryKey, queryFn, enabled: id !== null && id !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getPass>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetPassQueryResult = NonNullable<Awaited<ReturnType<typeof getPass>>>
export type GetPassQueryError = ErrorType<Refusal>


/** @summary One of the resident's own passes, with its latest use */
export function useGetPass<TData = Awaited<ReturnType<typeof getPass>>, TError = ErrorType<Refusal>>(
 id: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPass>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPass>>,
          TError,
          Awaited<ReturnType<typeof getPass>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One of the resident's own passes, with its latest use */
export function useGetPass<TData = Awaited<ReturnType<typeof getPass>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPass>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPass>>,
          TError,
          Awaited<ReturnType<typeof getPass>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One of the resident's own passes, with its latest use */
export function useGetPass<TData = Awaited<ReturnType<typeof getPass>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPass>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary One of the resident's own passes, with its latest use */
export function useGetPass<TData = Awaited<ReturnType<typeof getPass>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPass>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetPassQueryOptions(id,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import {
  useQuery
} from '@tanstack/react-query';
import type {
  DataTag,
  DefinedInitialDataOptions,
  DefinedUseQueryResult,
  QueryClient,
  QueryFunction,
  QueryKey,
  UndefinedInitialDataOptions,
  UseQueryOptions,
  UseQueryResult
} from '@tanstack/react-query';

import type {
  CheckHealth200,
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
 * @summary Answers 200 while the database does
 */
export const checkHealth = (

 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<CheckHealth200>(
      {url: `/health`, method: 'GET', signal
    },
      options);
    }




export const getCheckHealthQueryKey = () => {
    return [
    `/health`
    ] as const;
    }


export const getCheckHealthQueryOptions = <TData = Awaited<ReturnType<typeof checkHealth>>, TError = ErrorType<Refusal>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof checkHealth>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getCheckHealthQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof checkHealth>>> = ({ signal }) => checkHealth(requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof checkHealth>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type CheckHealthQueryResult = NonNullable<Awaited<ReturnType<typeof checkHealth>>>
export type CheckHealthQueryError = ErrorType<Refusal>


/** @summary Answers 200 while the database does */
export function useCheckHealth<TData = Awaited<ReturnType<typeof checkHealth>>, TError = ErrorType<Refusal>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof checkHealth>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof checkHealth>>,
          TError,
          Awaited<ReturnType<typeof checkHealth>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Answers 200 while the database does */
export function useCheckHealth<TData = Awaited<ReturnType<typeof checkHealth>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof checkHealth>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof checkHealth>>,
          TError,
          Awaited<ReturnType<typeof checkHealth>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Answers 200 while the database does */
export function useCheckHealth<TData = Awaited<ReturnType<typeof checkHealth>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof checkHealth>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Answers 200 while the database does */
export function useCheckHealth<TData = Awaited<ReturnType<typeof checkHealth>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof checkHealth>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getCheckHealthQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







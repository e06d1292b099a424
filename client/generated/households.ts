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
  ListHousemates200,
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
 * @summary Who else sees this unit, by the provider's names for them
 */
export const listHousemates = (

 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<ListHousemates200>(
      {url: `/housemates`, method: 'GET', signal
    },
      options);
    }




export const getListHousematesQueryKey = () => {
    return [
    `/housemates`
    ] as const;
    }


export const getListHousematesQueryOptions = <TData = Awaited<ReturnType<typeof listHousemates>>, TError = ErrorType<Refusal>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listHousemates>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListHousematesQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listHousemates>>> = ({ signal }) => listHousemates(requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listHousemates>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListHousematesQueryResult = NonNullable<Awaited<ReturnType<typeof listHousemates>>>
export type ListHousematesQueryError = ErrorType<Refusal>


/** @summary Who else sees this unit, by the provider's names for them */
export function useListHousemates<TData = Awaited<ReturnType<typeof listHousemates>>, TError = ErrorType<Refusal>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listHousemates>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listHousemates>>,
          TError,
          Awaited<ReturnType<typeof listHousemates>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Who else sees this unit, by the provider's names for them */
export function useListHousemates<TData = Awaited<ReturnType<typeof listHousemates>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listHousemates>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listHousemates>>,
          TError,
          Awaited<ReturnType<typeof listHousemates>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Who else sees this unit, by the provider's names for them */
export function useListHousemates<TData = Awaited<ReturnType<typeof listHousemates>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listHousemates>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Who else sees this unit, by the provider's names for them */
export function useListHousemates<TData = Awaited<ReturnType<typeof listHousemates>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listHousemates>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListHousematesQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







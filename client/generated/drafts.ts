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
  FindDraftRecord200,
  FindDraftRecordParams,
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
 * @summary The visitor, vehicle, reservation or occurrence that a `Draft-Id` made
 */
export const findDraftRecord = (
    params: FindDraftRecordParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<FindDraftRecord200>(
      {url: `/drafts/record`, method: 'GET',
        params, signal
    },
      options);
    }




export const getFindDraftRecordQueryKey = (params?: FindDraftRecordParams,) => {
    return [
    `/drafts/record`, ...(params ? [params] : [])
    ] as const;
    }


export const getFindDraftRecordQueryOptions = <TData = Awaited<ReturnType<typeof findDraftRecord>>, TError = ErrorType<Refusal>>(params: FindDraftRecordParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof findDraftRecord>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getFindDraftRecordQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof findDraftRecord>>> = ({ signal }) => findDraftRecord(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof findDraftRecord>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type FindDraftRecordQueryResult = NonNullable<Awaited<ReturnType<typeof findDraftRecord>>>
export type FindDraftRecordQueryError = ErrorType<Refusal>


/** @summary The visitor, vehicle, reservation or occurrence that a `Draft-Id` made */
export function useFindDraftRecord<TData = Awaited<ReturnType<typeof findDraftRecord>>, TError = ErrorType<Refusal>>(
 params: FindDraftRecordParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof findDraftRecord>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof findDraftRecord>>,
          TError,
          Awaited<ReturnType<typeof findDraftRecord>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The visitor, vehicle, reservation or occurrence that a `Draft-Id` made */
export function useFindDraftRecord<TData = Awaited<ReturnType<typeof findDraftRecord>>, TError = ErrorType<Refusal>>(
 params: FindDraftRecordParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof findDraftRecord>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof findDraftRecord>>,
          TError,
          Awaited<ReturnType<typeof findDraftRecord>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The visitor, vehicle, reservation or occurrence that a `Draft-Id` made */
export function useFindDraftRecord<TData = Awaited<ReturnType<typeof findDraftRecord>>, TError = ErrorType<Refusal>>(
 params: FindDraftRecordParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof findDraftRecord>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The visitor, vehicle, reservation or occurrence that a `Draft-Id` made */
export function useFindDraftRecord<TData = Awaited<ReturnType<typeof findDraftRecord>>, TError = ErrorType<Refusal>>(
 params: FindDraftRecordParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof findDraftRecord>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getFindDraftRecordQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}







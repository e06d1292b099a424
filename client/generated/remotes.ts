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
  GetBatteryMessages200,
  ListRemotes200,
  ListRemotesParams,
  NameRemoteBody,
  Refusal,
  RemoteDetail,
  ReportBatteryChangedBody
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
 * @summary The unit's remotes that are in use
 */
export const listRemotes = (
    params?: ListRemotesParams,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<ListRemotes200>(
      {url: `/remotes`, method: 'GET',
        params, signal
    },
      options);
    }




export const getListRemotesInfiniteQueryKey = (params?: ListRemotesParams,) => {
    return [
    'infinite', `/remotes`, ...(params ? [params] : [])
    ] as const;
    }

export const getListRemotesQueryKey = (params?: ListRemotesParams,) => {
    return [
    `/remotes`, ...(params ? [params] : [])
    ] as const;
    }


export const getListRemotesInfiniteQueryOptions = <TData = InfiniteData<Awaited<ReturnType<typeof listRemotes>>, ListRemotesParams['cursor']>, TError = ErrorType<Refusal>>(params?: ListRemotesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRemotes>>, TError, TData, QueryKey, ListRemotesParams['cursor']>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListRemotesInfiniteQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listRemotes>>, QueryKey, ListRemotesParams['cursor']> = ({ signal, pageParam }) => listRemotes({...params, 'cursor': pageParam ?? params?.['cursor']}, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRemotes>>, TError, TData, QueryKey, ListRemotesParams['cursor']> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListRemotesInfiniteQueryResult = NonNullable<Awaited<ReturnType<typeof listRemotes>>>
export type ListRemotesInfiniteQueryError = ErrorType<Refusal>


/** @summary The unit's remotes that are in use */
export function useListRemotesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listRemotes>>, ListRemotesParams['cursor']>, TError = ErrorType<Refusal>>(
 params: undefined |  ListRemotesParams, options: { query:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRemotes>>, TError, TData, QueryKey, ListRemotesParams['cursor']>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRemotes>>,
          TError,
          Awaited<ReturnType<typeof listRemotes>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's remotes that are in use */
export function useListRemotesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listRemotes>>, ListRemotesParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListRemotesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRemotes>>, TError, TData, QueryKey, ListRemotesParams['cursor']>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRemotes>>,
          TError,
          Awaited<ReturnType<typeof listRemotes>>, QueryKey
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's remotes that are in use */
export function useListRemotesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listRemotes>>, ListRemotesParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListRemotesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRemotes>>, TError, TData, QueryKey, ListRemotesParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's remotes that are in use */
export function useListRemotesInfinite<TData = InfiniteData<Awaited<ReturnType<typeof listRemotes>>, ListRemotesParams['cursor']>, TError = ErrorType<Refusal>>(
 params?: ListRemotesParams, options?: { query?:Partial<UseInfiniteQueryOptions<Awaited<ReturnType<typeof listRemotes>>, TError, TData, QueryKey, ListRemotesParams['cursor']>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListRemotesInfiniteQueryOptions(params,options)

  const query = useInfiniteQuery(queryOptions, queryClient) as  UseInfiniteQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






export const getListRemotesQueryOptions = <TData = Awaited<ReturnType<typeof listRemotes>>, TError = ErrorType<Refusal>>(params?: ListRemotesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRemotes>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getListRemotesQueryKey(params);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof listRemotes>>> = ({ signal }) => listRemotes(params, requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof listRemotes>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type ListRemotesQueryResult = NonNullable<Awaited<ReturnType<typeof listRemotes>>>
export type ListRemotesQueryError = ErrorType<Refusal>


/** @summary The unit's remotes that are in use */
export function useListRemotes<TData = Awaited<ReturnType<typeof listRemotes>>, TError = ErrorType<Refusal>>(
 params: undefined |  ListRemotesParams, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRemotes>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRemotes>>,
          TError,
          Awaited<ReturnType<typeof listRemotes>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's remotes that are in use */
export function useListRemotes<TData = Awaited<ReturnType<typeof listRemotes>>, TError = ErrorType<Refusal>>(
 params?: ListRemotesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRemotes>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof listRemotes>>,
          TError,
          Awaited<ReturnType<typeof listRemotes>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's remotes that are in use */
export function useListRemotes<TData = Awaited<ReturnType<typeof listRemotes>>, TError = ErrorType<Refusal>>(
 params?: ListRemotesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRemotes>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The unit's remotes that are in use */
export function useListRemotes<TData = Awaited<ReturnType<typeof listRemotes>>, TError = ErrorType<Refusal>>(
 params?: ListRemotesParams, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof listRemotes>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getListRemotesQueryOptions(params,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary A remote with 90 days of readings, alerts and battery replacements
 */
export const getRemote = (
    id: string,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<RemoteDetail>(
      {url: `/remotes/${id}`, method: 'GET', signal
    },
      options);
    }




export const getGetRemoteQueryKey = (id: string,) => {
    return [
    `/remotes/${id}`
    ] as const;
    }


export const getGetRemoteQueryOptions = <TData = Awaited<ReturnType<typeof getRemote>>, TError = ErrorType<Refusal>>(id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRemote>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetRemoteQueryKey(id);



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getRemote>>> = ({ signal }) => getRemote(id, requestOptions, signal);





   return  { queryKey, queryFn, enabled: id !== null && id !== undefined, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getRemote>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetRemoteQueryResult = NonNullable<Awaited<ReturnType<typeof getRemote>>>
export type GetRemoteQueryError = ErrorType<Refusal>


/** @summary A remote with 90 days of readings, alerts and battery replacements */
export function useGetRemote<TData = Awaited<ReturnType<typeof getRemote>>, TError = ErrorType<Refusal>>(
 id: string, options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRemote>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRemote>>,
          TError,
          Awaited<ReturnType<typeof getRemote>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary A remote with 90 days of readings, alerts and battery replacements */
export function useGetRemote<TData = Awaited<ReturnType<typeof getRemote>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRemote>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getRemote>>,
          TError,
          Awaited<ReturnType<typeof getRemote>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary A remote with 90 days of readings, alerts and battery replacements */
export function useGetRemote<TData = Awaited<ReturnType<typeof getRemote>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRemote>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary A remote with 90 days of readings, alerts and battery replacements */
export function useGetRemote<TData = Awaited<ReturnType<typeof getRemote>>, TError = ErrorType<Refusal>>(
 id: string, options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getRemote>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetRemoteQueryOptions(id,options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary Name a remote for the whole unit. A blank name brings back the provider's
 */
export const nameRemote = (
    id: string,
    nameRemoteBody: NameRemoteBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<RemoteDetail>(
      {url: `/remotes/${id}`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: nameRemoteBody, signal
    },
      options);
    }




export const getNameRemoteMutationKey = () => ['nameRemote'] as const;

export const getNameRemoteMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof nameRemote>>, TError,NameRemoteMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof nameRemote>>, TError,NameRemoteMutationVariables, TContext> => {

const mutationKey = getNameRemoteMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof nameRemote>>, NameRemoteMutationVariables> = (props) => {
          const {id,data} = props ?? {};

          return  nameRemote(id,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type NameRemoteMutationResult = NonNullable<Awaited<ReturnType<typeof nameRemote>>>
    export type NameRemoteMutationBody = NameRemoteBody
    export type NameRemoteMutationError = ErrorType<Refusal>
    export type NameRemoteMutationVariables = {id: string;data: NameRemoteBody}

    /** @summary Name a remote for the whole unit. A blank name brings back the provider's */
export const useNameRemote = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof nameRemote>>, TError,NameRemoteMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof nameRemote>>,
        TError,
        NameRemoteMutationVariables,
        TContext
      > => {
      return useMutation(getNameRemoteMutationOptions(options), queryClient);
    }
    /**
 * @summary How this server sends a battery alert that stays unread
 */
export const getBatteryMessages = (

 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<GetBatteryMessages200>(
      {url: `/battery-messages`, method: 'GET', signal
    },
      options);
    }




export const getGetBatteryMessagesQueryKey = () => {
    return [
    `/battery-messages`
    ] as const;
    }


export const getGetBatteryMessagesQueryOptions = <TData = Awaited<ReturnType<typeof getBatteryMessages>>, TError = ErrorType<Refusal>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBatteryMessages>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetBatteryMessagesQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getBatteryMessages>>> = ({ signal }) => getBatteryMessages(requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getBatteryMessages>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetBatteryMessagesQueryResult = NonNullable<Awaited<ReturnType<typeof getBatteryMessages>>>
export type GetBatteryMessagesQueryError = ErrorType<Refusal>


/** @summary How this server sends a battery alert that stays unread */
export function useGetBatteryMessages<TData = Awaited<ReturnType<typeof getBatteryMessages>>, TError = ErrorType<Refusal>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBatteryMessages>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getBatteryMessages>>,
          TError,
          Awaited<ReturnType<typeof getBatteryMessages>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary How this server sends a battery alert that stays unread */
export function useGetBatteryMessages<TData = Awaited<ReturnType<typeof getBatteryMessages>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBatteryMessages>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getBatteryMessages>>,
          TError,
          Awaited<ReturnType<typeof getBatteryMessages>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary How this server sends a battery alert that stays unread */
export function useGetBatteryMessages<TData = Awaited<ReturnType<typeof getBatteryMessages>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBatteryMessages>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary How this server sends a battery alert that stays unread */
export function useGetBatteryMessages<TData = Awaited<ReturnType<typeof getBatteryMessages>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getBatteryMessages>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetBatteryMessagesQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary Say that the battery was changed, which settles the remote's alerts for the whole unit
 */
export const reportBatteryChanged = (
    id: string,
    reportBatteryChangedBody: ReportBatteryChangedBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<RemoteDetail>(
      {url: `/remotes/${id}/battery-changed`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: reportBatteryChangedBody, signal
    },
      options);
    }




export const getReportBatteryChangedMutationKey = () => ['reportBatteryChanged'] as const;

export const getReportBatteryChangedMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof reportBatteryChanged>>, TError,ReportBatteryChangedMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof reportBatteryChanged>>, TError,ReportBatteryChangedMutationVariables, TContext> => {

const mutationKey = getReportBatteryChangedMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof reportBatteryChanged>>, ReportBatteryChangedMutationVariables> = (props) => {
          const {id,data} = props ?? {};

          return  reportBatteryChanged(id,data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ReportBatteryChangedMutationResult = NonNullable<Awaited<ReturnType<typeof reportBatteryChanged>>>
    export type ReportBatteryChangedMutationBody = ReportBatteryChangedBody
    export type ReportBatteryChangedMutationError = ErrorType<Refusal>
    export type ReportBatteryChangedMutationVariables = {id: string;data: ReportBatteryChangedBody}

    /** @summary Say that the battery was changed, which settles the remote's alerts for the whole unit */
export const useReportBatteryChanged = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof reportBatteryChanged>>, TError,ReportBatteryChangedMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof reportBatteryChanged>>,
        TError,
        ReportBatteryChangedMutationVariables,
        TContext
      > => {
      return useMutation(getReportBatteryChangedMutationOptions(options), queryClient);
    }

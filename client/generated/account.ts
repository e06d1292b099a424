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
  Account,
  ConfirmContactBody,
  GetOtherSignIns200,
  GetPrivacyPolicy200,
  Refusal,
  RequestContactCodeBody,
  SetMyPhotoBody,
  SetPushTokenBody,
  SignOutOtherDevices200,
  UpdateMeBody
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
 * @summary The address of the provider's privacy policy, when one is set
 */
export const getPrivacyPolicy = (

 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<GetPrivacyPolicy200>(
      {url: `/privacy-policy`, method: 'GET', signal
    },
      options);
    }




export const getGetPrivacyPolicyQueryKey = () => {
    return [
    `/privacy-policy`
    ] as const;
    }


export const getGetPrivacyPolicyQueryOptions = <TData = Awaited<ReturnType<typeof getPrivacyPolicy>>, TError = ErrorType<Refusal>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPrivacyPolicy>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetPrivacyPolicyQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getPrivacyPolicy>>> = ({ signal }) => getPrivacyPolicy(requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getPrivacyPolicy>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetPrivacyPolicyQueryResult = NonNullable<Awaited<ReturnType<typeof getPrivacyPolicy>>>
export type GetPrivacyPolicyQueryError = ErrorType<Refusal>


/** @summary The address of the provider's privacy policy, when one is set */
export function useGetPrivacyPolicy<TData = Awaited<ReturnType<typeof getPrivacyPolicy>>, TError = ErrorType<Refusal>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPrivacyPolicy>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPrivacyPolicy>>,
          TError,
          Awaited<ReturnType<typeof getPrivacyPolicy>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The address of the provider's privacy policy, when one is set */
export function useGetPrivacyPolicy<TData = Awaited<ReturnType<typeof getPrivacyPolicy>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPrivacyPolicy>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getPrivacyPolicy>>,
          TError,
          Awaited<ReturnType<typeof getPrivacyPolicy>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The address of the provider's privacy policy, when one is set */
export function useGetPrivacyPolicy<TData = Awaited<ReturnType<typeof getPrivacyPolicy>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPrivacyPolicy>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The address of the provider's privacy policy, when one is set */
export function useGetPrivacyPolicy<TData = Awaited<ReturnType<typeof getPrivacyPolicy>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getPrivacyPolicy>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetPrivacyPolicyQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary The resident records that this sign-in reaches, enabled or not
 */
export const getMe = (

 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Account>(
      {url: `/me`, method: 'GET', signal
    },
      options);
    }




export const getGetMeQueryKey = () => {
    return [
    `/me`
    ] as const;
    }


export const getGetMeQueryOptions = <TData = Awaited<ReturnType<typeof getMe>>, TError = ErrorType<Refusal>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getMe>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetMeQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getMe>>> = ({ signal }) => getMe(requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getMe>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetMeQueryResult = NonNullable<Awaited<ReturnType<typeof getMe>>>
export type GetMeQueryError = ErrorType<Refusal>


/** @summary The resident records that this sign-in reaches, enabled or not */
export function useGetMe<TData = Awaited<ReturnType<typeof getMe>>, TError = ErrorType<Refusal>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getMe>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getMe>>,
          TError,
          Awaited<ReturnType<typeof getMe>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The resident records that this sign-in reaches, enabled or not */
export function useGetMe<TData = Awaited<ReturnType<typeof getMe>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getMe>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getMe>>,
          TError,
          Awaited<ReturnType<typeof getMe>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The resident records that this sign-in reaches, enabled or not */
export function useGetMe<TData = Awaited<ReturnType<typeof getMe>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getMe>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary The resident records that this sign-in reaches, enabled or not */
export function useGetMe<TData = Awaited<ReturnType<typeof getMe>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getMe>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetMeQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary Change the name, in each of this person's units, or this unit's notification toggles
 */
export const updateMe = (
    updateMeBody: UpdateMeBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Account>(
      {url: `/me`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: updateMeBody, signal
    },
      options);
    }




export const getUpdateMeMutationKey = () => ['updateMe'] as const;

export const getUpdateMeMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateMe>>, TError,UpdateMeMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof updateMe>>, TError,UpdateMeMutationVariables, TContext> => {

const mutationKey = getUpdateMeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof updateMe>>, UpdateMeMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  updateMe(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type UpdateMeMutationResult = NonNullable<Awaited<ReturnType<typeof updateMe>>>
    export type UpdateMeMutationBody = UpdateMeBody
    export type UpdateMeMutationError = ErrorType<Refusal>
    export type UpdateMeMutationVariables = {data: UpdateMeBody}

    /** @summary Change the name, in each of this person's units, or this unit's notification toggles */
export const useUpdateMe = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof updateMe>>, TError,UpdateMeMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof updateMe>>,
        TError,
        UpdateMeMutationVariables,
        TContext
      > => {
      return useMutation(getUpdateMeMutationOptions(options), queryClient);
    }
    /**
 * @summary Send a code to a new e-mail or phone
 */
export const requestContactCode = (
    requestContactCodeBody: RequestContactCodeBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<void>(
      {url: `/me/contact/code`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: requestContactCodeBody, signal
    },
      options);
    }




export const getRequestContactCodeMutationKey = () => ['requestContactCode'] as const;

export const getRequestContactCodeMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestContactCode>>, TError,RequestContactCodeMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof requestContactCode>>, TError,RequestContactCodeMutationVariables, TContext> => {

const mutationKey = getRequestContactCodeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof requestContactCode>>, RequestContactCodeMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  requestContactCode(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RequestContactCodeMutationResult = NonNullable<Awaited<ReturnType<typeof requestContactCode>>>
    export type RequestContactCodeMutationBody = RequestContactCodeBody
    export type RequestContactCodeMutationError = ErrorType<Refusal>
    export type RequestContactCodeMutationVariables = {data: RequestContactCodeBody}

    /** @summary Send a code to a new e-mail or phone */
export const useRequestContactCode = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestContactCode>>, TError,RequestContactCodeMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof requestContactCode>>,
        TError,
        RequestContactCodeMutationVariables,
        TContext
      > => {
      return useMutation(getRequestContactCodeMutationOptions(options), queryClient);
    }
    /**
 * @summary Confirm a new e-mail or phone, for each of this person's units. The token keeps working
 */
export const confirmContact = (
    confirmContactBody: ConfirmContactBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<Account>(
      {url: `/me/contact/verify`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: confirmContactBody, signal
    },
      options);
    }




export const getConfirmContactMutationKey = () => ['confirmContact'] as const;

export const getConfirmContactMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof confirmContact>>, TError,ConfirmContactMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof confirmContact>>, TError,ConfirmContactMutationVariables, TContext> => {

const mutationKey = getConfirmContactMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof confirmContact>>, ConfirmContactMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  confirmContact(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type ConfirmContactMutationResult = NonNullable<Awaited<ReturnType<typeof confirmContact>>>
    export type ConfirmContactMutationBody = ConfirmContactBody
    export type ConfirmContactMutationError = ErrorType<Refusal>
    export type ConfirmContactMutationVariables = {data: ConfirmContactBody}

    /** @summary Confirm a new e-mail or phone, for each of this person's units. The token keeps working */
export const useConfirmContact = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof confirmContact>>, TError,ConfirmContactMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof confirmContact>>,
        TError,
        ConfirmContactMutationVariables,
        TContext
      > => {
      return useMutation(getConfirmContactMutationOptions(options), queryClient);
    }
    /**
 * @summary Set the profile photo, in each of this person's units
 */
export const setMyPhoto = (
    setMyPhotoBody: SetMyPhotoBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {

      const formData = new FormData();
formData.append(`photo`, setMyPhotoBody.photo);

      return request<Account>(
      {url: `/me/photo`, method: 'PUT',
      headers: {'Content-Type': 'multipart/form-data', },
       data: formData, signal
    },
      options);
    }




export const getSetMyPhotoMutationKey = () => ['setMyPhoto'] as const;

export const getSetMyPhotoMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setMyPhoto>>, TError,SetMyPhotoMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof setMyPhoto>>, TError,SetMyPhotoMutationVariables, TContext> => {

const mutationKey = getSetMyPhotoMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof setMyPhoto>>, SetMyPhotoMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  setMyPhoto(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SetMyPhotoMutationResult = NonNullable<Awaited<ReturnType<typeof setMyPhoto>>>
    export type SetMyPhotoMutationBody = SetMyPhotoBody
    export type SetMyPhotoMutationError = ErrorType<Refusal>
    export type SetMyPhotoMutationVariables = {data: SetMyPhotoBody}

    /** @summary Set the profile photo, in each of this person's units */
export const useSetMyPhoto = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setMyPhoto>>, TError,SetMyPhotoMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof setMyPhoto>>,
        TError,
        SetMyPhotoMutationVariables,
        TContext
      > => {
      return useMutation(getSetMyPhotoMutationOptions(options), queryClient);
    }
    /**
 * @summary Who else is signed out with this person's other devices, since they share a sign-in
 */
export const getOtherSignIns = (

 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<GetOtherSignIns200>(
      {url: `/me/other-sign-ins`, method: 'GET', signal
    },
      options);
    }




export const getGetOtherSignInsQueryKey = () => {
    return [
    `/me/other-sign-ins`
    ] as const;
    }


export const getGetOtherSignInsQueryOptions = <TData = Awaited<ReturnType<typeof getOtherSignIns>>, TError = ErrorType<Refusal>>( options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getOtherSignIns>>, TError, TData>>, request?: SecondParameter<typeof request>}
) => {

const {query: queryOptions, request: requestOptions} = options ?? {};

  const queryKey =  queryOptions?.queryKey ?? getGetOtherSignInsQueryKey();



    const queryFn: QueryFunction<Awaited<ReturnType<typeof getOtherSignIns>>> = ({ signal }) => getOtherSignIns(requestOptions, signal);





   return  { queryKey, queryFn, ...queryOptions} as UseQueryOptions<Awaited<ReturnType<typeof getOtherSignIns>>, TError, TData> & { queryKey: DataTag<QueryKey, TData, TError> }
}

export type GetOtherSignInsQueryResult = NonNullable<Awaited<ReturnType<typeof getOtherSignIns>>>
export type GetOtherSignInsQueryError = ErrorType<Refusal>


/** @summary Who else is signed out with this person's other devices, since they share a sign-in */
export function useGetOtherSignIns<TData = Awaited<ReturnType<typeof getOtherSignIns>>, TError = ErrorType<Refusal>>(
  options: { query:Partial<UseQueryOptions<Awaited<ReturnType<typeof getOtherSignIns>>, TError, TData>> & Pick<
        DefinedInitialDataOptions<
          Awaited<ReturnType<typeof getOtherSignIns>>,
          TError,
          Awaited<ReturnType<typeof getOtherSignIns>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  DefinedUseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Who else is signed out with this person's other devices, since they share a sign-in */
export function useGetOtherSignIns<TData = Awaited<ReturnType<typeof getOtherSignIns>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getOtherSignIns>>, TError, TData>> & Pick<
        UndefinedInitialDataOptions<
          Awaited<ReturnType<typeof getOtherSignIns>>,
          TError,
          Awaited<ReturnType<typeof getOtherSignIns>>
        > , 'initialData'
      >, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Who else is signed out with this person's other devices, since they share a sign-in */
export function useGetOtherSignIns<TData = Awaited<ReturnType<typeof getOtherSignIns>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getOtherSignIns>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
  ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> }
/** @summary Who else is signed out with this person's other devices, since they share a sign-in */
export function useGetOtherSignIns<TData = Awaited<ReturnType<typeof getOtherSignIns>>, TError = ErrorType<Refusal>>(
  options?: { query?:Partial<UseQueryOptions<Awaited<ReturnType<typeof getOtherSignIns>>, TError, TData>>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient
 ):  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> } {

  const queryOptions = getGetOtherSignInsQueryOptions(options)

  const query = useQuery(queryOptions, queryClient) as  UseQueryResult<TData, TError> & { queryKey: DataTag<QueryKey, TData, TError> };

  return withQueryKey(query, queryOptions.queryKey);
}






/**
 * @summary End this person's other sign-ins, in every unit
 */
export const signOutOtherDevices = (

 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<SignOutOtherDevices200>(
      {url: `/me/sign-out-others`, method: 'POST', signal
    },
      options);
    }




export const getSignOutOtherDevicesMutationKey = () => ['signOutOtherDevices'] as const;

export const getSignOutOtherDevicesMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOutOtherDevices>>, TError,void, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof signOutOtherDevices>>, TError,void, TContext> => {

const mutationKey = getSignOutOtherDevicesMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof signOutOtherDevices>>, void> = () => {


          return  signOutOtherDevices(requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SignOutOtherDevicesMutationResult = NonNullable<Awaited<ReturnType<typeof signOutOtherDevices>>>

    export type SignOutOtherDevicesMutationError = ErrorType<Refusal>


    /** @summary End this person's other sign-ins, in every unit */
export const useSignOutOtherDevices = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOutOtherDevices>>, TError,void, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof signOutOtherDevices>>,
        TError,
        void,
        TContext
      > => {
      return useMutation(getSignOutOtherDevicesMutationOptions(options), queryClient);
    }
    /**
 * @summary Record the push channel's token, or null when notifications are denied
 */
export const setPushToken = (
    setPushTokenBody: SetPushTokenBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<void>(
      {url: `/me/push-token`, method: 'PATCH',
      headers: {'Content-Type': 'application/json', },
      data: setPushTokenBody, signal
    },
      options);
    }




export const getSetPushTokenMutationKey = () => ['setPushToken'] as const;

export const getSetPushTokenMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setPushToken>>, TError,SetPushTokenMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof setPushToken>>, TError,SetPushTokenMutationVariables, TContext> => {

const mutationKey = getSetPushTokenMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof setPushToken>>, SetPushTokenMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  setPushToken(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SetPushTokenMutationResult = NonNullable<Awaited<ReturnType<typeof setPushToken>>>
    export type SetPushTokenMutationBody = SetPushTokenBody
    export type SetPushTokenMutationError = ErrorType<Refusal>
    export type SetPushTokenMutationVariables = {data: SetPushTokenBody}

    /** @summary Record the push channel's token, or null when notifications are denied */
export const useSetPushToken = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof setPushToken>>, TError,SetPushTokenMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof setPushToken>>,
        TError,
        SetPushTokenMutationVariables,
        TContext
      > => {
      return useMutation(getSetPushTokenMutationOptions(options), queryClient);
    }

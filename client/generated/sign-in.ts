/**
 * Generated from openapi.json by tools/generate.mjs. Do not edit.
 */
import {
  useMutation
} from '@tanstack/react-query';
import type {
  MutationFunction,
  QueryClient,
  UseMutationOptions,
  UseMutationResult
} from '@tanstack/react-query';

import type {
  Refusal,
  RequestCode200,
  RequestCodeBody,
  VerifyCode200,
  VerifyCodeBody
} from './model';

import { request } from '../http/request.ts';
import type { ErrorType } from '../http/request.ts';


type AwaitedInput<T> = PromiseLike<T> | T;

      type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;


type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];



/**
 * @summary Send a one-time code to an e-mail or phone
 */
export const requestCode = (
    requestCodeBody: RequestCodeBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<RequestCode200>(
      {url: `/auth/code`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: requestCodeBody, signal
    },
      options);
    }




export const getRequestCodeMutationKey = () => ['requestCode'] as const;

export const getRequestCodeMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestCode>>, TError,RequestCodeMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof requestCode>>, TError,RequestCodeMutationVariables, TContext> => {

const mutationKey = getRequestCodeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof requestCode>>, RequestCodeMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  requestCode(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type RequestCodeMutationResult = NonNullable<Awaited<ReturnType<typeof requestCode>>>
    export type RequestCodeMutationBody = RequestCodeBody
    export type RequestCodeMutationError = ErrorType<Refusal>
    export type RequestCodeMutationVariables = {data: RequestCodeBody}

    /** @summary Send a one-time code to an e-mail or phone */
export const useRequestCode = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof requestCode>>, TError,RequestCodeMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof requestCode>>,
        TError,
        RequestCodeMutationVariables,
        TContext
      > => {
      return useMutation(getRequestCodeMutationOptions(options), queryClient);
    }
    /**
 * @summary Exchange a code for a sign-in token
 */
export const verifyCode = (
    verifyCodeBody: VerifyCodeBody,
 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<VerifyCode200>(
      {url: `/auth/verify`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: verifyCodeBody, signal
    },
      options);
    }




export const getVerifyCodeMutationKey = () => ['verifyCode'] as const;

export const getVerifyCodeMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof verifyCode>>, TError,VerifyCodeMutationVariables, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof verifyCode>>, TError,VerifyCodeMutationVariables, TContext> => {

const mutationKey = getVerifyCodeMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof verifyCode>>, VerifyCodeMutationVariables> = (props) => {
          const {data} = props ?? {};

          return  verifyCode(data,requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type VerifyCodeMutationResult = NonNullable<Awaited<ReturnType<typeof verifyCode>>>
    export type VerifyCodeMutationBody = VerifyCodeBody
    export type VerifyCodeMutationError = ErrorType<Refusal>
    export type VerifyCodeMutationVariables = {data: VerifyCodeBody}

    /** @summary Exchange a code for a sign-in token */
export const useVerifyCode = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof verifyCode>>, TError,VerifyCodeMutationVariables, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof verifyCode>>,
        TError,
        VerifyCodeMutationVariables,
        TContext
      > => {
      return useMutation(getVerifyCodeMutationOptions(options), queryClient);
    }
    /**
 * @summary Revoke this token and close its sockets
 */
export const signOut = (

 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<void>(
      {url: `/auth/sign-out`, method: 'POST', signal
    },
      options);
    }




export const getSignOutMutationKey = () => ['signOut'] as const;

export const getSignOutMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOut>>, TError,void, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof signOut>>, TError,void, TContext> => {

const mutationKey = getSignOutMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof signOut>>, void> = () => {


          return  signOut(requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type SignOutMutationResult = NonNullable<Awaited<ReturnType<typeof signOut>>>

    export type SignOutMutationError = ErrorType<Refusal>


    /** @summary Revoke this token and close its sockets */
export const useSignOut = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof signOut>>, TError,void, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof signOut>>,
        TError,
        void,
        TContext
      > => {
      return useMutation(getSignOutMutationOptions(options), queryClient);
    }

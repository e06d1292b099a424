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
  AccessPass,
  CreatePassBody,
  Refusal
} from './model';

import { request } from '../http/request.ts';
import type { ErrorType } from '../http/request.ts';


type AwaitedInput<T> = PromiseLike<T> | T;

      type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;


type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];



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

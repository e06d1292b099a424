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
  CreateSocketTicket200,
  Refusal
} from './model';

import { request } from '../http/request.ts';
import type { ErrorType } from '../http/request.ts';


type AwaitedInput<T> = PromiseLike<T> | T;

      type Awaited<O> = O extends AwaitedInput<infer T> ? T : never;


type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];



/**
 * @summary A ticket that opens `/ws?token=` once, within a minute, for frames that carry ids only
 */
export const createSocketTicket = (

 options?: SecondParameter<typeof request>,signal?: AbortSignal
) => {


      return request<CreateSocketTicket200>(
      {url: `/ws-tickets`, method: 'POST', signal
    },
      options);
    }




export const getCreateSocketTicketMutationKey = () => ['createSocketTicket'] as const;

export const getCreateSocketTicketMutationOptions = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createSocketTicket>>, TError,void, TContext>, request?: SecondParameter<typeof request>}
): UseMutationOptions<Awaited<ReturnType<typeof createSocketTicket>>, TError,void, TContext> => {

const mutationKey = getCreateSocketTicketMutationKey();
const {mutation: mutationOptions, request: requestOptions} = options ?
      options.mutation && 'mutationKey' in options.mutation && options.mutation.mutationKey ?
      options
      : {...options, mutation: {...options.mutation, mutationKey}}
      : {mutation: { mutationKey, }, request: undefined};




      const mutationFn: MutationFunction<Awaited<ReturnType<typeof createSocketTicket>>, void> = () => {


          return  createSocketTicket(requestOptions)
        }






  return  { mutationFn, ...mutationOptions }}

    export type CreateSocketTicketMutationResult = NonNullable<Awaited<ReturnType<typeof createSocketTicket>>>

    export type CreateSocketTicketMutationError = ErrorType<Refusal>


    /** @summary A ticket that opens `/ws?token=` once, within a minute, for frames that carry ids only */
export const useCreateSocketTicket = <TError = ErrorType<Refusal>,
    TContext = unknown>(options?: { mutation?:UseMutationOptions<Awaited<ReturnType<typeof createSocketTicket>>, TError,void, TContext>, request?: SecondParameter<typeof request>}
 , queryClient?: QueryClient): UseMutationResult<
        Awaited<ReturnType<typeof createSocketTicket>>,
        TError,
        void,
        TContext
      > => {
      return useMutation(getCreateSocketTicketMutationOptions(options), queryClient);
    }

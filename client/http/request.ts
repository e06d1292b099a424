import { deviceLanguageTags, reportReachable, serverUrl } from '@concierge/device';
import { pickLanguage } from '@concierge/rules';
import { useSession } from '@concierge/state';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { forgetSignIn } from '../account/forgetSignIn';
import { accountPath, refreshLists } from '../cache/queryClient';
import { ApiError } from './apiError';

export interface RequestOptions {
  /** Act for this resident record instead of the chosen one. */
  residentId?: string;
  /** Act for this sign-in instead of the present one. */
  token?: string;
  /** Lets the server recognise a retry with the same content. */
  idempotencyKey?: string;
  /** The server makes one record at most for it, even if the content changes between tries. */
  draftId?: string;
  /** In milliseconds. */
  timeout?: number;
}

const timeoutMs = 15_000;
const fileTimeoutMs = 120_000;

const http = axios.create();

/** Sends a request as the signed-in resident. Fails with an `ApiError`, unless it was cancelled. */
export async function send<T>(config: AxiosRequestConfig, options: RequestOptions = {}) {
  const { token = useSession.getState().token, residentId = useSession.getState().residentId } = options;
  const carriesFile = config.data instanceof FormData || config.responseType !== undefined;
  try {
    const response: AxiosResponse<T> = await http.request({
      ...config,
      baseURL: serverUrl(),
      timeout: options.timeout ?? (carriesFile ? fileTimeoutMs : timeoutMs),
      headers: {
        // Without this, axios may label a POST that has no body as a form.
        ...(config.data === undefined && { 'Content-Type': false }),
        ...config.headers,
        Authorization: token ? `Bearer ${token}` : undefined,
        'X-Resident-Id': residentId ?? undefined,
        'Accept-Language': pickLanguage(deviceLanguageTags()),
        'Idempotency-Key': options.idempotencyKey,
        'Draft-Id': options.draftId,
      },
    });
    reportReachable(true);
    return response;
  } catch (cause) {
    if (axios.isCancel(cause) || !axios.isAxiosError(cause)) throw cause;
    const error = new ApiError((cause as { response?: AxiosResponse }).response);
    reportReachable(!error.offline);
    // A late refusal of an earlier sign-in says nothing about the present one.
    if (token && token === useSession.getState().token) {
      if (error.status === 401) void forgetSignIn();
      if (error.code === 'not_enabled' && config.url !== accountPath) void refreshLists(accountPath);
    }
    throw error;
  }
}

/** What every generated call goes through. */
export const request = async <T>(config: AxiosRequestConfig, options?: RequestOptions): Promise<T> =>
  (await send<T>(config, options)).data;

/** The generator looks for this name, and gives it the server's error body. */
// eslint-disable-next-line @typescript-eslint/no-unused-vars
export type ErrorType<Body> = ApiError;

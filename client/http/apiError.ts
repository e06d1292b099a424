import type { AxiosResponse } from 'axios';

interface ErrorBody {
  code?: string;
  message?: string;
  fields?: Record<string, string>;
  record_id?: string;
}

/** Reads the server's error, which arrives as bytes on a download and as a page from a proxy in between. */
function bodyOf(data: unknown): ErrorBody {
  if (!(data instanceof ArrayBuffer)) return typeof data === 'object' && data ? data : {};
  try {
    return bodyOf(JSON.parse(new TextDecoder().decode(data)));
  } catch {
    return {};
  }
}

/** Why a request failed. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** 0 when no reply came. */
  readonly status: number;
  /** The server's code; `offline` or `unexpected` when it gave none, and then `message` is not for people. */
  readonly code: string;
  /** A 422's messages by field name, in the reader's language. */
  readonly fields: Record<string, string>;
  /** With `already_saved`: the record that an earlier try of the draft made. */
  readonly recordId: string | undefined;
  /** A 429's wait, in seconds. */
  readonly retryAfter: number | undefined;
  /** The server could not be reached. The request may still have arrived. */
  readonly offline: boolean;

  constructor(response?: Pick<AxiosResponse, 'status' | 'data' | 'headers'>) {
    const body = bodyOf(response?.data);
    const status = response?.status ?? 0;
    super(body.message ?? (status ? `The server answered ${status}.` : 'The server did not answer.'));
    this.status = status;
    this.offline = status === 0 || (!body.code && [502, 503, 504].includes(status));
    this.code = body.code ?? (this.offline ? 'offline' : 'unexpected');
    this.fields = body.fields ?? {};
    this.recordId = body.record_id;
    this.retryAfter = Number(response?.headers['retry-after']) || undefined;
  }
}

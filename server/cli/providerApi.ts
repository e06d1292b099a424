import { StartupError } from '../startupError.ts';
import { commandSettings, readSettings } from './settings.ts';

interface RefusalBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

/** The server's own refusal of a call. Uncaught, it is printed as one line. */
export class ProviderRefusal extends StartupError {
  readonly status: number;
  readonly body: RefusalBody;

  constructor(status: number, body: RefusalBody) {
    const fields = Object.entries(body.fields ?? {}).map(([name, problem]) => `${name}: ${problem}`);
    super([body.message, ...fields].join(' '));
    this.status = status;
    this.body = body;
  }
}

function explainFailure(url: string, { cause }: Error): string {
  const { code = 'no answer' } = (cause ?? {}) as NodeJS.ErrnoException;
  if (code === 'ERR_TLS_CERT_ALTNAME_INVALID')
    return `the certificate of ${url} is for another name. Use that name in the address.`;
  if (code === 'CERT_HAS_EXPIRED') return `the certificate of ${url} has expired.`;
  if (/CERT|UNABLE_TO_VERIFY/.test(code))
    return `the certificate of ${url} is not trusted (${code}). For a private authority, set NODE_EXTRA_CA_CERTS.`;
  return `cannot reach ${url} (${code}).`;
}

const json = 'application/json';

const succeededWith = (type: string, { ok, headers }: Response) =>
  ok && Boolean(headers.get('content-type')?.startsWith(type));

/**
 * Calls a path under `/provider` on the server at `CONCIERGE_URL`, with a JSON body. Returns a successful response of the
 * type `replyType`, and throws a `StartupError` otherwise.
 */
export async function callProvider(
  method: string,
  path: string,
  { body, replyType = json }: { body?: unknown; replyType?: string } = {},
): Promise<Response> {
  const { CONCIERGE_URL: url, CONCIERGE_PROVIDER_KEY: key } = readSettings(commandSettings);
  const send = (path: string, request?: RequestInit) =>
    fetch(`${url}/provider${path}`, {
      ...request,
      headers: { authorization: `Bearer ${key}`, 'content-type': json },
      redirect: 'manual',
    }).catch((error: Error) => {
      throw new StartupError(`CONCIERGE_URL: ${explainFailure(url, error)}`);
    });

  const response = await send(path, { method, body: JSON.stringify(body) });
  if (succeededWith(replyType, response)) return response;
  if (response.status === 401) throw new StartupError(`CONCIERGE_PROVIDER_KEY: ${url} refused the key.`);
  // A missing record and a wrong address give the same 404. A list that always exists tells them apart.
  if (response.status === 404 && !succeededWith(json, await send('/condominiums?limit=1')))
    throw new StartupError(`CONCIERGE_URL: there is no provider API at ${url}/provider.`);
  const refusal = (await response.json().catch(() => null)) as RefusalBody | null;
  if (refusal?.code) throw new ProviderRefusal(response.status, refusal);
  throw new StartupError(`CONCIERGE_URL: ${url} answered ${response.status}, and not as this server does.`);
}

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

function explainFailure(url: string, { cause }: Error): StartupError {
  const { code = 'no answer' } = (cause ?? {}) as NodeJS.ErrnoException;
  return new StartupError(
    /CERT|UNABLE_TO_VERIFY/.test(code)
      ? `CONCIERGE_URL: the certificate of ${url} is not trusted (${code}). For a private authority, set NODE_EXTRA_CA_CERTS.`
      : `CONCIERGE_URL: cannot reach ${url} (${code}).`,
  );
}

/**
 * Calls a path under `/provider` on the server at `CONCIERGE_URL`, with a JSON body. Returns a successful response, and
 * throws a `StartupError` otherwise.
 */
export async function callProvider(method: string, path: string, body?: unknown): Promise<Response> {
  const { CONCIERGE_URL: url, CONCIERGE_PROVIDER_KEY: key } = readSettings(commandSettings);
  const response = await fetch(`${url}/provider${path}`, {
    method,
    headers: { authorization: `Bearer ${key}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
    redirect: 'manual',
  }).catch((error: Error) => {
    throw explainFailure(url, error);
  });
  if (response.ok) return response;
  if (response.status === 401) throw new StartupError(`CONCIERGE_PROVIDER_KEY: ${url} refused the key.`);
  const refusal = (await response.json().catch(() => null)) as RefusalBody | null;
  if (refusal?.code) throw new ProviderRefusal(response.status, refusal);
  throw new StartupError(`CONCIERGE_URL: ${url} answered ${response.status}, and not as this server does.`);
}

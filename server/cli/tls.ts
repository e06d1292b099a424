import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { isLoopback } from '../http/loopback.ts';
import type { Transport } from '../http/transport.ts';
import { blame, StartupError } from '../startupError.ts';
import type { Settings } from './settings.ts';

function readPem(setting: string, part: 'cert' | 'key', path: string | undefined): Buffer {
  if (!path) throw new StartupError(`${setting}: set it too, since TLS needs a certificate and its key.`);
  try {
    const pem = readFileSync(path);
    createSecureContext({ [part]: pem });
    return pem;
  } catch (error) {
    throw blame(`${setting}: cannot read ${path} as PEM without a passphrase`, error);
  }
}

function readTls(settings: Settings): Transport['tls'] {
  const cert = readPem('CONCIERGE_TLS_CERT', 'cert', settings.CONCIERGE_TLS_CERT);
  const key = readPem('CONCIERGE_TLS_KEY', 'key', settings.CONCIERGE_TLS_KEY);
  const certificate = new X509Certificate(cert);
  if (!certificate.checkPrivateKey(createPrivateKey(key)))
    throw new StartupError(
      'CONCIERGE_TLS_KEY: this is not the key of the first certificate in CONCIERGE_TLS_CERT.',
    );
  if (certificate.validToDate < new Date())
    throw new StartupError(`CONCIERGE_TLS_CERT: the certificate expired on ${certificate.validTo}.`);
  return { cert, key };
}

/** How traffic is encrypted: by this server, by a declared proxy, or not at all if it never leaves the machine. */
export function readTransport(settings: Settings): Transport {
  const tls = (settings.CONCIERGE_TLS_CERT ?? settings.CONCIERGE_TLS_KEY) ? readTls(settings) : undefined;
  const proxies = settings.CONCIERGE_TLS_PROXY;
  if (!tls && !proxies && !isLoopback(settings.HOST))
    throw new StartupError(
      `HOST: ${settings.HOST} needs TLS. Set CONCIERGE_TLS_CERT and CONCIERGE_TLS_KEY, or CONCIERGE_TLS_PROXY.`,
    );
  return { tls, proxies };
}

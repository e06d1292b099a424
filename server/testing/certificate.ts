import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { scratchFolder } from './process.ts';

/** The TLS settings for a new self-signed certificate of 127.0.0.1. */
export function makeCertificate() {
  const folder = scratchFolder();
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request =
    'req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', cert, '-keyout', key], { stdio: 'pipe' });
  return { CONCIERGE_TLS_CERT: cert, CONCIERGE_TLS_KEY: key };
}

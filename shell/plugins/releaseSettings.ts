export interface Pinning {
  host: string;
  /** SHA-256 hashes of the server's public keys, in base64. */
  pins: string[];
}

const domainName = /^([a-z\d-]+\.)+[a-z][a-z\d-]*$/;
const sha256Base64 = /^[A-Za-z\d+/]{43}=$/;

/** Throws a line that names the setting at fault. iOS pins names only, so an IP address is refused. */
export function readPinning({
  CONCIERGE_URL = '',
  CONCIERGE_PINS = '',
}: Record<string, string | undefined>): Pinning {
  const url = URL.parse(CONCIERGE_URL);
  if (url?.protocol !== 'https:' || !domainName.test(url.hostname))
    throw new Error('CONCIERGE_URL: a release needs an https:// address with a domain name.');
  const pins = [
    ...new Set(CONCIERGE_PINS.split(/[\s,]+/).map((pin) => pin.replace(/^sha256\/(?=.{44}$)/, ''))),
  ].filter(Boolean);
  const malformed = pins.find((pin) => !sha256Base64.test(pin));
  if (malformed) throw new Error(`CONCIERGE_PINS: ${malformed} is not a SHA-256 hash in base64.`);
  if (pins.length < 2)
    throw new Error('CONCIERGE_PINS: a release needs two different pins, of the key in use and of a spare.');
  return { host: url.hostname, pins };
}

/** Both stores refuse an app that does not link to its privacy policy. */
export function checkPrivacyUrl({ CONCIERGE_PRIVACY_URL = '' }: Record<string, string | undefined>): void {
  if (URL.parse(CONCIERGE_PRIVACY_URL)?.protocol !== 'https:')
    throw new Error('CONCIERGE_PRIVACY_URL: a release needs the https:// address of your privacy policy.');
}

/** The stores want a higher number with each upload. Version 1.2.3 is 1002003. */
export function buildNumberOf(version: string): number {
  if (!/^\d{1,3}(\.\d{1,3}){2}$/.test(version))
    throw new Error(`version: use three numbers under 1000, such as 1.2.0, and not ${version}.`);
  return version.split('.').reduce((number, part) => number * 1_000 + Number(part), 0);
}

import { BlockList, isIPv6 } from 'node:net';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './errors.ts';
import { isLoopback } from './loopback.ts';

export interface Transport {
  tls?: { cert: Buffer; key: Buffer };
  /** Addresses and ranges of the proxies that end TLS. Only their `X-Forwarded-For` is believed. */
  proxies?: string[];
}

const familyOf = (address: string) => (isIPv6(address) ? 'ipv6' : 'ipv4');

/** Behind a proxy, a caller that goes around it has sent its request in the clear. Health checks hold no secret. */
export function transportGuard({ tls, proxies }: Transport) {
  if (tls || !proxies) return;
  const declared = new BlockList();
  for (const [address = '', bits] of proxies.map((proxy) => proxy.split('/')))
    if (bits) declared.addSubnet(address, Number(bits), familyOf(address));
    else declared.addAddress(address, familyOf(address));
  return ({ socket: { remoteAddress: peer = '' }, routeOptions }: FastifyRequest) => {
    if (isLoopback(peer) || declared.check(peer, familyOf(peer)) || routeOptions.url === '/health') return;
    throw new ApiError(403, 'tls_required', {
      pt: 'Use o endereço https:// do servidor.',
      en: `Use the server's https:// address. ${peer} is not a declared proxy.`,
    });
  };
}

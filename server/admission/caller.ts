import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

declare module 'fastify' {
  interface FastifyRequest {
    /** The stored person or the key that the guard found. Anyone can make new sign-ins, so one without a person has none. */
    caller?: { kind: 'person' | 'key'; id: string };
  }
}

/** An address, as limits count it. One IPv6 subscriber has a whole /64 of addresses. */
export function addressOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4' ? `${address}` : `${ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`)}`;
}

/** Whose share a request counts against. */
export const callerOf = (request: FastifyRequest) =>
  request.caller ? `${request.caller.kind} ${request.caller.id}` : `address ${addressOf(request)}`;

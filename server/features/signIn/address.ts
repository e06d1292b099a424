import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** The caller, as code limits count them. One IPv6 subscriber has a whole /64 of addresses. */
export function addressOf({ ip }: FastifyRequest): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4' ? `${address}` : `${ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`)}`;
}

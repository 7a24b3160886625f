import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** The caller's address for a limit. One IPv6 subscriber holds a whole /64, so that counts as one. */
export function networkOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, 4).join(':');
}

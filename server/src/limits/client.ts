import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** The other end of a request. */
export interface Client {
  /** What the limits count as one address. */
  network: string;
  hasGone: () => boolean;
}

/** One IPv6 subscriber holds a whole /64. A closed connection has no address, and a proxy may give none. */
export function networkOf(address = '') {
  if (!ipaddr.isValid(address)) return 'unknown';
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

export const clientBehind = (request: FastifyRequest): Client => ({
  network: networkOf(request.ip),
  hasGone: () => request.socket.destroyed,
});

import ipaddr from 'ipaddr.js';

const NETWORK_BYTE_COUNT = 8;

/** Returns an IPv4 address whole, and of an IPv6 address its /64 prefix, since one subscriber holds all of that. */
export function getNetworkId(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  return ipaddr.process(ipAddress).toByteArray().slice(0, NETWORK_BYTE_COUNT).join('.');
}

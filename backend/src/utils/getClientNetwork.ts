import { isIPv6 } from 'node:net';

const IPV4_PATTERN = /^(?:::ffff:)?(\d+\.\d+\.\d+\.\d+)(?::\d+)?$/i;
const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the part of an address that a client cannot choose: an IPv4 address,
 * or an IPv6 /64 prefix. Some proxies append the client's port.
 */
export function getClientNetwork(clientAddress: string): string {
  const address = clientAddress
    .replace(/^\[(.*)\](:\d+)?$/, '$1')
    .replace(IPV4_PATTERN, '$1');
  if (!isIPv6(address)) {
    return address;
  }
  const [leadingGroups, trailingGroups = []] = address
    .split('::')
    .map(part => (part ? part.split(':') : []));
  const zeroGroupCount =
    IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length;
  const prefixGroups = [
    ...leadingGroups,
    ...Array<string>(zeroGroupCount).fill('0'),
    ...trailingGroups,
  ]
    .slice(0, IPV6_PREFIX_GROUP_COUNT)
    .map(group => group.toLowerCase().padStart(4, '0'));
  return `${prefixGroups.join(':')}::/64`;
}

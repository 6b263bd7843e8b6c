import {isIP} from 'node:net';

/** Who an address stands for in a rate limit. One phone can use a whole IPv6 /64. */
export const networkOf = (address = '') => {
  // Some proxies add the port, and a dual-stack socket writes IPv4 as ::ffff:a.b.c.d.
  const ipv4 = /\d{1,3}(\.\d{1,3}){3}/.exec(address)?.[0];
  if (ipv4 || !isIP(address)) {
    return ipv4 ?? 'unknown';
  }
  const [head = [], tail = []] = address
    .split('::')
    .map(half => half.split(':').filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail]
    .slice(0, 4)
    .map(group => group.toLowerCase().padStart(4, '0'))
    .join(':');
};

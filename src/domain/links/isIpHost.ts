/** Browsers read a host whose last label is a decimal or hexadecimal number as IPv4. */
const IPV4_HOST = /(?:^|\.)(?:\d+|0x[\da-f]+)$/;

/** Whether `host`, as `getLinkHost` returns it, is an IPv4 or IPv6 address. */
export function isIpHost(host: string): boolean {
  return host.includes(':') || IPV4_HOST.test(host);
}

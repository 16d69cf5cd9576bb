/** No listed domain has more labels than this. */
const MAX_LABEL_COUNT = 4;

/** Whether `host` is one of `domains` or a subdomain of one. */
export function isWithinDomains(
  host: string,
  domains: ReadonlySet<string>,
): boolean {
  const labels = host.split('.').slice(-MAX_LABEL_COUNT);
  return labels.some((_, index) => domains.has(labels.slice(index).join('.')));
}

import {isWithinDomains} from '../../links/isWithinDomains';
import {BRANDS} from './brandDirectory';
import {COMMON_DOMAINS} from './commonDomains';

/** Suffixes under which only vetted institutions can register. */
const RESTRICTED_SUFFIXES = [
  'gov',
  'mil',
  'edu',
  'bank',
  'sbi',
  'bank.in',
  'nic.in',
  'ac.in',
  'ac.uk',
  'police.uk',
  'gc.ca',
  'govt.nz',
  'gouv.fr',
  'gob.es',
  'gob.mx',
  'go.id',
  'go.jp',
  'go.kr',
  'go.th',
  'europa.eu',
];
const GOVERNMENT_COUNTRY_CODES = [
  'ae',
  'au',
  'br',
  'cn',
  'hk',
  'ie',
  'in',
  'it',
  'my',
  'ng',
  'ph',
  'pk',
  'pl',
  'pt',
  'sa',
  'sg',
  'tr',
  'tw',
  'uk',
  'vn',
  'za',
];

const OFFICIAL_DOMAINS = new Set([
  ...RESTRICTED_SUFFIXES,
  ...GOVERNMENT_COUNTRY_CODES.map(countryCode => `gov.${countryCode}`),
  ...Object.values(BRANDS).flat(),
  ...COMMON_DOMAINS,
]);

/** Hosts of official domains on which anyone can publish a page. */
const USER_CONTENT_HOSTS = new Set(['sites.google.com', 'script.google.com']);

/** Whether `host` belongs to a listed brand, a well-known site or a public institution. */
export function isOfficialHost(host: string): boolean {
  return (
    isWithinDomains(host, OFFICIAL_DOMAINS) && !USER_CONTENT_HOSTS.has(host)
  );
}

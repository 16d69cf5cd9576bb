import {createHash} from 'node:crypto';
import corrections from './labelCorrections.json';
import type {ScamRow} from './labelledRows';

const HASH_LENGTH = 12;
const SERVICE_HASHES = new Set(corrections.service);
const PROMO_HASHES = new Set(corrections.promo);

/**
 * People report genuine messages as scams too. `labelCorrections.json` lists such training rows,
 * model-labelled, by the start of the SHA-256 of their text.
 */
export function correctLabel(row: ScamRow): ScamRow {
  const hash = createHash('sha256')
    .update(row.text)
    .digest('hex')
    .slice(0, HASH_LENGTH);
  if (SERVICE_HASHES.has(hash)) {
    return {...row, label: 'legit', kind: 'transactional'};
  }
  return PROMO_HASHES.has(hash) ? {...row, label: 'promo'} : row;
}

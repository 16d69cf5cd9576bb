import {memoize} from '../memoize';
import {cleanAddress} from './cleanAddress';

/**
 * An Indian header: two letters for operator and region, the registered name of six to nine
 * characters, and an optional message type (promotional, service, transactional, government).
 */
const INDIAN_HEADER = /^[A-Z]{2}-([A-Z\d]{6,9})(?:-[PSTG])?$/;

/** Returns `senderId` in upper case, without the Indian operator prefix and type suffix. */
export const normalizeSenderId = memoize((senderId): string => {
  const upperCaseId = cleanAddress(senderId)
    .replace(/[\s,]+/g, ' ')
    .trim()
    .toUpperCase()
    .normalize('NFKC');
  const name = INDIAN_HEADER.exec(upperCaseId)?.[1];
  if (name === undefined) {
    return upperCaseId;
  }
  // A numeric name keeps a placeholder prefix, so that it is not taken for a short code.
  return /^\d+$/.test(name) ? `ID-${name}` : name;
});

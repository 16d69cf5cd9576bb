import {ed25519} from '@noble/curves/ed25519';
import {utf8ToBytes} from '@noble/curves/utils';
import {base64urlnopad} from '@scure/base';
import {TEST_RECEIPT_PRIVATE_KEY} from './testKeys';

interface Receipt {
  receiptId: string;
  /** Epoch milliseconds; the token keeps whole seconds. */
  expiresAt: number;
}

function encodeSegment(value: object): string {
  return base64urlnopad.encode(utf8ToBytes(JSON.stringify(value)));
}

/** Returns a receipt token as a compact JWS. It avoids Web Crypto, which Hermes lacks. */
export function signReceipt(
  {receiptId, expiresAt}: Receipt,
  privateKey = TEST_RECEIPT_PRIVATE_KEY,
): string {
  const signingInput = [
    {alg: 'EdDSA', typ: 'JWT'},
    {
      aud: 'textward.pro.yearly',
      jti: receiptId,
      exp: Math.floor(expiresAt / 1000),
    },
  ]
    .map(encodeSegment)
    .join('.');
  const signature = ed25519.sign(
    utf8ToBytes(signingInput),
    base64urlnopad.decode(privateKey),
  );
  return `${signingInput}.${base64urlnopad.encode(signature)}`;
}

import {errors, importJWK, jwtVerify} from 'jose';
import {z} from 'zod';
import {ApiError} from '../http/ApiError';

const PRODUCT_ID = 'textward.pro.yearly';
const ALGORITHM = 'EdDSA';

const claimsSchema = z.object({
  jti: z.string().min(1).max(256),
  exp: z.number(),
});

export interface Receipt {
  receiptId: string;
  expiresAt: number;
}

/** Returns the receipt in `token` when the base64url Ed25519 `publicKey` signed it and it has not expired. */
export async function verifyReceipt(
  token: string,
  publicKey: string,
): Promise<Receipt> {
  if (publicKey === '') {
    throw new ApiError(
      'verification_unavailable',
      'RECEIPT_PUBLIC_KEY is not set',
    );
  }
  const key = await importJWK(
    {kty: 'OKP', crv: 'Ed25519', x: publicKey},
    ALGORITHM,
  );
  try {
    const {payload} = await jwtVerify(token, key, {
      algorithms: [ALGORITHM],
      audience: PRODUCT_ID,
    });
    const {jti, exp} = claimsSchema.parse(payload);
    return {receiptId: jti, expiresAt: exp * 1000};
  } catch (error) {
    if (error instanceof errors.JOSEError || error instanceof z.ZodError) {
      throw new ApiError(
        'receipt_rejected',
        'The receipt is invalid or expired',
      );
    }
    throw error;
  }
}

import {FirebaseAuthError} from 'firebase-admin/auth';
import type {Request} from 'firebase-functions/https';
import {auth} from '../firebase';
import {ApiError} from './ApiError';

const BEARER_TOKEN = /^Bearer (\S+)$/i;
const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** Returns the uid of the request's Firebase ID token. */
export async function authenticateRequest(request: Request): Promise<string> {
  const idToken = BEARER_TOKEN.exec(request.get('Authorization') ?? '')?.[1];
  if (!idToken) {
    throw new ApiError('unauthenticated', 'Expected a Bearer ID token');
  }
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch (error) {
    if (
      error instanceof FirebaseAuthError &&
      INVALID_TOKEN_CODES.includes(error.code)
    ) {
      throw new ApiError('unauthenticated', `ID token refused: ${error.code}`);
    }
    throw error;
  }
}

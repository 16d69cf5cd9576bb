import axios from 'axios';
import {z} from 'zod';
import type {FunctionName} from '../../src/domain/api/limits';
import {getEmulatorConfig} from '../backend/emulatorConfig';
import {signReceipt} from '../backend/signReceipt';
import {DAY_MS} from './factories';

export const emulatorConfig = getEmulatorConfig(
  process.env.EMULATOR_PORT_OFFSET,
);

const signUpResponseSchema = z.object({
  localId: z.string(),
  idToken: z.string(),
});

export type TestUser = Awaited<ReturnType<typeof createUser>>;

/** Posts `body` to a function and resolves with the response, whatever its status. */
export function callFunction(
  name: FunctionName,
  body: unknown,
  idToken: string | null,
  functionsUrl = emulatorConfig.functionsUrl,
) {
  return axios.post<unknown>(`${functionsUrl}/${name}`, body, {
    headers: idToken === null ? {} : {Authorization: `Bearer ${idToken}`},
    validateStatus: null,
  });
}

/** Signs up a new anonymous user in the Auth emulator. */
export async function createUser() {
  const response = await axios.post<unknown>(
    `${emulatorConfig.authUrl}/identitytoolkit.googleapis.com/v1/accounts:signUp`,
    {returnSecureToken: true},
    {params: {key: emulatorConfig.apiKey}},
  );
  const {localId: uid, idToken} = signUpResponseSchema.parse(response.data);
  const call = (name: FunctionName, body: unknown = {}) =>
    callFunction(name, body, idToken);
  return {uid, idToken, call};
}

async function requestGrant(
  user: TestUser,
  name: FunctionName,
  body: object,
): Promise<void> {
  const {status} = await user.call(name, body);
  if (status !== 200) {
    throw new Error(`${name} returned status ${status}`);
  }
}

export async function createTrialUser(): Promise<TestUser> {
  const user = await createUser();
  await requestGrant(user, 'startTrial', {});
  return user;
}

export async function createProUser(): Promise<TestUser> {
  const user = await createUser();
  const token = signReceipt({
    receiptId: user.uid,
    expiresAt: Date.now() + DAY_MS,
  });
  await requestGrant(user, 'verifyPurchase', {token});
  return user;
}

import axios from 'axios';
import {z} from 'zod';
import type {FunctionName} from '../../src/domain/api/limits';
import {getEmulatorConfig} from '../backend/emulatorConfig';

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

export async function createTrialUser(): Promise<TestUser> {
  const user = await createUser();
  const {status} = await user.call('startTrial');
  if (status !== 200) {
    throw new Error(`startTrial returned status ${status}`);
  }
  return user;
}

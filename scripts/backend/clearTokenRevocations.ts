import axios from 'axios';
import {z} from 'zod';
import type {EmulatorConfig} from '../../dev/backend/emulatorConfig';

const accountListSchema = z.object({
  userInfo: z.array(z.object({localId: z.string()})).default([]),
});

/**
 * The Auth emulator sets `validSince` of an imported account to the import time, which revokes
 * its earlier sign-in. An anonymous user cannot sign in again, so this resets the field.
 */
export async function clearTokenRevocations({
  authUrl,
  projectId,
}: EmulatorConfig): Promise<void> {
  const client = axios.create({
    baseURL: `${authUrl}/identitytoolkit.googleapis.com/v1/projects/${projectId}`,
    headers: {Authorization: 'Bearer owner'},
  });
  const response = await client.post<unknown>('/accounts:query', {});
  for (const {localId} of accountListSchema.parse(response.data).userInfo) {
    await client.post('/accounts:update', {localId, validSince: '1'});
  }
}

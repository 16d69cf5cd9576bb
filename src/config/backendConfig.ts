import {z} from 'zod';
import releaseConfig from './backend.json';

const backendConfigSchema = z.strictObject({
  /** The web API key of the Firebase project. It identifies the project and is no secret. */
  apiKey: z.string().min(1),
  projectId: z.string().min(1),
  /** The URL to which a function's name is appended. */
  functionsUrl: z.url({protocol: /^https$/}),
});

export type BackendConfig = z.infer<typeof backendConfigSchema>;

/** Returns null for a build without a backend. Throws, naming the field, when `json` is invalid. */
export function parseBackendConfig(json: unknown): BackendConfig | null {
  return backendConfigSchema.nullable().parse(json);
}

export const backendConfig = parseBackendConfig(releaseConfig.firebase);

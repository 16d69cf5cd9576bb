import type {BackendAdapter} from '../adapters';

/** Calls `loadBackend` on first use, so that Firebase and axios are never evaluated at start-up. */
export function createLazyBackend(
  loadBackend: () => Promise<BackendAdapter>,
): BackendAdapter {
  let backend: Promise<BackendAdapter> | null = null;
  const getBackend = () => (backend ??= loadBackend());

  return {
    signIn: async () => (await getBackend()).signIn(),
    getIdToken: async shouldRefresh =>
      (await getBackend()).getIdToken(shouldRefresh),
    post: async request => (await getBackend()).post(request),
    readEntitlement: async () => (await getBackend()).readEntitlement(),
  };
}

export async function deleteAllData(app) {
  await app.services.startup.deleteAllData();
  await app.waitUntilIdle();
}

export function createExport(app, options = {}) {
  return app.services.exports.createExport({
    signal: new AbortController().signal,
    onProgress: () => undefined,
    ...options,
  });
}

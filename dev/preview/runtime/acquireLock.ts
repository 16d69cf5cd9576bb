/** Waits for the origin-wide lock `name` and holds it until this page or worker ends. */
export function acquireLock(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, () => {
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(reject);
  });
}

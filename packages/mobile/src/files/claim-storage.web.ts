const LOCK_NAME = "outcrop-notebook";
/** After a reload the old page lets go of the lock a moment late. That is not another tab. */
const RELOAD_GRACE_MS = 400;

/** Resolves once no other tab has the notebook open, and keeps them out until this tab closes. */
export function claimStorage(onWaiting: () => void): Promise<void> {
  void navigator.storage.persist();
  const waiting = setTimeout(onWaiting, RELOAD_GRACE_MS);
  return new Promise((resolve, reject) => {
    const holdForever = () => {
      clearTimeout(waiting);
      resolve();
      return new Promise<never>(() => {});
    };
    navigator.locks.request(LOCK_NAME, holdForever).catch(reject);
  });
}

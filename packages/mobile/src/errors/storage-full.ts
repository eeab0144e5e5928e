/** How browsers, Android, iOS and SQLite say it. */
const STORAGE_FULL =
  /^QuotaExceededError|No space left on device|” is out of space|there isn’t enough space|disk is full/i;

export function isStorageFull(error: unknown): boolean {
  return STORAGE_FULL.test(String(error));
}

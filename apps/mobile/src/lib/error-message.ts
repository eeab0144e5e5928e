/** How browsers, Android and iOS say it. */
const STORAGE_FULL =
  /^QuotaExceededError|No space left on device|” is out of space|there isn’t enough space/;

export function messageOf(error: unknown): string {
  if (STORAGE_FULL.test(String(error)))
    return "The device's storage is full. Free some space and try again.";
  return error instanceof Error ? error.message : String(error);
}

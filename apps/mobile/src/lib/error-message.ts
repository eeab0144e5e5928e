const STORAGE_FULL = /quota|ENOSPC|no space|out of space|enough space/i;

export function messageOf(error: unknown): string {
  if (STORAGE_FULL.test(String(error)))
    return "The device's storage is full. Free some space and try again.";
  return error instanceof Error ? error.message : String(error);
}

/**
 * Called between the steps of long work, with the fraction done. The work waits for it, and is
 * abandoned if it throws.
 */
export type OnProgress = (fraction: number) => void | Promise<void>;

const ITEMS_PER_STEP = 500;

export async function forEachWithProgress<Item>(
  items: readonly Item[],
  onProgress: OnProgress | undefined,
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    await onProgress?.(start / items.length);
    const end = Math.min(items.length, start + ITEMS_PER_STEP);
    for (let index = start; index < end; index++) visit(items[index] as Item, index);
  }
}

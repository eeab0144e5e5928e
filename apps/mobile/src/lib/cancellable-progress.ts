import type { OnProgress } from "@outcrop/geology";

/** How long work may hold the thread before the screen gets a turn. */
const SLICE_MS = 40;

export class Cancelled extends Error {}

/** Reports progress, keeps the screen responsive, and stops the work once `signal` is aborted. */
export function cancellableProgress(
  signal: AbortSignal,
  onProgress?: (fraction: number) => void,
): OnProgress {
  let sliceStart = Date.now();
  return async (fraction) => {
    if (Date.now() - sliceStart > SLICE_MS) {
      onProgress?.(fraction);
      await new Promise((resume) => setTimeout(resume));
      sliceStart = Date.now();
    }
    if (signal.aborted) throw new Cancelled();
  };
}

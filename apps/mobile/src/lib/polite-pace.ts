import type { Pace } from "@outcrop/geology";

/** How long work may hold the thread before the screen gets a turn. */
const SLICE_MS = 40;

export class Cancelled extends Error {}

/** A pace that keeps the screen responsive, and stops the work once `signal` is aborted. */
export function politePace(signal: AbortSignal, onProgress?: (fraction: number) => void): Pace {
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

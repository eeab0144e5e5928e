import { createStore, type StoreApi } from "zustand/vanilla";
import type { Fix, LocationTrouble, PositionSource } from "./position-source";

export interface Tracking {
  /** Where the user is now. Never a stale fix. */
  readonly fix?: Fix;
  readonly trouble?: LocationTrouble;
}

/** The one watch that the map and the form share. */
export interface PositionTracker {
  readonly tracking: StoreApi<Tracking>;
  /** Checks the fix's age again: timers do not run while a tablet sleeps. */
  currentFix(): Fix | undefined;
  /** The last moment at which there was a fresh fix. */
  lastKnownAtMs(): number | undefined;
  start(): void;
  stop(): void;
  /** If there is trouble, tries again, asking for permission where the system still allows it. */
  retry(): void;
}

export function createPositionTracker(source: PositionSource): PositionTracker {
  const tracking = createStore<Tracking>(() => ({}));
  const freshnessLeftMs = (fix: Fix) => fix.takenAtMs + source.freshForMs - Date.now();
  let stopWatch: (() => void) | undefined;
  let expiry: ReturnType<typeof setTimeout> | undefined;
  // Android sends the app to the background for its prompt, so asking on each start would loop.
  let hasAsked = false;
  let lostAtMs: number | undefined;

  function claimPrompt(): boolean {
    const mayAsk = !hasAsked;
    hasAsked = true;
    return mayAsk;
  }

  function lastKnownAtMs(): number | undefined {
    const { fix } = tracking.getState();
    return fix ? Date.now() + Math.min(0, freshnessLeftMs(fix)) : lostAtMs;
  }

  function report(next: Tracking): void {
    lostAtMs = lastKnownAtMs();
    clearTimeout(expiry);
    const leftMs = next.fix && Math.min(freshnessLeftMs(next.fix), source.freshForMs);
    if (Number.isFinite(leftMs)) expiry = setTimeout(() => report({}), leftMs);
    tracking.setState(next, true);
  }

  function stop(): void {
    stopWatch?.();
    stopWatch = undefined;
    report({ trouble: tracking.getState().trouble });
  }

  function start(): void {
    if (stopWatch) return;
    let isWatching = true;
    const unwatch = source.watch(
      {
        onFix: (fix) => isWatching && freshnessLeftMs(fix) >= 0 && report({ fix }),
        onLost: (trouble) => isWatching && report({ trouble }),
      },
      claimPrompt,
    );
    stopWatch = () => {
      isWatching = false;
      unwatch();
    };
  }

  return {
    tracking,
    currentFix() {
      const { fix } = tracking.getState();
      return fix && freshnessLeftMs(fix) >= 0 ? fix : undefined;
    },
    lastKnownAtMs,
    start,
    stop,
    retry() {
      if (!stopWatch || !tracking.getState().trouble) return;
      hasAsked = false;
      stop();
      start();
    },
  };
}

import { BlankTileError, NoSuchTileError } from "./base-map";
import { firstInLineage, keyOf, lineageOf, type Tile } from "./tile-grid";

const MOST_AT_ONCE = 4;
const FIRST_RETRY_MS = 2000;
const SLOWEST_RETRY_MS = 30_000;

export interface TileRequestOptions {
  /** Gets and keeps one tile, or throws. */
  readonly load: (tile: Tile, signal: AbortSignal) => Promise<void>;
  /** After each answer from the source, since it may change what is needed. */
  readonly onAnswer: () => void;
  /** Gets why the map is not loading, and `undefined` once it is again. */
  readonly onTrouble: (cause: string | undefined) => void;
}

const byKey = (tiles: readonly Tile[]) => new Map(tiles.map((tile) => [keyOf(tile), tile]));

/**
 * Runs a few requests at a time, in the order needed, and tries failed ones again ever more slowly.
 * While there is trouble each retry also asks for the middle of the view, needed or not, so that
 * the trouble's end is noticed on ground that is all cached.
 */
export function createTileRequests({ load, onAnswer, onTrouble }: TileRequestOptions) {
  let inView: readonly Tile[] = [];
  let needed = byKey([]);
  let probes = byKey([]);
  const running = new Map<string, AbortController>();
  const failed = new Set<string>();
  const missing = new Map<string, NoSuchTileError>();
  /** Why the latest request failed. */
  let failure: string | undefined;
  /** Set while the source has nothing for the view, at any zoom. */
  let absence: string | undefined;
  let retryMs = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** The tile, or else the nearest coarser one, that the source is not known to lack. */
  function standInFor(tile: Tile): Tile | undefined {
    return firstInLineage(tile, (each) => (missing.has(keyOf(each)) ? undefined : each));
  }

  function probesAt(middle: Tile): Tile[] {
    const standIn = standInFor(middle);
    return standIn ? [standIn] : lineageOf(middle);
  }

  function retry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    failed.clear();
    probes = byKey(inView[0] && (failure ?? absence) ? probesAt(inView[0]) : []);
    startMore();
  }

  function report(): void {
    const trouble = failure ?? absence;
    onTrouble(trouble);
    if (!trouble && failed.size === 0) retryMs = FIRST_RETRY_MS;
    else if (retryTimer === undefined && inView.length > 0) {
      retryTimer = setTimeout(retry, retryMs);
      retryMs = Math.min(SLOWEST_RETRY_MS, 2 * retryMs);
    }
  }

  function noteAnswer(key: string, noSuchTile?: NoSuchTileError): void {
    needed.delete(key);
    probes.delete(key);
    failure = undefined;
    if (noSuchTile) missing.set(key, noSuchTile);
    else if (absence) {
      absence = undefined;
      missing.clear();
      probes.clear();
    }
    onAnswer();
  }

  async function run(key: string, tile: Tile): Promise<void> {
    const request = new AbortController();
    running.set(key, request);
    try {
      await load(tile, request.signal);
      noteAnswer(key);
    } catch (error) {
      if (error instanceof NoSuchTileError) noteAnswer(key, error);
      else if (!request.signal.aborted) {
        failed.add(key);
        failure = error instanceof Error ? error.message : String(error);
        report();
      }
    }
    running.delete(key);
    startMore();
  }

  function startMore(): void {
    for (const [key, tile] of [...needed, ...probes]) {
      if (running.size >= MOST_AT_ONCE) return;
      if (!running.has(key) && !failed.has(key)) void run(key, tile);
    }
  }

  function absenceInView(): string | undefined {
    const answer = inView[0] && !inView.some(standInFor) && missing.get(keyOf(inView[0]));
    return answer && !(answer instanceof BlankTileError) ? answer.message : undefined;
  }

  return {
    standInFor,
    /** Both lists have the middle of the view first. Requests for any other tile are dropped. */
    want(tiles: readonly Tile[], wholeView: readonly Tile[]): void {
      needed = byKey(tiles);
      inView = wholeView;
      if (inView.length === 0) retry();
      for (const [key, request] of running)
        if (!needed.has(key) && !probes.has(key)) request.abort();
      if (needed.size === 0) absence = absenceInView();
      report();
      startMore();
    },
    retry,
  };
}

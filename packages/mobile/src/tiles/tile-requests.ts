import { keyOf, type Tile } from "./tile-grid";
import { NoSuchTileError } from "./tile-source";

const MOST_AT_ONCE = 4;
const FIRST_RETRY_MS = 2000;
const SLOWEST_RETRY_MS = 30_000;

export interface TileRequestOptions {
  /** Fetches and keeps one tile, or throws. */
  readonly download: (tile: Tile, signal: AbortSignal) => Promise<void>;
  readonly onNoSuchTile: (tile: Tile) => void;
  readonly onOfflineChange: (isOffline: boolean) => void;
}

/** Runs a few requests at a time, in the order wanted, and tries failed ones again ever more slowly. */
export function createTileRequests({
  download,
  onNoSuchTile,
  onOfflineChange,
}: TileRequestOptions) {
  let wanted = new Map<string, Tile>();
  const running = new Map<string, AbortController>();
  const failed = new Set<string>();
  let retryMs = FIRST_RETRY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function retry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    failed.clear();
    startMore();
  }

  function noteFailure(key: string): void {
    failed.add(key);
    onOfflineChange(true);
    if (retryTimer !== undefined) return;
    retryTimer = setTimeout(retry, retryMs);
    retryMs = Math.min(SLOWEST_RETRY_MS, 2 * retryMs);
  }

  function noteAnswer(key: string): void {
    wanted.delete(key);
    retryMs = FIRST_RETRY_MS;
    onOfflineChange(false);
  }

  async function run(key: string, tile: Tile): Promise<void> {
    const request = new AbortController();
    running.set(key, request);
    try {
      await download(tile, request.signal);
      noteAnswer(key);
    } catch (error) {
      if (error instanceof NoSuchTileError) {
        noteAnswer(key);
        onNoSuchTile(tile);
      } else if (!request.signal.aborted) {
        noteFailure(key);
      }
    }
    running.delete(key);
    startMore();
  }

  function startMore(): void {
    for (const [key, tile] of wanted) {
      if (running.size >= MOST_AT_ONCE) return;
      if (!running.has(key) && !failed.has(key)) void run(key, tile);
    }
  }

  return {
    /** Requests for any other tile are dropped. */
    want(tiles: readonly Tile[]): void {
      wanted = new Map(tiles.map((tile) => [keyOf(tile), tile]));
      for (const [key, request] of running) if (!wanted.has(key)) request.abort();
      if (wanted.size === 0) retry();
      else startMore();
    },
    retry,
  };
}

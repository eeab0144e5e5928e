import { logError, logging } from "../../errors";
import type { CachedTile, TileSource } from "../base-map";
import type { Tile } from "../tile-grid";
import { downloadTile, RefusedTileError } from "./download-tile";
import type { TileCache } from "./tile-cache";
import { withoutCredentials, type MapStyle } from "./tile-providers";

const FRESH_FOR_MS = 7 * 24 * 60 * 60 * 1000;

/** `userAgent` is for tablets, as OpenStreetMap requires. */
export function createHttpTileSource(
  templateOf: (style: MapStyle) => string,
  cache: TileCache,
  userAgent?: string,
): TileSource {
  /** By address template, the refusal that stands for every request until its time is up. */
  const pauses = new Map<string, { readonly until: number; readonly refusal: Error }>();

  async function readCache(template: string, tile: Tile): Promise<CachedTile | undefined> {
    try {
      // Version 0.1 filed tiles under the whole address.
      for (const address of new Set([withoutCredentials(template), template])) {
        const cached = await cache.get(address, tile);
        if (cached) return cached;
      }
    } catch (error) {
      logError("Reading a cached tile", error);
    }
    return undefined;
  }

  return {
    async getTile(style: MapStyle, z, x, y, signal) {
      const template = templateOf(style);
      const pause = pauses.get(template);
      if (pause && Date.now() < pause.until) throw pause.refusal;

      const tile = { z, x, y };
      const address = template.replace(/\{([zxy])\}/g, (_, axis: keyof Tile) => String(tile[axis]));
      const cached = await readCache(template, tile);
      try {
        const fetched = await downloadTile(address, { userAgent, cached, signal });
        // On a full disk the tile still shows, and is fetched again next time.
        cache.put(withoutCredentials(template), tile, fetched).catch(logging("Caching a tile"));
        return fetched.bytes;
      } catch (error) {
        if (error instanceof RefusedTileError && error.retryAfterMs > 0)
          pauses.set(template, { until: Date.now() + error.retryAfterMs, refusal: error });
        throw error;
      }
    },
    cache: {
      get: (style: MapStyle, tile) => readCache(templateOf(style), tile),
      isFresh(fetchedAt) {
        // A clearing that a clock set back has put in the future must not make each new tile stale.
        const isClearedSince = fetchedAt < cache.clearedAt() && cache.clearedAt() <= Date.now();
        return !isClearedSince && Date.now() - fetchedAt < FRESH_FOR_MS;
      },
    },
  };
}

import { GRID_TILE } from "../../../../../../e2e/support/tile-server";

/** Gives a fixed grid image, or throws what `failure` gives for the tile, as when offline. */
export function createLocalTileSource() {
  const source = {
    asked: [],
    signals: [],
    failure: () => undefined,
    delayMs: 10,
    async getTile(_style, z, x, y, signal) {
      source.asked.push(`${z}/${x}/${y}`);
      source.signals.push(signal);
      await new Promise((resolve, reject) => {
        setTimeout(resolve, source.delayMs);
        signal.addEventListener("abort", () => reject(new Error("Aborted")));
      });
      const failure = source.failure(z);
      if (failure) throw failure;
      return GRID_TILE;
    },
  };
  return source;
}

export const MAP_STYLES = ["satellite", "street"] as const;
export type MapStyle = (typeof MAP_STYLES)[number];

export interface TileSource {
  /** Gives a whole image file, or throws. */
  getTile(
    style: MapStyle,
    z: number,
    x: number,
    y: number,
    signal?: AbortSignal,
  ): Promise<Uint8Array>;
}

/** The server answered, and has no tile there. That is not being offline. */
export class NoSuchTileError extends Error {}

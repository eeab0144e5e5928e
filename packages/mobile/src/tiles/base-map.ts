import type { LatLon } from "@outcrop/geology";
import type { Tile } from "./tile-grid";

/** A photograph 1,024 pixels square still fits, as a PNG. */
export const LARGEST_TILE_BYTES = 4_000_000;

export interface CachedTile {
  readonly bytes: Uint8Array;
  readonly fetchedAt: number;
  /** The server's name for this version of the tile. */
  readonly etag?: string;
}

/** A `style` says which of a source's maps is meant: `satellite`, `street`, or a map file's id. */
export interface TileSource {
  /** Gives a whole image file, or throws an error whose message is for the user. */
  getTile(
    style: string,
    z: number,
    x: number,
    y: number,
    signal?: AbortSignal,
  ): Promise<Uint8Array>;
  /** What `getTile` gave earlier. Only a source that needs the network has one. */
  readonly cache?: {
    get(style: string, tile: Tile): Promise<CachedTile | undefined>;
    /** Whether a tile fetched then need not be fetched again. */
    isFresh(fetchedAt: number): boolean;
  };
}

export type Bounds = readonly [northWest: LatLon, southEast: LatLon];

export interface Coverage {
  readonly shallowestZoom: number;
  readonly deepestZoom: number;
  /** None for a map of the whole world. */
  readonly bounds?: Bounds;
}

export interface BaseMap extends Coverage {
  readonly source: TileSource;
  readonly style: string;
  readonly name: string;
  readonly credit: string;
}

/** The source answered, and has no tile there. */
export class NoSuchTileError extends Error {}

/** The source means the ground there to be blank, so a whole view of these is no fault. */
export class BlankTileError extends NoSuchTileError {}

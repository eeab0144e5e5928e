import type { OutcropRecord, SymbolGeometry } from "@outcrop/geology";
import type { Point } from "../camera";

export interface PlacedSymbol extends Point {
  readonly record: OutcropRecord;
  readonly geometry: SymbolGeometry;
  /** While the map is zooming out, it is drawn only down to this zoom. Otherwise this is 0. */
  readonly fromZoom: number;
  /** Set for a symbol in a fan. */
  readonly leaderFrom?: Point;
}

export interface PlacedSpeck extends Point {
  readonly record: OutcropRecord;
}

/** Its point is its middle. */
export interface PlacedText extends Point {
  /** The place that it keeps its distance from as the map zooms. */
  readonly anchor: Point;
  readonly text: string;
  readonly widthDp: number;
  readonly heightDp: number;
}

/**
 * What is drawn. Points are in dp from the top left of the viewport, and may lie beyond its edges.
 * Sizes are those of medium symbols: each thing is drawn `symbolScale` times as large.
 */
export interface Placement {
  readonly symbolScale: number;
  readonly symbols: readonly PlacedSymbol[];
  readonly specks: readonly PlacedSpeck[];
  readonly counts: readonly PlacedText[];
  readonly names: readonly PlacedText[];
  /** The middle of the room kept for a draft. */
  readonly draft?: Point & { readonly leaderFrom?: Point };
}

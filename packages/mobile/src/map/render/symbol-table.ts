import {
  ALL_GLYPHS,
  colorFormationIdOf,
  describeType,
  NO_FORMATION_COLOR,
  NO_FORMATION_ID,
  RADIANS_PER_DEGREE,
  symbolOf,
  timelineChange,
  typeMarks,
  type ColorSource,
  type Formation,
  type LatLon,
  type Measurement,
  type RecordType,
  type SymbolLabel,
  type Timeline,
} from "@outcrop/geology";
import { MAX_ZOOM, worldPointOf } from "../camera/camera-math";
import { ALWAYS_DRAWN_UP_TO, chooseLevels, thin, thinAroundNewest } from "./thinning";

/** All that the map needs of a record, or of a form that is not yet one. */
export type Plotted = LatLon & Measurement & ColorSource;

/**
 * One row for each record, oldest first, in typed arrays: they cross to the UI thread in a single
 * copy, and can be scanned on every frame. A table is never changed once made.
 */
export interface SymbolTable {
  readonly count: number;
  /** The level of thinning for each whole zoom. */
  readonly levels: Uint8Array;
  readonly worldX: Float64Array;
  readonly worldY: Float64Array;
  /** Each record type is a layer. Higher layers lie on top. */
  readonly layers: Uint8Array;
  /** The level of thinning from which the symbol is drawn. */
  readonly shownFrom: Uint8Array;
  /** `LOOK.stride` numbers to a row. */
  readonly looks: Float32Array;
}

/** Columns of `looks`. A label is three numbers: its index in `labels` (0 for none), x and y. */
export const LOOK = {
  glyph: 0,
  cos: 1,
  sin: 2,
  color: 3,
  dipLabel: 4,
  typeLabel: 7,
  stride: 10,
} as const;

const GLYPH_INDEX = new Map(ALL_GLYPHS.map((glyph, index) => [glyph, index]));
const DIP_LABELS = Array.from({ length: 91 }, (_, dip) => String(dip));

/** Every text that a symbol of these types can carry. */
export function labelsOf(types: readonly RecordType[]): string[] {
  return ["", ...DIP_LABELS, ...typeMarks(types).values()];
}

export function colorsOf(formations: readonly Formation[]): string[] {
  return [NO_FORMATION_COLOR, ...formations.map(({ colorHex }) => colorHex)];
}

function emptyTable(count: number): SymbolTable {
  return {
    count,
    levels: new Uint8Array(MAX_ZOOM + 1),
    worldX: new Float64Array(count),
    worldY: new Float64Array(count),
    layers: new Uint8Array(count),
    shownFrom: new Uint8Array(count),
    looks: new Float32Array(count * LOOK.stride),
  };
}

function copyRows(
  from: SymbolTable,
  start: number,
  end: number,
  to: SymbolTable,
  at: number,
): void {
  for (const column of ["worldX", "worldY", "layers", "shownFrom"] as const) {
    to[column].set(from[column].subarray(start, end), at);
  }
  to.looks.set(from.looks.subarray(start * LOOK.stride, end * LOOK.stride), at * LOOK.stride);
}

export interface Tabulator {
  tableOfOne(plotted: Plotted): SymbolTable;
  /** Works out only the rows that differ from the timeline it was last given. */
  tableOf(records: Timeline): SymbolTable;
}

export function createTabulator(
  types: readonly RecordType[],
  formations: readonly Formation[],
): Tabulator {
  const initials = typeMarks(types);
  const labelIndex = new Map(labelsOf(types).map((text, index) => [text, index]));
  const colorIndex = new Map(formations.map(({ id }, index) => [id, index + 1]));
  const layered = [...types].sort((a, b) => describeType(a).rank - describeType(b).rank);
  const layerIndex = new Map(layered.map(({ id }, layer) => [id, layer]));
  let last = { records: [] as Timeline, table: emptyTable(0) };

  function writeLabel(looks: Float32Array, at: number, { text, xDp, yDp }: SymbolLabel): void {
    looks[at] = labelIndex.get(text)!;
    looks[at + 1] = xDp;
    looks[at + 2] = yDp;
  }

  function writeRow(
    { worldX, worldY, layers, looks }: SymbolTable,
    row: number,
    plotted: Plotted,
  ): void {
    // The lowest layer is Other, which also stands in for a type that is missing.
    const layer = layerIndex.get(plotted.typeId) ?? 0;
    const { glyph, rotationDeg, dipLabel, typeLabel } = symbolOf(
      layered[layer]!,
      plotted,
      initials.get(plotted.typeId),
    );
    const { x, y } = worldPointOf(plotted);
    const at = row * LOOK.stride;
    worldX[row] = x;
    worldY[row] = y;
    layers[row] = layer;
    looks[at + LOOK.glyph] = GLYPH_INDEX.get(glyph)!;
    looks[at + LOOK.cos] = Math.cos(rotationDeg * RADIANS_PER_DEGREE);
    looks[at + LOOK.sin] = Math.sin(rotationDeg * RADIANS_PER_DEGREE);
    looks[at + LOOK.color] = colorIndex.get(colorFormationIdOf(plotted) ?? NO_FORMATION_ID) ?? 0;
    if (dipLabel) writeLabel(looks, at + LOOK.dipLabel, dipLabel);
    if (typeLabel) writeLabel(looks, at + LOOK.typeLabel, typeLabel);
  }

  return {
    tableOfOne(plotted) {
      const table = emptyTable(1);
      writeRow(table, 0, plotted);
      return table;
    },
    tableOf(records) {
      if (records === last.records) return last.table;
      const { index, removed, added } = timelineChange(last.records, records);
      const table = emptyTable(records.length);
      copyRows(last.table, 0, index, table, 0);
      added.forEach((record, offset) => writeRow(table, index + offset, record));
      copyRows(last.table, index + removed.length, last.table.count, table, index + added.length);

      const isOneMore = index === last.table.count && added.length === 1;
      if (isOneMore && index > ALWAYS_DRAWN_UP_TO) thinAroundNewest(table);
      else thin(table);
      chooseLevels(table);
      last = { records, table };
      return table;
    },
  };
}

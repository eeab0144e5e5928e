import { SourceSans3_700Bold } from "@expo-google-fonts/source-sans-3/700Bold";
import type { Formation, RecordType, Timeline } from "@outcrop/geology";
import { useTypeface, type SkTypeface } from "@shopify/react-native-skia";
import { useMemo } from "react";
import { PixelRatio } from "react-native";
import { worldPointOf, type Viewport } from "../camera/camera-math";
import { createSymbolKit } from "./draw-sprites";
import { createSpriteSheet, type SpriteSheet } from "./sprite-sheet";
import { colorsOf, createTabulator, labelsOf, type Plotted } from "./symbol-table";

export interface MapSymbols {
  readonly sheet: SpriteSheet;
  readonly records: Timeline;
  readonly types: readonly RecordType[];
  readonly formations: readonly Formation[];
  /** Drawn on top, in a ring, and in place of the record `replacesId`. */
  readonly highlighted?: {
    readonly plotted: Plotted;
    readonly replacesId?: string;
    readonly isDraft: boolean;
  };
}

/** The sprites for these types, once the font is in. Made at launch, so no map waits for them. */
export function useSpriteSheet(types: readonly RecordType[]): SpriteSheet | undefined {
  const typeface: SkTypeface | null = useTypeface(SourceSans3_700Bold);
  return useMemo(
    () => (typeface ? createSpriteSheet(labelsOf(types), typeface, PixelRatio.get()) : undefined),
    [types, typeface],
  );
}

/** Each piece is remade only when its own inputs change: a new scene places every symbol again. */
export function useSymbolScene(
  { sheet, records, types, formations, highlighted }: MapSymbols,
  viewport: Viewport,
) {
  const tabulator = useMemo(() => createTabulator(types, formations), [types, formations]);
  const table = useMemo(() => tabulator.tableOf(records), [tabulator, records]);
  const kit = useMemo(() => createSymbolKit(sheet, colorsOf(formations)), [sheet, formations]);

  const replacesId = highlighted?.replacesId;
  const lat = highlighted?.plotted.lat;
  const lon = highlighted?.plotted.lon;
  const scene = useMemo(
    () => ({
      table,
      kit,
      viewport,
      highlightedRow:
        replacesId === undefined ? -1 : records.findLastIndex(({ id }) => id === replacesId),
      clearing: lat === undefined || lon === undefined ? undefined : worldPointOf({ lat, lon }),
    }),
    [table, kit, viewport, records, replacesId, lat, lon],
  );
  const highlight = useMemo(
    () =>
      highlighted && {
        table: tabulator.tableOfOne(highlighted.plotted),
        isDraft: highlighted.isDraft,
      },
    [tabulator, highlighted],
  );
  return { scene, highlight };
}

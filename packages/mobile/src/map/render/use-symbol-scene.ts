import {
  symbolColorOf,
  symbolOf,
  typeById,
  typeMarks,
  type ColorSource,
  type Formation,
  type LatLon,
  type Measurement,
  type OutcropRecord,
} from "@outcrop/geology";
import { useEffect, useLayoutEffect, useMemo, useState } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Viewport } from "../camera";
import type { MapCamera } from "../camera/use-live-camera";
import type { MapContents } from "../placement";
import { createSceneMaker, type Draft } from "./scene-maker";
import { isOutOfDate, spritesOfSymbol, type SymbolScene } from "./symbol-scene";
import { useSpriteAtlas } from "./use-sprite-atlas";

export interface MapSymbols extends Omit<MapContents, "focus"> {
  readonly formations: readonly Formation[];
  /** The selected record, or the one in the form. It is ringed, and its outcrop fans out. */
  readonly highlighted?: {
    readonly plotted: LatLon & Measurement & ColorSource;
    /** The id of the record that it is, or is a draft of. */
    readonly replacesId?: string;
    readonly isDraft: boolean;
  };
  /** Its outcrop fans out while nothing is highlighted. */
  readonly justSaved?: OutcropRecord;
}

/** Keeps the UI thread supplied with a scene for wherever the camera is. No gesture renders React. */
export function useSymbolScene(symbols: MapSymbols, camera: MapCamera, viewport: Viewport) {
  const { records, types, symbolSize, showsNames, highlighted, justSaved } = symbols;
  const atlas = useSpriteAtlas(symbolSize);
  const formations = useMemo(
    () => new Map(symbols.formations.map((formation) => [formation.id, formation])),
    [symbols.formations],
  );
  const scene = useSharedValue<SymbolScene | undefined>(undefined);
  const draft = useSharedValue<Draft>(undefined);
  const [maker] = useState(() => createSceneMaker(camera, scene, draft));

  useEffect(() => maker.stop, [maker]);

  const { width, height } = viewport;
  const { lat, lon } = highlighted?.plotted ?? justSaved ?? {};
  const recordId = highlighted ? highlighted.replacesId : justSaved?.id;
  const isDraft = highlighted?.isDraft;
  useLayoutEffect(() => {
    if (!atlas) return;
    const focus =
      lat === undefined || lon === undefined ? undefined : { lat, lon, recordId, isDraft };
    const view = { viewport: { width, height }, hasRing: isDraft !== undefined };
    maker.show({ atlas, records, types, formations, symbolSize, showsNames, focus, ...view });
  }, [
    maker,
    atlas,
    records,
    types,
    formations,
    symbolSize,
    showsNames,
    width,
    height,
    lat,
    lon,
    recordId,
    isDraft,
  ]);

  const drafted = isDraft ? highlighted?.plotted : undefined;
  useLayoutEffect(() => {
    if (!atlas) return;
    const symbol =
      drafted &&
      symbolOf(typeById(types, drafted.typeId), drafted, typeMarks(types).get(drafted.typeId));
    maker.showDraft(
      symbol && spritesOfSymbol(atlas, symbol, symbolColorOf(drafted, formations)),
      atlas,
    );
  }, [maker, atlas, drafted, types, formations]);

  const { live, restingZoom } = camera;
  const { refresh } = maker;
  useAnimatedReaction(
    () => {
      const shown = scene.get();
      const isZooming = live.get().zoom !== restingZoom.get();
      return shown && isOutOfDate(shown, live.get(), isZooming) ? shown : undefined;
    },
    (outOfDate, before) => {
      if (outOfDate && outOfDate !== before) scheduleOnRN(refresh);
    },
  );

  return { scene, draft, recordsAt: maker.recordsAt };
}

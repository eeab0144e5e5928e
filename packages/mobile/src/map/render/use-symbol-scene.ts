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
import type { SkImage } from "@shopify/react-native-skia";
import { useLayoutEffect, useMemo, useState } from "react";
import { useAnimatedReaction, useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import type { Viewport } from "../camera";
import type { MapCamera } from "../camera/use-live-camera";
import { createSymbolLayout, type MapContents } from "../placement";
import type { SpriteAtlas } from "./sprite-atlas";
import type { SpriteBatch } from "./sprite-batches";
import {
  isOutOfDate,
  sceneOf,
  spritesOfSymbol,
  zoomsOutFrom,
  type SceneContents,
  type SymbolScene,
} from "./symbol-scene";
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

type Draft = readonly SpriteBatch[] | undefined;

/** Queued behind whatever replaced them, so the UI thread never draws an image that is gone. */
function disposeOf(images: readonly SkImage[]): void {
  if (images.length === 0) return;
  scheduleOnUI(() => {
    "worklet";
    images.forEach((image) => image.dispose());
  });
}

/** The JS thread's side: it makes scenes, and hands them to the UI thread. */
function createSceneMaker(
  { live, restingZoom }: MapCamera,
  sharedScene: SharedValue<SymbolScene | undefined>,
  sharedDraft: SharedValue<Draft>,
) {
  const layout = createSymbolLayout();
  let contents: SceneContents | undefined;
  let scene: SymbolScene | undefined;
  let draft: Draft;

  function freeImages(atlas: SpriteAtlas): void {
    const batches = [scene?.specks, scene?.symbols, draft].flatMap((each) => each ?? []);
    disposeOf(atlas.takeUnused(batches.map(({ image }) => image)));
  }

  function refresh(): void {
    if (!contents) return;
    const camera = live.get();
    const isZoomingOut = !!scene && zoomsOutFrom(scene, camera, camera.zoom !== restingZoom.get());
    contents.atlas.clearIfFull();
    scene = sceneOf(layout, contents, camera, isZoomingOut);
    sharedScene.set(scene);
    freeImages(contents.atlas);
  }

  return {
    refresh,
    recordsAt: layout.recordsAt,
    show(next: SceneContents): void {
      contents = next;
      refresh();
    },
    showDraft(next: Draft, atlas: SpriteAtlas): void {
      sharedDraft.set((draft = next));
      freeImages(atlas);
    },
  };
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

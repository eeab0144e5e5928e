/* The JS thread's side of the map: it makes scenes, and hands them to the UI thread. */
import type { SkImage } from "@shopify/react-native-skia";
import { Platform } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { scheduleOnUI } from "react-native-worklets";
import type { Camera } from "../camera";
import type { MapCamera } from "../camera/use-live-camera";
import { createSymbolLayout, runSteps, type Steps } from "../placement";
import type { SpriteAtlas } from "./sprite-atlas";
import type { SpriteBatch } from "./sprite-batches";
import {
  isLeftBehind,
  sceneOf,
  zoomsOutFrom,
  type SceneContents,
  type SymbolScene,
} from "./symbol-scene";

export type Draft = readonly SpriteBatch[] | undefined;

/** The scene on the screen, and what it was made for. */
interface Shown {
  readonly scene: SymbolScene;
  readonly contents: SceneContents;
  readonly camera: Camera;
}

/**
 * A scene for a moved camera is worked on for this long in each frame. In a browser the gesture is
 * drawn on the same thread; on a tablet only taps wait for it.
 */
const SLICE_MS = Platform.OS === "web" ? 5 : 50;
/** A scene with no margin is on the screen by then. */
const MARGIN_AFTER_MS = 150;

/** Queued behind whatever replaced them, so the UI thread never draws an image that is gone. */
function disposeOf(images: readonly SkImage[]): void {
  if (images.length === 0) return;
  scheduleOnUI(() => {
    "worklet";
    images.forEach((image) => image.dispose());
  });
}

export function createSceneMaker(
  { live, restingZoom }: Pick<MapCamera, "live" | "restingZoom">,
  sharedScene: SharedValue<SymbolScene | undefined>,
  sharedDraft: SharedValue<Draft>,
) {
  const layout = createSymbolLayout();
  let shown: Shown | undefined;
  let draft: Draft;
  let nextSlice: number | undefined;
  let marginTimer: ReturnType<typeof setTimeout> | undefined;

  function freeImages(atlas: SpriteAtlas): void {
    const batches = [shown?.scene.specks, shown?.scene.symbols, draft].flatMap(
      (each) => each ?? [],
    );
    disposeOf(atlas.takeUnused(batches.map(({ image }) => image)));
  }

  /** With nothing fit to look at meanwhile, the view comes at once and its margin afterwards. */
  const isUrgent = () => !shown || isLeftBehind(shown.scene, live.get());

  function* replaceScene(contents: SceneContents): Steps<void> {
    const camera = live.get();
    const isZooming = camera.zoom !== restingZoom.get();
    const hasMargin = !isUrgent();
    contents.atlas.clearIfFull();
    const scene = yield* sceneOf(layout, contents, camera, {
      isZoomingOut: !!shown && zoomsOutFrom(shown.scene, camera, isZooming),
      hasMargin,
      pannedFrom: shown?.camera.zoom === camera.zoom ? shown.camera : undefined,
    });
    shown = { contents, camera, scene };
    sharedScene.set(scene);
    freeImages(contents.atlas);
    if (!hasMargin) marginTimer = setTimeout(refresh, MARGIN_AFTER_MS);
  }

  function workOn(contents: SceneContents, steps: Steps<void>): void {
    if (isUrgent()) return runSteps(replaceScene(contents));
    const deadline = performance.now() + SLICE_MS;
    while (!steps.next().done) {
      if (performance.now() < deadline) continue;
      nextSlice = requestAnimationFrame(() => workOn(contents, steps));
      return;
    }
  }

  function stop(): void {
    if (nextSlice !== undefined) cancelAnimationFrame(nextSlice);
    clearTimeout(marginTimer);
  }

  /** For wherever the camera is now. */
  function refresh(): void {
    stop();
    if (shown) workOn(shown.contents, replaceScene(shown.contents));
  }

  return {
    stop,
    recordsAt: layout.recordsAt,
    refresh,
    /** At once, so that the map never lags behind the list. */
    show(contents: SceneContents): void {
      stop();
      runSteps(replaceScene(contents));
    },
    showDraft(next: Draft, atlas: SpriteAtlas): void {
      sharedDraft.set((draft = next));
      freeImages(atlas);
    },
  };
}

import { useEffect, useRef, useState } from "react";
import {
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";
import { clampZoom, eastOf, worldSizeDp, type Camera } from "./camera-math";

const REST_AFTER_MS = 100;
const GLIDE_MS = 220;
const LONGEST_GLIDE_DP = 1200;

export interface MapCamera {
  /** Where the camera is on this frame. Changing it causes no React render. */
  readonly live: SharedValue<Camera>;
  /** Differs from the live zoom while a zoom is under way. */
  readonly restingZoom: SharedValue<number>;
  /** How many gestures have hold of the map. It is not at rest until they let go. */
  readonly holds: SharedValue<number>;
  /** Glides a short way, and jumps a long one. */
  moveTo(target: Camera): void;
  zoomBy(levels: number): void;
}

export function glide(target: Camera, durationMs?: number): Camera {
  "worklet";
  return withTiming(
    { ...target },
    { duration: durationMs ?? GLIDE_MS, easing: Easing.out(Easing.cubic) },
  );
}

/** Gives the camera, and where it last came to rest. */
export function useLiveCamera(initial: Camera): readonly [MapCamera, Camera] {
  const live = useSharedValue(initial);
  const restingZoom = useSharedValue(initial.zoom);
  const holds = useSharedValue(0);
  const [resting, setResting] = useState(initial);
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  /** Quick presses of a zoom button add up, although each glide is cut short by the next. */
  const zoomGoal = useRef<number>(undefined);

  function noteMovement(camera: Camera, isHeld: boolean): void {
    clearTimeout(restTimer.current);
    if (isHeld) return;
    restTimer.current = setTimeout(() => {
      zoomGoal.current = undefined;
      restingZoom.set(camera.zoom);
      setResting(camera);
    }, REST_AFTER_MS);
  }

  useAnimatedReaction(
    () => ({ camera: live.get(), isHeld: holds.get() > 0 }),
    ({ camera, isHeld }) => scheduleOnRN(noteMovement, camera, isHeld),
  );
  useEffect(() => () => clearTimeout(restTimer.current), []);

  const camera: MapCamera = {
    live,
    restingZoom,
    holds,
    moveTo(target) {
      scheduleOnUI(() => {
        "worklet";
        const from = live.get();
        const east = eastOf(target.x, from.x);
        const distanceDp = Math.hypot(east, target.y - from.y) * worldSizeDp(from.zoom);
        const isNear = target.zoom === from.zoom && distanceDp > 1 && distanceDp < LONGEST_GLIDE_DP;
        restingZoom.set(target.zoom);
        live.set(isNear ? glide({ ...target, x: from.x + east }) : target);
      });
    },
    zoomBy(levels) {
      const from = live.get();
      zoomGoal.current = clampZoom((zoomGoal.current ?? from.zoom) + levels);
      live.set(glide({ ...from, zoom: zoomGoal.current }));
    },
  };
  return [camera, resting];
}

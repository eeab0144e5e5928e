import { Gesture } from "react-native-gesture-handler";
import { cancelAnimation, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  panned,
  toWorld,
  zoomedAbout,
  type Camera,
  type Point,
  type Viewport,
} from "./camera-math";
import { glide, type MapCamera } from "./use-live-camera";

const FLING_MS = 700;
/** A cubic ease-out starts at three times its mean speed, which is to match the finger's. */
const FLING_SECONDS = FLING_MS / 1000 / 3;
const SLOWEST_FLING_DP_PER_S = 250;
const TAP_SLOP_DP = 12;

/** A touched point of the world, with the zoom at the time. */
export type Touch = Camera;

export interface TouchHandlers {
  readonly onTap: (touch: Touch) => void;
  readonly onLongPress: (touch: Touch) => void;
  readonly onPan: () => void;
}

export function useMapGestures(
  { live, holds }: MapCamera,
  viewport: Viewport,
  { onTap, onLongPress, onPan }: TouchHandlers,
) {
  const hasPinched = useSharedValue(false);

  const touchAt = (point: Point): Touch => {
    "worklet";
    return { ...toWorld(point, live.get(), viewport), zoom: live.get().zoom };
  };

  const pan = Gesture.Pan()
    .minDistance(TAP_SLOP_DP)
    .averageTouches(true)
    .onBegin(() => {
      "worklet";
      cancelAnimation(live);
      hasPinched.set(false);
    })
    .onStart(() => {
      "worklet";
      holds.set(holds.get() + 1);
      scheduleOnRN(onPan);
    })
    .onChange(({ changeX, changeY }) => {
      "worklet";
      live.set(panned(live.get(), changeX, changeY));
    })
    .onEnd(({ velocityX, velocityY }) => {
      "worklet";
      holds.set(holds.get() - 1);
      // Fingers leave a pinch one at a time, which looks like a fling and is not one.
      if (hasPinched.get() || Math.hypot(velocityX, velocityY) < SLOWEST_FLING_DP_PER_S) return;
      live.set(
        glide(panned(live.get(), velocityX * FLING_SECONDS, velocityY * FLING_SECONDS), FLING_MS),
      );
    });

  const pinch = Gesture.Pinch()
    .onStart(() => {
      "worklet";
      hasPinched.set(true);
      holds.set(holds.get() + 1);
    })
    .onChange(({ scaleChange, focalX, focalY, numberOfPointers }) => {
      "worklet";
      if (numberOfPointers < 2 || !(scaleChange > 0)) return;
      live.set(zoomedAbout(live.get(), Math.log2(scaleChange), { x: focalX, y: focalY }, viewport));
    })
    .onEnd(() => {
      "worklet";
      holds.set(holds.get() - 1);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(220)
    .maxDistance(3 * TAP_SLOP_DP)
    .onStart((point) => {
      "worklet";
      live.set(glide(zoomedAbout(live.get(), 1, point, viewport)));
    });

  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP_DP)
    .onStart((point) => {
      "worklet";
      scheduleOnRN(onTap, touchAt(point));
    });

  const longPress = Gesture.LongPress()
    .maxDistance(TAP_SLOP_DP)
    .onStart((point) => {
      "worklet";
      scheduleOnRN(onLongPress, touchAt(point));
    });

  return Gesture.Race(
    Gesture.Simultaneous(pan, pinch),
    longPress,
    Gesture.Exclusive(doubleTap, tap),
  );
}

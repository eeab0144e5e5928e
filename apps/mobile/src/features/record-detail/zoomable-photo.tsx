import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const FITTED = { scale: 1, x: 0, y: 0 };
const MOST_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;
const SWIPE_DP = 60;

interface ZoomablePhotoProps {
  /** Gets 1 for the next photo and −1 for the one before. Only a fitted photo can be swiped. */
  readonly onSwipe: (step: number) => void;
  readonly children: ReactNode;
}

export function ZoomablePhoto({ onSwipe, children }: ZoomablePhotoProps) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const pose = useSharedValue(FITTED);
  const isSwiping = useSharedValue(false);

  const inFrame = (scale: number, x: number, y: number) => {
    "worklet";
    const slackX = (frame.get().width * (scale - 1)) / 2;
    const slackY = (frame.get().height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) };
  };

  const scaledAbout = (wanted: number, pointX: number, pointY: number) => {
    "worklet";
    const { scale, x, y } = pose.get();
    const next = clamp(wanted, 1, MOST_SCALE);
    const focusX = pointX - frame.get().width / 2;
    const focusY = pointY - frame.get().height / 2;
    return inFrame(
      next,
      focusX + ((x - focusX) * next) / scale,
      focusY + ((y - focusY) * next) / scale,
    );
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    "worklet";
    isSwiping.set(false);
    pose.set(scaledAbout(pose.get().scale * scaleChange, focalX, focalY));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => {
      "worklet";
      isSwiping.set(pose.get().scale === 1);
    })
    .onChange(({ changeX, changeY }) => {
      "worklet";
      const { scale, x, y } = pose.get();
      pose.set(
        isSwiping.get() ? { ...FITTED, x: x + changeX } : inFrame(scale, x + changeX, y + changeY),
      );
    })
    .onEnd(({ translationX }) => {
      "worklet";
      if (!isSwiping.get()) return;
      pose.set(withTiming({ ...FITTED }));
      if (Math.abs(translationX) > SWIPE_DP) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      "worklet";
      pose.set(withTiming(scaledAbout(pose.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y)));
    });

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = pose.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          frame.set({ width: layout.width, height: layout.height })
        }
        className="flex-1 overflow-hidden"
      >
        <Animated.View style={[{ flex: 1, pointerEvents: "none" }, style]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

import { View, type GestureResponderEvent, type ViewProps } from "react-native";
import { noteTouchEnd, noteTouchStart, type Touch } from "./tap-history";

function touchOf({ nativeEvent }: GestureResponderEvent): Touch {
  return { x: nativeEvent.pageX, y: nativeEvent.pageY, timeMs: nativeEvent.timestamp };
}

/** A press by a keyboard or by TalkBack comes with no touches. */
export function isTap(press: GestureResponderEvent | undefined): boolean {
  return press?.nativeEvent?.changedTouches !== undefined;
}

/** The view round the whole app. Every touch bubbles up to it, those in a dialog too. */
export function TapWatcher(props: ViewProps) {
  return (
    <View
      onTouchStart={(event) => noteTouchStart(touchOf(event))}
      onTouchEnd={(event) => noteTouchEnd(touchOf(event))}
      // A tap that a gesture handler takes, as the map's does, ends by being cancelled.
      onTouchCancel={(event) => noteTouchEnd(touchOf(event))}
      {...props}
    />
  );
}

import { createPressable } from "@gluestack-ui/core/pressable/creator";
import {
  Platform,
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
} from "react-native";
import { acceptTap, isTap } from "../double-tap";

export interface PressableProps extends NativePressableProps {
  /** Quick taps on it each count, as on a digit, backspace or zoom. */
  readonly isRepeatable?: boolean;
}

/** A surface that takes taps, with no look or role. To it, a double tap is one tap. */
export function TapArea({ isRepeatable, onPress, ...props }: PressableProps) {
  return (
    <NativePressable
      {...props}
      onPress={(event) => {
        if (!isTap(event) || acceptTap(isRepeatable)) onPress?.(event);
      }}
    />
  );
}

const StatefulPressable = createPressable<PressableProps>({ Root: TapArea });

/** In a browser, only a button takes the space bar by itself. */
function spaceBarPropsOf({ role = "button", disabled, onPress }: PressableProps): object {
  if (Platform.OS !== "web" || role === "button" || disabled) return {};
  return {
    onKeyDown(event: GestureResponderEvent & KeyboardEvent): void {
      if (event.key !== " ") return;
      event.preventDefault();
      if (!event.repeat) onPress?.(event);
    },
  };
}

/** Anything that can be tapped: big enough for a glove, and dimmed while pressed or disabled. */
export function Pressable({ className = "", ...props }: PressableProps) {
  return (
    <StatefulPressable
      role="button"
      className={`min-h-12 min-w-12 web:select-none data-[active=true]:opacity-60 data-[disabled=true]:opacity-40 ${className}`}
      {...spaceBarPropsOf(props)}
      {...props}
    />
  );
}

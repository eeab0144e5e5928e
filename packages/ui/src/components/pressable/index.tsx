import { createPressable } from "@gluestack-ui/core/pressable/creator";
import { Pressable as NativePressable, type PressableProps } from "react-native";

const StatefulPressable = createPressable<PressableProps>({ Root: NativePressable });

/** Anything that can be tapped: big enough for a glove, and dimmed while pressed or disabled. */
export function Pressable({ className = "", ...props }: PressableProps) {
  return (
    <StatefulPressable
      role="button"
      className={`min-h-12 min-w-12 web:select-none data-[active=true]:opacity-60 data-[disabled=true]:opacity-40 ${className}`}
      {...props}
    />
  );
}

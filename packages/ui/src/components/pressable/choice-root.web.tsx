import type { KeyboardEvent, MouseEvent } from "react";
import { View, type ViewProps } from "react-native";
import { acceptTap } from "../double-tap";
import { isTap } from "../double-tap/tap-watcher.web";

/**
 * In a browser gluestack makes a checkbox or a radio a label round a real input. `choice` in
 * theme.css spreads that input over the label, where a finger or a screen reader will look for it.
 */
export function ChoiceRoot({
  className = "",
  onPress,
  ...props
}: ViewProps & { readonly onPress?: () => void }) {
  function click(event: MouseEvent): void {
    if (!isTap(event) || acceptTap()) return onPress?.();
    event.preventDefault();
    event.stopPropagation();
  }

  /** A browser makes no click for a key on the radio that is already on. */
  function keyDown(event: KeyboardEvent): void {
    if (!onPress || ![" ", "Enter"].includes(event.key)) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <div className="contents" onClickCapture={click} onKeyDownCapture={keyDown}>
      <View className={`choice min-h-12 min-w-12 select-none ${className}`} {...props} />
    </div>
  );
}

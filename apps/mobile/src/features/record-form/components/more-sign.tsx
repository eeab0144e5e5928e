import { Icon } from "@outcrop/ui/icon";
import { TapArea } from "@outcrop/ui/pressable";
import { Text } from "@outcrop/ui/text";
import { View } from "react-native";

interface MoreSignProps {
  readonly side: "above" | "below";
  /** A tap on the sign must not reach the control that it lies over. */
  readonly onPress: () => void;
}

/** Marks an edge of the form that inputs lie beyond. A screen reader finds them without it. */
export function MoreSign({ side, onPress }: MoreSignProps) {
  const isAbove = side === "above";
  return (
    <View
      aria-hidden
      pointerEvents="box-none"
      className={`absolute inset-x-0 items-center border-accent ${isAbove ? "top-0 border-t" : "bottom-0 border-b"}`}
    >
      <TapArea
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        className={`flex-row items-center gap-1 bg-accent px-2 ${isAbove ? "rounded-b-[8px]" : "rounded-t-[8px]"}`}
      >
        <Icon name={isAbove ? "chevron-up" : "chevron-down"} tone="white" size={14} />
        <Text variant="caption" tone="white">{`More ${side}`}</Text>
      </TapArea>
    </View>
  );
}

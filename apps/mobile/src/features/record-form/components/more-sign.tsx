import { Icon } from "@outcrop/ui/icon";
import { Text } from "@outcrop/ui/text";
import { View } from "react-native";

/** Marks an edge of the form that inputs lie beyond. A tap goes through it. */
export function MoreSign({ side }: { readonly side: "above" | "below" }) {
  const isAbove = side === "above";
  return (
    <View
      aria-hidden
      className={`pointer-events-none absolute inset-x-0 items-center border-accent ${isAbove ? "top-0 border-t" : "bottom-0 border-b"}`}
    >
      <View
        className={`flex-row items-center gap-1 bg-accent-wash px-2 ${isAbove ? "rounded-b-[8px]" : "rounded-t-[8px]"}`}
      >
        <Icon name={isAbove ? "chevron-up" : "chevron-down"} tone="accent" size={14} />
        <Text variant="caption" tone="accent">{`More ${side}`}</Text>
      </View>
    </View>
  );
}

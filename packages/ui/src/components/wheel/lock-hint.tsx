import { View } from "react-native";
import { Text } from "../text";

export function LockHint() {
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute bottom-1 right-2 rounded-full bg-surface px-1.5"
    >
      <Text variant="tiny" tone="muted">
        Tap to turn
      </Text>
    </View>
  );
}

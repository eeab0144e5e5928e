import { createProgress } from "@gluestack-ui/core/progress/creator";
import { ActivityIndicator, View, type ViewProps } from "react-native";
import { Button } from "../button";
import { Text } from "../text";

const Bar = createProgress<ViewProps, ViewProps>({ Root: View, FilledTrack: View });

interface ProgressProps {
  readonly label: string;
  readonly fraction: number;
  readonly onCancel: () => void;
}

export function Progress({ label, fraction, onCancel }: ProgressProps) {
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-1">
        <Text variant="small">{label}</Text>
        <Bar
          aria-label={label}
          tabIndex={-1}
          value={fraction * 100}
          className="h-2 overflow-hidden rounded-full bg-line"
        >
          <Bar.FilledTrack className="bg-accent" />
        </Bar>
      </View>
      <Button label="Cancel" onPress={onCancel} />
    </View>
  );
}

/** Fills the screen during a wait of unknown length. */
export function Waiting({ label }: { readonly label: string }) {
  return (
    <View className="flex-1 items-center justify-center gap-3 bg-ground">
      <ActivityIndicator aria-label={label} size="large" colorClassName="accent-accent" />
      <Text tone="muted">{label}</Text>
    </View>
  );
}

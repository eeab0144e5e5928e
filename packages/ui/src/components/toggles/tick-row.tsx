import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../icon";
import { Text } from "../text";

export const TICK_ROW_CLASS = "flex-row items-center gap-3 px-4 py-3";

/** The box or ring. gluestack tells it whether it is checked. */
export const INDICATOR_CLASS =
  "size-6 items-center justify-center border-2 border-muted-ink data-[checked=true]:border-accent data-[checked=true]:bg-accent";

export function Tick() {
  return <Icon name="check" tone="white" size={16} />;
}

export interface TickLabelProps {
  readonly label: string;
  readonly detail?: string;
  readonly picture?: ReactNode;
}

export function TickLabel({ label, detail, picture }: TickLabelProps) {
  return (
    <>
      {picture}
      <View className="flex-1">
        <Text>{label}</Text>
        {detail !== undefined && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

import { Text } from "@outcrop/ui/text";
import type { ReactNode } from "react";
import { View } from "react-native";

export function PanelHeader({
  title,
  children,
}: {
  readonly title: string;
  readonly children: ReactNode;
}) {
  return (
    <View className="min-h-12 flex-row items-center gap-2 pl-4 pr-2">
      <Text role="heading" variant="title" className="flex-1 py-1.5">
        {title}
      </Text>
      {children}
    </View>
  );
}

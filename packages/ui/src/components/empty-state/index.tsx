import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../icon";
import { Text } from "../text";

interface EmptyStateProps {
  readonly icon: IconName;
  readonly title: string;
  /** What to do next. */
  readonly advice: string;
  readonly children?: ReactNode;
}

export function EmptyState({ icon, title, advice, children }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-3 bg-ground p-6">
      <View className="size-16 items-center justify-center rounded-full bg-accent-wash">
        <Icon name={icon} tone="accent" size={28} />
      </View>
      <Text variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="max-w-[420px] text-center">
        {advice}
      </Text>
      {children && <View className="mt-2 flex-row flex-wrap justify-center gap-2">{children}</View>}
    </View>
  );
}

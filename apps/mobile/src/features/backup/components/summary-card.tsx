import { Text } from "@outcrop/ui/text";
import { View } from "react-native";

interface SummaryCardProps {
  readonly title: string;
  readonly subtitle: string;
  readonly lines: readonly string[];
}

export function SummaryCard({ title, subtitle, lines }: SummaryCardProps) {
  return (
    <View className="gap-2 rounded-large bg-surface p-4">
      <View>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      </View>
      {lines.map((line) => (
        <Text key={line}>{line}</Text>
      ))}
    </View>
  );
}

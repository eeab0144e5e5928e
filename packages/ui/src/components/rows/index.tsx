import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { Pressable } from "../pressable";
import { Text } from "../text";

export function SectionTitle({
  children,
  className = "",
}: {
  readonly children: string;
  readonly className?: string;
}) {
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      tone="muted"
      className={`uppercase ${className}`}
    >
      {children}
    </Text>
  );
}

export function Section({
  title,
  children,
}: {
  readonly title: string;
  readonly children: ReactNode;
}) {
  return (
    <View className="gap-2">
      <SectionTitle>{title}</SectionTitle>
      {children}
    </View>
  );
}

/** Rows on one card, with a rule between them. */
export function RowGroup({ children }: { readonly children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-large bg-surface">
      {Children.map(Children.toArray(children), (row, index) => (
        <View className={index > 0 ? "border-t border-line" : ""}>{row}</View>
      ))}
    </View>
  );
}

interface RowProps {
  readonly title: string;
  readonly detail?: string;
  readonly picture?: ReactNode;
  readonly onPress?: () => void;
  /** Controls of their own, at the end of the row. */
  readonly children?: ReactNode;
}

export function Row({ title, detail, picture, onPress, children }: RowProps) {
  const Body = onPress ? Pressable : View;
  return (
    <View className="min-h-16 grow flex-row items-center pr-2">
      <Body
        {...(onPress && { onPress, "aria-label": title, accessibilityHint: detail })}
        className="flex-1 flex-row items-center gap-3 self-stretch py-2 pl-4 pr-2"
      >
        {picture}
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </View>
      </Body>
      {children}
    </View>
  );
}

import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { Pressable, TapArea } from "../pressable";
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
  readonly warning?: string;
  readonly picture?: ReactNode;
  readonly onPress?: () => void;
  /** Controls of their own, at the end of the row. */
  readonly children?: ReactNode;
}

/** The whole row takes a tap, but the button that a screen reader finds is the title alone. */
export function Row({ title, detail, warning, picture, onPress, children }: RowProps) {
  // Surveys join a name's words with underscores. The line may break after one.
  const heading = <Text variant="strong">{title.replace(/_+/g, "$&\u200B")}</Text>;
  return (
    <View className="min-h-16 grow flex-row items-center pr-2">
      <TapArea
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        className={`flex-1 flex-row items-center gap-3 self-stretch py-2.5 pl-4 pr-2 ${onPress ? "active:opacity-60" : "web:cursor-auto"}`}
      >
        {picture}
        <View className="flex-1">
          {onPress ? (
            <Pressable aria-label={title} onPress={onPress} className="-my-3.5 py-3.5">
              {heading}
            </Pressable>
          ) : (
            heading
          )}
          {detail ? (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
          {warning ? (
            <Text variant="label" tone="caution">
              {warning}
            </Text>
          ) : null}
        </View>
      </TapArea>
      {children}
    </View>
  );
}

import { View } from "react-native";

export function Swatch({
  color,
  className = "h-4 w-5",
}: {
  readonly color: string;
  readonly className?: string;
}) {
  return (
    <View
      className={`rounded-small border border-ink/20 ${className}`}
      style={{ backgroundColor: color }}
    />
  );
}

import { Children, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

/** Two fields to a row on a phone, and four on a tablet. */
export function SelectGrid({ children }: { readonly children: ReactNode }) {
  const isWide = useWindowDimensions().width >= 700;
  return (
    <View className="-m-1 flex-row flex-wrap">
      {Children.map(children, (child) => (
        <View className={isWide ? "w-1/4 p-1" : "w-1/2 p-1"}>{child}</View>
      ))}
    </View>
  );
}

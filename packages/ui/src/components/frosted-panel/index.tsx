import { BlurView } from "expo-blur";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";
import { FLOATING_SHADOW } from "../../theme";

/**
 * Floats over the map. It is nearly opaque, so its text keeps its contrast on any ground. Only iOS
 * blurs for free: elsewhere the map behind would be blurred again on every frame of a pan.
 */
export function FrostedPanel({ className = "", style, children, ...props }: ViewProps) {
  const isBlurred = Platform.OS === "ios";
  return (
    <View
      className={`overflow-hidden rounded-panel ${className}`}
      style={[FLOATING_SHADOW, style]}
      {...props}
    >
      {isBlurred && <BlurView intensity={60} style={StyleSheet.absoluteFill} />}
      <View className={`absolute inset-0 ${isBlurred ? "bg-raised/85" : "bg-raised/95"}`} />
      {children}
    </View>
  );
}

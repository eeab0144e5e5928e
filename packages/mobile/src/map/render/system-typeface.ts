import { FontStyle, Skia, type SkTypeface } from "@shopify/react-native-skia";
import { Platform } from "react-native";

export function systemTypeface(): SkTypeface | undefined {
  const family = Platform.OS === "ios" ? "Helvetica" : "sans-serif";
  return Skia.FontMgr.System().matchFamilyStyle(family, FontStyle.Bold);
}

import type { SkTypeface } from "@shopify/react-native-skia";

/** Skia cannot reach a browser's fonts. */
export function systemTypeface(): SkTypeface | undefined {
  return undefined;
}

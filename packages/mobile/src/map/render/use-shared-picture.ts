import type { SkPicture } from "@shopify/react-native-skia";
import { useState } from "react";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { recordPicture } from "./record-picture";

/**
 * A picture, blank at first, that is safe as a prop. React's development build lists the contents
 * of each prop that changes, and in a browser a bare picture's contents are all of Skia's memory.
 */
export function useSharedPicture(): SharedValue<SkPicture> {
  const [blank] = useState(() => recordPicture({ width: 1, height: 1 }, () => {}));
  return useSharedValue(blank);
}

import { useThemeColor } from "@outcrop/ui/theme";

/** Each screen draws its own header. */
export function useStackOptions() {
  return { headerShown: false, contentStyle: { backgroundColor: useThemeColor("ground") } };
}

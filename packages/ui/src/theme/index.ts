import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { SourceSans3_400Regular } from "@expo-google-fonts/source-sans-3/400Regular";
import { SourceSans3_600SemiBold } from "@expo-google-fonts/source-sans-3/600SemiBold";
import { SourceSans3_700Bold } from "@expo-google-fonts/source-sans-3/700Bold";
import Feather from "@expo/vector-icons/Feather";
import { loadAsync } from "expo-font";
import { useCSSVariable } from "uniwind";

export const LABEL_FONT_FAMILY = "SourceSans3_700Bold";
export const FLOATING_SHADOW = { boxShadow: "0 4px 16px rgba(0, 0, 0, 0.18)" } as const;

export function loadFonts(): Promise<void> {
  return loadAsync({
    Montserrat_600SemiBold,
    SourceSans3_400Regular,
    SourceSans3_600SemiBold,
    SourceSans3_700Bold,
    ...Feather.font,
  });
}

type ThemeColor = "ground" | "paper" | "ink" | "accent" | "map-ground" | "map-grid";

/** A colour of theme.css, for what cannot take a class name: Skia, SVG and native controls. */
export function useThemeColor(name: ThemeColor): string {
  return String(useCSSVariable(`--color-${name}`));
}

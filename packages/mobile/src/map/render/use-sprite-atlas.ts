import { SourceSans3_700Bold } from "@expo-google-fonts/source-sans-3/700Bold";
import { SYMBOL_SCALES, type SymbolSize } from "@outcrop/geology";
import { loadData, Skia, type SkTypeface } from "@shopify/react-native-skia";
import { useEffect } from "react";
import { PixelRatio } from "react-native";
import { create } from "zustand";
import { loadTypeface } from "./load-typeface";
import { createSpriteAtlas, type SpriteAtlas } from "./sprite-atlas";
import { systemTypeface } from "./system-typeface";

const useAtlases = create<Partial<Record<SymbolSize, SpriteAtlas>>>(() => ({}));
let loading: Promise<void> | undefined;

/** An atlas takes no memory until something is drawn in it. */
function makeAtlases(typeface: SkTypeface | undefined): void {
  const atlases = Object.entries(SYMBOL_SCALES).map(([size, scale]) => [
    size,
    createSpriteAtlas(typeface, PixelRatio.get(), scale),
  ]);
  useAtlases.setState(Object.fromEntries(atlases));
}

function loadAtlases(): void {
  const load = () =>
    loadData(SourceSans3_700Bold, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  loading ??= loadTypeface(load, systemTypeface, makeAtlases);
}

/** One for each size, kept from map to map. There is none until the font is in, or overdue. */
export function useSpriteAtlas(size: SymbolSize): SpriteAtlas | undefined {
  useEffect(() => loadAtlases(), []);
  return useAtlases((atlases) => atlases[size]);
}

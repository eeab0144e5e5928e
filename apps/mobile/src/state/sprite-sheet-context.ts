import type { SpriteSheet } from "@outcrop/mobile/map";
import { createContext } from "react";

export const SpriteSheetContext = createContext<SpriteSheet | undefined>(undefined);

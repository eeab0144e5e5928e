export type { BaseMap } from "./base-map";
export type { BaseMapBanner } from "./base-map-banner";
export { formatSize } from "./format-size";
export { createHttpTileSource } from "./http/http-tile-source";
export { createTileCache } from "./http/tile-cache";
export {
  DEFAULT_PROVIDERS,
  httpBaseMapOf,
  MAP_STYLES,
  templateProblem,
  type MapStyle,
} from "./http/tile-providers";
export { createMapLibrary, type MapFile } from "./map-files/map-library";
export { mapStorage } from "./map-files/map-storage";
export { tilesAtHand } from "./tiles-at-hand";
export { withoutWebp } from "./decode-tile";
export { useTiles } from "./use-tiles";

export { createHttpTileSource } from "./http-tile-source";
export { createTileCache } from "./tile-cache";
export { DEFAULT_PROVIDERS, templateProblem } from "./tile-providers";
export { MAP_STYLES, type MapStyle } from "./tile-source";
export { useTiles } from "./use-tiles";

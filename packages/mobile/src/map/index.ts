export * from "./camera";
export { cameraOn, cameraOnAll, isFramed } from "./camera/old-framing";
export { useLiveCamera, type MapCamera } from "./camera/use-live-camera";
export { MapCanvas, type MapCanvasProps } from "./render/map-canvas";
export type { SpriteSheet } from "./render/sprite-sheet";
export { useSpriteSheet } from "./render/use-symbol-scene";
export { useTiles } from "./tiles/use-tiles";
export { MapStandby } from "./render/map-standby";

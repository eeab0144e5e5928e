export * from "./camera";
export { useLiveCamera, type MapCamera } from "./camera/use-live-camera";
export { stationLeaderDp } from "./placement";
export { MapCanvas, type MapCanvasProps } from "./render/map-canvas";
export { MapStandby } from "./render/map-standby";

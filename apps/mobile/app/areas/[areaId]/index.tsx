export { MapScreen as default } from "../../../src/features/map/map-screen";
export { CrashScreen as ErrorBoundary } from "../../../src/features/shell/crash-screen";

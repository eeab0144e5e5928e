export { AreasScreen as default } from "../src/features/areas/areas-screen";
export { CrashScreen as ErrorBoundary } from "../src/features/shell/crash-screen";

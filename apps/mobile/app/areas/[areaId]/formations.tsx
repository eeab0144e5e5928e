export { FormationsScreen as default } from "../../../src/features/formations/formations-screen";
export { CrashScreen as ErrorBoundary } from "../../../src/features/shell/crash-screen";

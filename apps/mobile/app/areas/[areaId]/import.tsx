export { ImportScreen as default } from "../../../src/features/import/import-screen";
export { CrashScreen as ErrorBoundary } from "../../../src/features/shell/crash-screen";

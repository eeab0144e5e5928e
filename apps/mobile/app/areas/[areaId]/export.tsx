export { ExportScreen as default } from "../../../src/features/export/export-screen";
export { CrashScreen as ErrorBoundary } from "../../../src/features/shell/crash-screen";

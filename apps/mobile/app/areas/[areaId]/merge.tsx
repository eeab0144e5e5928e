export { MergeScreen as default } from "../../../src/features/backup/merge-screen";
export { CrashScreen as ErrorBoundary } from "../../../src/features/shell/crash-screen";

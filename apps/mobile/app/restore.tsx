export { RestoreScreen as default } from "../src/features/backup/restore-screen";
export { CrashScreen as ErrorBoundary } from "../src/features/shell/crash-screen";

export { RecentlyDeletedScreen as default } from "../../../src/features/recently-deleted/recently-deleted-screen";
export { CrashScreen as ErrorBoundary } from "../../../src/features/shell/crash-screen";

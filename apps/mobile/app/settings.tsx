export { PreferencesScreen as default } from "../src/features/settings/preferences-screen";
export { CrashScreen as ErrorBoundary } from "../src/features/shell/crash-screen";

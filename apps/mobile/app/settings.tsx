export { SettingsScreen as default } from "../src/features/settings/settings-screen";
export { CrashScreen as ErrorBoundary } from "../src/features/shell/crash-screen";

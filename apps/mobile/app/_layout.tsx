import "../global.css";

export { CrashScreen as ErrorBoundary } from "../src/features/shell/crash-screen";
export { AppShell as default } from "../src/features/shell/app-shell";

/** A reloaded page still has the list of areas to go back to. */
export const unstable_settings = { anchor: "index" };

export { RecordTypesScreen as default } from "../src/features/record-types/record-types-screen";
export { CrashScreen as ErrorBoundary } from "../src/features/shell/crash-screen";

export { CompassRose } from "./compass-rose";
export { SymbolIcon } from "./symbol-icon";

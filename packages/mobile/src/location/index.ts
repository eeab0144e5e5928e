export { devicePositions } from "./device-positions";
export type { Fix, LocationTrouble } from "./position-source";
export { createPositionTracker, type PositionTracker } from "./position-tracker";

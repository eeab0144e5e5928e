export { Wheel } from "./wheel";
export type { WheelOption, WheelProps } from "./wheel-props";

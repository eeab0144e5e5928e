export * from "./directions";
export * from "./fit";
export * from "./net-points";
export * from "./projection";

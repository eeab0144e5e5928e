export * from "./position-source";
export * from "./record-filter";
export * from "./record-formations";
export * from "./record-names";
export * from "./timeline";

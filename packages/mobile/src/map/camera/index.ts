/* The camera's maths alone, with no React or Reanimated. */
export * from "./bounds";
export * from "./camera-math";
export * from "./framing";
export * from "./scale-bar";

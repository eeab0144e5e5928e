import { Canvas, Picture, type SkPicture } from "@shopify/react-native-skia";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import type { Viewport } from "../camera/camera-math";

export interface SurfaceProps extends Viewport {
  /** With none there is no canvas. */
  readonly picture?: SharedValue<SkPicture>;
}

/** A canvas in its parent's top left corner that takes no touches. */
export const PictureSurface = memo(function PictureSurface({ picture, ...size }: SurfaceProps) {
  if (!picture) return null;
  return (
    <View style={[styles.surface, size]}>
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  surface: { position: "absolute", left: 0, top: 0, pointerEvents: "none" },
});

/* A tablet's canvases share one GPU context, so a speck of a canvas gets it ready for the map's. */
import { PictureSurface, type SurfaceProps } from "./picture-surface";

export const MapSurface = PictureSurface;

export function StandbySurface({ picture }: SurfaceProps) {
  return <PictureSurface picture={picture} width={1} height={1} />;
}

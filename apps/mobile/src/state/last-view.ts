import { clampZoom, type Camera } from "@outcrop/mobile/map";
import { z } from "zod";
import { preference } from "./preferences";

const cameraSchema = z.object({
  x: z.number(),
  y: z.number(),
  zoom: z.number().transform(clampZoom),
});

/** Where an area's map was left. */
export function lastView(areaId: string) {
  return preference<Camera>(`view/${areaId}`, cameraSchema);
}

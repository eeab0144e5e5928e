import { METRES_PER_FOOT, type DistanceUnit } from "@outcrop/geology";
import { metresPerDp, type Camera } from "./camera-math";

const UNITS = {
  metres: { small: "m", smallM: 1, large: "km", largeM: 1000 },
  feet: { small: "ft", smallM: METRES_PER_FOOT, large: "mi", largeM: 5280 * METRES_PER_FOOT },
} as const;

/** The longest round distance that fits, at the latitude of the middle of the view. */
export function scaleBarOf(camera: Camera, longestDp: number, unit: DistanceUnit) {
  const longestM = metresPerDp(camera.y, camera.zoom) * longestDp;
  const { small, smallM, large, largeM } = UNITS[unit];
  const [symbol, unitM] = longestM >= largeM ? [large, largeM] : [small, smallM];
  const longest = longestM / unitM;
  const decade = 10 ** Math.floor(Math.log10(longest));
  const count = Number(
    (([5, 2].find((step) => step * decade <= longest) ?? 1) * decade).toPrecision(1),
  );
  return { label: `${count} ${symbol}`, lengthM: count * unitM };
}

import { magvar, MODEL_EPOCH, MODEL_VALID_UNTIL } from "magvar";
import type { LatLon } from "./entities";
import { roundToTenth } from "./orientation";

export interface Declination {
  /** East positive, to 0.1: magnetic + declination = true. */
  readonly declinationDeg: number;
  /** Set for a date outside the model's years. */
  readonly warning?: string;
}

/** From the World Magnetic Model 2025, at sea level. No outcrop is high enough to change it. */
export function declinationAt({ lat, lon }: LatLon, date: Date): Declination {
  const year = date.getUTCFullYear();
  return {
    declinationDeg: roundToTenth(magvar(lat, lon, 0, date)) + 0,
    warning:
      year >= MODEL_EPOCH && year < MODEL_VALID_UNTIL
        ? undefined
        : `The declination model covers ${MODEL_EPOCH} to ${MODEL_VALID_UNTIL - 1}, so for ${year} it is only an estimate.`,
  };
}

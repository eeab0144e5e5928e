/* What the form says about its place. */
import {
  countOf,
  distanceM,
  formatDistance,
  METRES_PER_FOOT,
  type DistanceUnit,
  type LatLon,
} from "@outcrop/geology";
import type { LocationTrouble } from "@outcrop/mobile/location";
import type { Locating } from "./locating";
import type { Place, Placed } from "./place";

const POOR_ACCURACY_M = 50;
const LONG_UNITS = {
  metres: { name: "km", lengthM: 1000 },
  feet: { name: "mi", lengthM: 5280 * METRES_PER_FOOT },
} as const;

export const NO_FIX_CAUSES = {
  denied: "Location permission is denied.",
  approximate: "Only approximate location is allowed. Turn on precise location.",
  "services-off": "Location services are switched off.",
  "no-fix": "There is no GPS fix yet, and the app is still listening.",
} as const;

/** `300 m`, `12.4 km`. */
export function formatSeparation(from: LatLon, to: LatLon, unit: DistanceUnit): string {
  const apartM = distanceM(from, to);
  const { name, lengthM } = LONG_UNITS[unit];
  if (apartM < lengthM) return formatDistance(apartM, unit);
  return `${Number((apartM / lengthM).toFixed(1))} ${name}`;
}

function formatDelay(delayMs: number): string {
  const seconds = Math.round(delayMs / 1000);
  if (seconds < 90) return countOf(seconds, "second");
  const minutes = Math.round(seconds / 60);
  return minutes < 90 ? countOf(minutes, "minute") : countOf(Math.round(minutes / 60), "hour");
}

/** Why the GPS has not given the position that the form asked for, and what to do. */
export function noFixAdvice(
  { place, typedPlace }: Placed,
  { state }: Locating,
  trouble: LocationTrouble | undefined,
): { cause: string; remedy: string } | undefined {
  if (state === "settled" && !place && !typedPlace)
    return {
      cause: "This record has no position yet.",
      remedy: "Re-acquire if you are still there, or enter it manually.",
    };
  if (state !== "listening" && !(state === "seeking" && trouble)) return undefined;
  return {
    cause: NO_FIX_CAUSES[trouble ?? "no-fix"],
    remedy: "Enter the position manually, or place it on the map.",
  };
}

/** What the user must settle before the record can be saved. */
export function placeQuestion(
  locating: Locating,
  place: Place | undefined,
  unit: DistanceUnit,
): string | undefined {
  if (locating.state === "checking")
    return "There is no GPS fix now, so this position is an earlier one. Was the reading taken there?";
  if (locating.state !== "asking") return undefined;
  const { fix, lateMs } = locating;
  const late = lateMs && `The GPS fix came ${formatDelay(lateMs)} after this reading`;
  if (!place) return `${late}. Were you still at the outcrop?`;
  const away = `${formatSeparation(place, fix, unit)} from this record's position`;
  return `${late ? `${late}, and` : "You are"} ${away}. Where was the reading taken?`;
}

export function accuracyWarning(place: Place | undefined, unit: DistanceUnit): string | undefined {
  const accuracyM = place?.source === "gps" ? (place.accuracyM ?? 0) : 0;
  if (accuracyM <= POOR_ACCURACY_M) return undefined;
  return `Poor accuracy: this position may be ${formatDistance(accuracyM, unit)} out. Re-acquire under open sky.`;
}

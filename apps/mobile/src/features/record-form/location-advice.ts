import { formatDistance, type DistanceUnit } from "@outcrop/geology";
import type { LocationTrouble } from "@outcrop/mobile/location";
import type { Place } from "./draft";
import type { Locating } from "./session/form-state";

const POOR_ACCURACY_M = 50;

export const NO_FIX_CAUSES = {
  denied: "Location permission is denied.",
  "services-off": "Location services are switched off.",
  "no-fix": "There is no GPS fix yet, and the app is still listening.",
} as const;

/** Why the GPS has not given the position that the form asked for, and what to do. */
export function noFixAdvice(
  place: Place,
  locating: Locating,
  trouble: LocationTrouble | undefined,
): string | undefined {
  if (locating === "idle") {
    return place.source === "pending"
      ? "This record has no position yet. Re-acquire if you are still there, or enter it manually."
      : undefined;
  }
  const cause = trouble ?? (locating === "listening" ? "no-fix" : undefined);
  return cause && `${NO_FIX_CAUSES[cause]} Enter the position manually, or place it on the map.`;
}

export function accuracyWarning(place: Place, unit: DistanceUnit): string | undefined {
  if (place.source !== "gps" || place.accuracyM === undefined || place.accuracyM <= POOR_ACCURACY_M)
    return undefined;
  return `Poor accuracy: this position may be ${formatDistance(place.accuracyM, unit)} out. Re-acquire under open sky, and check that precise location is allowed.`;
}

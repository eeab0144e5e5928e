/* Which north a reading is from, when the setting, the place or the date changes under it. */
import { ANGLE_PAIRS, angleBetween, isSamePlace } from "@outcrop/geology";
import { hasDirection } from "@outcrop/geology/retype";
import type { Draft, DraftPair } from "./draft";
import { currentPlace } from "./place";
import { declinationOf, validMeasurement } from "./reading";

/** A compass cannot be read more finely. */
const NOTICEABLE_DEG = 0.5;

export function hasTypedDirection(draft: Draft): boolean {
  return hasDirection(validMeasurement(draft));
}

export interface NorthOffer {
  readonly isMagnetic: boolean;
  readonly storedDeg: number;
  readonly offeredDeg: number;
}

/**
 * A stored reading keeps its declination. That may be wrong once it has another place or date, or
 * a direction off another compass, so the one that a new reading would get is offered.
 */
export function northOffer(
  { draft, untouched }: DraftPair,
  readsMagnetic: boolean,
): NorthOffer | undefined {
  const place = draft.original && currentPlace(draft);
  if (!place || !hasTypedDirection(draft)) return undefined;
  const isRetyped = ANGLE_PAIRS.some(([, azimuth]) => draft[azimuth] !== untouched[azimuth]);
  const isAsTaken =
    draft.editing &&
    draft.time.observedAt === untouched.time.observedAt &&
    isSamePlace(place, untouched.place ?? place);
  if (isAsTaken && !isRetyped) return undefined;
  const isMagnetic = isRetyped ? readsMagnetic : draft.isMagnetic;
  const addedTo = (reading: Draft) => declinationOf(reading)?.declinationDeg ?? 0;
  const storedDeg = addedTo(draft);
  const offeredDeg = addedTo({ ...draft, isMagnetic, declinationDeg: undefined });
  if (angleBetween(storedDeg, offeredDeg) < NOTICEABLE_DEG) return undefined;
  return { isMagnetic, storedDeg, offeredDeg };
}

/* From what was read off the compass to what is stored: true north, and the rake's right-hand end. */
import {
  angleBetween,
  attitudeOf,
  ATTRIBUTE_KEYS,
  declinationAt,
  isDipSlip,
  measurementProblems,
  parseTypedNumber,
  roundToTenth,
  turnedBy,
  type Attitude,
  type AttributeKey,
  type Declination,
  type Measurement,
} from "@outcrop/geology";
import { fromKeys, type Draft } from "./draft";
import { currentPlace } from "./place";
import { isAngleKey } from "./shown-inputs";

/** These attributes as they were typed. An angle that cannot be read is `NaN`. */
export function typedMeasurement(
  draft: Draft,
  keys: readonly AttributeKey[] = ATTRIBUTE_KEYS,
): Measurement {
  return fromKeys(keys, (key) =>
    isAngleKey(key) ? parseTypedNumber(draft[key]) : draft[key] || undefined,
  ) as Measurement;
}

/** What was typed and is valid, to 0.1°. Half of a plane or a line counts. */
export function validMeasurement(draft: Draft, keys = ATTRIBUTE_KEYS): Measurement {
  const typed = typedMeasurement(draft, keys);
  const problems = measurementProblems(typed);
  return fromKeys(keys, (key) => {
    const value = problems[key] ? undefined : typed[key];
    return typeof value === "number" ? roundToTenth(value) : value;
  }) as Measurement;
}

export function draftAttitude(draft: Draft): Attitude {
  return attitudeOf(validMeasurement(draft));
}

/** The magnetic model is a long sum, and every key press asks for the same place and day. */
let latest: { readonly key: string; readonly declination: Declination } | undefined;

/** Nothing for a compass that reads true north, or while the record has no place. */
export function declinationOf(draft: Draft): Declination | undefined {
  const { isMagnetic, declinationDeg, time } = draft;
  if (declinationDeg !== undefined) return { declinationDeg };
  const place = isMagnetic && currentPlace(draft);
  if (!place) return undefined;
  const key = [place.lat, place.lon, time.observedAt].join();
  if (latest?.key !== key)
    latest = { key, declination: declinationAt(place, new Date(time.observedAt ?? Date.now())) };
  return latest.declination;
}

export function trueMeasurement(draft: Draft, keys = ATTRIBUTE_KEYS): Measurement {
  const read = validMeasurement(draft, keys);
  const rake =
    read.rake !== undefined && draft.isRakeFromLeft ? roundToTenth(180 - read.rake) : read.rake;
  return turnedBy({ ...read, rake }, declinationOf(draft)?.declinationDeg ?? 0);
}

/** Turned further than this, a plane's ends and sides are no longer the ones that the user picked. */
const SAME_SIDE_WITHIN_DEG = 45;

/** The dip direction that a detail picked now goes by: only a vertical plane's sense and top name a side. */
export function sidePickedAt(key: AttributeKey, read: Measurement): number | undefined {
  const namesSide = key === "rake" ? !!read.dipAmount : attitudeOf(read) === "vertical";
  return namesSide ? read.dipDirection : undefined;
}

/** The details that are stored relative to the dip direction, though the user names a compass side. */
const SIDE_QUESTIONS: {
  readonly [Key in AttributeKey]?: (read: Measurement, isVertical: boolean) => string | false;
} = {
  rake: () => "Pick the end that the rake is measured from",
  sense: ({ sense }, isVertical) =>
    !!sense && isDipSlip(sense) && `Pick the ${isVertical ? "side that went down" : "sense again"}`,
  wayUp: () => "Pick the side that the top faces",
};

/** What the user must still pick for this detail. A rake starts from the right-hand end. */
export function sideQuestion(draft: Draft, key: AttributeKey): string | undefined {
  if (draft[key] === "") return undefined;
  const read = validMeasurement(draft);
  if (!read.dipAmount || read.dipDirection === undefined) return undefined;
  const isVertical = attitudeOf(read) === "vertical";
  const pickedAt = draft.sidesPickedAt[key];
  const isPicked =
    pickedAt === undefined
      ? key === "rake" || !isVertical
      : angleBetween(pickedAt, read.dipDirection) <= SAME_SIDE_WITHIN_DEG;
  return (!isPicked && SIDE_QUESTIONS[key]?.(read, isVertical)) || undefined;
}

/** Directions are written with three digits, and a dip never is: `082`. */
export function looksLikeDirection(text: string): boolean {
  return /^\d{3}([.,]\d*)?$/.test(text.trim()) && parseTypedNumber(text)! <= 360;
}

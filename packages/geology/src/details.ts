/* A record's details in words. */
import { ATTRIBUTES, type AttributeKey, type Measurement } from "./attributes";
import { formatLine, type Notation } from "./notation";
import { attitudeOf, compassPointOf, strikeOf, wrapAzimuth } from "./orientation";
import { isDipSlip, obliquePartOf, slipLineOf, type Sense } from "./slip";
import { capitalised } from "./text";
import { describeType, type DescribedType } from "./type-descriptions";

/** A vertical bed is neither way up: its `wayUp` tells which side its top faces. */
export function isOverturned(measurement: Measurement): boolean {
  return measurement.wayUp === "overturned" && attitudeOf(measurement) === "inclined";
}

/** The azimuth that the top of a vertical bed faces. */
export function topDirectionOf(measurement: Measurement): number | undefined {
  const { wayUp, dipDirection = 0 } = measurement;
  if (!wayUp || attitudeOf(measurement) !== "vertical") return undefined;
  return wrapAzimuth(dipDirection + (wayUp === "overturned" ? 180 : 0));
}

/** `normal`, or on a vertical fault, which has no hanging wall, `down to the SE`. */
export function senseWordsOf(sense: Sense, measurement: Measurement): string {
  if (!isDipSlip(sense) || attitudeOf(measurement) !== "vertical") return sense;
  const { dipDirection = 0 } = measurement;
  return `down to the ${compassPointOf(dipDirection + (sense === "reverse" ? 180 : 0))}`;
}

type Wording = (measurement: Measurement, notation: Notation) => string | undefined;

/** For the details that say more than their stored value. */
const WORDINGS: { readonly [Key in AttributeKey]?: Wording } = {
  wayUp(measurement) {
    const top = topDirectionOf(measurement);
    if (top !== undefined) return `top to the ${compassPointOf(top)}`;
    return measurement.wayUp === "upright" ? "upright, top known" : undefined;
  },
  sense(measurement) {
    const { sense } = measurement;
    const part = obliquePartOf(measurement);
    if (!sense) return undefined;
    if (!part) return senseWordsOf(sense, measurement);
    const partWords = senseWordsOf(part, measurement);
    const aPart = partWords === part ? `a ${part} part` : `a part ${partWords}`;
    return `${senseWordsOf(sense, measurement)}, with ${aPart}`;
  },
  rake(measurement, notation) {
    const { rake, dipDirection = 0 } = measurement;
    const line = slipLineOf(measurement);
    const end = compassPointOf(strikeOf(dipDirection));
    return line && `${rake}° from ${end}; slip line ${formatLine(line, notation)}`;
  },
};

/** `Normal, with a sinistral part`. Empty for an attribute that the record does not have. */
export function formatAttribute(
  key: AttributeKey,
  measurement: Measurement,
  notation: Notation,
): string {
  const value = measurement[key];
  if (value === undefined) return "";
  const plain = typeof value === "number" ? `${value}°` : value;
  return capitalised(WORDINGS[key]?.(measurement, notation) ?? plain);
}

export interface DetailFact {
  readonly key: AttributeKey;
  readonly label: string;
  readonly text: string;
}

/** The details that a record has, in its type's order. */
export function detailFactsOf(
  type: DescribedType,
  measurement: Measurement,
  notation: Notation,
): DetailFact[] {
  return describeType(type)
    .details.filter((key) => measurement[key] !== undefined)
    .map((key) => ({
      key,
      label: ATTRIBUTES[key].label,
      text: formatAttribute(key, measurement, notation),
    }));
}

import {
  ANGLE_PAIRS,
  ATTRIBUTE_KEYS,
  ATTRIBUTES,
  type AngleKey,
  type Attribute,
  type AttributeKey,
  type Measurement,
} from "../attributes";
import { attitudeOf, roundToTenth, wrapAzimuth } from "../orientation";
import { takesDetail, type DescribedType } from "../type-descriptions";
import { isWithin, type Problem, type Problems } from "./problems";

type Values = { [Key in AttributeKey]?: Measurement[AttributeKey] };

export const READING_KEYS: readonly AngleKey[] = ANGLE_PAIRS.flat();
export const DETAIL_KEYS = ATTRIBUTE_KEYS.filter(
  (key) => !READING_KEYS.some((other) => other === key),
);

function valueProblem(attribute: Attribute, value: unknown): Problem | undefined {
  if (attribute.kind === "angle") {
    if (isWithin(value, 0, attribute.maxDeg)) return undefined;
    return { code: "invalid", message: `${attribute.label} must be 0–${attribute.maxDeg}` };
  }
  if (attribute.choices.some((choice) => choice === value)) return undefined;
  return {
    code: "invalid",
    message: `${attribute.label} must be one of: ${attribute.choices.join(", ")}`,
  };
}

function missingHalf(missing: AngleKey, given: AngleKey): Problem {
  return {
    code: "required",
    message: `${ATTRIBUTES[missing].label} is required with a ${ATTRIBUTES[given].label.toLowerCase()}`,
  };
}

/** An angle is `undefined` when blank and `NaN` when unreadable. */
export function measurementProblems(measurement: Measurement): Problems<AttributeKey> {
  const problems: Problems<AttributeKey> = {};
  for (const key of ATTRIBUTE_KEYS) {
    const value = measurement[key];
    const problem = value === undefined ? undefined : valueProblem(ATTRIBUTES[key], value);
    if (problem) problems[key] = problem;
  }
  for (const pair of ANGLE_PAIRS) {
    const hasSteepness = measurement[pair[0]] !== undefined;
    if (hasSteepness === (measurement[pair[1]] !== undefined)) continue;
    const [given, missing] = hasSteepness ? pair : [pair[1], pair[0]];
    problems[missing] = missingHalf(missing, given);
  }
  return problems;
}

function tidyValue(attribute: Attribute, value: Values[AttributeKey]): Values[AttributeKey] {
  if (attribute.kind !== "angle" || typeof value !== "number") return value;
  return attribute.isAzimuth ? wrapAzimuth(value) : roundToTenth(value);
}

/**
 * A valid measurement as it is stored: to 0.1°, 360 as 0, and with only the details that apply.
 * A plane or a line is kept under any type.
 */
export function tidyMeasurement(measurement: Measurement, type: DescribedType): Measurement {
  const tidy: Values = {};
  for (const key of READING_KEYS) {
    if (measurement[key] !== undefined) tidy[key] = tidyValue(ATTRIBUTES[key], measurement[key]);
  }
  for (const key of DETAIL_KEYS) {
    if (measurement[key] !== undefined && takesDetail(type, key, tidy as Measurement))
      tidy[key] = tidyValue(ATTRIBUTES[key], measurement[key]);
  }
  return tidy as Measurement;
}

/** Turns the directions clockwise, as a declination does. A rake and a horizontal plane stay. */
export function turnedBy<Turned extends Measurement>(measured: Turned, angleDeg: number): Turned {
  const turned: Values = {};
  for (const [, azimuth] of ANGLE_PAIRS) {
    const value = measured[azimuth];
    if (value !== undefined) turned[azimuth] = wrapAzimuth(value + angleDeg);
  }
  if (attitudeOf(measured) === "horizontal") delete turned.dipDirection;
  return { ...measured, ...turned };
}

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

const READINGS_THEN_DETAILS = [...READING_KEYS, ...DETAIL_KEYS];
const PARTNERS = new Map<AttributeKey, AngleKey>(
  ANGLE_PAIRS.flatMap(([steepness, azimuth]) => [
    [steepness, azimuth],
    [azimuth, steepness],
  ]),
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

function missingHalf(missing: AngleKey, given: AttributeKey): Problem {
  return {
    code: "required",
    message: `${ATTRIBUTES[missing].label} is required with a ${ATTRIBUTES[given].label.toLowerCase()}`,
  };
}

/** An angle is `undefined` when blank and `NaN` when unreadable. Adds to any `problems` given. */
export function measurementProblems(
  measurement: Measurement,
  problems: Problems<AttributeKey> = {},
): Problems<AttributeKey> {
  // With no JIT an iterator costs more than the checks, which an import runs 200,000 times.
  for (let index = 0, key; (key = ATTRIBUTE_KEYS[index]); index++) {
    const value = measurement[key];
    if (value === undefined) continue;
    const problem = valueProblem(ATTRIBUTES[key], value);
    if (problem) problems[key] = problem;
    const partner = PARTNERS.get(key);
    if (partner && measurement[partner] === undefined)
      problems[partner] = missingHalf(partner, key);
  }
  return problems;
}

function tidyValue(attribute: Attribute, value: Values[AttributeKey]): Values[AttributeKey] {
  if (attribute.kind !== "angle" || typeof value !== "number") return value;
  return attribute.isAzimuth ? wrapAzimuth(value) : roundToTenth(value);
}

/**
 * A valid measurement as it is stored: to 0.1°, 360 as 0, and with only the details that apply.
 * A plane or a line is kept under any type. What is already tidy is returned as it is.
 */
export function withTidyMeasurement<Measured extends Measurement>(
  measured: Measured,
  type: DescribedType,
): Measured {
  let tidy = measured;
  for (let index = 0, key; (key = READINGS_THEN_DETAILS[index]); index++) {
    const value = measured[key];
    if (value === undefined) continue;
    const applies = PARTNERS.has(key) || takesDetail(type, key, tidy);
    const stored = applies ? tidyValue(ATTRIBUTES[key], value) : undefined;
    if (stored !== value) tidy = { ...tidy, [key]: stored };
  }
  return tidy;
}

/** The same, with nothing but the attributes that it has. */
export function tidyMeasurement(measurement: Measurement, type: DescribedType): Measurement {
  const tidy = withTidyMeasurement(measurement, type);
  const keys = ATTRIBUTE_KEYS.filter((key) => tidy[key] !== undefined);
  return Object.fromEntries(keys.map((key) => [key, tidy[key]]));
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

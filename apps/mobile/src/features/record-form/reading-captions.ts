import {
  formatAzimuth,
  formatLine,
  PLANE_ANGLES,
  slipLineOf,
  type Notation,
  type RecordType,
} from "@outcrop/geology";
import { hasDirection } from "@outcrop/geology/retype";
import type { Draft } from "./draft";
import { previewOf } from "./draft-values";
import { declinationOf, validMeasurement } from "./reading";
import { shownInputs } from "./shown-inputs";

const PLANE_ORDERS: Readonly<Record<Notation, string>> = {
  "strike-dip": "strike / dip",
  "dip-direction": "dip direction / dip",
  quadrant: "strike and dip",
};

/** The lines under the reading: how to read it or how it was corrected, and the slip line. */
export function captionsOf(draft: Draft, type: RecordType, notation: Notation): string[] {
  const [pair = PLANE_ANGLES] = shownInputs(draft, type).pairs;
  const observed = previewOf(draft, type);
  const typedDeg = validMeasurement(draft)[pair[1]];
  const trueDeg = observed[pair[1]];
  const { declinationDeg } = declinationOf(draft) ?? {};
  const order = pair === PLANE_ANGLES ? PLANE_ORDERS[notation] : "plunge → trend";

  function northWords(): string {
    if (!draft.isMagnetic) return `${order}, from true north`;
    if (typedDeg === undefined || trueDeg === undefined || !hasDirection(observed))
      return "Type directions from magnetic north";
    if (declinationDeg === undefined) return "Magnetic, until there is a position";
    const added = `${declinationDeg < 0 ? "−" : "+"} ${Math.abs(declinationDeg)}`;
    return `${formatAzimuth(typedDeg)} magnetic ${added} = ${formatAzimuth(trueDeg)} true`;
  }

  const slipLine = slipLineOf(observed);
  return [northWords(), ...(slipLine ? [`slip line ${formatLine(slipLine, notation)}`] : [])];
}

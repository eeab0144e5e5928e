import type { LatLon } from "./entities";
import { parseTypedNumber } from "./typed-number";
import { formatUtm, utmOf } from "./utm";

export type Axis = keyof LatLon;
export const COORDINATE_FORMATS = ["decimal", "dms", "utm"] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

const HEMISPHERES = { lat: ["N", "S"], lon: ["E", "W"] } as const;
const LONGEST_COORDINATE = 60;
const SIGNED = /^([NSEW+\-−]?)(.*?)([NSEW]?)$/;
const PART_MARKS = /[\s°º˚:'′’"″”]+/;

/** Degrees, minutes and seconds, of which only the last given may have a fraction. */
function parseSexagesimal(text: string): number {
  const parts = text.split(PART_MARKS).filter(Boolean);
  if (parts.length === 0 || parts.length > 3) return NaN;
  let degrees = 0;
  for (const [place, part] of parts.entries()) {
    const value = /^[\d.,]/.test(part) ? (parseTypedNumber(part) ?? NaN) : NaN;
    const isLast = place === parts.length - 1;
    if ((place > 0 && value >= 60) || (!isLast && !Number.isInteger(value))) return NaN;
    degrees += value / 60 ** place;
  }
  return degrees;
}

/**
 * Reads `-33.9`, `33,9 S`, `S 33 54` or `33°54′00″S`. Like `parseTypedNumber` it gives `undefined`
 * for blank and `NaN` for anything unreadable, and leaves the range to the record's rules.
 */
export function parseCoordinate(text: string, axis: Axis): number | undefined {
  const decimal = parseTypedNumber(text);
  if (!Number.isNaN(decimal) || text.length > LONGEST_COORDINATE) return decimal;
  const [, before = "", body = "", after = ""] = SIGNED.exec(text.trim().toUpperCase()) ?? [];
  const [positive, negative] = HEMISPHERES[axis];
  const sign = before + after;
  if (["", "+", positive].includes(sign)) return parseSexagesimal(body);
  return ["-", "−", negative].includes(sign) ? 0 - parseSexagesimal(body) : NaN;
}

const isCoordinate = (text: string, axis: Axis) => Number.isFinite(parseCoordinate(text, axis));

/** The halves of `39.1234, -108.6543` or `39°07′N 108°39′W`. Nothing where it could be cut two ways. */
export function splitLatLon(pasted: string): Record<Axis, string> | undefined {
  if (pasted.length > 2 * LONGEST_COORDINATE) return undefined;
  const text = pasted.trim().replace(/^\((.*)\)$/, "$1");
  const cutsAt = (separator: RegExp) =>
    [...text.matchAll(separator)]
      .map(({ 0: gap, index }) => ({
        lat: text.slice(0, index),
        lon: text.slice(index + gap.length),
      }))
      .filter(({ lat, lon }) => isCoordinate(lat, "lat") && isCoordinate(lon, "lon"));
  const clearCuts = cutsAt(/,\s+|[;\t]/g);
  // A bare comma may be a decimal mark, and a space may stand between degrees and minutes.
  const isOne = isCoordinate(text, "lat") || isCoordinate(text, "lon");
  const cuts = clearCuts.length > 0 || isOne ? clearCuts : cutsAt(/,|\s+/g);
  return cuts.length === 1 ? cuts[0] : undefined;
}

const WHOLE_UTM = /^(\d{1,2} ?[a-z]{1,5})[,;\s]+([\d.]{6,12}) ?m?E?[,;\s]+([\d.]{1,12}) ?m?N?$/i;

/** The parts of `12 north, 456221 E, 4228124 N`. */
export function splitUtm(pasted: string) {
  const [, zone, easting = "", northing = ""] = WHOLE_UTM.exec(pasted.trim()) ?? [];
  return zone === undefined ? undefined : { zone, easting, northing };
}

function formatSexagesimal(degrees: number, axis: Axis): string {
  const hundredths = Math.round(Math.abs(degrees) * 360_000);
  const minutes = String(Math.floor(hundredths / 6000) % 60).padStart(2, "0");
  const seconds = ((hundredths % 6000) / 100).toFixed(2).padStart(5, "0");
  const hemisphere = HEMISPHERES[axis][degrees < 0 ? 1 : 0];
  return `${Math.floor(hundredths / 360_000)}°${minutes}′${seconds}″${hemisphere}`;
}

function formatCoordinate(degrees: number, axis: Axis, format: CoordinateFormat): string {
  return format === "dms" ? formatSexagesimal(degrees, axis) : degrees.toFixed(6).replace("-", "−");
}

/** Near the poles, where there is no UTM, that format gives decimal degrees. */
export function formatLatLon({ lat, lon }: LatLon, format: CoordinateFormat): string {
  const utm = format === "utm" ? utmOf({ lat, lon }) : undefined;
  if (utm) return formatUtm(utm);
  return `${formatCoordinate(lat, "lat", format)}, ${formatCoordinate(lon, "lon", format)}`;
}

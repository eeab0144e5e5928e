/* Where the form's record is: a place from the GPS, the map or another record, and text typed over it. */
import {
  ELEVATION_DATUMS,
  firstProblem,
  formatPlainNumber,
  formatUtmZone,
  latLonOfUtm,
  parseCoordinate,
  parseTypedNumber,
  parseUtmZone,
  positionProblems,
  splitLatLon,
  splitUtm,
  utmOf,
  isWithin,
  type LatLon,
  type OutcropRecord,
  type Problem,
  type Problems,
} from "@outcrop/geology";
import type { Fix } from "@outcrop/mobile/location";
import { z } from "zod";

export const placeSchema = z.object({
  source: z.enum(["gps", "manual", "none"]),
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number().optional(),
  elevationM: z.number().optional(),
  elevationDatum: z.enum(ELEVATION_DATUMS).optional(),
});

export const typedPlaceSchema = z.union([
  z.object({ lat: z.string(), lon: z.string() }),
  z.object({ zone: z.string(), easting: z.string(), northing: z.string() }),
]);

export type Place = Readonly<z.infer<typeof placeSchema>>;
export type TypedPlace = Readonly<z.infer<typeof typedPlaceSchema>>;

export const PLACE_LABELS = {
  lat: "Latitude",
  lon: "Longitude",
  zone: "UTM zone",
  easting: "Easting",
  northing: "Northing",
} as const;

export type PlaceInput = keyof typeof PLACE_LABELS;

export interface Placed {
  /** Absent until there is a fix. */
  readonly place?: Place;
  /** Set only while it differs from the place's own text. */
  readonly typedPlace?: TypedPlace;
}

export function placeOfFix({ lat, lon, accuracyM, elevationM, elevationDatum }: Fix): Place {
  return { source: "gps", lat, lon, accuracyM, elevationM, elevationDatum };
}

export function placeOfRecord(record: OutcropRecord): Place {
  const { locationSource: source, lat, lon, accuracyM, elevationM, elevationDatum } = record;
  return { source, lat, lon, accuracyM, elevationM, elevationDatum };
}

/** The same place on the user's word, with no fix to bear it out. */
export function asManual(place: Place): Place {
  return { ...place, source: "manual", accuracyM: undefined };
}

/** Six places are a tenth of a metre, which is finer than any finger. */
export function pressedPlaceAt({ lat, lon }: LatLon): Place {
  return { source: "manual", lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

/** A place as a record stores it. */
export function positionAt({ source, lat, lon, accuracyM, elevationM, elevationDatum }: Place) {
  const origin =
    source === "manual"
      ? { locationSource: source, accuracyM: undefined }
      : { locationSource: source, accuracyM };
  return { lat, lon, ...origin, elevationM, elevationDatum };
}

/** What the inputs start from. Near the poles there is no UTM. */
export function textOfPlace(place: LatLon | undefined, isUtm: boolean): TypedPlace {
  if (isUtm && !place) return { zone: "", easting: "", northing: "" };
  const utm = isUtm && place && utmOf(place);
  if (!utm) return { lat: formatPlainNumber(place?.lat), lon: formatPlainNumber(place?.lon) };
  return {
    zone: formatUtmZone(utm.zone),
    easting: utm.eastingM.toFixed(0),
    northing: utm.northingM.toFixed(0),
  };
}

/** A whole position in one input, shared out over all of them. */
export function splitPlace(text: string): TypedPlace | undefined {
  return splitUtm(text) ?? splitLatLon(text);
}

export function withTypedPlace({ place }: Placed, typed: TypedPlace): Placed {
  const isOwnText = JSON.stringify(typed) === JSON.stringify(textOfPlace(place, "zone" in typed));
  return { place, typedPlace: isOwnText ? undefined : typed };
}

const invalid = (message: string): Problem => ({ code: "invalid", message });

function readTyped(typed: TypedPlace): { at?: LatLon; problems: Problems<PlaceInput> } {
  if ("lat" in typed) {
    const lat = parseCoordinate(typed.lat, "lat") ?? NaN;
    const lon = parseCoordinate(typed.lon, "lon") ?? NaN;
    return { at: { lat, lon }, problems: positionProblems({ lat, lon }) };
  }
  const zone = parseUtmZone(typed.zone);
  const eastingM = parseTypedNumber(typed.easting) ?? NaN;
  const northingM = parseTypedNumber(typed.northing) ?? NaN;
  const at = zone && latLonOfUtm({ zone, eastingM, northingM });
  const problems: Problems<PlaceInput> = {};
  if (!zone) problems.zone = invalid("Write the zone as 12 north or 55 south");
  if (!isWithin(eastingM, 100_000, 999_999))
    problems.easting = invalid("Easting must have 6 digits");
  if (!isWithin(northingM, 0, 1e7) || (!at && !firstProblem(problems)))
    problems.northing = invalid("Northing must be metres within the zone");
  return { at, problems };
}

/** With no place at all, the problems are those of the blank inputs of either kind. */
export function placeProblems({ place, typedPlace }: Placed): Problems<PlaceInput> {
  if (typedPlace) return readTyped(typedPlace).problems;
  if (place) return {};
  return { ...positionProblems({}), ...readTyped(textOfPlace(undefined, true)).problems };
}

/** The place that Save would store. Nothing while there is none, or what is typed cannot be read. */
export function currentPlace({ place, typedPlace }: Placed): Place | undefined {
  if (!typedPlace) return place;
  const { at, problems } = readTyped(typedPlace);
  return at && !firstProblem(problems) ? { source: "manual", ...at } : undefined;
}

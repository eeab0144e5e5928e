/* WGS 84 UTM. A zone always has the word north or south: `12S` is a latitude band in the north. */
import proj4, { type Converter } from "proj4";
import type { LatLon } from "./entities";

export interface UtmZone {
  readonly number: number;
  readonly hemisphere: "north" | "south";
}

export interface UtmPosition {
  readonly zone: UtmZone;
  readonly eastingM: number;
  readonly northingM: number;
}

const converters = new Map<number, Converter>();

function converterOf({ number, hemisphere }: UtmZone): Converter {
  const code = (hemisphere === "north" ? 32600 : 32700) + number;
  let converter = converters.get(code);
  if (!converter) converters.set(code, (converter = proj4("EPSG:4326", `EPSG:${code}`)));
  return converter;
}

/** South-west Norway and Svalbard have zones of other widths. */
function zoneNumberAt({ lat, lon }: LatLon): number {
  if (lat >= 56 && lat < 64 && lon >= 3 && lon < 12) return 32;
  if (lat >= 72 && lon >= 0 && lon < 42) return 31 + 2 * Math.floor((lon + 3) / 12);
  return Math.min(60, Math.floor((lon + 180) / 6) + 1);
}

/** In the place's own zone, unless another is given. There is none beyond 84° north and 80° south. */
export function utmOf(
  place: LatLon,
  zone: UtmZone = { number: zoneNumberAt(place), hemisphere: place.lat < 0 ? "south" : "north" },
): UtmPosition | undefined {
  if (!(place.lat <= 84 && place.lat >= -80)) return undefined;
  const [eastingM, northingM] = converterOf(zone).forward<[number, number]>([place.lon, place.lat]);
  return { zone, eastingM, northingM };
}

/** Nothing for metres that lie outside any zone. */
export function latLonOfUtm({ zone, eastingM, northingM }: UtmPosition): LatLon | undefined {
  if (!(eastingM >= 0 && eastingM <= 1e6 && northingM >= 0 && northingM <= 1e7)) return undefined;
  const [lon, lat] = converterOf(zone).inverse<[number, number]>([eastingM, northingM]);
  // Eight places are a millimetre.
  const round = (degrees: number) => Math.round(degrees * 1e8) / 1e8;
  return Math.abs(lat) <= 85 ? { lat: round(lat), lon: round(lon) } : undefined;
}

/** Reads `36 north`, or a zone with its latitude band, `16T`. `12S` could be either, so is refused. */
export function parseUtmZone(text: string): UtmZone | undefined {
  const [, digits, word = ""] =
    /^(?:zone ?)?(\d{1,2}) ?(north|south|[c-hj-np-rt-x])$/.exec(
      text.trim().toLowerCase().replace(/\s+/g, " "),
    ) ?? [];
  const number = Number(digits);
  if (!(number >= 1 && number <= 60)) return undefined;
  return { number, hemisphere: word === "south" || word < "n" ? "south" : "north" };
}

/** `12 north`. */
export function formatUtmZone({ number, hemisphere }: UtmZone): string {
  return `${number} ${hemisphere}`;
}

/** `12 north, 456221 E, 4228124 N`. */
export function formatUtm({ zone, eastingM, northingM }: UtmPosition): string {
  return `${formatUtmZone(zone)}, ${Math.round(eastingM)} E, ${Math.round(northingM)} N`;
}

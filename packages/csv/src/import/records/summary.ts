import {
  BUILT_IN,
  countOf,
  formatCount,
  METRES_PER_DEGREE,
  OVERTURNED_BEDDING_NAME,
  RADIANS_PER_DEGREE,
  typeNameOf,
  type LatLon,
  type OutcropRecord,
  type RecordType,
} from "@outcrop/geology";

interface Extent {
  readonly centre: LatLon;
  /** The longer side. */
  readonly acrossM: number;
}

const wrapLongitude = (degrees: number) => ((degrees + 540) % 360) - 180;

/** The box round the places, which may straddle the 180th meridian. */
export function extentOf(places: readonly LatLon[]): Extent | undefined {
  const [first] = places;
  if (!first) return undefined;
  let [south, north, west, east] = [first.lat, first.lat, 0, 0];
  for (const { lat, lon } of places) {
    const fromFirst = wrapLongitude(lon - first.lon);
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (fromFirst < west) west = fromFirst;
    if (fromFirst > east) east = fromFirst;
  }
  const lat = (south + north) / 2;
  const widthDeg = (east - west) * Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    centre: { lat, lon: wrapLongitude(first.lon + (west + east) / 2) },
    acrossM: Math.max(north - south, widthDeg) * METRES_PER_DEGREE,
  };
}

function formatAcross(acrossM: number): string {
  const [length, unit] = acrossM < 995 ? [acrossM, "m"] : [acrossM / 1000, "km"];
  const step = length < 50 ? 1 : length < 1000 ? 5 : 100;
  return `${formatCount(Math.round(length / step) * step)} ${unit}`;
}

/** `about 115 km across, near 46.6 N, 89.9 W`. */
export function formatExtent({ centre: { lat, lon }, acrossM }: Extent): string {
  const size = acrossM < 1 ? "at one place" : `about ${formatAcross(acrossM)} across`;
  const degrees = (value: number, sides: string) =>
    `${Math.abs(value).toFixed(1)} ${sides[value < 0 ? 1 : 0]}`;
  return `${size}, near ${degrees(lat, "NS")}, ${degrees(lon, "EW")}`;
}

/** `150 beds, 6 overturned, 2 faults; 0 with no angles`. */
export function formatContents(
  records: readonly OutcropRecord[],
  types: readonly RecordType[],
): string {
  const typesById = new Map(types.map((type) => [type.id, type]));
  const counts = new Map<string, number>();
  let unmeasured = 0;
  for (const record of records) {
    const name = typeNameOf(typesById.get(record.typeId) ?? BUILT_IN.other, record);
    counts.set(name, (counts.get(name) ?? 0) + 1);
    if (record.dipAmount === undefined && record.plunge === undefined) unmeasured++;
  }

  function counted(name: string, word: string, hasPlural = false): string | [] {
    const count = counts.get(name);
    if (!count) return [];
    return hasPlural ? countOf(count, word) : `${formatCount(count)} ${word}`;
  }
  const parts = types.flatMap(({ id, name, builtIn }) =>
    id === BUILT_IN.bedding.id
      ? [counted(name, "bed", true), counted(OVERTURNED_BEDDING_NAME, "overturned")].flat()
      : counted(name, builtIn ? name.toLowerCase() : name, builtIn && id !== BUILT_IN.other.id),
  );
  return `${parts.join(", ")}; ${formatCount(unmeasured)} with no angles`;
}

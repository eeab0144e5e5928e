import type { Formation, MappingArea, OutcropRecord, RecordType } from "../entities";
import { observedTimeOf } from "../time";
import { CUSTOM_SYMBOLS, formationRolesOf, withSymbol } from "../type-descriptions";
import { latLonOnDome } from "./dome";
import { SAMPLE_SYMBOLS, STOPS } from "./stops";

const MINUTES_BETWEEN_STOPS = 9;
const STATION_LETTERS = ["", "b", "c", "d"];

const UNITS_YOUNGEST_FIRST = [
  ["Basin Shale", "#2E9E5B", "Grey marine shale that forms slopes"],
  ["Rim Sandstone", "#F2C12E", "Cross-bedded sandstone that forms a hogback"],
  ["Painted Mudstone", "#8E4EC6", "Purple and green mudstone with channel sands"],
  ["Core Sandstone", "#E4502A", "Massive red dune sandstone"],
] as const;

/** Its custom types are its own, so they take up none of the user's five. */
export function sampleArea(newId: () => string, now: Date) {
  const stamps = { createdAt: now.toISOString(), updatedAt: now.toISOString() };
  const area: MappingArea = { id: newId(), name: "Sample Dome (made up)", ...stamps };
  const areaId = area.id;
  const formations = UNITS_YOUNGEST_FIRST.map(
    ([name, colorHex, description], sortOrder): Formation => ({
      id: newId(),
      areaId,
      name,
      colorHex,
      description,
      sortOrder,
    }),
  );
  const types = SAMPLE_SYMBOLS.map((symbol): RecordType => {
    const { name } = CUSTOM_SYMBOLS[symbol];
    return withSymbol(
      { id: newId(), name, builtIn: false, kind: "custom", planar: false, areaId, fields: [] },
      symbol,
    );
  });
  const unitAt = (ring: number) => formations.at(-1 - Math.floor(ring))?.id;

  const records = STOPS.flatMap((stop, number) =>
    stop.observations.map(({ type, ...observed }, place): OutcropRecord => {
      const typeId = types.find(({ symbol }) => symbol === type)?.id ?? type;
      const minutesAgo = (STOPS.length - number) * MINUTES_BETWEEN_STOPS - place;
      return {
        id: newId(),
        areaId,
        typeId,
        name: `SD-${String(number + 1).padStart(3, "0")}${STATION_LETTERS[place]}`,
        ...latLonOnDome(stop),
        locationSource: "manual",
        ...observedTimeOf(new Date(now.getTime() - minutesAgo * 60_000)),
        ...observed,
        ...Object.fromEntries(
          formationRolesOf(typeId).map((role, depth) => [role, unitAt(stop.ring - depth)]),
        ),
        ...stamps,
      };
    }),
  );
  return { area, formations, types, records };
}

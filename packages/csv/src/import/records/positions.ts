import {
  latLonOfUtm,
  parseUtmZone,
  parseWrittenNumber,
  splitLatLon,
  type Axis,
  type LatLon,
  type UtmZone,
} from "@outcrop/geology";
import { cellAt, mostOf, sampleOf, type Table } from "../../table/table";
import { memoised, withFound } from "../../text/words";
import type { RecordColumns } from "../columns/targets";
import type { RecordChoices } from "./choices";
import type { CurrentRow } from "./current-row";
import { createDegreesReader, LONGEST_POSITION, parseDegrees } from "./degrees";

/** No slip of the finger makes degrees this large. */
const LEAST_METRES = 1000;
const WKT_POINT = /^(?:srid=\d+;)?(?:multi)?point ?(?:zm?|m)? ?\(+ ?([^ ,]+) ([^ ,)]+)[^,)]*\)+$/i;
const ZONE = /^(?:utm ?)?(?:zone ?)?(\d{1,2})(?:\.0)? ?([a-z]|north|south)?$/i;
const NOWHERE: LatLon = { lat: NaN, lon: NaN };

export function isWktPoint(text: string): boolean {
  return text.length <= LONGEST_POSITION && WKT_POINT.test(text.replace(/\s+/g, " "));
}

/** `POINT (8.1 46.1)` has the longitude first, and `46.1, 8.1` the latitude. */
export function splitPoint(text: string): Record<Axis, string> | undefined {
  if (text.length > LONGEST_POSITION) return undefined;
  const plain = text.replace(/\s+/g, " ");
  const [, x, y] = WKT_POINT.exec(plain) ?? [];
  return x && y ? { lat: y, lon: x } : splitLatLon(plain);
}

export function holdsMetres(table: Table, column: number | undefined): boolean {
  const numberIn = (value: string) =>
    parseWrittenNumber(isWktPoint(value) ? (splitPoint(value)?.lon ?? "") : value) ?? 0;
  return mostOf(sampleOf(table, column), (value) => Math.abs(numberIn(value)) > LEAST_METRES);
}

export function isProjected(table: Table, { lat, lon, point }: RecordColumns): boolean {
  return point === undefined
    ? holdsMetres(table, lat) && holdsMetres(table, lon)
    : holdsMetres(table, point);
}

export function isZoneLike(text: string): boolean {
  return ZONE.test(text);
}

/** A zone with no hemisphere, or with the `S` that could be either, takes that of the typed one. */
function zoneOf(text: string, typed: UtmZone | undefined): UtmZone | undefined {
  if (text === "") return typed;
  const [, number, band = ""] = ZONE.exec(text) ?? [];
  const isOpen = band === "" || band.toLowerCase() === "s";
  return parseUtmZone(`${number} ${isOpen ? typed?.hemisphere : band}`);
}

/** Whether the metres need a zone, or a hemisphere, that the file does not give. */
export function needsTypedZone(table: Table, columns: RecordColumns): boolean {
  const isWhole = (text: string) => zoneOf(text, undefined) !== undefined;
  return isProjected(table, columns) && !mostOf(sampleOf(table, columns.utmZone), isWhole);
}

/** Several longitudes past 180 and none below 0. A lone one is more likely a slip. */
function runsTo360({ rows }: Table, { lon, point }: RecordColumns): boolean {
  const longitudes = rows.map((row) =>
    parseDegrees(cellAt(row, lon) || (splitPoint(cellAt(row, point))?.lon ?? ""), "lon"),
  );
  const past180 = longitudes.filter((degrees) => degrees > 180 && degrees <= 360).length;
  return past180 >= Math.max(2, rows.length / 10) && !longitudes.some((degrees) => degrees < 0);
}

/** Degrees that are out of range are left to the record's rules. */
export function createPositionReader(table: Table, { columns, utmZone = "" }: RecordChoices) {
  const isInMetres = isProjected(table, columns);
  const typedZone = parseUtmZone(utmZone);
  const zoneNamed = memoised((text) => zoneOf(text, typedZone));
  const degreesReader = (axis: Axis) =>
    createDegreesReader(table, columns.point === undefined ? columns[axis] : undefined, axis);
  const [readLat, readLon] = [degreesReader("lat"), degreesReader("lon")];
  let isTo360: boolean | undefined;

  function fromMetres(row: CurrentRow, northing: string, easting: string): LatLon {
    const zoneText = row.value("utmZone");
    const zone = zoneNamed(zoneText);
    const eastingM = parseWrittenNumber(easting) ?? NaN;
    const northingM = parseWrittenNumber(northing) ?? NaN;
    const place = zone && eastingM > LEAST_METRES && latLonOfUtm({ zone, eastingM, northingM });
    if (place) return place;
    row.problems.push(
      zone
        ? withFound("Easting and northing must be UTM metres", `${easting} ${northing}`.trim())
        : withFound("The UTM zone must be like 36 north", zoneText),
    );
    return NOWHERE;
  }

  return (row: CurrentRow): LatLon => {
    const point = columns.point === undefined ? undefined : splitPoint(row.text("point"));
    if (columns.point !== undefined && !point) {
      row.problems.push(withFound("The position must be like POINT (8.1 46.1)", row.text("point")));
      return NOWHERE;
    }
    const latText = point?.lat ?? row.text("lat");
    const lonText = point?.lon ?? row.text("lon");
    if (isInMetres) return fromMetres(row, latText, lonText);

    const lat = readLat(latText, row.cells);
    const lon = readLon(lonText, row.cells);
    if (lat === 0 && lon === 0 && !table.isOwnExport)
      row.problems.push("The position is 0, 0, which programs write when they have none");
    const isWest = lon > 180 && lon <= 360 && (isTo360 ??= runsTo360(table, columns));
    return { lat, lon: isWest ? Number((lon - 360).toFixed(10)) : lon };
  };
}

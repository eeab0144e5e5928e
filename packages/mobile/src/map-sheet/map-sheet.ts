import {
  countOf,
  countVariants,
  formatCount,
  formatUtmZone,
  legendIdsOf,
  NO_FORMATION,
  symbolKeyOf,
  type DistanceUnit,
  type Formation,
  type OutcropRecord,
  type RecordType,
  type SymbolSize,
  type UtmZone,
} from "@outcrop/geology";
import { toScreen, worldPointOf, type Point } from "../map/camera";
import { placeRecords, type Placement } from "../map/placement";
import type { EncodedTile } from "../tiles/tiles-at-hand";
import { FONT_FAMILY, INK, paragraph, stack } from "./lettering";
import { recordsSvg, tilesSvg } from "./map-layers";
import { scaleAndNorthOf } from "./scale-and-north";
import type { SheetFrame } from "./sheet-frame";
import { legendOf } from "./sheet-legend";
import { element, layer, numbers, type Markup } from "./svg";
import { utmTicksSvg, zoneOfSheet } from "./utm-ticks";

const NOTE_MM = 2.3;
const NOTES_BELOW_MAP_MM = 6.5;

export interface SheetContent {
  readonly title: string;
  /** `2027-06-14`. */
  readonly day: string;
  /** Those that pass the filter. */
  readonly records: readonly OutcropRecord[];
  readonly areaRecordCount: number;
  readonly types: readonly RecordType[];
  readonly formations: readonly Formation[];
  readonly symbolSize: SymbolSize;
  readonly showsNames: boolean;
  readonly distanceUnit: DistanceUnit;
  /** Coarsest first. */
  readonly tiles: readonly EncodedTile[];
  readonly credit: string;
}

function columnSvg(frame: SheetFrame, content: SheetContent, placement: Placement): Markup[] {
  const { camera, viewport, column } = frame;
  const isOnMap = ({ x, y }: Point) =>
    x >= 0 && y >= 0 && x <= viewport.width && y <= viewport.height;
  const records = content.records.filter((record) =>
    isOnMap(toScreen(worldPointOf(record), camera, viewport)),
  );
  const symbols = placement.symbols.filter(isOnMap);
  const formationIds = new Set(records.flatMap(legendIdsOf));

  const all = countOf(content.areaRecordCount, "record");
  const count =
    records.length < content.areaRecordCount ? `${formatCount(records.length)} of ${all}` : all;
  const filtered = content.records.length < content.areaRecordCount ? ", filtered" : "";
  const heading = stack(2, [
    paragraph(content.title, 5.4, column.width, { "font-weight": "bold" }),
    stack(
      0,
      [count + filtered, content.day].map((line) => paragraph(line, 2.9, column.width)),
    ),
    scaleAndNorthOf(frame, content.distanceUnit),
  ]);
  const legend = legendOf(
    {
      formations: [...content.formations, NO_FORMATION].filter(({ id }) => formationIds.has(id)),
      key: symbolKeyOf(countVariants(symbols.map(({ record }) => record)), content.types),
      hasLeaders: symbols.some(({ leaderFrom }) => leaderFrom),
      hasSpecks: placement.specks.some(isOnMap),
      hasCounts: placement.counts.some(isOnMap),
    },
    column.width,
    column.height - heading.height,
  );
  return [
    layer("Title", heading.draw(column.x, column.y - 1.5)),
    layer("Legend", legend.draw(column.x, column.y + heading.height)),
  ];
}

function notesSvg({ map, paper, placeAt }: SheetFrame, zone?: UtmZone, credit?: string): Markup[] {
  const { lat } = placeAt(0.5, 0.5);
  const latitude = `${Math.abs(lat).toFixed(2)}° ${lat < 0 ? "S" : "N"}`;
  const ticks = zone ? ` Ticks: WGS 84 UTM zone ${formatUtmZone(zone)}, in metres.` : "";
  const notes = [
    `Mercator, with true north up. The scale is true at ${latitude} when printed on ${paper} at 100%.${ticks}`,
    ...(credit ? [`Base map: ${credit}`] : []),
  ];
  const paragraphs = notes.map((note) => paragraph(note, NOTE_MM, map.width));
  return stack(0.3, paragraphs).draw(map.x, map.y + map.height + NOTES_BELOW_MAP_MM);
}

/** One SVG file, in millimetres, with the symbols placed as the screen would place them. */
export function mapSheetSvg(frame: SheetFrame, content: SheetContent): string {
  const { page, map } = frame;
  const placement = placeRecords(content, frame.camera, frame.viewport);
  const formations = new Map(content.formations.map((formation) => [formation.id, formation]));
  const tiles = tilesSvg(frame, content.tiles);
  const zone = zoneOfSheet(frame);
  const clipped = { "clip-path": "url(#map-frame)" };
  const root = {
    xmlns: "http://www.w3.org/2000/svg",
    "xmlns:xlink": "http://www.w3.org/1999/xlink",
    "xmlns:inkscape": "http://www.inkscape.org/namespaces/inkscape",
    width: `${page.width}mm`,
    height: `${page.height}mm`,
    viewBox: numbers(0, 0, page.width, page.height),
    "font-family": FONT_FAMILY,
    "text-rendering": "geometricPrecision",
    fill: INK,
  };
  const { xml } = element("svg", root, [
    element("title", {}, [content.title]),
    element("defs", {}, [element("clipPath", { id: "map-frame" }, [element("rect", { ...map })])]),
    layer("Paper", [element("rect", { ...page, fill: "#FFFFFF" })]),
    layer("Base map", tiles, clipped),
    layer("Records", recordsSvg(frame, placement, formations), clipped),
    layer("Frame", [
      element("rect", { ...map, fill: "none", stroke: INK, "stroke-width": 0.35 }),
      ...(zone ? utmTicksSvg(frame, zone) : []),
    ]),
    ...columnSvg(frame, content, placement),
    layer("Notes", notesSvg(frame, zone, tiles.length > 0 ? content.credit : undefined)),
  ]);
  return `<?xml version="1.0" encoding="UTF-8"?>\n${xml}`;
}

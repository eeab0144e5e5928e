import { toBase64 } from "@exodus/bytes/base64.js";
import { symbolColorOf, type FormationsById } from "@outcrop/geology";
import { toScreen, worldSizeDp, type Point } from "../map/camera";
import type { Placement } from "../map/placement";
import { imageTypeOf } from "../tiles/image-type";
import type { EncodedTile } from "../tiles/tiles-at-hand";
import { MM_PER_DP, type SheetFrame } from "./sheet-frame";
import { element, placed, type Markup } from "./svg";
import { countSvg, leaderSvg, nameSvg, speckSvg, symbolSvg } from "./symbol-svg";

/** Where two pictures only meet, a renderer lets the paper show between them. */
const TILE_OVERLAP_MM = 0.12;
/** Each pixel of a larger tile is a centimetre across, and shows nothing. */
const LARGEST_TILE_MM = 2500;

export function tilesSvg(
  { camera, viewport, toPaper }: SheetFrame,
  tiles: readonly EncodedTile[],
): Markup[] {
  return tiles.flatMap(({ z, x, y, bytes }) => {
    const halfDp = worldSizeDp(camera.zoom) / 2 ** z / 2;
    if (2 * halfDp * MM_PER_DP > LARGEST_TILE_MM) return [];
    const middle = toScreen({ x: (x + 0.5) / 2 ** z, y: (y + 0.5) / 2 ** z }, camera, viewport);
    const reachDp = halfDp + TILE_OVERLAP_MM / MM_PER_DP;
    const from = toPaper({ x: middle.x - reachDp, y: middle.y - reachDp });
    const to = toPaper({ x: middle.x + reachDp, y: middle.y + reachDp });
    return element("image", {
      ...from,
      width: to.x - from.x,
      height: to.y - from.y,
      preserveAspectRatio: "none",
      "xlink:href": { xml: `data:${imageTypeOf(bytes)};base64,${toBase64(bytes)}` },
    });
  });
}

export function recordsSvg(
  { toPaper }: SheetFrame,
  { symbols, specks, counts, names, symbolScale }: Placement,
  formations: FormationsById,
): Markup[] {
  function at(point: Point, marks: readonly Markup[], scale = symbolScale): Markup {
    const { x, y } = toPaper(point);
    return placed(x, y, scale * MM_PER_DP, marks);
  }
  return [
    ...symbols.flatMap((symbol) =>
      symbol.leaderFrom ? leaderSvg(toPaper(symbol.leaderFrom), toPaper(symbol), MM_PER_DP) : [],
    ),
    ...specks.map((speck) => at(speck, speckSvg(symbolColorOf(speck.record, formations)))),
    ...symbols.map(({ record, geometry, ...point }) =>
      at(point, [
        element("title", {}, [record.name]),
        ...symbolSvg(geometry, symbolColorOf(record, formations)),
      ]),
    ),
    ...counts.map((count) => at(count, countSvg(count))),
    ...names.map((name) => at(name, nameSvg(name.text))),
  ];
}

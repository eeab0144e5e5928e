import type { MapStyle } from "./tile-source";

export interface TileProvider {
  readonly template: string;
  readonly deepestZoom: number;
  readonly credit: string;
}

export const DEFAULT_PROVIDERS: Readonly<Record<MapStyle, TileProvider>> = {
  satellite: {
    template: "https://tiles.maps.eox.at/wmts/1.0.0/s2cloudless_3857/default/g/{z}/{y}/{x}.jpg",
    deepestZoom: 14,
    credit: "Sentinel-2 cloudless by EOX (modified Copernicus data 2016), CC BY 4.0",
  },
  street: {
    template: "https://tile.openstreetmap.org/{z}/{x}/{y}.png",
    deepestZoom: 19,
    credit: "© OpenStreetMap contributors",
  },
};

/** Where a source of the user's own ends sooner, its 404s lead up to the tiles that it has. */
const ASSUMED_DEEPEST_ZOOM = 20;
/** Tablets refuse plain http, except to themselves. */
const ADDRESS = /^(?:https:\/\/([^\s/@:{}]+)|http:\/\/(localhost|127\.0\.0\.1))(?::\d+)?\/\S*$/;

export function templateProblem(template: string): string | undefined {
  if (!ADDRESS.test(template)) return "Enter an address that begins with https://";
  const places = template.match(/\{.*?\}/g) ?? [];
  const isXyz = [...new Set(places)].sort().join("") === "{x}{y}{z}";
  return isXyz ? undefined : "The address must hold {z}, {x} and {y}, and nothing else in braces";
}

export function providerOf(template: string): TileProvider {
  const [, host, localHost] = ADDRESS.exec(template) ?? [];
  const known = Object.values(DEFAULT_PROVIDERS).find((provider) => provider.template === template);
  return (
    known ?? {
      template,
      deepestZoom: ASSUMED_DEEPEST_ZOOM,
      credit: `Tiles from ${host ?? localHost}`,
    }
  );
}

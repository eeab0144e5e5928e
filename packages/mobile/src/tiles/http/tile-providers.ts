import type { BaseMap, TileSource } from "../base-map";

export const MAP_STYLES = ["satellite", "street"] as const;
export type MapStyle = (typeof MAP_STYLES)[number];

interface TileProvider extends Pick<BaseMap, "name" | "deepestZoom" | "credit"> {
  readonly template: string;
}

/** Each credit is worded as its provider asks. */
export const DEFAULT_PROVIDERS: Readonly<Record<MapStyle, TileProvider>> = {
  satellite: {
    name: "Satellite",
    template: "https://tiles.maps.eox.at/wmts/1.0.0/s2cloudless_3857/default/g/{z}/{y}/{x}.jpg",
    deepestZoom: 14,
    credit:
      "EOxCloudless https://cloudless.eox.at by EOX IT Services GmbH (Contains modified Copernicus Sentinel data 2016 & 2017)",
  },
  street: {
    name: "Street",
    template: "https://tile.openstreetmap.org/{z}/{x}/{y}.png",
    deepestZoom: 19,
    credit: "© OpenStreetMap contributors, openstreetmap.org/copyright",
  },
};

/** Where a source of the user's own ends sooner, its 404s lead up to the tiles that it has. */
const ASSUMED_DEEPEST_ZOOM = 20;
/** Tablets refuse plain http, except to themselves. */
const ADDRESS = /^(?:https:\/\/([^\s/@:{}]+)|http:\/\/(localhost|127\.0\.0\.1))(?::\d+)?\/\S*$/;
/** Parameters such as `apikey` and `access_token`, which say who is asking and not for what. */
const CREDENTIAL = /^([\w-]*(key|token|secret|session)|sig|signature|auth|app_?(id|code))=/i;

export function templateProblem(template: string): string | undefined {
  if (!ADDRESS.test(template)) return "Enter an address that begins with https://";
  const places = template.match(/\{.*?\}/g) ?? [];
  const isXyz = [...new Set(places)].sort().join("") === "{x}{y}{z}";
  return isXyz ? undefined : "The address must hold {z}, {x} and {y}, and nothing else in braces";
}

export function withoutCredentials(template: string): string {
  const [path = "", ...parameters] = template.split(/[?&]/);
  const kept = parameters.filter((parameter) => !CREDENTIAL.test(parameter));
  return kept.length > 0 ? `${path}?${kept.join("&")}` : path;
}

export function httpBaseMapOf(source: TileSource, style: MapStyle, template: string): BaseMap {
  const [, host, localHost] = ADDRESS.exec(template) ?? [];
  const known = Object.values(DEFAULT_PROVIDERS).find((provider) => provider.template === template);
  return {
    source,
    style,
    name: DEFAULT_PROVIDERS[style].name,
    shallowestZoom: 0,
    deepestZoom: known?.deepestZoom ?? ASSUMED_DEEPEST_ZOOM,
    credit: known?.credit ?? `Tiles from ${host ?? localHost}`,
  };
}

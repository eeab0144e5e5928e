import { BUILT_IN_TYPES } from "@outcrop/geology";

export const HERE = { lat: 46.692414, lon: -89.166158 };

const custom = (id, symbol, more) => ({ id, name: id, kind: "custom", symbol, ...more });
export const TYPES = [
  ...BUILT_IN_TYPES,
  ...["lettered", "cleavage", "vein", "lineation", "hinge", "sample"].map((id) => custom(id, id)),
  custom("foliation", "foliation", { mark: "S1" }),
];

/** The slippy-map formula as OpenStreetMap publishes it, apart from the app's own projection. */
export function cameraAt({ lat, lon }, zoom) {
  const latitude = (lat * Math.PI) / 180;
  return {
    x: (lon + 180) / 360,
    y: (1 - Math.log(Math.tan(latitude) + 1 / Math.cos(latitude)) / Math.PI) / 2,
    zoom,
  };
}

export function metresFrom({ lat, lon }, eastM, northM) {
  const east = lon + eastM / 111_319.5 / Math.cos((lat * Math.PI) / 180);
  return { lat: lat + northM / 111_319.5, lon: east > 180 ? east - 360 : east };
}

/** Gives each an id and a name, in order. */
export function numbered(records) {
  return records.map((record, index) => ({ id: `${index}`, name: `NR-${index}`, ...record }));
}

/* The columns of a records file. Export writes them from here, and import knows them by it. */
import {
  customKeyOf,
  fieldHolds,
  fieldInSlot,
  formatIsoTime,
  formatPlainNumber,
  formatUtmZone,
  slipLineOf,
  strikeOf,
  tidyCustomValue,
  topDirectionOf,
  typeNameOf,
  type AttributeKey,
  type FieldSlot,
  type FormationRole,
  type OutcropRecord,
  type Photo,
  type RecordType,
  type UtmPosition,
} from "@outcrop/geology";
import { writeTextCell } from "./text/cell-text";

/** What a cell needs that is not in its record. */
export interface CellContext {
  readonly areaCell: string;
  readonly formationCells: ReadonlyMap<string | undefined, string>;
  readonly photoNameOf: (photo: Photo) => string | undefined;
  readonly utmOf: (record: OutcropRecord) => UtmPosition | undefined;
}

type StoredKey = AttributeKey | "declinationDeg";

export interface Column {
  readonly header: string;
  /** As it stands in the file. `undefined` is blank. */
  readonly cell: (
    record: OutcropRecord,
    type: RecordType,
    context: CellContext,
  ) => string | number | undefined;
  /** The stored value that a file without this column would lose. */
  readonly key?: StoredKey;
  /** Whether, for this record, the main columns say it all the same. */
  readonly isImplied?: (record: OutcropRecord, type: RecordType) => boolean;
}

function column(header: string, cell: Column["cell"]): Column {
  return { header, cell };
}

function attribute(header: string, key: StoredKey): Column {
  return { header, key, cell: (record) => record[key] };
}

/** A fault's trend and plunge are those of its slip line. */
function lineAngle(key: "trend" | "plunge"): Column {
  return { ...attribute(key, key), cell: (record) => record[key] ?? slipLineOf(record)?.[key] };
}

function formation(header: string, role: FormationRole): Column {
  return column(header, (record, _, { formationCells }) => formationCells.get(record[role]));
}

/** A number field's `-5` is a number, and must not get the apostrophe that text would. */
function custom(slot: FieldSlot): Column {
  const key = customKeyOf(slot);
  return column(key, ({ [key]: value }, type) => {
    if (value === undefined) return undefined;
    const field = fieldInSlot(type, slot);
    const isNumber = field?.kind === "number" && fieldHolds(field, value);
    return isNumber ? tidyCustomValue(value, field) : writeTextCell(value);
  });
}

function utm(header: string, format: (position: UtmPosition) => string): Column {
  return column(header, (record, _, { utmOf }) => {
    const position = utmOf(record);
    return position && format(position);
  });
}

/** Other programs rely on these 21 and their order. */
export const MAIN_COLUMNS = {
  id: column("id", ({ id }) => writeTextCell(id)),
  area: column("area", (_record, _type, { areaCell }) => areaCell),
  type: column("type", (record, type) =>
    type.builtIn ? typeNameOf(type, record).toLowerCase() : writeTextCell(type.name),
  ),
  name: column("name", ({ name }) => writeTextCell(name)),
  lat: column("latitude", ({ lat }) => formatPlainNumber(lat)),
  lon: column("longitude", ({ lon }) => formatPlainNumber(lon)),
  accuracy: column("accuracy_m", ({ accuracyM }) => formatPlainNumber(accuracyM)),
  date: column("observed_at", formatIsoTime),
  dipAmount: attribute("dip", "dipAmount"),
  dipDirection: attribute("dip_direction", "dipDirection"),
  strike: column("strike", ({ dipDirection }) =>
    dipDirection === undefined ? undefined : strikeOf(dipDirection),
  ),
  formationId: formation("formation", "formationId"),
  lowerFormationId: formation("lower_formation", "lowerFormationId"),
  upperFormationId: formation("upper_formation", "upperFormationId"),
  notes: column("notes", ({ notes }) => writeTextCell(notes)),
  custom1: custom(1),
  custom2: custom(2),
  custom3: custom(3),
  custom4: custom(4),
  custom5: custom(5),
  photos: column("photos", ({ photos }, _, { photoNameOf }) =>
    writeTextCell(photos?.map((photo) => photoNameOf(photo)).join(";")),
  ),
};

/** A new attribute's column goes at the end. Until it has one, this does not compile. */
export const DETAIL_COLUMNS = {
  sense: attribute("sense", "sense"),
  rake: attribute("rake", "rake"),
  trend: lineAngle("trend"),
  plunge: lineAngle("plunge"),
  contactKind: attribute("contact_kind", "contactKind"),
  certainty: attribute("certainty", "certainty"),
  wayUp: {
    ...attribute("way_up", "wayUp"),
    // The type column already says "overturned bedding".
    isImplied: (record, type) => typeNameOf(type, record) !== type.name,
  },
  topDirection: column("top_direction", topDirectionOf),
  declination: attribute("declination", "declinationDeg"),
  elevation: column("elevation_m", ({ elevationM }) => formatPlainNumber(elevationM)),
  elevationDatum: column("elevation_datum", ({ elevationDatum }) => elevationDatum),
  utmZone: utm("utm_zone", ({ zone }) => formatUtmZone(zone)),
  easting: utm("easting", ({ eastingM }) => eastingM.toFixed(2)),
  northing: utm("northing", ({ northingM }) => northingM.toFixed(2)),
} satisfies Record<string, Column> &
  Record<Exclude<AttributeKey, keyof typeof MAIN_COLUMNS>, Column>;

export const RECORD_COLUMNS = { ...MAIN_COLUMNS, ...DETAIL_COLUMNS };

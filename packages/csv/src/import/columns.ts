export interface Target {
  readonly label: string;
  /** What real files call it, as `headerKey` spells that, the most telling name first. */
  readonly names: readonly string[];
}

function target(label: string, names: string): Target {
  return { label, names: names.split(" ") };
}

/** A name that could mean two things, such as `azimuth` or `Trd/Strk`, is left for the user. */
export const RECORD_TARGETS = {
  name: target(
    "Name",
    "name recordname station stationname stationid localityname locality site sitename stop outcrop waypoint",
  ),
  type: target("Type", "recordtype planetype structure structuretype featuretype type feature"),
  lat: target("Latitude", "latitude lat latdd latwgs84 decimallatitude y northing"),
  lon: target(
    "Longitude",
    "longitude lon long lng londd longdd lonwgs84 longwgs84 decimallongitude x easting",
  ),
  dip: target("Dip", "dip dipamount dipangle beddip beddingdip"),
  dipDirection: target(
    "Dip direction",
    "dipdirection dipdir dipazimuth dipazi dipaz ddir beddipdirection beddipdir",
  ),
  strike: target("Strike", "strike strikerhr rhrstrike bedstrike beddingstrike"),
  dipSide: target("Dip side", "dipside dipquadrant dipquad side"),
  overturned: target("Overturned", "overturned isoverturned"),
  formation: target(
    "Formation",
    "formation formationname rockunit unit unitname mapunit unitid fm",
  ),
  upperFormation: target("Upper formation", "upperformation upperunit"),
  lowerFormation: target("Lower formation", "lowerformation lowerunit"),
  date: target("Date and time", "observedat datetime dateandtime timedate timestamp date time"),
  timeOfDay: target("Time of day", "time timeofday"),
  accuracy: target(
    "Accuracy in metres",
    "accuracym accuracy horizprecision horizontalaccuracy gpsaccuracy horizm",
  ),
  notes: target("Notes", "notes note comments comment remarks description"),
  id: target("Id", "id recordid dataid uuid guid"),
  custom1: target("Custom 1", "custom1"),
  custom2: target("Custom 2", "custom2"),
  custom3: target("Custom 3", "custom3"),
  custom4: target("Custom 4", "custom4"),
  custom5: target("Custom 5", "custom5"),
} as const;

export const FORMATION_TARGETS = {
  name: target("Name", "name formation formationname unitname rockunit unit fullname mapunit"),
  color: target("Colour", "color colour colorhex colourhex hex rgb areafillrgb"),
  description: target("Description", "description desc notes lithology"),
  order: target("Order", "order sortorder"),
} as const;

export type RecordTarget = keyof typeof RECORD_TARGETS;
export type FormationTarget = keyof typeof FORMATION_TARGETS;

/** For each target, the index of the file's column that fills it. */
export type ColumnMap<Key extends string> = { readonly [key in Key]?: number };

/** `Dip Direction (°)` and `dip_direction_deg` are both `dipdirection`. */
function headerKey(header: string): string {
  return header
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "")
    .replace(/deg(rees)?$/, "");
}

const KNOWN_NAMES = new Set(
  [RECORD_TARGETS, FORMATION_TARGETS].flatMap((targets) =>
    Object.values(targets).flatMap(({ names }) => names),
  ),
);

export function isKnownHeader(header: string): boolean {
  return KNOWN_NAMES.has(headerKey(header));
}

/** A name that two columns share is left for the user too. */
export function guessColumns<Key extends string>(
  header: readonly string[],
  targets: Readonly<Record<Key, Target>>,
): ColumnMap<Key> {
  const keys = header.map(headerKey);
  const columns: { [key in Key]?: number } = {};
  for (const key of Object.keys(targets) as Key[]) {
    const name = targets[key].names.find((each) => keys.includes(each));
    if (name === undefined || keys.indexOf(name) !== keys.lastIndexOf(name)) continue;
    columns[key] = keys.indexOf(name);
    keys[keys.indexOf(name)] = "";
  }
  return columns;
}

export function looksLikeFormations(header: readonly string[]): boolean {
  const { lat, lon, dip } = guessColumns(header, RECORD_TARGETS);
  return (
    (lat ?? lon ?? dip) === undefined && guessColumns(header, FORMATION_TARGETS).color !== undefined
  );
}

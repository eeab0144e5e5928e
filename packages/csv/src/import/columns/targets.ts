/* What a file's columns can fill, and what real files call each. */
import { ATTRIBUTE_KEYS, ATTRIBUTES, type AttributeKey } from "@outcrop/geology";
import { RECORD_COLUMNS } from "../../record-columns";

/** Names are in lower case, with no spaces, punctuation or units. */
export interface Target {
  readonly label: string;
  /** Whole headers, the most telling first. */
  readonly names: readonly string[];
  /** Those of them that also count inside a longer header. */
  readonly innerNames: readonly string[];
  /** Its values have digits in them. */
  readonly isNumeric: boolean;
}

/** For each target, the index of the file's column that fills it. */
export type ColumnMap<Key extends string> = { readonly [key in Key]?: number };

/** A name that ends in `*` counts inside a longer header too. */
function text(label: string, spaced = ""): Target {
  const names = spaced.split(" ").filter(Boolean);
  const bare = (name: string) => name.replace("*", "");
  return {
    label,
    names: names.map(bare),
    innerNames: names.filter((name) => name.endsWith("*")).map(bare),
    isNumeric: false,
  };
}

function numeric(label: string, names?: string): Target {
  return { ...text(label, names), isNumeric: true };
}

function attribute(key: AttributeKey, otherNames = ""): Target {
  const { kind, label } = ATTRIBUTES[key];
  const names = `${RECORD_COLUMNS[key].header.replaceAll("_", "")}* ${otherNames}`;
  return kind === "angle" ? numeric(label, names) : text(label, names);
}

/** A name that could mean two things, such as `azimuth` or `Trd/Strk`, is left for the user. */
const NAMED_TARGETS = {
  name: text(
    "Name",
    "name recordname station* stationname* stationid* stationno stationnumber spotname* localityname* locality site sitename* siteid* siteno stop outcrop waypoint*",
  ),
  type: text(
    "Type",
    "recordtype* planetype* structure structuretype* featuretype* measurementtype* type feature",
  ),
  lat: numeric(
    "Latitude",
    "latitude* lat* dlat ddlat y ycoord* ycoordinate* pointy northing* utmn utmy",
  ),
  lon: numeric(
    "Longitude",
    "longitude* lon* long* lng* dlong dlon ddlon ddlong x xcoord* xcoordinate* pointx easting* utme utmx",
  ),
  dipAmount: attribute("dipAmount", "inclination"),
  dipDirection: attribute(
    "dipDirection",
    "dipdir* dipazimuth* dipazi* dipaz* ddir* dipd* directionofdip* azimuthofdip* dd",
  ),
  strike: numeric("Strike", "strike* strk* strikeazimuth* strikedirection* strikerhr rhrstrike"),
  dipSide: text("Dip side", "dipside* dipquadrant* dipquad* side quadrant quad"),
  plunge: attribute("plunge", "plg*"),
  trend: attribute("trend", "trd* plungeazimuth* plungedirection* plungedir*"),
  rake: attribute("rake", "pitch*"),
  sense: attribute(
    "sense",
    "senseofslip* senseofmovement* slipsense movement* kinematics faulttype* faultorsztype*",
  ),
  formationId: text(
    "Formation",
    "formation* formationname* rockunit* unit unitname* mapunit* geologicunit* stratname* stratigraphicunit* stratunit* unitid fm",
  ),
  upperFormationId: text("Upper formation", "upperformation* upperunit*"),
  lowerFormationId: text("Lower formation", "lowerformation* lowerunit*"),
  notes: text("Notes", "notes* note comments* comment remarks* description"),
  date: numeric(
    "Date and time",
    "observedat datetime* dateandtime* timedate* timestamp* date* measdate* measurementdate* obsdate* observationdate*",
  ),
  timeOfDay: numeric("Time of day", "time timeofday localtime"),
  accuracy: numeric(
    "Accuracy in metres",
    "accuracy accuracym accuracyerror horizprecision horizontalaccuracy gpsaccuracy horizerror horiz",
  ),
  id: text("Id", "id recordid dataid uuid guid"),
  overturned: text("Overturned", "overturned* isoverturned inverted"),
  wayUp: attribute(
    "wayUp",
    "younging* polarity* facing* youngingdirection* facingdirection* upright rightwayup",
  ),
  reading: numeric("Whole reading", "attitude orientation reading measurement"),
  point: numeric("Whole position", "wkt* wktgeom geometry geom thegeom latlon latlong"),
  utmZone: numeric("Zone column", "utmzone* zone gridzone"),
  elevation: numeric("Elevation in metres", "elevation* altitude* elev alt z"),
  rakeSide: text(
    "Rake side",
    "rakeside* rakequad* rakedir* rakedirection* pitchdir* pitchdirection*",
  ),
  lineType: text("Line type", "lineationtype* linetype* linearfeaturetype*"),
  day: numeric("Day", "day"),
  month: text("Month", "month"),
  year: numeric("Year", "year"),
  photos: text("Photos", "photos photo"),
  custom1: text("Custom 1", "custom1"),
  custom2: text("Custom 2", "custom2"),
  custom3: text("Custom 3", "custom3"),
  custom4: text("Custom 4", "custom4"),
  custom5: text("Custom 5", "custom5"),
} as const;

export type RecordTarget = keyof typeof NAMED_TARGETS | AttributeKey;

/** An attribute that is not named above goes by its header in our own export. */
export const RECORD_TARGETS = {
  ...NAMED_TARGETS,
  ...Object.fromEntries(
    ATTRIBUTE_KEYS.filter((key) => !(key in NAMED_TARGETS)).map((key) => [key, attribute(key)]),
  ),
} as Readonly<Record<RecordTarget, Target>>;

/** Our own export has more, such as `declination`, which mean something else in other files. */
export type RecordColumn = RecordTarget | keyof typeof RECORD_COLUMNS;
export type RecordColumns = ColumnMap<RecordColumn>;

export const FORMATION_TARGETS = {
  name: text(
    "Name",
    "name formation* formationname* unitname* rockunit unit fullname mapunit stratname surface code",
  ),
  color: text("Colour", "color* colour* colorhex colourhex hex* hexcode rgb* areafillrgb"),
  description: text("Description", "description* desc notes lithology"),
  order: numeric("Order", "order sortorder stratigraphicorder stratorder"),
  red: numeric("Red", "red* r"),
  green: numeric("Green", "green* g"),
  blue: numeric("Blue", "blue* b"),
} as const;

export type FormationTarget = keyof typeof FORMATION_TARGETS;

/** One pair of columns may hold the planes of some rows and the lines of others. */
const MAY_SHARE = ["dipAmount plunge", "dipDirection trend", "strike trend"];

/** A column fills one thing, so choosing it here takes it from wherever it was. */
export function withColumn<Key extends string>(
  columns: ColumnMap<Key>,
  key: Key,
  column: number | undefined,
): ColumnMap<Key> {
  const others = Object.entries(columns).filter(
    ([otherKey, other]) => other !== column || MAY_SHARE.includes([key, otherKey].sort().join(" ")),
  );
  return { ...Object.fromEntries(others), [key]: column } as ColumnMap<Key>;
}

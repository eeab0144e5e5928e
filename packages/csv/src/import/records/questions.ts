/* What the file does not say, and only the user knows. */
import { countOf, parseUtmZone } from "@outcrop/geology";
import { splitReading } from "@outcrop/geology/bearings";
import { cellAt, columnName } from "../../table/table";
import { meansBlank } from "../../text/cell-text";
import { quoted } from "../../text/words";
import { azimuthColumn } from "../columns/guess-columns";
import { evidentOrderOf, readingOrderOf, type ReadingOrder } from "./angles";
import { isProjected, needsTypedZone } from "./positions";
import type { ReadRecords } from "./read-records";
import { formatContents, formatExtent } from "./summary";

/** It stays on screen once answered, so that the answer can be changed. */
export type Question = { readonly prompt: string; readonly isAnswered: boolean } & (
  | { readonly kind: "columns" | "type" | "angles" | "right-hand" | "rake" }
  | { readonly kind: "zone"; readonly where?: string }
  | { readonly kind: "degrees"; readonly where: string }
  | { readonly kind: "azimuth"; readonly column: number }
  | { readonly kind: "reading"; readonly example: string; readonly order?: ReadingOrder }
  | { readonly kind: "date"; readonly example: string }
);

type Asker = (read: ReadRecords) => Question | false | undefined;

/** Grid numbers that happen to fit degrees land this far apart. */
const SUSPECT_SPREAD_M = 1_000_000;

const chooseColumn = (prompt: string): Question => ({ kind: "columns", prompt, isAnswered: false });

const askPositions: Asker = ({ table, choices: { columns }, records }) => {
  const { lat, lon, point } = columns;
  if (point === undefined && (lat === undefined || lon === undefined)) {
    return chooseColumn(
      "No coordinates were found. Every record needs a latitude and a longitude: choose their columns, if the file has them.",
    );
  }
  const isNothing = (text: string) => meansBlank(text) || (/0/.test(text) && !/[1-9]/.test(text));
  return (
    records.length === 0 &&
    table.rows.every((row) => [lat, lon, point].every((at) => isNothing(cellAt(row, at)))) &&
    chooseColumn(
      "This file has no positions: every row is blank or 0, 0. Add a latitude and a longitude to each row.",
    )
  );
};

const askZone: Asker = ({ table, choices, extent }) =>
  needsTypedZone(table, choices.columns) && {
    kind: "zone",
    where: extent && formatExtent(extent),
    prompt: "The coordinates are projected, in metres. Type their UTM zone, such as 36 north.",
    isAnswered: parseUtmZone(choices.utmZone ?? "") !== undefined,
  };

const askDegrees: Asker = ({ table, choices: { columns, isInDegrees }, extent }) => {
  if (!extent || extent.acrossM <= SUSPECT_SPREAD_M || isProjected(table, columns)) return false;
  const names = (column: number | undefined, axis: RegExp) =>
    axis.test(table.header[column ?? columns.point ?? -1] ?? "");
  const where = formatExtent(extent);
  return (
    !(names(columns.lat, /lat/i) && names(columns.lon, /lon|lng/i)) && {
      kind: "degrees",
      where,
      prompt: `As degrees, these positions would be ${where}. Confirm that they are degrees, or convert them in your GIS.`,
      isAnswered: isInDegrees === true,
    }
  );
};

const askType: Asker = ({ choices }) =>
  choices.columns.type === undefined && {
    kind: "type",
    prompt: "The file has no type column. Choose the type of every row, or a column for it.",
    isAnswered: choices.typeIdForAll !== undefined,
  };

const askAzimuth: Asker = ({ table, choices: { columns } }) => {
  const { dipAmount, dipDirection, strike } = columns;
  const column = azimuthColumn(table, { ...columns, dipDirection: undefined, strike: undefined });
  if (dipAmount === undefined || column === undefined) return false;
  const chosen = dipDirection ?? strike;
  return (
    (chosen === undefined || chosen === column) && {
      kind: "azimuth",
      column,
      prompt: `Say whether ${quoted(columnName(table, column))} is the dip direction or the strike.`,
      isAnswered: chosen === column,
    }
  );
};

const askAngles: Asker = ({ choices: { columns, isWithoutAngles } }) => {
  const has = (target: keyof typeof columns) => columns[target] !== undefined;
  const hasDirection = has("dipDirection") || has("strike");
  if (has("reading")) return false;
  if (has("dipAmount") && !hasDirection)
    return chooseColumn("Choose the column that holds the dip direction or the strike.");
  if (hasDirection && !has("dipAmount"))
    return chooseColumn("Choose the column that holds the dip.");
  if (has("plunge") !== has("trend"))
    return chooseColumn(`Choose the column that holds the ${has("trend") ? "plunge" : "trend"}.`);
  return (
    !has("dipAmount") &&
    !has("plunge") && {
      kind: "angles",
      prompt: "No dip or plunge column was found. Choose the columns, or import without angles.",
      isAnswered: isWithoutAngles === true,
    }
  );
};

const askReading: Asker = ({ table, choices: { columns, readingOrder } }) => {
  const { reading } = columns;
  if (reading === undefined) return false;
  const isOpen = (text: string) => splitReading(text) && !evidentOrderOf(text);
  const row = table.rows.find((each) => isOpen(cellAt(each, reading)));
  const example = row ? cellAt(row, reading) : "";
  const order = readingOrder ?? readingOrderOf(table.header[reading]);
  const prompt = `Say how to read ${example}.`;
  return row && { kind: "reading", example, order, prompt, isAnswered: order !== undefined };
};

const askRightHandRule: Asker = ({ needsRightHandRule, choices }) =>
  needsRightHandRule && {
    kind: "right-hand",
    prompt:
      "Some rows have a strike and no dip side. Confirm the right-hand rule, or choose a dip side column.",
    isAnswered: choices.isRightHandRule === true,
  };

const askRake: Asker = ({ table, hasRakes, choices }) =>
  hasRakes &&
  !table.isOwnExport && {
    kind: "rake",
    prompt: "Confirm how rake is measured, or set the Rake column to None to keep it in the notes.",
    isAnswered: choices.isRakeFromStrike === true,
  };

const askDateOrder: Asker = ({ ambiguousDate, choices }) =>
  ambiguousDate !== undefined && {
    kind: "date",
    example: ambiguousDate,
    prompt: `Say whether the day or the month comes first in ${ambiguousDate}.`,
    isAnswered: choices.dateOrder !== undefined,
  };

const ASKERS = [
  askZone,
  askDegrees,
  askType,
  askAzimuth,
  askAngles,
  askReading,
  askRightHandRule,
  askRake,
  askDateOrder,
];

/** The import waits until each is answered. With no positions, nothing else is worth asking. */
export function questionsAbout(read: ReadRecords): Question[] {
  const positions = askPositions(read);
  return positions ? [positions] : ASKERS.flatMap((ask) => ask(read) || []);
}

/** What the import would give: `150 beds, 2 faults; 0 with no angles; about 115 km across, …`. */
export function previewOf({ records, errors, extent, context, choices }: ReadRecords): string {
  if (!extent || records.length === 0) return `No row can be imported. ${errors[0]}`;
  const types = [...context.types, ...(choices.newTypes ?? [])];
  const parts = [formatContents(records, types), formatExtent(extent)];
  if (errors.length > 0) parts.push(`${countOf(errors.length, "row")} will be skipped`);
  return parts.join("; ");
}

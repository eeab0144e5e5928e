/* A latitude or longitude whose hemisphere, minutes or seconds may stand outside its own cell. */
import { parseCoordinate, parseWrittenNumber, withPlainDigits, type Axis } from "@outcrop/geology";
import { mostOf, sampleOf, type Table } from "../../table/table";
import { readTextCell } from "../../text/cell-text";
import { headerKey, headerWords } from "../columns/header-names";

export const LONGEST_POSITION = 120;
const POSITIVE = { lat: /^(?:n|north)$/i, lon: /^(?:e|east)$/i };
const NEGATIVE = { lat: /^(?:s|south)$/i, lon: /^(?:w|west)$/i };
const FINER_UNITS = [/^min(?:ute)?s?$/, /^sec(?:ond)?s?$/];

const isHemisphere = (text: string, axis: Axis) =>
  POSITIVE[axis].test(text) || NEGATIVE[axis].test(text);

export function parseDegrees(text: string, axis: Axis): number {
  const decimal = parseWrittenNumber(text) ?? NaN;
  if (!Number.isNaN(decimal) || text.length > LONGEST_POSITION) return decimal;
  return parseCoordinate(withPlainDigits(text), axis) ?? NaN;
}

/** `Long (°W)` counts westward. Beside a `lon_e`, `lon_w` is only the western edge of a box. */
function countsBackward({ header }: Table, column: number, axis: Axis): boolean {
  const words = headerWords(header[column] ?? "");
  const stem = words.slice(0, -1).join();
  const isPositive = (word: string) => POSITIVE[axis].test(word);
  const isOtherEdge = (other: string[]) =>
    isPositive(other.at(-1) ?? "") && other.slice(0, -1).join() === stem;
  return (
    NEGATIVE[axis].test(words.at(-1) ?? "") &&
    !words.some(isPositive) &&
    !header.map(headerWords).some(isOtherEdge)
  );
}

/** The column, and those after it that go on with its value: minutes, seconds, hemisphere. */
function partsOf(table: Table, column: number, axis: Axis): number[] {
  const parts = [column];
  const next = () => column + parts.length;
  const isWhole = (text: string) => Number.isInteger(parseDegrees(text, axis));
  for (const unit of sampleOf(table, column).every(isWhole) ? FINER_UNITS : [])
    if (headerWords(table.header[next()] ?? "").some((word) => unit.test(word))) parts.push(next());

  // Under any other header, E and W may be the side that a bed dips toward.
  const mayBeHemisphere = /^[nsew]*$|hem|lat|lon/.test(headerKey(table.header[next()] ?? ""));
  if (mayBeHemisphere && mostOf(sampleOf(table, next()), (text) => isHemisphere(text, axis)))
    parts.push(next());
  return parts;
}

/** `text` is the row's cell in that column, or its half of a whole position. */
export function createDegreesReader(table: Table, column: number | undefined, axis: Axis) {
  const parts = column === undefined ? [] : partsOf(table, column, axis);
  const isBackward =
    column !== undefined &&
    countsBackward(table, column, axis) &&
    // Many write the minus as well.
    !mostOf(sampleOf(table, column), (text) => parseDegrees(text, axis) < 0);

  function joined(cells: readonly string[]): number {
    const texts = parts.map((at) => readTextCell(cells[at]));
    const [whole = "", ...finer] = texts.filter((each) => !isHemisphere(each, axis));
    const text = [whole, ...finer.map((each) => each || "0")].join(" ").replace(/ 0$/, "");
    const degrees = whole ? parseDegrees(text, axis) : NaN;
    const last = texts.at(-1) ?? "";
    const isNegative = isHemisphere(last, axis) ? NEGATIVE[axis].test(last) : isBackward;
    return isNegative ? 0 - Math.abs(degrees) : degrees;
  }

  return (text: string, cells: readonly string[]): number => {
    if (parts.length > 1) return joined(cells);
    const degrees = parseDegrees(text, axis);
    return isBackward && !/^[nsew]|[nsew]$/i.test(text) ? 0 - degrees : degrees;
  };
}

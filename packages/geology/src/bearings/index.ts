/* Angles as geologists write them. As for any number, blank is `undefined` and unreadable is `NaN`. */
import { angleBetween, wrapAzimuth } from "../orientation";
import { parseWrittenNumber, withPlainDigits } from "../typed-number";

const SIDES = "N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW".split(" ");
const LONGEST_READING = 60;
/** A side further than this from both ends of a line lies too nearly square to it. */
const SIDE_TOLERANCE_DEG = 67.5;

const NUMBER = "\\d+(?:[.,]\\d+)?";
const QUADRANT = new RegExp(`^([NS]) ?(${NUMBER}) ?([EW])$`);
/** `N120` and `N120E`, as written in France and Italy. */
const FROM_NORTH = new RegExp(`^N ?(${NUMBER}) ?E?$`);
const WITH_SIDE = new RegExp(`^(${NUMBER}) ?([NSEW]{1,3})$`);
const PART = `[NS] ?${NUMBER} ?[EW]?|${NUMBER}(?: ?[NSEW]{1,3})?`;
const TWO_PARTS = new RegExp(`^(${PART})(?: ?(?:->|[/\\\\→;:-]) ?|, | )(${PART})$`);

function plainOf(text: string): string {
  if (text.length > LONGEST_READING) return "";
  return withPlainDigits(text)
    .toUpperCase()
    .replace(/[°º˚]|DEG(?:REES?)?\b|ORTH|OUTH|AST|EST/g, "")
    .replace(/ +/g, " ")
    .trim();
}

/** `30` or `30°`. */
export function parseAngle(text: string): number | undefined {
  const plain = parseWrittenNumber(text);
  return Number.isNaN(plain) ? (parseWrittenNumber(plainOf(text)) ?? NaN) : plain;
}

/** `320`, or the same as a quadrant bearing, `N40W`. */
export function parseBearing(text: string): number | undefined {
  const angle = parseAngle(text);
  if (!Number.isNaN(angle)) return angle;
  const plain = plainOf(text);
  const [, from, digits = "", toward] = QUADRANT.exec(plain) ?? [];
  const turnDeg = parseWrittenNumber(digits) ?? NaN;
  if (!(turnDeg <= 90)) return parseWrittenNumber(FROM_NORTH.exec(plain)?.[1] ?? "") ?? NaN;
  const isClockwise = (from === "N") === (toward === "E");
  return wrapAzimuth((from === "N" ? 0 : 180) + (isClockwise ? turnDeg : -turnDeg));
}

/** The azimuth of `SE` or `south-east`. Nothing for any other text. */
export function parseSide(text: string): number | undefined {
  const index = SIDES.indexOf(plainOf(text).replace(/[ .-]/g, ""));
  return index < 0 ? undefined : index * 22.5;
}

/** `30 SE` as its angle and its side. */
export function splitSide(text: string): readonly [angle: string, side: string] | undefined {
  const [, angle, side] = WITH_SIDE.exec(plainOf(text)) ?? [];
  return angle && side ? [angle, side] : undefined;
}

/** The two halves of `045/30 SE`, `N40W 30NE` or `20 → 357`, in the order written. */
export function splitReading(text: string): readonly [string, string] | undefined {
  const plain = plainOf(text).replace(/(\d) ?[/,] ?(?=[NSEW]+$)/, "$1");
  const [, first, second] = TWO_PARTS.exec(plain) ?? [];
  return first && second ? [first.trim(), second.trim()] : undefined;
}

/** The azimuth or its opposite, whichever lies toward that side. Nothing if neither does. */
export function endToward(azimuthDeg: number, sideDeg: number): number | undefined {
  return [wrapAzimuth(azimuthDeg), wrapAzimuth(azimuthDeg + 180)].find(
    (end) => angleBetween(end, sideDeg) <= SIDE_TOLERANCE_DEG,
  );
}

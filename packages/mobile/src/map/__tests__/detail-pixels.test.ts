/** @jest-environment <rootDir>/jest/skia-environment.js */
/* Each expected side comes from the geology, as a bearing. None is read off a glyph. */
import { expect, test } from "@jest/globals";
import { degreesApart, middleOf, pixelsOf } from "../../../../../e2e/support/pictures";
import { cameraAt, HERE } from "./support/ground";
import { DENSITY, mapOf } from "./support/render";

const INK = "#00C000";
const EVERY_15 = Array.from({ length: 24 }, (_, step) => step * 15);
const radians = (degrees) => (degrees * Math.PI) / 180;

/** A record's coloured ink, in dp east (x) and north (y) of its position. */
function inkOf(typeId, measurement) {
  const record = { ...HERE, typeId, formationId: INK, ...measurement };
  const picture = mapOf([record], { width: 80 })(cameraAt(HERE, 17));
  return pixelsOf(picture, INK, 85).map(({ x, y }) => ({
    x: x / DENSITY - 40,
    y: 40 - y / DENSITY,
  }));
}

const toward = (bearing, { x, y }) =>
  x * Math.sin(radians(bearing)) + y * Math.cos(radians(bearing));

function bearingOf(points) {
  const { x, y } = middleOf(points);
  return (Math.atan2(x, y) * 180) / Math.PI;
}

/** The ink that a detail adds to the plain symbol. */
function inkAddedBy(detail, typeId, measurement) {
  const plain = new Set(inkOf(typeId, measurement).map(({ x, y }) => `${x} ${y}`));
  return inkOf(typeId, { ...measurement, ...detail }).filter(({ x, y }) => !plain.has(`${x} ${y}`));
}

/** The bearings, of every 15°, at which the symbol is out by more than so many degrees. */
const wrongAt = (errorDegAt, mostDeg) =>
  EVERY_15.filter((bearing) => !(errorDegAt(bearing) <= mostDeg));

// The rock over an inclined fault is its hanging wall, so on a map that lies toward the dip.
test.each([
  ["a normal fault's ball is on the hanging wall", "fault", 60, { sense: "normal" }, 0],
  ["a reverse fault's teeth are on the hanging wall", "fault", 30, { sense: "reverse" }, 0],
  [
    "a vertical normal fault's ball is on the dip direction's side",
    "fault",
    90,
    { sense: "normal" },
    0,
  ],
  ["a vertical reverse fault's ball is on the other side", "fault", 90, { sense: "reverse" }, 180],
  ["an upright bed's ball is down dip", "bedding", 60, { wayUp: "upright" }, 0],
  ["an upright vertical bed faces its dip direction", "bedding", 90, { wayUp: "upright" }, 0],
  ["an overturned vertical bed faces the other way", "bedding", 90, { wayUp: "overturned" }, 180],
])("%s", (_, typeId, dipAmount, detail, fromDipDeg) => {
  const errorDegAt = (dipDirection) =>
    degreesApart(
      bearingOf(inkAddedBy(detail, typeId, { dipAmount, dipDirection })),
      dipDirection + fromDipDeg,
    );
  expect(wrongAt(errorDegAt, 20)).toEqual([]);
});

// Look across a dextral fault from either side, and the far block has moved to your right.
test.each([
  ["dextral", 70, 90],
  ["dextral", 90, 90],
  ["sinistral", 70, -90],
  ["sinistral", 90, -90],
])(
  "each half-arrow of a %s fault dipping %p points the way that its block moved",
  (sense, dipAmount, turnDeg) => {
    function errorDegAt(dipDirection) {
      const arrows = inkAddedBy({ sense }, "fault", { dipAmount, dipDirection });
      const errors = [dipDirection, dipDirection + 180].map((looking) => {
        const farArrow = arrows.filter((point) => toward(looking, point) > 4);
        // The barb is what stands furthest from the fault, and it is at the arrow's head.
        const furthest = Math.max(...farArrow.map((point) => toward(looking, point)));
        const barb = farArrow.filter((point) => toward(looking, point) > furthest - 3);
        const shaft = farArrow.filter((point) => toward(looking, point) < furthest - 4);
        const moved = looking + turnDeg;
        return toward(moved, middleOf(barb)) - toward(moved, middleOf(shaft)) > 1 ? 0 : 180;
      });
      return Math.max(...errors);
    }
    expect(wrongAt(errorDegAt, 0)).toEqual([]);
  },
);

// From the strike, tan(turn) = tan(rake) × cos(dip): on 030 / 60 a rake of 45 trends 056.6.
test.each([
  [60, 0, 0],
  [60, 45, 26.6],
  [60, 90, 90],
  [60, 135, 153.4],
  [60, 180, 180],
  [20, 100, 100.6],
])(
  "on a dip of %p, the slip line of rake %p is within 1° of %p from the strike",
  (dipAmount, rake, turnDeg) => {
    function errorDegAt(strike) {
      const arrow = inkAddedBy({ rake }, "fault", { dipAmount, dipDirection: (strike + 90) % 360 });
      const tip = Math.max(...arrow.map(({ x, y }) => Math.hypot(x, y)));
      const head = arrow.filter(({ x, y }) => Math.hypot(x, y) > tip - 8);
      return degreesApart(bearingOf(head), strike + turnDeg);
    }
    expect(wrongAt(errorDegAt, 1)).toEqual([]);
  },
);

test.each(["lineation", "hinge"])("a %s points down plunge, within 1° of its trend", (typeId) => {
  const errorDegAt = (trend) =>
    degreesApart(
      bearingOf(inkOf(typeId, { plunge: 20, trend }).filter(({ x, y }) => Math.hypot(x, y) > 5)),
      trend,
    );
  expect(wrongAt(errorDegAt, 1)).toEqual([]);
});

test("a level line has a head at each end, and a vertical one has no arrow", () => {
  const [level, vertical] = [0, 90].map((plunge) => inkOf("lineation", { plunge, trend: 120 }));
  const headToward = (bearing) =>
    level.filter((point) => toward(bearing, point) > 6 && Math.abs(toward(30, point)) > 2);
  for (const end of [120, 300])
    expect(degreesApart(bearingOf(headToward(end)), end)).toBeLessThan(5);
  expect(Math.max(...vertical.map(({ x, y }) => Math.hypot(x, y)))).toBeLessThan(5);
});

/** @jest-environment <rootDir>/jest/skia-environment.js */
import { describe, expect, test } from "@jest/globals";
import { NAME_STYLE, textWidthOf } from "@outcrop/geology";
import { Skia } from "@shopify/react-native-skia";
import {
  colorAt,
  degreesApart,
  middleOf,
  pixelsOf,
  pngOf,
  readSymbol,
  rgbOf,
} from "../../../../../e2e/support/pictures";
import { placeRecords } from "../placement";
import { createSpriteAtlas } from "../render/sprite-atlas";
import { cameraAt, HERE, numbered, TYPES } from "./support/ground";
import {
  ACCENT,
  DENSITY,
  GREEN,
  mapOf,
  NAVY,
  PURPLE,
  TEXT,
  typeface,
  YELLOW,
} from "./support/render";

const CENTRE = { x: 50 * DENSITY, y: 50 * DENSITY };

const plane = (typeId, dipAmount, dipDirection, more) => ({
  ...HERE,
  typeId,
  dipAmount,
  dipDirection,
  formationId: GREEN,
  ...more,
});
const pictureOf = (...records) => mapOf(records)(cameraAt(HERE, 17));
const symbolOf = (record) => readSymbol(pictureOf(record), GREEN, CENTRE, DENSITY);
const colorNear = (picture, rightDp, downDp) =>
  colorAt(picture, CENTRE.x + rightDp * DENSITY, CENTRE.y + downDp * DENSITY);

/** The dark pixels that are not the casing of green ink. */
function textPixelsOf(picture) {
  const ink = pixelsOf(picture, GREEN, 60);
  return pixelsOf(picture, TEXT, 40).filter(({ x, y }) =>
    ink.every((pixel) => (pixel.x - x) ** 2 + (pixel.y - y) ** 2 > 9),
  );
}

/** The shape of the text in a picture, wherever it lies. */
function textIn(picture) {
  const pixels = textPixelsOf(picture);
  return pixels.map(({ x, y }) => `${x - pixels[0].x},${y - pixels[0].y}`).join(" ");
}

describe("a planar symbol", () => {
  test.each([
    ["bedding", {}],
    ["bedding", { wayUp: "overturned" }],
    ["bedding", { formationId: YELLOW }],
    ["contact", {}],
    ["fault", {}],
    ["joint", {}],
    ["lettered", {}],
  ])(
    "of %s %j lies within 1° at every 15°, with its tick down dip, in its formation's colour",
    (typeId, more) => {
      const color = more.formationId ?? GREEN;
      for (let dipDirection = 0; dipDirection < 360; dipDirection += 15) {
        const picture = pictureOf(plane(typeId, 80, dipDirection, more));
        const { lineDeg, tickDeg } = readSymbol(picture, color, CENTRE, DENSITY);
        const [east, north] = [Math.sin, Math.cos].map((part) =>
          part((dipDirection * Math.PI) / 180),
        );
        expect(degreesApart(lineDeg, dipDirection + 90, 180)).toBeLessThan(1);
        expect(degreesApart(tickDeg, dipDirection)).toBeLessThan(1);
        expect(colorNear(picture, 7 * east, -7 * north)).toBe(color);
      }
    },
  );

  test.each([
    [0, 270],
    [45, 315],
    [89.9, 359.9],
    [90, 0],
    [360, 270],
  ])("dipping toward %p is drawn along %p, whatever the dip", (dipDirection, strike) => {
    for (const dip of [10, 80])
      expect(
        degreesApart(symbolOf(plane("bedding", dip, dipDirection)).lineDeg, strike, 180),
      ).toBeLessThan(1);
  });

  test("has the same upright 16 whichever way it dips, which is not a 91", () => {
    const [north, south] = [0, 180].map((dipDirection) =>
      pictureOf(plane("bedding", 16, dipDirection)),
    );
    const digits = textPixelsOf(south);
    const [one, six] = [
      digits.filter(({ x }) => x < CENTRE.x),
      digits.filter(({ x }) => x > CENTRE.x),
    ];
    expect(textIn(south)).toBe(textIn(north));
    // Just below the middle, a 6 is at its widest and a 1 is only its stem.
    const waistOf = (digit) => {
      const row = digit.filter(({ y }) => y === Math.round(middleOf(digits).y) + 2.5);
      return row.at(-1).x - row[0].x;
    };
    expect(waistOf(six)).toBeGreaterThan(2 * waistOf(one));
    expect(middleOf(digits).y).toBeGreaterThan(CENTRE.y + 12 * DENSITY);
  });

  test.each(["bedding", "contact", "fault", "joint"])(
    "of %s has no number when vertical, horizontal or not measured",
    (typeId) => {
      expect(symbolOf(plane(typeId, 90, 120))).toMatchObject({
        lineDeg: expect.closeTo(30, 0),
        tickBothSides: true,
      });
      expect(pictureOf(plane(typeId, 0, 37))).toEqual(pictureOf(plane(typeId, 0, 0)));
      for (const dip of [90, 0, undefined])
        expect(textIn(pictureOf(plane(typeId, dip, dip)))).toBe("");
    },
  );
});

test("no two symbols of the key look alike", () => {
  const planes = ["bedding", "contact", "fault", "joint", "lettered"].flatMap((typeId) =>
    [30, 90, 0, undefined].map((dip) => plane(typeId, dip, dip)),
  );
  const key = [...planes, plane("bedding", 30, 30, { wayUp: "overturned" }), plane("other")];
  expect(
    new Set(key.map((record) => Buffer.from(pictureOf(record).data).toString("latin1"))).size,
  ).toBe(22);
});

test("a record with no formation is grey", () => {
  expect(colorNear(pictureOf(plane("other", 1, 1, { formationId: undefined })), 0, 0)).toBe(
    "#808080",
  );
});

/** WCAG's ratio. */
function contrastOf(...colors) {
  const [a, b] = colors.map((color) =>
    rgbOf(color).reduce(
      (sum, value, at) => sum + [0.2126, 0.7152, 0.0722][at] * (value / 255) ** 2.2,
      0.05,
    ),
  );
  return Math.max(a / b, b / a);
}

test.each([
  ["snow", "#FAFAFA"],
  ["forest", "#1F3320"],
  ["red rock", "#A8532F"],
])("a bed of any colour shows on %s, also of the ground's own", (_, ground) => {
  for (const formationId of [YELLOW, NAVY, ground]) {
    const picture = mapOf([plane("bedding", 30, 90, { formationId })], { ground })(
      cameraAt(HERE, 17),
    );
    const across = Array.from({ length: 9 }, (_, step) => colorNear(picture, -step / DENSITY, 9));
    expect([across[0], across.at(-1)]).toEqual([formationId, ground]);
    const contrasts = across.flatMap((color) => across.map((other) => contrastOf(color, other)));
    expect(Math.max(...contrasts)).toBeGreaterThan(3);
  }
});

test.each([
  ["small", 27.7],
  ["medium", 34.6],
  ["large", 45],
])("a %s bed is %p dp long", (symbolSize, lengthDp) => {
  const picture = mapOf([plane("bedding", 90, 120)], { symbolSize })(cameraAt(HERE, 17));
  expect(Math.abs(readSymbol(picture, GREEN, CENTRE, DENSITY).lengthDp - lengthDp)).toBeLessThan(
    1.2,
  );
});

test("symbols are still drawn when there is no font at all", () => {
  const atlas = createSpriteAtlas(undefined, DENSITY, 1);
  const picture = mapOf([plane("bedding", 30, 120)], { atlas })(cameraAt(HERE, 17));
  expect(readSymbol(picture, GREEN, CENTRE, DENSITY).tickDeg).toBeCloseTo(120, 0);
});

test("the room kept for a text is no less than the font needs", () => {
  const font = Skia.Font(typeface, NAME_STYLE.fontDp);
  font.setLinearMetrics(true);
  const printable = Array.from({ length: 95 }, (_, at) => String.fromCharCode(32 + at));
  const tooWide = (text) => font.getTextWidth(text) > textWidthOf(text, NAME_STYLE);
  expect([...printable, ..."éÖß…"].filter(tooWide)).toEqual([]);
});

describe("a station of a bed and five joints", () => {
  const VIEW = { width: 300, height: 300 };
  const camera = cameraAt(HERE, 17);
  const stationOf = (turnDeg) =>
    numbered(
      [0, 20, 95, 170, 250, 300].map((fromBed, index) =>
        plane(index ? "joint" : "bedding", 80, (turnDeg + fromBed) % 360, {
          formationId: ["#00A000", "#FF0000", "#FF00FF", "#00FFFF", "#FFFF00", "#FF8000"][index],
        }),
      ),
    );
  const symbolsOf = (records) =>
    placeRecords({ records, types: TYPES, symbolSize: "medium" }, camera, VIEW).symbols;

  test.each([0, 37, 120, 205, 290])(
    "with the bed toward %p has each angle within 1°",
    (turnDeg) => {
      const records = stationOf(turnDeg);
      const picture = mapOf(records, VIEW)(camera);
      const symbols = symbolsOf(records);
      expect(symbols).toHaveLength(6);
      expect(symbols[0]).toMatchObject({
        record: records[0],
        x: expect.closeTo(150),
        y: expect.closeTo(150),
      });
      for (const { record, x, y } of symbols) {
        const centre = { x: x * DENSITY, y: y * DENSITY };
        const { tickDeg } = readSymbol(picture, record.formationId, centre, DENSITY);
        expect(degreesApart(tickDeg, record.dipDirection)).toBeLessThan(1);
      }
    },
  );

  test("rings a selected joint where it is, and neither moves nor fades the others", () => {
    const records = stationOf(37);
    const focus = { ...HERE, recordId: records[3].id };
    const [plain, selected] = [{}, { focus, hasRing: true }].map((more) =>
      mapOf(records, { ...VIEW, ...more })(camera),
    );
    for (const { formationId } of records)
      expect(pixelsOf(selected, formationId, 0)).toEqual(pixelsOf(plain, formationId, 0));
    const [ring, joint] = [ACCENT, records[3].formationId].map((color) =>
      middleOf(pixelsOf(selected, color)),
    );
    expect(Math.hypot(ring.x - joint.x, ring.y - joint.y) / DENSITY).toBeLessThan(15);
  });
});

test.each([
  ["Michigan", HERE],
  ["Sydney", { lat: -33.9, lon: 151.2 }],
  ["Taveuni", { lat: -16.8, lon: -179.9999999 }],
  ["Antarctica", { lat: -87.3, lon: -149.5 }],
])("in %s a symbol keeps its size and place at every zoom, in a pinch and in a pan", (_, place) => {
  const draw = mapOf([plane("bedding", 90, 120, place)]);
  for (const [zoom, rightDp, isZooming] of [
    [3, 9, false],
    [15.4, 9, true],
    [22, 9, true],
    [22, 9, false],
    [22, -20, false],
  ]) {
    const camera = cameraAt(place, zoom);
    const x = (camera.x - rightDp / (256 * 2 ** zoom) + 1) % 1;
    const picture = draw({ ...camera, x }, { isZooming });
    const expected = { x: CENTRE.x + rightDp * DENSITY, y: CENTRE.y };
    expect(middleOf(pixelsOf(picture, GREEN, 60))).toEqual({
      x: expect.closeTo(expected.x, 0),
      y: expect.closeTo(expected.y, 0),
    });
    expect(Math.abs(readSymbol(picture, GREEN, expected, DENSITY).lengthDp - 34.6)).toBeLessThan(1);
  }
});

test("a symbol far outside the last frame is there on the first frame that reaches it", () => {
  const far = { lat: HERE.lat, lon: HERE.lon + 0.01 };
  const draw = mapOf([plane("other"), plane("other", 1, 1, { ...far, formationId: PURPLE })]);
  expect([HERE, far].map((place) => colorNear(draw(cameraAt(place, 17)), 0, 0))).toEqual([
    GREEN,
    PURPLE,
  ]);
});

// The worked example of OpenStreetMap's "Slippy map tilenames": the Hachiko statue.
test("a symbol lands on its own pixel of a tile", () => {
  const statue = { lat: 35.6590699, lon: 139.7006793 };
  const marked = pngOf(256, 256, (x, y) =>
    Math.hypot(x - 238, y - 105) < 14 ? [255, 0, 0] : [200, 200, 200],
  );
  const tiles = [
    {
      z: 18,
      x: 232798,
      y: 103246,
      image: Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(marked)),
    },
  ];
  const picture = mapOf([plane("other", 1, 1, statue)])(
    cameraAt({ lat: 35.659, lon: 139.7006 }, 18),
    { tiles },
  );
  const [mark, symbol] = ["#FF0000", GREEN].map((color) => middleOf(pixelsOf(picture, color)));
  expect(Math.hypot(mark.x - symbol.x, mark.y - symbol.y) / DENSITY).toBeLessThan(1);
});

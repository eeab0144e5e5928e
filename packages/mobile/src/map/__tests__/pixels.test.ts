/** @jest-environment <rootDir>/jest/skia-environment.js */
import { describe, expect, test } from "@jest/globals";
import { Skia } from "@shopify/react-native-skia";
import {
  colorAt,
  degreesApart,
  middleOf,
  pixelsOf,
  pngOf,
  readSymbol,
} from "../../../../../e2e/support/pictures";
import {
  cameraAt,
  DENSITY,
  GREEN,
  mapOf,
  OFF_PALETTE,
  PURPLE,
  TEXT,
  YELLOW,
} from "./support/render";

const HERE = { lat: 46.692414, lon: -89.166158 };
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

/** The shape of the text in a picture, wherever it lies. */
function textIn(picture) {
  const pixels = pixelsOf(picture, TEXT, 40);
  return pixels.map(({ x, y }) => `${x - pixels[0].x},${y - pixels[0].y}`).join(" ");
}

describe("a planar symbol", () => {
  test.each([
    ["bedding", {}],
    ["bedding", { wayUp: "overturned" }],
    ["bedding", { formationId: YELLOW }],
    ["bedding", { formationId: OFF_PALETTE }],
    ["contact", {}],
    ["fault", {}],
    ["joint", {}],
    ["vein", {}],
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
    const digits = pixelsOf(south, TEXT, 40);
    const [one, six] = [
      digits.filter(({ x }) => x < CENTRE.x),
      digits.filter(({ x }) => x > CENTRE.x),
    ];
    expect(textIn(south)).toBe(textIn(north));
    expect(six.length).toBeGreaterThan(one.length);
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

test("no two symbols of the sheet look alike", () => {
  const planes = ["bedding", "contact", "fault", "joint", "vein"].flatMap((typeId) =>
    [30, 90, 0, undefined].map((dip) => plane(typeId, dip, dip)),
  );
  const sheet = [...planes, plane("bedding", 30, 30, { wayUp: "overturned" }), plane("other")];
  expect(
    new Set(sheet.map((record) => Buffer.from(pictureOf(record).data).toString("latin1"))).size,
  ).toBe(22);
});

test.each([
  ["no formation is grey", plane("other", 1, 1, { formationId: undefined }), "#808080", "#FFFFFF"],
  [
    "a light colour has a dark halo",
    plane("other", 1, 1, { formationId: YELLOW }),
    YELLOW,
    expect.stringMatching(/^#([01].){3}$/),
  ],
])("%s", (_, record, ink, halo) => {
  expect([0, 6.1].map((rightDp) => colorNear(pictureOf(record), rightDp, 0))).toEqual([ink, halo]);
});

test.each([GREEN, OFF_PALETTE])("a bed in the dark colour %s has a white halo", (formationId) => {
  const picture = pictureOf(plane("bedding", 30, 90, { formationId }));
  expect([0, -2.3].map((rightDp) => colorNear(picture, rightDp, 9))).toEqual([
    formationId,
    "#FFFFFF",
  ]);
});

test("one bed among ten newer joints lies on top and keeps its number", () => {
  const bed = plane("bedding", 30, 120);
  const joints = Array.from({ length: 10 }, (_, index) =>
    plane("joint", 80, 100 + index * 5, { formationId: PURPLE }),
  );
  const [alone, crowded] = [pictureOf(bed), pictureOf(bed, ...joints)];
  expect(pixelsOf(crowded, GREEN, 0).length / pixelsOf(alone, GREEN, 0).length).toBeCloseTo(1, 1);
  expect(pixelsOf(crowded, TEXT, 0)).toEqual(pixelsOf(alone, TEXT, 0));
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

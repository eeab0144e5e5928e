import { readFile } from "node:fs/promises";
import { PNG } from "pngjs";
import { expect, test } from "./support/fixtures";
import { mbtilesOf } from "./support/mbtiles";
import { colorAt, pixelsOf, pngOf, rgbOf } from "./support/pictures";
import { answers, TILE_COLOR } from "./support/tile-server";

const BANNER = "Offline – showing cached map";
const [SHEET_COLOR, NORTH_EAST_COLOR] = ["#E0D0F0", "#20C0C0"];
/** Two places, with their metres on the Web Mercator grid as GDAL gives them. */
const UTAH = { lat: 38.2, lon: -111.5, x: -12412123.22, y: 4607717.76 };
const HOBART = { lat: -42.9, lon: 147.3, x: 16397360.99, y: -5296763.19 };

function tiledShare(user, color = TILE_COLOR) {
  return expect.poll(
    async () => {
      const picture = await user.lookAtMap();
      return pixelsOf(picture, color, 2).length / (picture.width * picture.height);
    },
    { timeout: 45_000 },
  );
}

/** Nine tiles of zoom 16 round a place, with all the ground to its north-east in another colour. */
async function mapFileAround(place) {
  const tileM = 40_075_016.686 / 2 ** 16;
  const [east, north] = [place.x / tileM + 2 ** 15, place.y / tileM + 2 ** 15];
  const near = (at) => [-1, 0, 1].map((step) => Math.floor(at) + step);
  const rows = near(east).flatMap((column) =>
    near(north).map((row) => {
      const isNorthEast = (x, y) =>
        column + (x + 0.5) / 256 > east && row + 1 - (y + 0.5) / 256 > north;
      return [
        16,
        column,
        row,
        pngOf(256, 256, (x, y) => rgbOf(isNorthEast(x, y) ? NORTH_EAST_COLOR : SHEET_COLOR)),
      ];
    }),
  );
  return {
    name: "Sheet 12.mbtiles",
    mimeType: "application/octet-stream",
    buffer: await mbtilesOf(rows),
  };
}

/** Looks three pixels to each side of the two edges that meet there. Scaling up blurs the rest. */
function expectCornerAt(picture, x, y) {
  const inside = [colorAt(picture, x + 3, y - 60), colorAt(picture, x + 60, y - 4)];
  const outside = [colorAt(picture, x - 4, y - 60), colorAt(picture, x + 60, y + 3)];
  expect(inside).toEqual([NORTH_EAST_COLOR, NORTH_EAST_COLOR]);
  expect(outside).toEqual([SHEET_COLOR, SHEET_COLOR]);
}

test("tiles follow the view, and past the server's last zoom are scaled up with no banner", async ({
  user,
  tiles,
}) => {
  tiles.answer = (response, { z }) => (z > 13 ? answers.status(404) : answers.picture)(response);
  const deepestAsked = () => Math.max(...tiles.requests.map(({ z }) => z));
  await user.press("Open sample area");
  await tiledShare(user).toBeGreaterThan(0.5);
  const before = deepestAsked();
  await user.press("Zoom in", "Zoom in");
  await expect.poll(deepestAsked).toBeGreaterThan(before);
  await tiledShare(user).toBeGreaterThan(0.5);
  await expect(user.text(BANNER)).toBeHidden();
});

for (const [cause, answer] of [
  [/refused access \(403\)/, answers.status(403)],
  [/no map here \(404\)/, answers.status(404)],
]) {
  test(`the banner says ${cause.source}, and the map recovers by itself`, async ({
    user,
    tiles,
  }) => {
    tiles.answer = answer;
    await user.press("Open sample area");
    await user.sees(BANNER);
    await user.sees(cause);
    await tiledShare(user).toBeLessThan(0.01);
    tiles.answer = answers.picture;
    await tiledShare(user).toBeGreaterThan(0.5);
    await expect(user.text(BANNER)).toBeHidden();
  });
}

test("tiles seen once show after a restart with no server, for that style, until cleared", async ({
  user,
  tiles,
}) => {
  await user.press("Open sample area");
  await tiledShare(user).toBeGreaterThan(0.6);
  await user.openTool("Settings");
  await user.sees(/^[1-9]\d* kB kept/);
  tiles.answer = answers.status(500);
  await user.radio("Map style", "Street").click();
  await user.restart("Sample Dome (made up)");
  await user.sees(BANNER);
  await tiledShare(user).toBeLessThan(0.01);
  await user.openTool("Settings");
  await user.radio("Map style", "Satellite").click();
  await user.press("Back");
  await tiledShare(user).toBeGreaterThan(0.45);
  await user.openTool("Settings");
  await user.press("Clear", "Clear cache");
  await user.sees(/^0 kB kept/);
  const askedBefore = tiles.requests.length;
  await user.press("Back");
  await expect.poll(() => tiles.requests.length).toBeGreaterThan(askedBefore);
});

test("a typed tile address is not dropped on Back, nor reset by a double tap", async ({
  user,
  tiles,
}) => {
  const address = user.input("Street tile address");
  await user.press("Settings");
  await address.fill("tiles.example");
  await user.press("Back", "Apply address");
  await user.sees("Enter an address that begins with https://");
  await address.fill(tiles.templateOf("topo"));
  await user.press("Back", "Apply address", "Settings");
  await expect(address).toHaveValue(tiles.templateOf("topo"));
  await address.fill(tiles.templateOf("photo"));
  await user.button("Apply").dblclick({ delay: 100 });
  await expect(address).toHaveValue(tiles.templateOf("photo"));
});

for (const [hemisphere, place] of Object.entries({ north: UTAH, south: HOBART })) {
  test(`in the ${hemisphere}, a map file's known corner is on the right pixel, and on the map sheet`, async ({
    user,
    page,
    context,
    tiles,
  }) => {
    await user.press("Settings");
    await user.pressAndPick("Add map file", await mapFileAround(place));
    await user.sees(/kB · zoom 16/);
    await user.press("Back");
    await user.createArea();
    await context.setOffline(true);
    await tiledShare(user, SHEET_COLOR).toBeGreaterThan(0.1);
    await expect(user.text(BANNER)).toBeHidden();

    // Save puts the record in the middle of the map, where the file is scaled up.
    await user.press("Zoom in", "Zoom in");
    await user.record({ Type: "Other", Latitude: place.lat, Longitude: place.lon });
    await expect(async () => {
      const picture = await user.lookAtMap();
      expectCornerAt(picture, picture.width / 2, picture.height / 2);
    }).toPass({ timeout: 15_000 });

    await user.openTool("Export");
    const [download] = await Promise.all([
      page.waitForEvent("download"),
      user.press("Export map sheet"),
    ]);
    await page.setContent(await readFile(await download.path(), "utf8"));
    const dot = await page.locator("#records > g").boundingBox();
    const printed = PNG.sync.read(await page.screenshot());
    expectCornerAt(printed, dot.x + dot.width / 2, dot.y + dot.height / 2);
    expect(tiles.requests).toEqual([]);
  });
}

test("each area remembers its base map through a restart, until the file is removed", async ({
  user,
}) => {
  await user.press("Open sample area", "Back");
  await user.createArea();
  await user.openTool("Settings");
  const file = await mapFileAround(HOBART);
  await user.pressAndPick("Add map file", {
    ...file,
    buffer: await mbtilesOf([], { format: "pbf" }),
  });
  await user.sees(/Sheet 12.mbtiles holds vector tiles/);
  await user.radio("Map style", "Street").click();
  await user.pressAndPick("Add map file", file);
  await expect(user.radio("Map style", "Sheet 12")).toBeChecked();
  await user.press("Back");
  await tiledShare(user, SHEET_COLOR).toBeGreaterThan(0.1);
  await user.restart("Sample Dome (made up)");
  await tiledShare(user).toBeGreaterThan(0.5);
  await user.press("Back", "North Ridge");
  await user.openTool("Settings");
  await expect(user.radio("Map style", "Sheet 12")).toBeChecked();
  await user.press("Remove Sheet 12", "Remove", "Back");
  await tiledShare(user).toBeGreaterThan(0.5);
});

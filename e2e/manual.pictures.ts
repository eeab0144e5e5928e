/* Takes the manual's pictures from the built app: npm run pictures */
import { join } from "node:path";
import Papa from "papaparse";
import { test } from "./support/fixtures";
import { answers } from "./support/tile-server";

const pictureAt = (name) => join(__dirname, "../docs/pictures", name);

test.use({ deviceScaleFactor: 1.5 });
test.beforeEach(({ tiles }) => void (tiles.answer = answers.status(204)));

function hideCredit(user) {
  return user
    .text(/^Tiles from/)
    .evaluate((credit) => (credit.parentElement.style.visibility = "hidden"));
}

test("the map and the form", async ({ user, page, context }) => {
  await context.setGeolocation({ latitude: 38.7329, longitude: -109.5193, accuracy: 4 });
  await user.press("Open sample area");
  await hideCredit(user);
  await user.findOnMap("#E4502A");
  await page.screenshot({ path: pictureAt("map.png") });
  await user.press("New record");
  await user.fill({ Type: "Fault", Dip: 60, "Dip direction": 120 });
  await user.radio("Sense", "Normal").click();
  await user.fill({
    Rake: 45,
    Formation: "Painted Mudstone",
    Notes: "Calcite fibres, with steps.",
  });
  await user.findOnMap("#8E4EC6");
  await page.screenshot({ path: pictureAt("form.png") });
});

test("the stereonet", async ({ user, page }) => {
  const radians = Math.PI / 180;
  // A syncline plunging 20 toward 357, with a few degrees of scatter.
  const lines = ["Basin Shale", "Rim Sandstone", "Painted Mudstone"].flatMap((unit, depth) =>
    Array.from({ length: 13 }, (_, step) => {
      const across = step - 6;
      const off = Math.atan(-across * 0.7);
      const dip = Math.atan(Math.tan(20 * radians) / Math.cos(off)) / radians;
      return [
        `bedding,${unit}`,
        (38.7 + across ** 2 * 0.00022 - depth * 0.0026).toFixed(6),
        (-109.5 + across * 0.0011 * (1 + depth * 0.3)).toFixed(6),
        Math.round(dip + 4 * Math.sin(5 * step + 2 * depth)),
        Math.round(357 + off / radians + 6 * Math.cos(2 * step + 4 * depth)) % 360,
      ].join();
    }),
  );
  await user.createArea("Syncline");
  await user.importCsv(["type,formation,lat,lon,dip,dipdir", ...lines].join("\n"));
  await user.openTool("Stereonet");
  await hideCredit(user);
  await user.findOnMap("#E4502A");
  await page.screenshot({ path: pictureAt("stereonet.png") });
});

const PLANE = { dip: 60, dip_direction: 120 };
const VERTICAL = { ...PLANE, dip: 90 };
const ATTITUDES = {
  "030 / 60 SE": PLANE,
  Vertical: VERTICAL,
  Horizontal: { dip: 0, dip_direction: 0 },
  "Not measured": {},
};
const LINES = {
  "20 → 120": { plunge: 20, trend: 120 },
  Vertical: { plunge: 90, trend: 120 },
  Horizontal: { plunge: 0, trend: 120 },
  "Not measured": {},
};
const each = (column, ...words) =>
  Object.fromEntries(words.map((word) => [word, { ...PLANE, [column]: word.toLowerCase() }]));

const KEYS = {
  "symbols.png": {
    Bedding: {
      ...ATTITUDES,
      "Top known": { ...PLANE, way_up: "upright" },
      ...each("way_up", "Overturned"),
      "Top to SE": { ...VERTICAL, way_up: "upright" },
    },
    Contact: {
      ...ATTITUDES,
      ...each("contact_kind", "Unconformity", "Intrusive", "Gradational"),
      ...each("way_up", "Overturned"),
      ...each("certainty", "Concealed", "Inferred"),
    },
    Fault: {
      ...ATTITUDES,
      ...each("sense", "Normal", "Reverse", "Dextral", "Sinistral"),
      "Rake 45": { ...PLANE, rake: 45 },
      ...each("certainty", "Inferred"),
    },
    Joint: ATTITUDES,
    Other: { "": {} },
  },
  "custom-symbols.png": {
    Cleavage: ATTITUDES,
    Foliation: ATTITUDES,
    Vein: ATTITUDES,
    Lineation: LINES,
    "Fold hinge": LINES,
  },
};
const CELL = { width: 92, height: 92 };

for (const [file, key] of Object.entries(KEYS)) {
  test(file, async ({ user, page }) => {
    const cells = Object.entries(key).flatMap(([type, symbols], row) =>
      Object.entries(symbols).map(([caption, values], column) => ({
        x: column * CELL.width,
        y: row * CELL.height,
        caption,
        type,
        values,
      })),
    );
    const [width, height] = ["x", "y"].map((axis) => Math.max(...cells.map((cell) => cell[axis])));
    await page.setViewportSize({ width: 2200, height: 900 });
    await user.createArea();
    for (const type of "Bedding" in key ? [] : Object.keys(key))
      await user.press("Record Types", `Add ${type}`, "Back");

    // Laid out on the equator, where at zoom 18 the world is 2^26 dp both ways.
    const degrees = (dp) => ((dp * 360) / 2 ** 26).toFixed(9);
    const rows = cells.map(({ x, y, type, values }) => ({
      type,
      formation: type,
      lat: degrees(height / 2 - y),
      lon: degrees(x - width / 2),
      ...values,
    }));
    await user.chooseCsv(Papa.unparse(rows, { columns: [...new Set(rows.flatMap(Object.keys))] }));
    if ("Fault" in key) await user.checkbox("Rake from the strike direction").click();
    await user.press("Import records", "Done");
    await user.findOnMap("#E4502A");
    await page.addInitScript(() => {
      for (const name of Object.keys(localStorage))
        if (name.startsWith("view/")) localStorage[name] = '{"x":0.5,"y":0.5,"zoom":18}';
    });
    await user.restart();
    await user.findOnMap("#E4502A");

    const middle = await user.mapCentre();
    const [left, top] = [middle.x - width / 2, middle.y - height / 2];
    const label = (text, x, y, font) =>
      `<div style="position: fixed; left: ${left + x}px; top: ${top + y}px; translate: -50% -50%; font: ${font}">${text}</div>`;
    const labels = cells.flatMap(({ x, y, caption, type }) => [
      label(caption, x, y + 38, "13px SourceSans3_400Regular"),
      x === 0 ? label(type, -90, y, "15px SourceSans3_600SemiBold") : "",
    ]);
    await page.evaluate(
      (html) => document.body.insertAdjacentHTML("beforeend", html),
      labels.join(""),
    );
    await page.screenshot({
      path: pictureAt(file),
      clip: { x: left - 145, y: top - 45, width: width + 200, height: height + 105 },
    });
  });
}

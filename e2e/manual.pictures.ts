/* Takes the manual's pictures from the built app: npm run pictures */
import { join } from "node:path";
import { test } from "./support/fixtures";
import { answers } from "./support/tile-server";

const pictureAt = (name) => join(__dirname, "../docs/pictures", name);

test.use({ deviceScaleFactor: 1.5 });
test.beforeEach(({ tiles }) => void (tiles.answer = answers.status(404)));

test("the map and the form", async ({ user, page, context }) => {
  await context.setGeolocation({ latitude: 38.7356, longitude: -109.5191, accuracy: 4 });
  await user.press("Open sample area");
  await user
    .text(/^Tiles from/)
    .evaluate((credit) => (credit.parentElement.style.visibility = "hidden"));
  await user.findOnMap("#E4502A");
  await page.screenshot({ path: pictureAt("map.png") });
  await user.press("New record", "2", "1", "Next", "5", "5");
  await user.fill({
    Formation: "Painted Mudstone",
    Notes: "Cross-bedded, fining up. Ripple marks on the top surface.",
  });
  await user.findOnMap("#8E4EC6");
  await page.screenshot({ path: pictureAt("form.png") });
});

const COLUMNS = {
  "030 / 30 SE": "30,120",
  "270 / 45 N": "45,0",
  "135 / 72 SW": "72,225",
  Vertical: "90,120",
  Horizontal: "0,0",
  "Not measured": ",",
};
const ROWS = [
  "Bedding",
  "Overturned bedding",
  "Contact",
  "Fault",
  "Joint",
  "Vein",
  "No formation",
  "Other",
];
const CELL = { width: 100, height: 70 };

test("the symbol key", async ({ user, page }) => {
  await page.setViewportSize({ width: 1900, height: 1000 });
  await user.createArea();
  await user.press("Record Types", "Add type");
  await user.fill({ "Type name": "Vein" });
  await user.press("Save", "Back");

  // Laid out on the equator, where at zoom 18 a degree is 2^26 / 360 dp both ways.
  const degrees = (dp) => ((dp * 360) / 2 ** 26).toFixed(9);
  const lines = ROWS.flatMap((name, row) =>
    Object.values(COLUMNS)
      .slice(0, { "Overturned bedding": 3 }[name])
      .map((angles, column) =>
        [
          name === "No formation" ? "bedding," : `${name},${name}`,
          degrees(-row * CELL.height),
          degrees(column * CELL.width),
          angles,
        ].join(),
      ),
  );
  await user.importCsv(["type,formation,lat,lon,dip,dipdir", ...lines].join("\n"));
  await user.findOnMap("#E4502A");

  const middle = await user.mapCentre();
  const [left, top] = [middle.x - 2.5 * CELL.width, middle.y - 3.5 * CELL.height];
  const caption = (text, x, y) =>
    `<div style="position: fixed; left: ${x}px; top: ${y}px; translate: -50% -50%; font: 15px SourceSans3_600SemiBold">${text}</div>`;
  const captions = [
    ...Object.keys(COLUMNS).map((text, column) =>
      caption(text, left + column * CELL.width, top - 55),
    ),
    ...ROWS.map((text, row) =>
      caption(text.replace("Vein", "Custom (Vein)"), left - 120, top + row * CELL.height),
    ),
  ];
  await page.evaluate(
    (html) => document.body.insertAdjacentHTML("beforeend", html),
    captions.join(""),
  );
  await page.screenshot({
    path: pictureAt("symbols.png"),
    clip: { x: left - 210, y: top - 80, width: 780, height: 610 },
  });
});

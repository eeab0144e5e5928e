import { expect } from "@playwright/test";
import { readFile } from "node:fs/promises";
import Papa from "papaparse";
import { PNG } from "pngjs";
import { colorAt, degreesApart, middleOf, pixelsOf, pngOf, readSymbol, rgbOf } from "./pictures";

export function photoOf(hex) {
  return { name: "outcrop.png", mimeType: "image/png", buffer: pngOf(400, 300, () => rgbOf(hex)) };
}

export function rowsOf(csv) {
  return Papa.parse(String(csv), { header: true, skipEmptyLines: true }).data;
}

/** What a user does, through the roles and names that a screen reader would find. */
export function geologistAt(page) {
  const byRole =
    (role) =>
    (name, within = page) =>
      within.getByRole(role, { name, exact: true });
  const [button, input, checkbox, radiogroup] = ["button", "textbox", "checkbox", "radiogroup"].map(
    byRole,
  );
  const radio = (group, name) => byRole("radio")(name, radiogroup(group));
  const text = (words) =>
    page.getByText(words, { exact: typeof words === "string" }).filter({ visible: true });
  const map = byRole("img")("Map");
  const form = page.getByRole("form");
  const dialog = page.getByRole("dialog");

  async function press(...names) {
    for (const name of names) await button(name).click();
  }

  async function pressAndPick(name, files) {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(name)]);
    await chooser.setFiles(files);
  }

  const user = {
    button,
    input,
    checkbox,
    radio,
    radiogroup,
    text,
    map,
    form,
    dialog,
    press,
    pressAndPick,
    legend: byRole("region")("Legend"),
    fact: byRole("group"),
    row: (name) => page.getByRole("button", { name: new RegExp(`^${name} `) }),
    sees: (words) => expect(text(words)).toBeVisible(),

    async createArea(name = "North Ridge") {
      await press("Create area");
      await input("Area name").fill(name);
      await press("Create");
      await expect(map).toBeVisible();
    },

    /** Opens a tool from the toolbar, or from its sheet in a narrow window. */
    async openTool(name) {
      await expect(map).toBeVisible();
      if (await button("Tools").isVisible()) await press("Tools");
      await press(name);
    },

    async addFormations(colors) {
      await user.openTool("Formations");
      for (const [name, color] of Object.entries(colors)) {
        await press("Add formation");
        await input("Formation name").fill(name);
        await input("Colour").fill(color);
        await press("Save");
        await expect(dialog).toBeHidden();
      }
      await press("Back");
    },

    async select(label, option) {
      await page.getByRole("button", { name: new RegExp(`^${label}: `) }).click();
      await radio(label, option).click();
    },

    /** Fills the open form. Keys are the names of its inputs and radio groups. */
    async fill(values) {
      for (const [name, value] of Object.entries(values)) {
        if (/^(Latitude|UTM zone)$/.test(name) && !(await input(name).isVisible()))
          await press("Enter manually");
        if (/^(Type|Sense|Certainty|Contact kind)$|formation$/i.test(name))
          await radio(name, value).click();
        else await input(name).fill(String(value));
      }
    },

    async save() {
      await press("Save");
      await expect(form).toBeHidden();
    },

    async record(values) {
      await press("New record");
      await user.fill(values);
      await user.save();
    },

    /** Quits without warning, starts again from the home screen and opens the area. */
    async restart(areaName = "North Ridge") {
      await page.goto("/");
      await press(areaName);
    },

    async chooseCsv(csv) {
      await user.openTool("Import");
      await pressAndPick("Choose file", {
        name: "field.csv",
        mimeType: "text/csv",
        buffer: Buffer.from(csv),
      });
    },

    async importCsv(csv, kind = "records") {
      await user.chooseCsv(csv);
      await press(`Import ${kind}`, "Done");
    },

    /** Exports, after `choose` has had its say, and gives each downloaded file by name. */
    async exportFiles(count = 1, choose = async () => {}) {
      await user.openTool("Export");
      await choose();
      const downloads = [];
      page.on("download", (download) => downloads.push(download));
      await press("Export CSV");
      await expect.poll(() => downloads.length).toBe(count);
      await press("Back");
      const read = async (download) => [
        download.suggestedFilename(),
        await readFile(await download.path()),
      ];
      return Object.fromEntries(await Promise.all(downloads.map(read)));
    },

    exportRows: async () => rowsOf(Object.values(await user.exportFiles())[0]),

    /** A screenshot of the part of the map that no panel covers. */
    async lookAtMap() {
      return PNG.sync.read(await page.screenshot({ clip: await map.boundingBox() }));
    },

    async mapCentre() {
      const { width, height } = await map.boundingBox();
      return { x: width / 2, y: height / 2 };
    },

    /** Measures, from the screen's pixels, the symbol in the middle of the map. */
    async seesSymbol({ color, strike, dipDirection }) {
      const density = await page.evaluate(() => devicePixelRatio);
      await expect(async () => {
        const picture = await user.lookAtMap();
        const symbol = readSymbol(
          picture,
          color,
          { x: picture.width / 2, y: picture.height / 2 },
          density,
        );
        expect(pixelsOf(picture, color, 1).length, "pixels of the exact colour").toBeGreaterThan(
          20,
        );
        expect(degreesApart(symbol.lineDeg, strike, 180), "error in strike").toBeLessThan(1);
        expect(degreesApart(symbol.tickDeg, dipDirection), "error in the tick").toBeLessThan(1);
      }).toPass({ timeout: 15_000 });
    },

    async seesPhoto(name, color) {
      const middleColor = (png) => colorAt(png, png.width / 2, png.height / 2);
      await expect
        .poll(async () => middleColor(PNG.sync.read(await byRole("img")(name).screenshot())))
        .toBe(color);
    },

    /** Where on the map the symbols of a colour are, once the map has stopped moving. */
    async findOnMap(color) {
      let last;
      await expect(async () => {
        const before = last;
        last = middleOf(pixelsOf(await user.lookAtMap(), color));
        expect([last, Number.isNaN(last.x)]).toEqual([before, false]);
      }).toPass({ timeout: 15_000, intervals: [400] });
      return last;
    },

    /** Spreads two fingers about a point until they are `scale` times as far apart. */
    async pinch({ x, y }, scale) {
      const session = await page.context().newCDPSession(page);
      const touch = (type, gap) =>
        session.send("Input.dispatchTouchEvent", {
          type,
          touchPoints: gap
            ? [
                { x: x - gap, y, id: 0 },
                { x: x + gap, y, id: 1 },
              ]
            : [],
        });
      await touch("touchStart", 50);
      for (let step = 1; step <= 20; step++) await touch("touchMove", 50 * scale ** (step / 20));
      await touch("touchEnd");
    },

    async longPress({ x, y }) {
      await page.mouse.click(x, y, { delay: 900 });
    },

    /** Drags and comes to a stop before letting go, so that nothing is flung. */
    async drag(from, to) {
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      await page.mouse.move(to.x, to.y, { steps: 12 });
      // A fling's speed is taken from the last 20 moves at most.
      for (let move = 1; move <= 24; move++) {
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await page.mouse.move(to.x, to.y + move / 1000);
      }
      await page.mouse.up();
    },
  };
  return user;
}

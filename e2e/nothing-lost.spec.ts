import { expect, test } from "./support/fixtures";
import { geologistAt } from "./support/geologist";
import { changeStoredFile } from "./support/stored-files";

const FIRST_RECORD = "journal/0/1.json";

test.beforeEach(async ({ user }) => {
  await user.createArea();
  await user.record({});
  await user.record({});
});

test("a second tab waits until the first has closed, and asks the browser to keep the storage", async ({
  page,
  context,
}) => {
  const tab = await context.newPage();
  await tab.addInitScript(
    () => (navigator.storage.persist = async () => (window.wasAskedToPersist = true)),
  );
  await tab.goto("/");
  await geologistAt(tab).sees("The notebook is open in another tab");
  await page.close();
  await geologistAt(tab).sees(/^2 records/);
  expect(await tab.evaluate(() => window.wasAskedToPersist)).toBe(true);
});

test("a cut-off file is reported, and the rest opens", async ({ user, page }) => {
  await changeStoredFile(page, FIRST_RECORD, (text) => text.slice(0, 50));
  await user.restart();
  await user.sees(/^1 file could not be read/);
  await expect(user.row("NR-002")).toBeVisible();
});

test("a file of a newer format is reported, and a save says why it is refused", async ({
  user,
  page,
}) => {
  await changeStoredFile(page, FIRST_RECORD, () => '{"format":2}');
  await user.restart();
  await user.sees(/^Part of the notebook was saved by a newer version/);
  await user.press("New record", "Horizontal", "Save");
  await user.sees(/^Not saved. .*newer version/);
  await expect(user.input("Dip")).toHaveValue("0");
});

test("a screen that throws offers a way back", async ({ user, page }) => {
  await changeStoredFile(page, FIRST_RECORD, (text) => text.replace('"lat":', '"notes":{},"lat":'));
  await user.restart();
  await user.row("NR-001").click();
  await user.sees("This screen stopped working");
  await user.press("Try again");
  await user.sees("2 records");
});

test("a reloaded screen still leads back to the map and the areas", async ({ user, page }) => {
  await user.press("Formations");
  await user.sees("No formations in this area");
  await page.reload();
  await user.press("Back");
  await user.sees("2 records");
  await user.press("Back");
  await user.sees("Mapping Areas");
  await page.goto("/areas/gone");
  await user.press("Go to Mapping Areas");
  await expect(user.button("North Ridge")).toBeVisible();
});

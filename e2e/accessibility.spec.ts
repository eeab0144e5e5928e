/* On every screen, axe finds nothing serious and no control is under 48 dp. */
import axe from "axe-core";
import { backUp } from "./support/backups";
import { expect, test as base } from "./support/fixtures";
import { photoOf } from "./support/geologist";
import { LANDSCAPE, PHONE } from "./support/places";

async function faultsOn(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const small = await page
    .locator("button, input, textarea, [role=radio], [role=checkbox], [role=switch]")
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        // The whole label takes a tap for the input inside it.
        .map((each) => each.closest("label") ?? each)
        .filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < 48)
        .map((each) => each.ariaLabel ?? each.textContent),
    );
  return [
    ...violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
    ...small.map((name) => `${name} is too small`),
  ];
}

const test = base.extend({
  /** Checks the screen once the button `landmark` has come to rest on it. */
  async check({ user, page }, provide) {
    const found = [];
    await provide(async (screen, landmark) => {
      await user.button(landmark).hover();
      found.push(...(await faultsOn(page)).map((fault) => `${screen}: ${fault}`));
      // The next click is then never the second of a double tap.
      await page.keyboard.press("Shift");
    });
    expect(found).toEqual([]);
  },
});

for (const [viewport, colorScheme] of [
  [LANDSCAPE, "light"],
  [PHONE, "dark"],
]) {
  test.describe(`${viewport.width} wide and ${colorScheme}`, () => {
    test.use({ viewport, colorScheme });
    const openList = (user) => viewport === PHONE && user.press(/^\d+ records?$/);

    test("the form and the detail", async ({ user, check }) => {
      await user.createArea();
      await user.addFormations({ Mancos: "#2E9E5B", Dakota: "#8E4EC6" });
      await user.press("New record", "9", "9", "Enter manually", "Save");
      await user.pressAndPick("Take Photo", photoOf("#AA5533"));
      await check("form", "Remove photo 1");
      await user.fill({ Dip: 60, "Dip direction": 120, Formation: "Mancos" });
      await user.fill({ Type: "Contact", "Contact kind": "Unconformity" });
      await check("contact", "Save");
      await user.fill({ Type: "Fault", Sense: "Normal", Rake: 45 });
      await check("fault", "Save");
      await user.save();
      await openList(user);
      await user.row("NR-001").click();
      await check("detail", "Photo 1");
      await user.press("Photo 1");
      await check("photo", "Close photos");
    });

    test("the map, its panels and Recently deleted", async ({ user, check }) => {
      await user.press("Open sample area");
      await check("map", "New record");
      for (const [tool, closer] of [
        ["Filter", "Done"],
        ["Stereonet", "Close"],
      ]) {
        await user.openTool(tool);
        await check(tool, closer);
        await user.press(closer);
      }
      await check("map again", "New record");
      await openList(user);
      await check("list", "Select");
      await user.press("Select");
      await check("selecting", "Select all");
      await user.press("Select all", "Set formation");
      await check("correction", "Apply");
      await user.button("Cancel", user.dialog).click();
      await user.press("Delete");
      await check("toast", "Recently deleted");
      await user.press("Recently deleted");
      await check("Recently deleted", "Restore all");
    });

    test("the plain screens", async ({ user, check }) => {
      await user.press("Open sample area");
      for (const [tool, opener] of [
        ["Formations", "Add formation"],
        ["Record Types", "Add type"],
        ["Settings"],
        ["Export"],
      ]) {
        await user.openTool(tool);
        await check(tool, "Back");
        if (opener) {
          await user.press(opener);
          await check(opener, "Save");
          await user.press("Cancel");
        }
        await user.press("Back");
      }
    });

    test("Mapping Areas, Import, Restore and Merge", async ({ user, page, check }) => {
      await check("empty home", "Create area");
      await user.createArea();
      await user.chooseCsv("lat,lon,type,dip,dipdir,unit\n1,2,joint,5,6,Kd\n200,2,joint,5,6,Kd");
      await check("import preview", "Import records");
      await user.press(/^Latitude: /);
      await check("select", "Cancel");
      await user.press("Cancel", "Import records");
      await check("import report", "Done");
      await user.press("Done");
      const files = await backUp(user, page, 3);
      await page.goto("/");
      await check("home", "North Ridge");
      await user.pressAndPick("Restore", files);
      await check("restore", "Merge into North Ridge");
      await user.press("Merge into North Ridge");
      await user.sees(/1 the same/);
      await check("merge", "Back");
    });
  });
}

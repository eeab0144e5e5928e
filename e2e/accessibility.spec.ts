import axe from "axe-core";
import { expect, test } from "./support/fixtures";
import { photoOf } from "./support/geologist";
import { LANDSCAPE, PHONE } from "./support/places";

for (const [viewport, colorScheme] of [
  [LANDSCAPE, "light"],
  [PHONE, "dark"],
]) {
  test.describe(`${viewport.width} wide and ${colorScheme}`, () => {
    test.use({ viewport, colorScheme });

    test("axe finds nothing serious on any screen, and no control is under 48 dp", async ({
      user,
      page,
    }) => {
      test.slow();
      const found = [];
      async function check(screen, landmark) {
        await user.button(landmark).hover();
        await page.evaluate(axe.source);
        const { violations } = await page.evaluate(() => window.axe.run());
        for (const { id, impact, nodes } of violations) {
          if (impact === "serious" || impact === "critical")
            found.push(`${screen}: ${id}: ${nodes[0].html.slice(0, 200)}`);
        }
        const small = await page
          .locator("button, input, textarea, [role=radio], [role=checkbox], [role=switch]")
          .filter({ visible: true })
          .evaluateAll((controls) =>
            controls
              .filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < 48)
              .map((each) => each.ariaLabel ?? each.textContent),
          );
        found.push(...small.map((name) => `${screen}: ${name} is too small`));
      }

      await check("empty home", "Create area");
      await user.press("Open sample area");
      await check("map", "New record");
      await user.press("New record", "9", "9", "Enter manually", "Save");
      await user.pressAndPick("Take Photo", photoOf("#AA5533"));
      await check("form", "Remove photo 1");
      await user.press("Horizontal");
      await user.save();
      if (viewport === PHONE) {
        await user.press("54 records");
        await check("list", "Close");
      }
      await user.row("SD-054").click();
      await check("detail", "Photo 1");
      await user.press("Photo 1");
      await check("photo", "Close photos");
      await user.press("Close photos", "Close");
      await user.openTool("Filter");
      await check("filter", "Done");
      await user.press("Done");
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
      await user.chooseCsv("lat,lon,unit\n1,2,Kd\n200,2,Kd");
      await check("import preview", "Import records");
      await user.press("Import records");
      await check("import report", "Done");
      await user.press("Done", "Back");
      await check("home", "Create area");
      expect(found).toEqual([]);
    });
  });
}

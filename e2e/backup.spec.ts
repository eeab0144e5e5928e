import { backUp, loseTheTablet } from "./support/backups";
import { expect, test } from "./support/fixtures";
import { photoOf } from "./support/geologist";

test("a backup restores the whole area into an empty browser", async ({ user, page }) => {
  await user.createArea();
  await user.addFormations({ Madison: "#2E9E5B" });
  await user.press("Record Types", "Add type", "Add field");
  await user.fill({ "Type name": "Dyke", "Field 1 label": "Rock" });
  await user.press("Save", "Back", "New record");
  await user.fill({
    Type: "Dyke",
    Dip: 80,
    "Dip direction": 200,
    Formation: "Madison",
    Rock: "Basalt",
  });
  await user.pressAndPick("Take Photo", photoOf("#AA5533"));
  await user.seesPhoto("Photo 1", "#AA5533");
  await user.save();
  const rows = await user.exportRows();

  await page.goto("/");
  await user.sees("1 record not backed up");
  await user.press("Delete North Ridge");
  await expect(user.dialog).toContainText("1 record not backed up");
  await user.press("Cancel", "North Ridge");
  const files = await backUp(user, page, 4);
  await page.goto("/");
  await user.sees(/^1 record · /);
  await expect(user.text(/not backed up/)).toBeHidden();

  await loseTheTablet(user, page);
  const damaged = {
    ...files[0],
    buffer: Buffer.from(String(files[0].buffer).replace("Basalt", "B")),
  };
  await user.pressAndPick("Restore", damaged);
  await user.sees(`${damaged.name} is damaged: it has changed since it was written.`);
  await expect(user.button("Restore area")).toBeDisabled();
  await user.press("Back");

  await user.pressAndPick("Restore", files);
  await user.sees("1 record · 1 photo · 1 formation · 1 custom type");
  await user.press("Restore area");
  await user.row("NR-001").click();
  await expect(user.fact("Rock")).toContainText("Basalt");
  await expect(user.fact("Position from")).toContainText("GPS ±4 m");
  await user.seesPhoto("Photo 1", "#AA5533");
  expect(await user.exportRows()).toEqual(rows);
});

test("a partner's backup is compared, merged and undone", async ({ user, page }) => {
  const table = (...rows) =>
    ["id,name,type,latitude,longitude,dip,dip_direction", ...rows].join("\n");
  const bed = (name, dip) => `${name},${name},Bedding,38.7,-109.5,${dip},120`;
  const dips = async () => (await user.exportRows()).map(({ name, dip }) => name + dip).sort();
  await user.createArea("South Valley");
  await user.importCsv(table(bed("A", 10), bed("B", 25), bed("C", 35), bed("D", 40)));
  const files = await backUp(user, page, 3);
  await loseTheTablet(user, page);
  await user.createArea();
  await user.importCsv(table(bed("A", 10), bed("B", 20), bed("C", 30), bed("E", 50)));
  await user.press("Back");

  await user.pressAndPick("Restore", files);
  await user.press("Merge into North Ridge");
  await user.sees("1 new, 1 the same, 2 differ");
  await expect(user.fact("Differences in B")).toContainText("Dip20°25°");
  await user.radio("All that differ", "Take theirs").click();
  await user.radio("C", "Keep both").click();
  await user.press("Merge");
  await user.sees("Merged 3 records");
  expect(await dips()).toEqual(["A10", "B25", "C30", "C35", "D40", "E50"]);
  await user.row("D").click();
  await user.sees(/South Valley/);
  await user.press("Undo");
  await user.sees("4 records");
  expect(await dips()).toEqual(["A10", "B20", "C30", "E50"]);
});

test("Mapping Areas queries a name in use, and reaches Settings and the sample area", async ({
  user,
}) => {
  await user.createArea();
  await user.press("Back", "Create area");
  await user.input("Area name").fill("north  ridge");
  await user.input("Area name").press("Enter");
  await user.sees(/^There is already an area named North Ridge/);
  await expect(user.button("Create anyway")).toBeVisible();
  await user.press("Cancel", "Settings");
  await expect(user.radiogroup("Distances")).toBeVisible();
  await user.press("Back", "Open sample area", "Back", "Open sample area", "Back");
  await expect(user.text(/^Sample Dome/)).toHaveCount(1);
});

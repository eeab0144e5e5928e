/* The specification's eleven acceptance checks, in its order. */
import { expect, test } from "./support/fixtures";
import { photoOf } from "./support/geologist";
import { pixelsOf } from "./support/pictures";
import { answers } from "./support/tile-server";

const GREEN = "#2E9E5B";
const PURPLE = "#8E4EC6";
const BED = { Dip: 30, "Dip direction": 120 };

test("1. a new area opens on a map with no symbols and an empty legend", async ({ user }) => {
  await user.sees("No mapping areas yet");
  await user.createArea("North Ridge");
  await user.sees("North Ridge");
  await user.sees("0 records");
  await expect(user.legend).toContainText("No formations yet");
  expect(pixelsOf(await user.lookAtMap(), "#808080", 0).length).toBeLessThan(20);
});

test("2. two formations appear in order, in the list and on the wheel", async ({ user }) => {
  await user.createArea();
  await user.addFormations({ Mancos: GREEN, Dakota: PURPLE });
  await user.press("Formations");
  await expect(user.text(/^(Mancos|Dakota)$/)).toHaveText(["Mancos", "Dakota"]);
  await user.press("Back", "New record");
  await expect(user.radiogroup("Formation").getByRole("radio")).toHaveText([
    "No formation",
    "Mancos",
    "Dakota",
  ]);
});

test("3. a bed of 30 toward 120 strikes 030, with its tick to the SE, in its formation's colour", async ({
  user,
  page,
}) => {
  await user.createArea();
  await user.addFormations({ Mancos: GREEN });
  await user.record({ ...BED, Formation: "Mancos" });
  await user.seesSymbol({ color: GREEN, strike: 30, dipDirection: 120 });
  const { x, y } = await user.mapCentre();
  await page.mouse.click(x + 10, y - 10);
  await expect(user.fact("Strike")).toHaveText("Strike030");
});

test("4. a dip of 95 is refused", async ({ user }) => {
  await user.createArea();
  await user.press("New record", "9", "5", "Next", "1", "Save");
  await user.sees("Dip must be 0–90");
  await user.press("Cancel", "Discard");
  await user.sees("0 records");
});

test("5. with location denied, the form asks for a position and marks it manual", async ({
  user,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await user.createArea();
  await user.press("New record", "Save");
  await user.sees(/Location permission is denied. Enter the position manually/);
  await user.sees("Latitude must be −90 to 90");
  await user.fill({ Latitude: "-33.9", Longitude: "151 12 E" });
  await user.save();
  await user.row("NR-001").click();
  await expect(user.fact("Position from")).toContainText("Manual");
  await expect(user.fact("Location")).toContainText("−33.900000, 151.200000");
});

test("6. a camera photo is still there after a restart", async ({ user }) => {
  await user.createArea();
  await user.record(BED);
  await user.row("NR-001").click();
  await user.press("Edit");
  await user.pressAndPick("Take Photo", photoOf("#AA5533"));
  await user.seesPhoto("Photo 1", "#AA5533");
  await user.save();
  await user.restart();
  await user.row("NR-001").click();
  await user.seesPhoto("Photo 1", "#AA5533");
});

test("7. a formation that 3 records use cannot be deleted", async ({ user }) => {
  await user.createArea();
  await user.addFormations({ Madison: GREEN, Unused: PURPLE });
  await user.record({ ...BED, Formation: "Madison" });
  await user.record({ Type: "Joint" });
  await user.record({ Type: "Contact", "Lower formation": "Madison" });
  await user.press("Formations", "Delete Unused");
  await expect(user.button("Unused")).toBeHidden();
  await user.press("Delete Madison");
  await user.sees(/Madison is used by 3 records/);
  await expect(user.button("Madison")).toBeVisible();
});

test("8. a sixth custom type cannot be added, and the screen says why", async ({ user }) => {
  await user.createArea();
  await user.press("Record Types");
  for (const name of ["Vein", "Dyke", "Foliation", "Cleavage", "Sample"]) {
    await user.press("Add type");
    await user.input("Type name").fill(name);
    await user.press("Save");
  }
  await user.sees(/at most 5 custom types/);
  await expect(user.button("Add type")).toBeDisabled();
});

test("9. an export of 4 records has a header, 4 rows and the right strikes", async ({ user }) => {
  await user.createArea();
  for (const direction of [120, 45, 89.9, 360])
    await user.record({ Dip: 30, "Dip direction": direction });
  expect((await user.exportRows()).map(({ strike }) => strike)).toEqual([
    "30",
    "315",
    "359.9",
    "270",
  ]);
});

test("10. of 10 rows, the one at latitude 200 is skipped and reported as row 2", async ({
  user,
}) => {
  const rows = Array.from(
    { length: 10 },
    (_, index) => `S${index},bedding,${index === 1 ? 200 : 38 + index / 1000},-109,30,120`,
  );
  await user.createArea();
  await user.chooseCsv(["name,type,latitude,longitude,dip,dip_direction", ...rows].join("\n"));
  await user.press("Import records");
  await user.sees("9 imported");
  await user.sees("1 skipped");
  await user.sees("Row 2 (line 3): Latitude must be −90 to 90, found 200");
  await user.press("Done");
  await user.sees("9 records");
});

test("11. offline with no tile ever cached, a record saves and shows under the banner", async ({
  user,
  context,
  tiles,
}) => {
  tiles.answer = answers.silence;
  await user.createArea();
  await context.setOffline(true);
  await user.addFormations({ Mancos: GREEN });
  await user.record({ ...BED, Formation: "Mancos" });
  await user.sees("Offline – showing cached map");
  await user.seesSymbol({ color: GREEN, strike: 30, dipDirection: 120 });
  const { x, y } = await user.mapCentre();
  const number = pixelsOf(await user.lookAtMap(), "#141414", 40).filter(
    (pixel) => Math.hypot(pixel.x - x, pixel.y - y) < 40,
  );
  expect(number.length).toBeGreaterThan(30);
});

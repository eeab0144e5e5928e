import { expect, test } from "./support/fixtures";
import { photoOf } from "./support/geologist";
import { storedPaths } from "./support/stored-files";

test.beforeEach(async ({ user }) => {
  await user.createArea();
});

test("an area is renamed, and deleted with its files after a count of what goes", async ({
  user,
  page,
}) => {
  await user.press("New record");
  await user.pressAndPick("Take Photo", photoOf("#AA5533"));
  await user.seesPhoto("Photo 1", "#AA5533");
  await user.save();
  await user.press("Back", "Rename North Ridge");
  await user.input("Area name").fill(" ");
  await user.press("Save");
  await user.sees("Name is required");
  await user.input("Area name").fill("<b>South</b>");
  await user.press("Save");
  await user.sees(/1 record · Edited \d+ \w+ \d{4}/);
  await user.press("Delete <b>South</b>");
  await user.sees(/1 record and 1 photo/);
  await user.press("Delete");
  await user.sees("No mapping areas yet");
  expect(await storedPaths(page)).toEqual([]);
});

test("a dragged formation keeps its new place in the wheel and legend after a restart", async ({
  user,
  page,
}) => {
  await user.addFormations({ Amsden: "#2E9E5B", Madison: "#8E4EC6", Tensleep: "#E4502A" });
  await user.press("Formations");
  const handleOf = (name) => page.getByTestId(`drag ${name}`).boundingBox();
  const top = await handleOf("Amsden");
  // The list takes no drag in its first tenth of a second, while it measures its rows.
  await expect(async () => {
    const from = await handleOf("Tensleep");
    await user.drag({ x: from.x + 20, y: from.y + 30 }, { x: top.x + 20, y: top.y + 10 });
    await expect(user.button("Move Tensleep up")).toBeDisabled({ timeout: 3000 });
  }).toPass({ timeout: 20_000 });
  await user.press("Move Amsden down");
  await expect(user.button("Move Amsden down")).toBeDisabled();
  await user.restart();
  await expect(user.legend).toContainText("Tensleep0Madison0Amsden0");
  await user.press("New record");
  await expect(user.radiogroup("Formation").getByRole("radio")).toHaveText([
    "No formation",
    "Tensleep",
    "Madison",
    "Amsden",
  ]);
});

test("a formation with a taken name or a bad colour is refused, and what was typed stays", async ({
  user,
}) => {
  await user.addFormations({ Madison: "#E4502A" });
  await user.press("Formations", "Add formation");
  await expect(user.input("Colour")).not.toHaveValue("#E4502A");
  await user.input("Formation name").fill("MADISON");
  await user.input("Colour").fill("red");
  await user.press("Save");
  await user.sees("This area already has a formation named Madison");
  await user.sees(/Colour must be six hex digits/);
  await expect(user.input("Formation name")).toHaveValue("MADISON");
});

test("a planar Vein with all three kinds of field is recorded, drawn, shown, exported and protected", async ({
  user,
}) => {
  await user.addFormations({ Madison: "#2E9E5B" });
  await user.press(
    "Record Types",
    "Add type",
    "Add field",
    "Add field",
    "Add field",
    "Add field",
    "Add field",
  );
  await expect(user.button("Add field")).toBeDisabled();
  await user.sees(/at most 5 fields/);
  await user.press("Remove field 5", "Remove field 4");
  await user.radio("Field 2 kind", "Number").click();
  await user.radio("Field 3 kind", "Choice").click();
  await user.fill({
    "Type name": "Vein",
    "Field 1 label": "Texture",
    "Field 2 label": "Width",
    "Field 3 label": "Fill",
    "Field 3 choices, one to a line": "quartz\ncalcite\n",
  });
  await user.press("Save", "Back", "New record");

  await user.fill({
    Type: "Vein",
    Dip: 80,
    "Dip direction": 200,
    Formation: "Madison",
    Texture: "fibrous",
    Width: "thin",
  });
  await user.select("Fill", "calcite");
  await user.press("Save");
  await user.sees("Width must be a number");
  await user.fill({ Width: "2,5" });
  await user.save();
  await user.seesSymbol({ color: "#2E9E5B", strike: 110, dipDirection: 200 });

  await user.restart();
  await user.map.click();
  for (const [label, value] of Object.entries({
    Strike: "110",
    Texture: "fibrous",
    Width: "2.5",
    Fill: "calcite",
  })) {
    await expect(user.fact(label)).toHaveText(label + value);
  }
  expect(await user.exportRows()).toMatchObject([
    { type: "Vein", custom1: "fibrous", custom2: "2.5", custom3: "calcite" },
  ]);
  await user.press("Record Types", "Delete Vein");
  await user.sees(/Vein is used by 1 record/);
  await user.press("Vein", "Remove field 2", "Save");
  await user.sees(/Width has values in 1 record/);
});

test("the units change what is shown, last through a restart, and leave the export alone", async ({
  user,
}) => {
  await user.record({});
  await user.press("Settings");
  await user.input("Street tile address").fill("tiles.example");
  await user.press("Apply");
  await user.sees("Enter an address that begins with https://");
  await user.radio("Distances", "Feet").click();
  await user.radio("Coordinates", "Degrees, minutes, seconds").click();
  await user.restart();
  await user.row("NR-001").click();
  await user.sees("Not measured");
  await expect(user.fact("Position from")).toContainText("GPS ±13 ft");
  await expect(user.fact("Location")).toContainText("38°44′02.83″N, 109°31′19.56″W");
  expect(await user.exportRows()).toMatchObject([{ latitude: "38.73412", accuracy_m: "4" }]);
});

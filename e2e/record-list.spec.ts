import { expect, test } from "./support/fixtures";
import { pixelsOf } from "./support/pictures";
import { LANDSCAPE, PORTRAIT } from "./support/places";

/** The first automatic colour. */
const RED = "#E4502A";
const HEADER = "name,type,lat,lon,dip,dipdir,unit,observed_at";
const STATION = `${HEADER}
S1,bedding,47,8,30,355,Mancos,2020-06-14T09:00:00Z
S1b,fault,47,8,60,200,Dakota,2020-06-14T09:05:00Z
S1c,joint,47,8,85,100,Dakota,2020-06-15T09:00:00Z`;
const bedsCsv = (count) =>
  [
    HEADER,
    ...Array.from({ length: count }, (_, n) => `B${n},bedding,${47 + n / 1e4},8,30,120,,`),
  ].join("\n");

test("map, list and legend agree under a filter, and a save that it would hide clears it", async ({
  user,
}) => {
  await user.createArea();
  await user.importCsv(STATION);
  await user.sees("Station S1");
  await user.row("S1").click();
  await user.press("Close", "Filter");
  await user.checkbox("Dakota").click();
  await user.checkbox("14 Jun 2020").click();
  await user.press("Done");
  await user.sees("1 of 3");
  await user.sees("1 record");
  await expect(user.legend).toContainText(/Dakota1Fault$/);
  await expect.poll(async () => pixelsOf(await user.lookAtMap(), RED).length).toBe(0);
  const filtered = await user.exportFiles(1, () =>
    user.radio("Which records", "Current filter").click(),
  );
  expect(String(Object.values(filtered)[0]).trim().split("\r\n")).toHaveLength(2);

  await user.row("S1b").click();
  await user.press("Add here");
  await user.fill({ Dip: 10, "Dip direction": 20 });
  await user.save();
  await user.sees("Saved S1d. The filter was cleared to show it.");
  await user.sees("4 readings");
  await user.input("Search records").fill("MANCOS bedding");
  await user.sees("1 record");
});

test("selected records are turned, given a formation and a type, and deleted, and each step is undone", async ({
  user,
  page,
}) => {
  const stored = async () =>
    (await user.exportRows()).map((row) =>
      `${row.type} ${row.dip_direction} ${row.formation}`.toLowerCase(),
    );
  async function tick(name) {
    await user.press("Select");
    await page.getByRole("checkbox", { name: new RegExp(`^${name} `) }).click();
  }
  await user.createArea();
  await user.importCsv(STATION);

  await user.press("Select", "Select all", "Turn");
  await user.input("Degrees clockwise").fill("9,8");
  await user.press("Apply");
  await tick("S1b");
  await user.press("Set formation");
  await user.radio("Formation", "Mancos").click();
  await user.press("Apply");
  await tick("S1");
  await user.press("Set type");
  await user.radio("Type", "Joint").click();
  await user.press("Apply");
  await tick("S1c");
  await user.press("Delete");
  await user.row("S1").click();
  await user.press("Edit");
  await expect(user.input("Dip direction")).toHaveValue("355");
  await user.fill({ "Dip direction": 5 });
  await user.save();
  expect(await stored()).toEqual(["joint 14.8 mancos", "fault 209.8 mancos"]);

  for (const step of [
    "Saved S1",
    "Deleted S1c",
    "Changed S1 to Joint",
    "Set S1b to Mancos",
    "Turned 3 records 9.8° clockwise",
  ]) {
    await user.sees(step);
    await user.button("Undo").press("Enter");
  }
  await expect(user.button("Undo")).toBeHidden();
  expect(await stored()).toEqual(["bedding 355 mancos", "fault 200 dakota", "joint 100 dakota"]);
});

test("the tools spare ticked records that the search hides, and outlast a turn of the tablet", async ({
  user,
  page,
}) => {
  await user.createArea();
  await user.importCsv(STATION.replace("S1b", "F7"));
  await user.press("Select", "Select all");
  await user.input("Search records").fill("dakota");
  await user.sees("2 selected");
  await user.sees("Station S1");
  await user.sees("2 of 3 readings");
  await expect(page.getByRole("checkbox", { name: /^F7 / })).toContainText("14 Jun 2020");
  await user.press("Turn");
  await user.input("Degrees clockwise").fill("90");
  await page.setViewportSize(PORTRAIT);
  await expect(page.getByLabel("Record list")).toBeAttached();
  await user.press("Apply");
  await user.sees("Turned 2 records 90° clockwise");
  await page.setViewportSize(LANDSCAPE);
  expect((await user.exportRows()).map((row) => row.dip_direction)).toEqual(["355", "290", "190"]);
});

test("the list is out of reach under the form, keeps its place on Cancel, and shows what is saved", async ({
  user,
  page,
}) => {
  await user.createArea();
  await user.importCsv(bedsCsv(300));
  await user.row("B299").hover();
  await page.mouse.wheel(0, 2000);
  await expect(user.row("B267")).toBeInViewport();

  await user.press("New record");
  for (const covered of [
    page.getByText("B267"),
    page.getByLabel("Search records"),
    page.getByLabel("Legend"),
    page.getByText("Export"),
  ])
    await expect(covered).toBeHidden();
  await user.press("Cancel");
  await expect(user.row("B267")).toBeInViewport();

  for (const name of ["First", "Second"]) {
    await user.record({ Name: name, Dip: 10, "Dip direction": 20 });
    await expect(user.row(name)).toBeInViewport();
    await user.row(name).hover();
    await page.mouse.wheel(0, 2000);
    await expect(user.row("B269")).toBeInViewport();
  }
});

test("the list keeps its place under another screen, a panel and a deletion", async ({
  user,
  page,
}) => {
  await user.createArea();
  await user.importCsv(bedsCsv(300));
  await user.row("B299").hover();
  await page.mouse.wheel(0, 2000);
  await expect(user.row("B266")).toBeInViewport();
  for (const steps of [
    ["Formations", "Back"],
    ["Stereonet", "Close"],
  ]) {
    await user.press(...steps);
    await expect(user.row("B266")).toBeInViewport();
  }
  await user.row("B266").click();
  await user.press("Delete");
  await expect(user.row("B265")).toBeInViewport();
});

test("a double tap on the bottom row, on Duplicate or on + neither deletes nor stores a record", async ({
  user,
  page,
}) => {
  await user.createArea();
  await user.importCsv(bedsCsv(20));
  const tools = await user.button("Select").boundingBox();
  await page.mouse.dblclick(tools.x + 30, tools.y - 3, { delay: 100 });
  await user.button("Duplicate").dblclick({ delay: 100 });
  await user.press("Cancel");
  await user.button("Close").press("Enter");
  await page.setViewportSize(PORTRAIT);
  await expect(user.button("20 records")).toBeVisible();
  await user.button("New record").dblclick({ delay: 100 });
  await user.press("Cancel");
  await user.sees("20 records");
});

test("a long list survives a turn of the tablet and another screen opened at once", async ({
  user,
  page,
}) => {
  await page.setViewportSize(PORTRAIT);
  await user.createArea();
  await user.importCsv(bedsCsv(300));
  await page.setViewportSize(LANDSCAPE);
  await user.press("Import");
  await expect(user.button("Choose file")).toBeVisible();
  await expect(page.getByText("B299")).toHaveCount(0);
  await user.press("Back");
  await expect(user.row("B299")).toBeVisible();
});

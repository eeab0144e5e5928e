import { expect, test } from "./support/fixtures";
import { photoOf, rowsOf } from "./support/geologist";

const PLAIN = "type,lat,lon,dip,dipdir";

test("an export imported into an empty area gives every record, formation, colour and order", async ({
  user,
}) => {
  const exportBoth = () => user.exportFiles(2, () => user.checkbox("Formations").click());
  await user.press("Open sample area");
  const files = await exportBoth();
  expect(Object.keys(files).join()).toMatch(
    /^Sample-Dome-made-up_[\d-]{10}_records.csv,.*_formations.csv$/,
  );
  const [records, formations] = Object.values(files);
  await user.press("Back");
  await user.createArea("Copy");
  await user.importCsv(records);
  await user.importCsv(formations, "formations");
  const [recordsAgain, formationsAgain] = Object.values(await exportBoth());
  // The sample's own types are not on a new area's list, so their records come back as Other.
  const builtIn = (csv) =>
    rowsOf(csv)
      .filter(({ type }) => /bedding|contact|fault|joint/.test(type))
      .map((row) => ({ ...row, area: "" }));
  expect(builtIn(recordsAgain)).toEqual(builtIn(records));
  expect(rowsOf(recordsAgain)).toHaveLength(rowsOf(records).length);
  expect(formationsAgain).toEqual(formations);
});

test("photos are exported as files named by record id, and come back with their CSV", async ({
  user,
}) => {
  const photo = photoOf("#AA5533");
  await user.createArea();
  await user.press("New record");
  await user.pressAndPick("Take Photo", photo);
  await user.seesPhoto("Photo 1", "#AA5533");
  await user.save();
  const files = await user.exportFiles(2, () => user.checkbox("Photos").click());
  const [{ id, photos }] = rowsOf(Object.values(files)[0]);
  expect(photos).toBe(`${id}_1.png`);
  expect(files[photos]).toEqual(photo.buffer);

  await user.press("Back");
  await user.createArea("Copy");
  await user.openTool("Import");
  await user.pressAndPick(
    "Choose file",
    Object.entries(files).map(([name, buffer]) => ({ name, mimeType: "", buffer })),
  );
  // The second tap falls where Done appears.
  await user.button("Import records").dblclick({ position: { x: 700, y: 20 }, delay: 100 });
  await user.sees("1 photo attached.");
  await user.press("Done");
  await user.row("NR-001").click();
  await user.seesPhoto("Photo 1", "#AA5533");
});

test("what a file leaves open is asked before anything is imported", async ({ user }) => {
  await user.createArea();
  await user.chooseCsv(
    "Structure\tTrd/Strk\tPlg/Dip\tLongitude\tLatitude\tDate\nS0\t115\t59\t-52.6\t47.6\t03/06/2026",
  );
  await user.sees(/^No dip or plunge column was found/);
  await user.select("Strike", "Trd/Strk");
  await user.select("Dip", "Plg/Dip");
  await user.select("S0", "Bedding");
  await user.checkbox("Right-hand rule").click();
  await expect(user.button("Import records")).toBeDisabled();
  await user.radio("Date order", "Day first").click();
  await user.press("Import records", "Done");
  await user.sees("3 Jun 2026");
  await expect(user.row("NR-001")).toContainText("115 / 59 SWBedding");
});

test("ids already in use are asked about once", async ({ user }) => {
  await user.createArea();
  await user.importCsv(`${PLAIN},id,name\njoint,1,2,,,1,Mine`);
  for (const [choice, names] of [
    ["Skip", "Mine"],
    ["Overwrite", "Theirs"],
    ["Keep both", "Theirs,Theirs"],
  ]) {
    await user.chooseCsv(`${PLAIN},id,name\njoint,3,4,,,1,Theirs`);
    await user.press("Import records");
    await user.sees("1 row with an id already in use");
    await user.press(choice, "Done");
    expect((await user.exportRows()).map(({ name }) => name).join()).toBe(names);
  }
});

test("a word becomes a type, and the import can be undone from its report later", async ({
  user,
}) => {
  await user.createArea();
  await user.chooseCsv(`${PLAIN}\nCleavage,46.1,8.1,70,130`);
  await user.press("Make this a type");
  await user.sees("1 Cleavage; 0 with no angles; at one place, near 46.1 N, 8.1 E");
  await user.press("Import records", "Done");
  await expect(user.row("NR-001")).toContainText("Cleavage");
  await user.openTool("Import");
  await user.press("Open report", "Undo import");
  await user.sees("This import was undone.");
  await user.press("Done");
  await expect(user.row("NR-001")).toHaveCount(0);
});

test("a report opens again after a restart, with nothing left to undo", async ({ user }) => {
  await user.createArea();
  await user.chooseCsv("name,colour,code,age\nMancos,#112233,Km,Cretaceous\nTotal,,,");
  await user.checkbox("code").click();
  await user.press("Import formations", "Done");
  await user.restart();
  await user.openTool("Import");
  await user.press("Open report");
  await user.sees("Left out: code");
  await user.sees("Row 2 (line 3): It is a total, and not a formation");
  await expect(user.button("Undo import")).toHaveCount(0);
});

test("a file whose positions are all 0, 0 cannot be imported", async ({ user }) => {
  await user.createArea();
  await user.chooseCsv(`${PLAIN}\njoint,0,0,70,130\njoint,0.0,0.0,60,120`);
  await user.sees(/^This file has no positions/);
  await expect(user.button("Import records")).toBeDisabled();
});

test("a bad file and a cancelled import change nothing", async ({ user, page }) => {
  await user.createArea();
  await user.chooseCsv('lat,lon,notes\n1,2,"open\n3,4,lost');
  await user.sees(/^Line 2 opens a quotation mark/);
  await user.press("Back");
  await user.chooseCsv(`${PLAIN},unit\n${"joint,1,2,,,Mancos\n".repeat(100_000)}`);
  await expect(user.button("Import records")).toBeEnabled();
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setCPUThrottlingRate", { rate: 6 });
  await user.press("Import records", "Cancel");
  await session.send("Emulation.setCPUThrottlingRate", { rate: 1 });
  await expect(user.button("Import records")).toBeVisible();
  await user.restart();
  await user.sees("0 records");
  await expect(user.legend).toContainText("No formations yet");
});

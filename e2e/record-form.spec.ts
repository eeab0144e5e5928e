import { expect, test } from "./support/fixtures";
import { geologistAt, photoOf } from "./support/geologist";
import { LANDSCAPE, OUTCROP, PHONE, PORTRAIT } from "./support/places";

const GREEN = "#2E9E5B";
const PURPLE = "#8E4EC6";

test.beforeEach(async ({ user }) => {
  await user.createArea();
});

test("a day's traverse: all five types entered, edited, duplicated, deleted, undone and restarted", async ({
  user,
}) => {
  await user.addFormations({ Mancos: GREEN });
  await user.press("New record", "7", "0", "Next", "1", "2", "0", "Decimal point", "5");
  await user.fill({ Formation: "Mancos" });
  await user.form.getByRole("switch", { name: "Overturned" }).click();
  await user.sees("030.5 / 70 SE");
  await user.seesSymbol({ color: GREEN, strike: 30.5, dipDirection: 120.5 });
  await user.save();

  await user.press("New record", "Horizontal");
  await user.sees("Formation · same as NR-001");
  await user.save();

  await user.press("New record");
  await user.fill({ Type: "Contact", "Lower formation": "Mancos" });
  await user.press("New upper formation");
  await user.input("Formation name").fill("Dakota");
  await user.button("Save", user.dialog).click();
  await user.press("Swap upper and lower");
  await user.save();

  await user.record({ Type: "Fault", Dip: "64,5", "Dip direction": 70, Notes: "Gouge, 10 cm" });
  await user.record({ Type: "Joint", Dip: 90, "Dip direction": 200 });
  await user.press("New record");
  await user.fill({ Type: "Other" });
  await expect(user.input("Dip")).toBeHidden();
  await user.pressAndPick("Choose from Library", photoOf("#AA5533"));
  await user.seesPhoto("Photo 1", "#AA5533");
  await user.save();

  await user.row("NR-004").click();
  await user.press("Edit", "6", "5");
  await user.save();
  await user.row("NR-005").click();
  await user.press("Duplicate");
  await user.save();
  for (const name of ["NR-005", "NR-006"]) {
    await user.row(name).click();
    await user.press("Delete");
  }
  await user.sees("Deleted NR-006");
  await user.press("Undo");
  await user.sees("6 records");

  await user.restart();
  const columns = [
    "name",
    "type",
    "dip",
    "strike",
    "formation",
    "upper_formation",
    "lower_formation",
    "notes",
  ];
  expect(
    (await user.exportRows()).map((row) => columns.map((column) => row[column]).join("|")),
  ).toEqual([
    "NR-001|overturned bedding|70|30.5|Mancos|||",
    "NR-002|bedding|0|270|Mancos|||",
    "NR-003|contact||||Mancos|Dakota|",
    "NR-004|fault|65|340||||Gouge, 10 cm",
    "NR-006|other||||||",
    "NR-007|joint|90|110||||",
  ]);
  await user.row("NR-006").click();
  await user.seesPhoto("Photo 1", "#AA5533");
});

test("a hardware keyboard enters a bed with Tab and Enter", async ({ user, page }) => {
  await user.press("New record");
  await expect(user.input("Dip")).toBeFocused();
  for (const key of ["3", "0", "Tab", "1", "2", "0", "Enter"]) await page.keyboard.press(key);
  await expect(user.row("NR-001")).toContainText("030 / 30 SE");
});

test("the first key in an angle replaces it, and keyboard and keypad then add to each other", async ({
  user,
  page,
}) => {
  await user.press("New record", "9", "Next", "9", "Next");
  for (const key of ["3", "0", "Enter", "1", "2"]) await page.keyboard.press(key);
  await user.press("0");
  await user.sees("030 / 30 SE");
  await user.input("Dip").click();
  await page.keyboard.type("45");
  await user.sees("030 / 45 SE");
  await user.input("Dip").click();
  await user.press("6");
  await user.sees("030 / 6 SE");
  await user.input("Dip").click();
  await page.keyboard.type("7");
  await user.sees("030 / 7 SE");
});

test("the wheel chooses the formation that it is scrolled to, and snaps to it", async ({
  user,
  page,
}) => {
  await user.addFormations({ Mancos: GREEN, Dakota: PURPLE, Morrison: "#E4502A" });
  await user.press("New record");
  await user.radiogroup("Formation").hover();
  await page.mouse.wheel(0, 105);
  await expect(user.radio("Formation", "Dakota")).toBeChecked();
  const middleOf = async (control) => control.boundingBox().then(({ y, height }) => y + height / 2);
  const offCentre = async () =>
    Math.abs(
      (await middleOf(user.radio("Formation", "Dakota"))) -
        (await middleOf(user.radiogroup("Formation"))),
    );
  await expect.poll(offCentre).toBeLessThan(2);
  await user.press("Save and add another");
  await user.sees("Formation · same as NR-001");
  await expect.poll(offCentre).toBeLessThan(2);
});

test("Save and add another keeps the place until the user walks on, and then says so", async ({
  user,
  context,
}) => {
  await user.press("New record");
  await user.fill({ Type: "Joint" });
  for (const name of ["NR-001", "NR-001b"]) {
    await user.press("8", "Next", "9");
    await user.button("Save and add another").dblclick();
    await user.sees(`Saved ${name}`);
  }
  await context.setGeolocation({ ...OUTCROP, latitude: 38.737 });
  await user.sees(/You have moved on/);
  await user.press("Horizontal");
  await user.save();
  expect(
    (await user.exportRows()).map(({ type, latitude, dip }) => [type, latitude, dip].join()),
  ).toEqual(["joint,38.73412,8", "joint,38.73412,8", "joint,38.737,0"]);
});

test("a poor fix is warned about, and Save now takes it", async ({ user, context }) => {
  await context.setGeolocation({ ...OUTCROP, accuracy: 80 });
  await user.press("New record", "Save");
  await user.sees(/Poor accuracy.* 80 m/);
  await user.press("Save now");
  await user.row("NR-001").click();
  await expect(user.fact("Position from")).toContainText("GPS ±80 m");
});

test("on a phone with location denied, the cause and the inputs are in sight, and a paste fills both", async ({
  user,
  page,
  context,
}) => {
  await page.setViewportSize(PHONE);
  await context.clearPermissions();
  await context.grantPermissions(["camera"]);
  await user.restart();
  await user.press("New record");
  await expect(user.text(/^Location permission is denied/)).toBeInViewport();
  await expect(user.input("Latitude")).toBeInViewport({ ratio: 1 });
  await user.fill({ Latitude: "39.1234, -108.6543" });
  await expect(user.input("Latitude")).toHaveValue("39.1234");
  await expect(user.input("Longitude")).toHaveValue("-108.6543");
});

test("an open form outlasts a tap on the map, Back, turning the tablet and a force-quit", async ({
  user,
  page,
}) => {
  await user.press("New record", "4", "2");
  await user.fill({ Notes: "Ripple marks" });
  await page.mouse.click(200, 300);
  await user.press("Back", "Keep editing");
  await page.setViewportSize(PORTRAIT);
  await user.pressAndPick("Take Photo", photoOf("#AA5533"));
  await user.seesPhoto("Photo 1", "#AA5533");
  await page.setViewportSize(LANDSCAPE);
  await user.restart();
  await expect(user.input("Dip")).toHaveValue("42");
  await expect(user.input("Notes")).toHaveValue("Ripple marks");
  await user.seesPhoto("Photo 1", "#AA5533");
  await user.press("Back", "Discard", "North Ridge", "New record");
  await expect(user.input("Dip")).toHaveValue("");
  await user.press("Back");
  await user.sees("Mapping Areas");
});

test("in portrait the form steps aside for a long press, and comes back with that place", async ({
  user,
  page,
}) => {
  await page.setViewportSize(PORTRAIT);
  await user.addFormations({ Mancos: GREEN });
  await user.press("New record", "3");
  await user.fill({ Formation: "Mancos" });
  await user.press("Place on map");
  const { x, y } = await user.mapCentre();
  await user.longPress({ x: x + 200, y });
  // At zoom 17 the world is 2^25 dp round, so 200 dp east is 0.002146°.
  await expect(user.input("Longitude")).toHaveValue("-109.519954");
  await expect(user.input("Dip")).toHaveValue("3");
  await expect(user.radio("Formation", "Mancos")).toBeChecked();
  await user.sees("Moved 186 m.");
  await user.press("Undo");
  await user.sees(/^Location · GPS ±4 m/);
});

test("with the camera denied the library still works, up to ten photos that swipe and pinch", async ({
  user,
  context,
  page,
}) => {
  await context.clearPermissions();
  await context.grantPermissions(["geolocation"]);
  await user.restart();
  await user.press("New record");
  await expect(user.button("Take Photo")).toBeDisabled();
  await expect(user.button("Open settings")).toBeVisible();
  await user.pressAndPick(
    "Choose from Library",
    [..."0123456789A"].map((digit) => photoOf(`#${digit}05533`)),
  );
  await user.sees(/1 photo did not fit/);
  await expect(user.button("Choose from Library")).toBeDisabled();
  await user.press("Remove photo 1");
  await user.save();
  await user.row("NR-001").click();
  await user.press("Photo 1");
  await user.seesPhoto("Photo 1 of 9", "#105533");
  await user.drag({ x: 800, y: 400 }, { x: 400, y: 400 });
  await user.seesPhoto("Photo 2 of 9", "#205533");
  await user.pinch({ x: 590, y: 400 }, 4);
  await expect
    .poll(async () => (await page.getByAltText("Photo 2 of 9").boundingBox()).width)
    .toBeGreaterThan(2 * LANDSCAPE.width);
});

test.describe("in Fiji", () => {
  test.use({ timezoneId: "Pacific/Fiji" });

  test("a time set at +12:00 is exported at +12:00 from a tablet that is now at −07:00", async ({
    user,
    context,
    browser,
  }) => {
    await user.press("New record");
    await user.form.getByLabel("Date and time").fill("2027-06-14T09:05");
    await user.save();
    const storageState = await context.storageState({ indexedDB: true });
    const page = await browser.newPage({ timezoneId: "America/Phoenix", storageState });
    const atHome = geologistAt(page);
    await atHome.restart();
    expect(await atHome.exportRows()).toMatchObject([
      { observed_at: "2027-06-14T09:05:00+12:00", dip: "", dip_direction: "" },
    ]);
    await page.close();
  });
});

test("a July date and a January date each get the offset of their season", async ({ user }) => {
  for (const day of ["2026-01-14", "2026-07-14"]) {
    await user.press("New record");
    await user.form.getByLabel("Date and time").fill(`${day}T09:05`);
    await user.save();
  }
  expect((await user.exportRows()).map((row) => row.observed_at)).toEqual([
    "2026-01-14T09:05:00-07:00",
    "2026-07-14T09:05:00-06:00",
  ]);
});

import { expect, test } from "./support/fixtures";
import { PHONE } from "./support/places";

const UNITS = "name,color\nMancos,#2E9E5B\nDakota,#8E4EC6\nMorrison,#E4502A";

test.beforeEach(({ user }) => user.createArea());

async function addTypes(user, types) {
  await user.press("Record Types");
  for (const [name, symbol] of Object.entries(types)) {
    await user.press("Add type");
    await user.radio("Symbol", symbol).click();
    await user.input("Type name").fill(name);
    await user.press("Save");
  }
  await user.press("Back");
}

async function changeSettings(user, choices) {
  await user.openTool("Settings");
  for (const choice of Object.entries(choices)) await user.radio(...choice).click();
  await user.press("Back");
}

test("a bed is three taps and its digits, and a fault with sense and rake is five", async ({
  user,
}) => {
  await user.press("New record", ..."33", "Next", ..."120", "Save");
  await user.record({ Type: "Fault" });
  await user.press("New record", ..."60", "Next", ..."120", "Next", ..."45");
  await user.radio("Sense", "Normal").click();
  await user.sees("slip line 37.8 → 056.6");
  await user.save();
  expect(await user.exportRows()).toMatchObject([
    { type: "bedding", dip: "33", strike: "30" },
    { type: "fault", sense: "" },
    { type: "fault", sense: "normal", rake: "45" },
  ]);
});

test("a rake is read from either named end, which is asked again when the plane is turned", async ({
  user,
}) => {
  await user.press("New record");
  await user.fill({
    Type: "Fault",
    Dip: 90,
    "Dip direction": 120,
    Rake: 45,
    Sense: "Down to the NW",
  });
  await expect(user.radio("End of the rake", "from NE")).toBeChecked();
  await user.fill({ "Dip direction": 300 });
  await user.press("Save");
  await user.sees("Not saved yet. Check the sense and the rake.");
  await user.radio("End of the rake", "from NE").click();
  await user.fill({ Sense: "Down to the NW" });
  await user.save();
  // The right-hand end is now the SW one, and the side that it dips toward is down.
  expect(await user.exportRows()).toMatchObject([{ rake: "135", trend: "30", sense: "normal" }]);
});

test("one tap makes a contact the base of the unit, and as a bed it keeps its units in its notes", async ({
  user,
}) => {
  await user.importCsv(UNITS, "formations");
  await user.press("New record");
  await user.fill({ Dip: 90, "Dip direction": 120, Formation: "Mancos" });
  await user.radio("Way up", "Top to the NW").click();
  await expect(user.form.getByRole("switch", { name: "Top known" })).toBeChecked();
  await user.press("Save and add another");
  await user.sees("Saved NR-001");
  await user.fill({ Type: "Contact", "Contact kind": "Unconformity" });
  await user.press("Base of Mancos");
  await user.save();
  await expect(user.row("NR-001b")).toContainText("Mancos over Dakota");
  await user.row("NR-001b").click();
  await user.press("Edit");
  await user.fill({ Type: "Bedding" });
  await expect(user.text(/goes into the notes.*Upper formation: Mancos/)).toBeInViewport();
  await user.save();
  expect(await user.exportRows()).toMatchObject([
    { top_direction: "300" },
    {
      upper_formation: "",
      notes: "Contact kind: Unconformity\nUpper formation: Mancos\nLower formation: Dakota",
    },
  ]);
});

test("with five custom types, every built-in type fits with no scrolling, and a phone tells S1 from S2", async ({
  user,
  page,
}) => {
  await addTypes(user, {
    "Foliation S1": "Foliation",
    "Foliation S2": "Foliation",
    "Fold hinge": "Fold hinge",
    Vein: "Vein",
    Sample: "Sample",
  });
  await user.press("New record");
  for (const Type of ["Bedding", "Contact", "Fault", "Joint", "Other"]) {
    await user.fill({ Type });
    for (const control of [user.radiogroup("Type"), user.input("Notes"), user.button("Re-acquire")])
      await expect(control).toBeInViewport({ ratio: 1 });
  }
  await page.setViewportSize(PHONE);
  const isCutShort = ({ scrollWidth, clientWidth, scrollHeight, clientHeight }) =>
    scrollWidth > clientWidth + 2 || scrollHeight > clientHeight + 2;
  expect(await user.form.getByText("Foliation S2").evaluate(isCutShort)).toBe(false);
  await user.fill({ Type: "Fold hinge" });
  await user.press(..."20", "Next", ..."357");
  await expect(user.input("Trend")).toHaveValue("357");
  await user.sees("20 → 357");
});

test("a Clar compass on magnetic north, with UTM typed", async ({ user }) => {
  await changeSettings(user, {
    Readings: "Dip direction / dip",
    "My compass reads from": "Magnetic north",
    Coordinates: "UTM",
  });
  await user.press("New record", ..."300", "Next", ..."45");
  // That is 0, 120, where NOAA's test value for the start of 2025 is 0.16° west.
  await user.fill({ "UTM zone": "51 north", Easting: "166021.443", Northing: "0" });
  await user.form.getByLabel("Date and time").fill("2025-01-01T09:00");
  await user.sees("300 magnetic − 0.2 = 299.8 true");
  await user.sees("299.8 / 45");
  await user.save();
  await user.row("NR-001").click();
  await user.press("Edit");
  await expect(user.input("Dip direction")).toHaveValue("300");
  await user.save();
  expect(await user.exportRows()).toMatchObject([
    { longitude: "120", dip_direction: "299.8", declination: "-0.2" },
  ]);
});

test("a strike typed among beds that dip toward 301 is queried, and no control moves", async ({
  user,
}) => {
  const beds = [296, 301, 305].map((toward) => `bedding,38.7345,-109.522,40,${toward}`);
  await user.importCsv(["type,latitude,longitude,dip,dip_direction", ...beds].join("\n"));
  await user.press("New record");
  await user.sees(/^Location · GPS/);
  const places = () =>
    Promise.all(["2", "Re-acquire", "Save"].map((name) => user.button(name).boundingBox()));
  const before = await places();
  await user.press(..."40", "Next", ..."212");
  await expect(user.button("Use 302")).toBeVisible();
  expect(await places()).toEqual(before);
  await expect(user.button("Re-acquire")).toBeInViewport({ ratio: 1 });
  await user.press("Use 302");
  await user.sees("212 / 40 NW");
  await user.fill({ "Dip direction": 122 });
  await user.sees(/Wrong end of the needle/);
  await user.save();
  await user.sees("032 / 40 SE");
});

import { doubleTap } from "./support/double-tap";
import { expect, test } from "./support/fixtures";

const listOf = (names) => ["name,color", ...names.map((name) => `${name},#2E9E5B`)].join("\n");
const units = (count) => Array.from({ length: count }, (_, index) => `Unit ${index + 1}`);

test.use({ hasTouch: true });
test.beforeEach(async ({ user }) => {
  await user.createArea();
});

test("a double tap on a bin deletes one formation, and Undo puts it back in its place", async ({
  user,
}) => {
  await user.importCsv(listOf(units(3)), "formations");
  await user.openTool("Formations");
  for (const gapMs of [120, 400]) {
    const bin = user.button("Delete Unit 1");
    await bin.hover();
    const place = await bin.boundingBox();
    const nextHasArrived = () =>
      expect.poll(() => user.button("Delete Unit 2").boundingBox()).toEqual(place);
    await doubleTap(bin, nextHasArrived, gapMs);
    await user.sees("Deleted Unit 1");
    await user.press("Undo");
    await expect(user.text(/^Unit \d$/)).toHaveText(units(3));
  }
});

test("a double tap is one tap on a type's bin, a switch, a backdrop, and across screens", async ({
  user,
}) => {
  await user.openTool("Record Types");
  await doubleTap(user.button("Add Cleavage"), () => user.button("Delete Cleavage").waitFor());
  await doubleTap(user.button("Add type"), () => user.dialog.waitFor());
  await user.radio("Symbol", "Vein").click();
  const planar = user.dialog.getByRole("switch", { name: "Planar" });
  await doubleTap(planar, () => expect(planar).not.toBeChecked());
  await expect(user.radio("Symbol", "Dot")).toBeChecked();
  await user.press("Save");
  await user.button("Delete Vein").waitFor();
  await doubleTap(user.button("Delete Cleavage"), () => user.sees("Deleted Cleavage"));
  await user.press("Undo");
  await expect(user.button(/^Delete /)).toHaveCount(2);
  await doubleTap(user.button("Back"), () => user.map.waitFor());
  await doubleTap(user.button("Filter"), () => user.button("Done").hover());
  await user.checkbox("Vein").click();
  await user.button("Dismiss").click({ position: { x: 200, y: 200 } });
  await expect(user.button("Done")).toBeHidden();
});

test("an edit of a type asks before it renames a choice or hides a measurement", async ({
  user,
}) => {
  await user.openTool("Record Types");
  await user.press("Add Vein", "Vein", "Add field");
  await user.radio("Field 1 kind", "Choice").click();
  await user.fill({ "Field 1 label": "Fill", "Field 1 choices, one to a line": "qz\ncalcite" });
  await user.press("Save", "Back", "New record");
  await user.fill({ Type: "Vein", Dip: 80, "Dip direction": 200 });
  await user.select("Fill", "qz");
  await user.save();

  await user.openTool("Record Types");
  await user.press("Vein");
  await user.radio("Symbol", "Sample").click();
  await user.press("Save");
  await user.sees(/will hide the measurements of 1 record/);
  await user.press("Keep editing");
  await user.radio("Symbol", "Cleavage").click();
  await user.fill({ Mark: "V1", "Field 1 choices, one to a line": "quartz\ncalcite" });
  await user.press("Save");
  await user.sees("“qz” will become “quartz” in 1 record.");
  await user.press("Change");
  await expect(user.dialog).toHaveCount(0);
  await user.restart();
  expect(await user.exportRows()).toMatchObject([{ dip: "80", custom1: "quartz" }]);
  await user.openTool("Record Types");
  await user.press("Delete Vein");
  await user.sees(/Vein is used by 1 record.*North Ridge/);
  await user.press("Vein");
  await expect(user.text(/is used by/)).toBeHidden();
  await expect(user.input("Mark")).toHaveValue("V1");
});

test.describe("360 wide", () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test("each Save brings a dialog's first error into view", async ({ user }) => {
    await user.openTool("Record Types");
    await user.press("Add type", "Add field", "Add field", "Add field", "Add field", "Save");
    await expect(user.text("Name is required")).toBeInViewport({ ratio: 1 });
    await user.fill({ "Field 3 label": "C", "Field 2 label": "B", "Field 1 label": "A" });
    await user.fill({ "Type name": "Dyke" });
    await user.press("Save");
    await expect(user.text("Label is required")).toBeInViewport({ ratio: 1 });
  });

  test("a formation added to a long list, or moved off its page, stays in sight", async ({
    user,
  }) => {
    await user.importCsv(listOf(units(50)), "formations");
    await user.openTool("Formations");
    await user.press("Add formation");
    await user.fill({ "Formation name": "no  FORMATION" });
    await user.press("Save");
    await user.sees(/stands for records that have none/);
    await user.fill({ "Formation name": "Hauptbuntsandstein" });
    await doubleTap(user.button("Save"), () => expect(user.dialog).toBeHidden());
    const name = user.text("Hauptbuntsandstein");
    await expect(name).toBeInViewport();
    expect((await name.boundingBox()).height, "one line").toBe(22);
    await user.press("Move Hauptbuntsandstein up");
    await user.sees("1–50 of 51 formations");
    await expect(name).toBeInViewport();
  });

  test("a finger on the middle of a handle drags its formation", async ({ user, page }) => {
    await user.importCsv(listOf(units(2)), "formations");
    await user.openTool("Formations");
    const session = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      session.send("Input.dispatchTouchEvent", { type, touchPoints });
    // The list takes no drag in its first tenth of a second, while it measures its rows.
    await expect(async () => {
      const { x, y, width, height } = await page.getByTestId("drag Unit 1").boundingBox();
      const at = (step) => ({ x: x + width / 2, y: y + height / 2 + 12 * step });
      await touch("touchStart", at(0));
      for (let step = 1; step <= 12; step++) await touch("touchMove", at(step));
      await touch("touchEnd");
      await expect(user.button("Move Unit 1 down")).toBeDisabled({ timeout: 3000 });
    }).toPass({ timeout: 20_000 });
  });
});

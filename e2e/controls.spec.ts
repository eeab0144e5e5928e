import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ user }) => {
  await user.createArea();
});

test("a blank radio group takes a double click once, and is cleared by a click or a key", async ({
  user,
  page,
}) => {
  await user.press("New record");
  await user.fill({ Type: "Fault" });
  const [normal, reverse] = ["Normal", "Reverse"].map((name) => user.radio("Sense", name));
  await normal.dblclick();
  await expect(normal).toBeChecked();
  await user.fill({ Dip: 60 });
  await normal.click();
  await expect(normal).not.toBeChecked();
  await page.keyboard.press("ArrowRight");
  await expect(reverse).toBeChecked();
  for (const checked of [false, true]) {
    await page.keyboard.press("Space");
    await expect(reverse).toBeChecked({ checked });
  }
  await expect(user.input("Dip")).toHaveValue("60");
});

test("a keyboard repeats at once, and moves through a radio group", async ({ user, page }) => {
  await user.openTool("Record Types");
  await user.press("Add type");
  const planar = user.dialog.getByRole("switch", { name: "Planar" });
  await planar.dblclick();
  await expect(planar).not.toBeChecked();
  await planar.press("Space");
  await expect(planar).toBeChecked();
  await user.radio("Symbol", "Lettered plane").focus();
  for (const key of ["ArrowRight", "ArrowRight"]) await page.keyboard.press(key);
  await expect(user.input("Type name")).toHaveValue("Foliation");
});

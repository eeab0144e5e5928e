/* A busy tablet runs its timers late and hears taps late. Neither may change what is recorded. */
import { expect, test } from "./support/fixtures";

test.beforeEach(async ({ user }) => {
  await user.createArea();
  await user.press("New record");
  await expect(user.input("Dip")).toBeFocused();
  await user.sees(/^Location · GPS/);
});

for (const next of ["Tab", "Enter"])
  test(`every digit typed after ${next} is kept, however late the timers run`, async ({
    user,
    page,
  }) => {
    await page.clock.pauseAt(Date.now() + 60_000);
    for (const key of ["3", "0", next, "1", "2"]) await page.keyboard.press(key);
    await page.clock.runFor(50);
    await page.clock.resume();
    for (const key of ["0", "Enter"]) await page.keyboard.press(key);
    await expect(user.row("NR-001")).toContainText("030 / 30 SE");
  });

test("a wheel that was still turning at Save leaves the next record its formation", async ({
  user,
  page,
}) => {
  await user.press("Cancel");
  await user.addFormations({ Mancos: "#2E9E5B" });
  await user.press("New record");
  await user.radiogroup("Formation").hover();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.mouse.wheel(0, 48);
  await expect(user.radio("Formation", "Mancos")).toBeChecked();
  await user.press("Save and add another");
  await user.sees("Saved NR-001");
  await page.clock.runFor(500);
  await page.clock.resume();
  await user.press("Horizontal");
  await user.save();
  expect((await user.exportRows()).map(({ formation }) => formation)).toEqual(["Mancos", "Mancos"]);
});

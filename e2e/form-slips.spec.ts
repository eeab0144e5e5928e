/* Slips of the finger in the record form. */
import { doubleTap } from "./support/double-tap";
import { expect, test } from "./support/fixtures";
import { photoOf } from "./support/geologist";
import { PHONE, PORTRAIT } from "./support/places";

test.use({ hasTouch: true });
test.beforeEach(({ user }) => user.createArea());

test("a double tap on +, Next, Save and add another or Duplicate is one tap, and on a digit two", async ({
  user,
  page,
}) => {
  await page.setViewportSize(PORTRAIT);
  const formOpens = () => expect(user.button("Save")).toBeVisible();
  await doubleTap(user.button("New record"), formOpens);
  await doubleTap(user.button("3"), () => expect(user.input("Dip")).toHaveValue("3"));
  await doubleTap(user.button("Next"), () => expect(user.input("Dip direction")).toBeFocused());
  await user.press(..."120");
  await user.sees("030 / 33 SE");
  await doubleTap(user.button("Save and add another"), () => user.sees("Saved NR-001"));
  await user.save();
  const { x, y } = await user.mapCentre();
  await page.mouse.click(x, y);
  await doubleTap(user.button("Duplicate"), formOpens);
  await user.press("Cancel", "Add here");
  await expect(user.input("Name")).toHaveValue("NR-001b");
  await page.goto("/");
  await user.sees(/^1 record ·/);
});

test("photos stay in sight, a double tap removes one, Undo brings it back, and a text file is refused", async ({
  user,
  page,
}) => {
  await page.setViewportSize(PHONE);
  await user.press("New record");
  await user.pressAndPick("Choose from Library", [
    photoOf("#AA5533"),
    { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("no picture") },
    photoOf("#3355AA"),
  ]);
  await user.sees(/^notes.jpg is not a picture/);
  await expect(user.button("Remove photo 2")).toBeInViewport({ ratio: 1 });
  await doubleTap(user.button("Remove photo 1"), () => user.sees("Removed 1 photo."));
  await user.seesPhoto("Photo 1", "#3355AA");
  await user.press("Undo");
  await user.seesPhoto("Photo 1", "#AA5533");
});

test("at 1024 × 600 an angle's error is in sight and marks its own box, and 082 is swapped with one tap", async ({
  user,
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 600 });
  await user.press("New record", ..."95", "Next", ..."35", "Save");
  await expect(user.text("Dip must be 0–90")).toBeInViewport({ ratio: 1 });
  await expect(user.input("Dip")).toHaveAttribute("aria-invalid", "true");
  await expect(user.input("Dip direction")).toHaveAttribute("aria-invalid", "false");
  await user.press("Backspace", "Backspace", "Next", ..."082", "Next", "Swap", ..."35");
  await user.save();
  await expect(user.row("NR-001")).toContainText("352 / 35 E");
});

test("on a phone a swipe over the wheel scrolls the form, until the wheel has been tapped", async ({
  user,
  page,
}) => {
  await user.importCsv("name,color\nMancos,#2E9E5B\nDakota,#8E4EC6", "formations");
  await page.setViewportSize(PHONE);
  await user.press("New record");
  const session = await page.context().newCDPSession(page);
  async function swipeUpOverWheel() {
    const { x, y } = await user.radiogroup("Formation").boundingBox();
    const touch = (type, upDp) =>
      session.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: type === "touchEnd" ? [] : [{ x: x + 60, y: y + 50 - upDp }],
      });
    await touch("touchStart", 0);
    for (let upDp = 20; upDp <= 200; upDp += 20) await touch("touchMove", upDp);
    await touch("touchEnd");
  }
  const none = user.radio("Formation", "No formation");
  await expect(user.input("Notes")).not.toBeInViewport();
  await swipeUpOverWheel();
  await expect(user.input("Notes")).toBeInViewport({ ratio: 1 });
  await expect(none).toBeChecked();
  await none.click();
  await swipeUpOverWheel();
  await expect(user.radio("Formation", "Dakota")).toBeChecked();
});

test("on a short screen with no position the keypad stays whole, and Save brings the position's inputs", async ({
  user,
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions(["camera"]);
  await user.restart();
  for (const [width, height, opener] of [
    [360, 740, "Save"],
    [1024, 600, "Enter manually"],
  ]) {
    await page.setViewportSize({ width, height });
    await user.press("New record");
    await expect(user.text("Location permission is denied.")).toBeInViewport({ ratio: 1 });
    await expect(user.button("0")).toBeInViewport({ ratio: 1 });
    await user.press(..."30", "Next", ..."120", opener);
    await expect(user.input("Latitude")).toBeInViewport({ ratio: 1 });
    await user.fill({ Latitude: "39.1234, -108.6543" });
    await user.press("Done");
    await expect(user.button("0")).toBeInViewport({ ratio: 1 });
    await user.save();
  }
});

test("when photos and a message push inputs out of sight, the form says so", async ({ user }) => {
  await user.press("New record");
  await expect(user.button("Re-acquire")).toBeInViewport({ ratio: 1 });
  await expect(user.text(/^More (above|below)/)).toBeHidden();
  await user.pressAndPick("Choose from Library", photoOf("#AA5533"));
  await user.press(..."082");
  await user.text("More below").click();
  await expect(user.button("Re-acquire")).toBeInViewport({ ratio: 1 });
  await user.sees("More above");
  await expect(user.text("More below")).toBeHidden();
});

/**
 * Two touches on the middle of a control, made `gapMs` apart. The second is delivered only after
 * `between`, so that it lands on whatever the first has brought there, however busy the machine is.
 */
export async function doubleTap(control, between, gapMs = 250) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  const page = control.page();
  const session = await page.context().newCDPSession(page);
  async function tapMadeAt(timeMs) {
    for (const [type, touchPoints] of [
      ["touchStart", [{ x: x + width / 2, y: y + height / 2 }]],
      ["touchEnd", []],
    ])
      await session.send("Input.dispatchTouchEvent", {
        type,
        touchPoints,
        timestamp: timeMs / 1000,
      });
  }
  // A key on either side keeps the pair apart from the test's other clicks.
  await page.keyboard.press("Shift");
  const startMs = Date.now();
  await tapMadeAt(startMs);
  await between();
  await tapMadeAt(startMs + gapMs);
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.keyboard.press("Shift");
}

import { expect, test } from "./support/fixtures";
import { pixelsOf } from "./support/pictures";
import { OUTCROP, PHONE } from "./support/places";

/** The first automatic colour. */
const RED = "#E4502A";
const ACCENT = "#3C6EC8";
const near = (x, y) => ({ x: expect.closeTo(x, -0.7), y: expect.closeTo(y, -0.7) });

test.describe("with one dot in the middle", () => {
  let x;
  let y;
  test.beforeEach(async ({ user }) => {
    await user.createArea();
    await user.importCsv("name,type,lat,lon,unit\nSpring,other,60,10,Mancos");
    await user.press("Legend");
    ({ x, y } = await user.mapCentre());
    expect(await user.findOnMap(RED)).toEqual(near(x, y));
  });

  test("a double tap, the wheel and the buttons zoom about the right point, and the view is kept", async ({
    user,
    page,
  }) => {
    await page.mouse.dblclick(x - 50, y);
    expect(await user.findOnMap(RED)).toEqual(near(x + 50, y));
    await user.press("Zoom in");
    expect(await user.findOnMap(RED)).toEqual(near(x + 100, y));
    await page.mouse.move(x + 100, y + 100);
    await page.mouse.wheel(0, 240);
    expect(await user.findOnMap(RED)).toEqual(near(x + 100, y + 50));
    await user.restart();
    await user.press("Legend");
    expect(await user.findOnMap(RED)).toEqual(near(x + 100, y + 50));
    await user.press("Show all records");
    expect(await user.findOnMap(RED)).toEqual(near(x, y));
  });

  test("a pinch spreads the ground about the fingers", async ({ user }) => {
    await user.pinch({ x, y: y + 50 }, 4);
    const dot = await user.findOnMap(RED);
    expect(Math.abs(dot.x - x)).toBeLessThan(15);
    expect(y - dot.y).toBeGreaterThan(80);
  });

  test("the ground follows a drag, and React renders nothing meanwhile", async ({ user, page }) => {
    await page.addInitScript(() => {
      window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: () => (window.renders = (window.renders ?? 0) + 1),
      };
    });
    await user.restart();
    await user.press("Legend");
    await page.mouse.move(200, 200);
    await page.mouse.down();
    await page.mouse.move(230, 200, { steps: 2 });
    const start = await user.findOnMap(RED);
    const renders = await page.evaluate(() => window.renders);
    await page.mouse.move(430, 300, { steps: 10 });
    expect(await user.findOnMap(RED)).toEqual(near(start.x + 200, start.y + 100));
    expect(renders).toBeGreaterThan(0);
    expect(await page.evaluate(() => window.renders)).toBe(renders);
  });

  test("a flick of 80 dp carries the map on after the finger has lifted", async ({ user }) => {
    // Sent from inside the page, so that the finger's speed does not depend on the machine's.
    await user.map.evaluate((map) => {
      map.setPointerCapture = map.releasePointerCapture = () => {};
      const start = performance.now();
      for (const [step, type] of ["down", ...Array(10).fill("move"), "up"].entries()) {
        const place = { clientX: 200 + 8 * Math.min(step, 10), clientY: 200 };
        const event = new PointerEvent(`pointer${type}`, {
          ...place,
          pointerId: 9,
          pointerType: "touch",
          buttons: 1,
        });
        map.dispatchEvent(Object.defineProperty(event, "timeStamp", { value: start + 10 * step }));
      }
    });
    expect((await user.findOnMap(RED)).x - x).toBeGreaterThan(200);
  });

  test("the scale bar is true at 60° north", async ({ user, page }) => {
    // OpenStreetMap's table gives 0.597 m to the pixel at zoom 18 on the equator: half that here.
    await user.sees("20 m");
    const lengthDp = async () => {
      const bar = await page.getByTestId("scale-bar").boundingBox();
      return bar.x + bar.width - (await page.getByTestId("scale-slot").boundingBox()).x;
    };
    await expect.poll(lengthDp).toBeCloseTo(20 / 0.2986, 0);
  });

  test("a changed colour shows at once", async ({ user }) => {
    await user.press("Formations", "Mancos");
    await user.input("Colour").fill("00aa44");
    await user.press("Save", "Back");
    expect(await user.findOnMap("#00AA44")).toEqual(near(x, y));
  });

  test("the next area shows none of it, and it is there again on coming back", async ({ user }) => {
    await user.press("Back");
    await user.createArea("South Ridge");
    expect(pixelsOf(await user.lookAtMap(), RED)).toEqual([]);
    await user.press("Back", "North Ridge", "Legend");
    expect(await user.findOnMap(RED)).toEqual(near(x, y));
  });

  test("the map comes back after the browser has taken its GPU context", async ({ user, page }) => {
    await page
      .locator("canvas")
      .evaluate((canvas) =>
        canvas.getContext("webgl2").getExtension("WEBGL_lose_context").loseContext(),
      );
    expect(await user.findOnMap(RED)).toEqual(near(x, y));
  });

  test("a long press starts a record there, and Go to my position finds the dot", async ({
    user,
  }) => {
    await user.longPress({ x, y });
    await expect(user.input("Latitude")).toHaveValue("60");
    await user.press("Cancel", "Go to my position");
    const dotPixels = async () =>
      pixelsOf(await user.lookAtMap(), ACCENT).filter(
        (pixel) => Math.hypot(pixel.x - x, pixel.y - y) < 6,
      ).length;
    await expect.poll(dotPixels).toBeGreaterThan(80);
  });
});

test("the filter narrows the map, list and legend, and a save that it would hide clears it", async ({
  user,
}) => {
  await user.press("Open sample area", "Filter");
  await user.checkbox("Contact").click();
  await user.checkbox("Painted Mudstone").click();
  await user.press("Done");
  await user.sees("2 of 53");
  await user.sees("2 records");
  await expect(user.legend).toContainText(/Rim Sandstone2Painted Mudstone2$/);
  await expect.poll(async () => pixelsOf(await user.lookAtMap(), RED).length).toBe(0);
  const filtered = await user.exportFiles(1, () =>
    user.radio("Which records", "Current filter").click(),
  );
  expect(String(Object.values(filtered)[0]).trim().split("\r\n")).toHaveLength(3);
  await user.record({ Type: "Joint" });
  await user.sees("54 records");
  await user.input("Search records").fill("OYSTER");
  await user.sees("1 record");
});

test("a tap on 41 records at one point offers the list of them, on a phone too", async ({
  user,
  page,
}) => {
  await page.setViewportSize(PHONE);
  await user.createArea();
  await user.importCsv(`lat,lon,dip,dipdir\n${"47.65,-52.69,30,120\n".repeat(41)}`);
  await user.sees("41 records");
  await user.map.click();
  await user.sees("41 records here");
  await user.row("NR-040").click();
  await expect(user.fact("Position from")).toContainText("Imported");
});

test("on crowded ground the map says that there is more, and a tapped symbol is found in the list", async ({
  user,
  page,
}) => {
  const crowd = Array.from({ length: 2500 }, (_, index) => `,${50 + index / 1e6},10.1,`);
  await user.createArea();
  await user.importCsv(["name,lat,lon,unit", "Oldest,50.05,10,Mancos", ...crowd].join("\n"));
  await user.sees("Zoom in to see all");
  await user.press("Legend");
  const { x, y } = await user.findOnMap(RED);
  await page.mouse.click(x, y);
  await user.press("Close");
  await expect(user.row("Oldest")).toBeInViewport();
  await expect(user.row("Oldest")).toHaveAttribute("aria-current", "true");
});

test("after the launch, neither a save nor a pinch stops to compile a shader", async ({
  user,
  page,
}) => {
  await page.addInitScript(() => {
    const { linkProgram } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.linkProgram = function (program) {
      window.shaderCount = (window.shaderCount ?? 0) + 1;
      linkProgram.call(this, program);
    };
  });
  await page.context().setGeolocation({ ...OUTCROP, accuracy: 25 });
  await user.createArea();
  await user.addFormations({ Mancos: RED });
  await page.goto("/");
  const atLaunch = await (await page.waitForFunction(() => window.shaderCount)).jsonValue();

  await user.press("North Ridge");
  await user.record({ Dip: 30, "Dip direction": 120, Formation: "Mancos" });
  await user.press("Legend");
  const { x, y } = await user.findOnMap(RED);
  await user.pinch({ x: x - 30, y: y - 30 }, 3);
  expect((await user.findOnMap(RED)).x).toBeGreaterThan(x + 20);
  expect(await page.evaluate(() => window.shaderCount)).toBe(atLaunch);
});

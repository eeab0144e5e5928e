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
    await user.importCsv("name,type,lat,lon,unit,dip,dipdir\nSpring,other,60,10,Mancos,,");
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

  test("a long press starts a record there, but on a map far too coarse it zooms in first", async ({
    user,
  }) => {
    await user.press(...Array(6).fill("Zoom out"));
    await user.sees("1 km");
    await user.longPress({ x, y });
    await user.sees("100 m");
    await expect(user.form).toBeHidden();
    await user.longPress({ x, y });
    await expect(user.input("Latitude")).toHaveValue("60");
  });

  test("after Go to my position the map follows the dot, until it is dragged", async ({
    user,
    context,
  }) => {
    const dotPixels = async () =>
      pixelsOf(await user.lookAtMap(), ACCENT).filter(
        (pixel) => Math.hypot(pixel.x - x, pixel.y - y) < 120,
      ).length;
    await user.press("Go to my position");
    await expect.poll(dotPixels).toBeGreaterThan(80);
    await context.setGeolocation({ ...OUTCROP, latitude: 60, longitude: 10.0005 });
    // 0.0005° is 93 dp at zoom 18.
    expect(await user.findOnMap(RED)).toEqual(near(x - 93, y));
    await user.drag({ x: 300, y: 200 }, { x: 340, y: 200 });
    await expect(user.button("Go to my position")).toHaveAttribute("aria-pressed", "false");
    await context.setGeolocation(OUTCROP);
    await expect.poll(dotPixels).toBe(0);
  });

  test("a tap on the row of a record under the legend brings it out", async ({ user }) => {
    await user.drag({ x, y: y - 100 }, { x: 140, y: 570 });
    await user.press("Legend");
    await expect
      .poll(async () => pixelsOf(await user.lookAtMap(), RED).filter((pixel) => pixel.x > 80))
      .toEqual([]);
    await user.row("Spring").click();
    await user.press("Legend");
    expect(await user.findOnMap(RED)).toEqual(near(x, y));
  });
});

test("a tap on 41 records at one point lists them, on a phone too, and a detail leads back there", async ({
  user,
  page,
}) => {
  await page.setViewportSize(PHONE);
  await user.createArea();
  await user.importCsv(`type,lat,lon,dip,dipdir\n${"bedding,47.65,-52.69,30,120\n".repeat(41)}`);
  await user.sees("41 records");
  await user.map.click();
  await user.sees("41 records here");
  await user.row("NR-040").click();
  await expect(user.fact("Source")).toContainText("Imported");
  await user.press("Close");
  await user.sees("41 records here");
});

test("a station beside the legend is brought out far enough for its fan", async ({ user }) => {
  await user.createArea();
  await user.importCsv(`type,lat,lon,dip,dipdir,unit\n${"bedding,47,8,30,90,Mancos\n".repeat(5)}`);
  const legend = await user.legend.boundingBox();
  const edge = legend.x + legend.width;
  const { x, y } = await user.mapCentre();
  await user.drag({ x, y: y - 200 }, { x: edge + 55, y: legend.y + legend.height / 2 - 200 });
  await user.row("NR-001").click();
  await user.press("Legend");
  await expect
    .poll(async () => Math.min(...pixelsOf(await user.lookAtMap(), RED).map((pixel) => pixel.x), x))
    .toBeGreaterThan(edge + 40);
  expect(pixelsOf(await user.lookAtMap(), RED)).not.toEqual([]);
});

test("a tapped symbol is found in a list of thousands", async ({ user, page }) => {
  const crowd = Array.from({ length: 2500 }, (_, index) => `,other,${50 + index / 1e6},10.1,,,`);
  await user.createArea();
  await user.importCsv(
    ["name,type,lat,lon,unit,dip,dipdir", "Oldest,other,50.05,10,Mancos,,", ...crowd].join("\n"),
  );
  await user.press("Legend");
  const { x, y } = await user.findOnMap(RED);
  await page.mouse.click(x, y);
  await user.press("Close");
  await expect(user.row("Oldest")).toBeInViewport();
  await expect(user.row("Oldest")).toHaveAttribute("aria-current", "true");
});

test("after the launch, no save, pinch or distant view stops to compile a shader", async ({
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
  await user.pinch({ x, y }, 1 / 3);
  for (let level = 0; level < 4; level++) await user.press("Zoom out");
  await user.findOnMap(RED);
  expect(await page.evaluate(() => window.shaderCount)).toBe(atLaunch);
});

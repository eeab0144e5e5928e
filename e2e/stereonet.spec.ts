import { expect, test } from "./support/fixtures";
import { PORTRAIT } from "./support/places";

const RADIANS = Math.PI / 180;

/** A syncline plunging 20 toward 357: along its axis, every bed's apparent dip is 20. */
const FOLD = [80, 75, 68, 55, 30, 0, -30, -55, -68, -75, -80].map((offDeg, index) => ({
  name: `F-${index + 1}`,
  lon: -109.5 + index * 0.001,
  dip: Number(
    (Math.atan(Math.tan(20 * RADIANS) / Math.cos(offDeg * RADIANS)) / RADIANS).toFixed(1),
  ),
  dipDirection: (357 + offDeg) % 360,
}));

async function mapFold(user, beds) {
  await user.createArea();
  await user.importCsv(
    ["name,lon,dip,dipdir,lat,type,formation"]
      .concat(beds.map((bed) => [...Object.values(bed), 38.7, "bedding", "Dakota"].join()))
      .join("\n"),
  );
  await user.openTool("Stereonet");
}

/** Taps where a Schmidt net has that plane's pole. */
async function tapPole(page, { dip, dipDirection }) {
  const net = page.getByRole("img", { name: "Equal-area net" });
  const { x, y, width } = await net.locator("circle").first().boundingBox();
  const out = Math.SQRT2 * Math.sin((dip * RADIANS) / 2);
  await page.mouse.click(
    x + (width / 2) * (1 - out * Math.sin(dipDirection * RADIANS)),
    y + (width / 2) * (1 + out * Math.cos(dipDirection * RADIANS)),
  );
}

test("a strike typed as a dip direction is found from its pole, and the fold's axis comes right", async ({
  user,
  page,
}) => {
  const blunder = { ...FOLD[1], dipDirection: 342 };
  await mapFold(user, FOLD.with(1, blunder));
  await user.sees("Bedding, 11 readings");
  await expect(user.fact("Spread")).not.toContainText("±0°");

  await tapPole(page, blunder);
  await user.row("F-2").click();
  await user.press("Edit");
  await user.fill({ "Dip direction": 72 });
  await user.save();

  await expect(user.fact("Fold axis")).toContainText("20 → 357");
  await expect(user.fact("Best-fit circle")).toContainText("087 / 70 S");
  await expect(user.fact("Spread")).toContainText("±0°");
});

test("the net shows the record tapped on the map, and can follow the map's view", async ({
  user,
  page,
}) => {
  await mapFold(user, FOLD);
  await user.findOnMap("#E4502A");
  const middle = await user.mapCentre();
  await page.mouse.click(middle.x, middle.y);
  await expect(page.getByRole("region", { name: "Stereonet" })).toContainText("F-6");

  await user.radio("Readings to plot", "Map view").click();
  await user.sees("Bedding, 11 readings");
  await user.press("Zoom in", "Zoom in", "Zoom in", "Zoom in");
  await user.sees("Bedding, 1 reading");
  await user.sees("Too few readings for a mean or a fold axis.");
});

test("in portrait, a survey that was all in view still is once the net has taken its room", async ({
  user,
  page,
}) => {
  await page.setViewportSize(PORTRAIT);
  await user.createArea();
  await user.importCsv(
    [
      "lat,lon,dip,dipdir,type,formation",
      ...[0, 1, 2, 3, 4].map((step) => `38.70${step},-109.5,30,120,bedding,Dakota`),
    ].join("\n"),
  );
  await user.openTool("Stereonet");
  await user.findOnMap("#E4502A");
  await user.radio("Readings to plot", "Map view").click();
  await user.sees("Bedding, 5 readings");
});

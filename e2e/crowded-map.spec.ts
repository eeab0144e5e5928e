import { expect, test } from "./support/fixtures";
import { pixelsOf } from "./support/pictures";

const COLORS = { Bed: "#2E9E5B", First: "#8E4EC6", Second: "#D6219B" };

test("a station fans out, and a tap on a fanned joint opens it and leaves it where it is", async ({
  user,
  page,
}) => {
  await user.createArea();
  await user.importCsv(["name,color", ...Object.entries(COLORS)].join("\n"), "formations");
  await user.importCsv(`name,type,latitude,longitude,dip,dipdir,formation
A,Bedding,38.2,-111.5,30,120,Bed
B,Joint,38.2,-111.5,80,10,First
C,Joint,38.2,-111.5,70,250,Second`);
  await user.press("Legend");
  const joint = await user.findOnMap(COLORS.First);
  await page.mouse.click(joint.x, joint.y);

  await expect(user.fact("Strike")).toHaveText("Strike280");
  const after = await user.findOnMap(COLORS.First);
  expect(Math.hypot(after.x - joint.x, after.y - joint.y)).toBeLessThan(1);
  const picture = await user.lookAtMap();
  for (const color of Object.values(COLORS))
    expect(pixelsOf(picture, color, 1).length).toBeGreaterThan(20);
});

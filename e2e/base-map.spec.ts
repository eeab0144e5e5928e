import { expect, test } from "./support/fixtures";
import { pixelsOf } from "./support/pictures";
import { answers, TILE_COLOR } from "./support/tile-server";

const BANNER = "Offline – showing cached map";

function tiledShare(user) {
  return expect.poll(
    async () => {
      const picture = await user.lookAtMap();
      return pixelsOf(picture, TILE_COLOR, 2).length / (picture.width * picture.height);
    },
    { timeout: 45_000 },
  );
}

for (const [name, answer] of Object.entries({
  "429": answers.status(429),
  "500": answers.status(500),
  "a sign-in page": answers.signInPage,
  "nothing for 8 s": answers.silence,
})) {
  test(`when the server answers ${name} the banner shows, and the map recovers by itself`, async ({
    user,
    tiles,
  }) => {
    tiles.answer = answer;
    await user.press("Open sample area");
    await user.sees(BANNER);
    await tiledShare(user).toBeLessThan(0.01);
    tiles.answer = answers.picture;
    await tiledShare(user).toBeGreaterThan(0.6);
    await expect(user.text(BANNER)).toBeHidden();
  });
}

test("where the server has no tile a coarser one is scaled up, with no banner", async ({
  user,
  tiles,
}) => {
  tiles.answer = (response, { z }) => (z > 13 ? answers.status(404) : answers.picture)(response);
  await user.press("Open sample area");
  await tiledShare(user).toBeGreaterThan(0.6);
  await expect(user.text(BANNER)).toBeHidden();
});

test("tiles seen once show after a restart with no server, for that style, until cleared", async ({
  user,
  tiles,
}) => {
  await user.press("Open sample area");
  await tiledShare(user).toBeGreaterThan(0.65);
  await user.press("Settings");
  await user.sees(/^[1-9]\d* kB kept/);
  tiles.answer = answers.status(500);
  await user.radio("Map style", "Street").click();
  await user.restart("Sample Dome (made up)");
  await user.sees(BANNER);
  await tiledShare(user).toBeLessThan(0.01);
  await user.press("Settings");
  await user.radio("Map style", "Satellite").click();
  await user.press("Back");
  await tiledShare(user).toBeGreaterThan(0.5);
  await user.press("Settings", "Clear", "Clear cache");
  await user.sees(/^0 kB kept/);
});

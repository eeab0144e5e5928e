/* `npm start` serves React's development build, which can fail where the built app does not. */
import { expect, test } from "./support/fixtures";

const BUNDLING_MS = 300_000;
test.describe.configure({ timeout: 2 * BUNDLING_MS });
test.use({
  baseURL: process.env.NPM_START_URL,
  deviceScaleFactor: 2,
  navigationTimeout: BUNDLING_MS,
});

test("npm start serves an app that records a bed, draws it and keeps it", async ({
  user,
  page,
}) => {
  // The canvas on standby is the last thing that a launch makes.
  await page.locator("canvas").waitFor({ state: "attached", timeout: BUNDLING_MS });
  const symbol = { color: "#2E9E5B", strike: 30, dipDirection: 120 };
  await user.createArea();
  await user.addFormations({ Madison: symbol.color });
  await user.record({ Dip: 30, "Dip direction": 120, Formation: "Madison" });
  await user.seesSymbol(symbol);

  await user.press("Record Types", "Add type");
  await user.fill({ "Type name": "Vein" });
  await user.press("Save", "Back", "Back", "North Ridge");
  await user.seesSymbol(symbol);

  await user.restart();
  await user.row("NR-001").click();
  await expect(user.fact("Strike")).toContainText("030");
});

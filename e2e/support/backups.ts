import { expect } from "@playwright/test";
import { readFile } from "node:fs/promises";

/** Backs up the open area, and gives the downloads as a file chooser takes them. */
export async function backUp(user, page, fileCount) {
  await user.openTool("Export");
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await user.press("Back up");
  await user.sees(/^Backed up .* as downloads/);
  await expect.poll(() => downloads.length).toBe(fileCount);
  await user.press("Back");
  const read = async (download) => ({
    name: download.suggestedFilename(),
    mimeType: "application/octet-stream",
    buffer: await readFile(await download.path()),
  });
  return Promise.all(downloads.map(read));
}

/** Leaves the browser as a fresh install finds it, but for the test's own tile addresses. */
export async function loseTheTablet(user, page) {
  const { origin } = new URL(page.url());
  await page.goto("about:blank");
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", { origin, storageTypes: "all" });
  await page.goto("/");
  await user.sees("No mapping areas yet");
}

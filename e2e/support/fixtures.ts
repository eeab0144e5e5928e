import { test as base, expect } from "@playwright/test";
import { geologistAt } from "./geologist";
import { serveBuiltApp } from "./servers";
import { serveTiles } from "./tile-server";

export { expect };

const LOCAL_URL = /^(blob:|data:|http:\/\/(127\.0\.0\.1|localhost):)/;

export const test = base.extend({
  appServer: [
    async ({ browserName: _browserName }, provide) => {
      const server = await serveBuiltApp();
      await provide(server);
      server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ appServer }, provide) => provide(appServer.url),

  async tiles({ context }, provide) {
    const tiles = await serveTiles();
    const tileTemplates = {
      satellite: tiles.templateOf("satellite"),
      street: tiles.templateOf("street"),
    };
    await context.addInitScript((settings) => {
      if (location.protocol === "http:") localStorage.settings ??= settings;
    }, JSON.stringify({ tileTemplates }));
    await provide(tiles);
    tiles.close();
  },

  /** A user on the home screen of a fresh install. The test fails if the app throws or calls out. */
  async user({ page, tiles: _tiles }, provide) {
    const faults = [];
    page.on("pageerror", (error) => faults.push(error.stack ?? error.message));
    page.on("request", (request) => LOCAL_URL.test(request.url()) || faults.push(request.url()));
    await page.goto("/");
    await provide(geologistAt(page));
    expect(faults).toEqual([]);
  },
});

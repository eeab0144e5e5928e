import { jest } from "@jest/globals";
import { GRID_TILE } from "../../../../../../e2e/support/tile-server";
import { createTileLoader } from "../../tile-loader";

export const wait = (ms = 1000) => jest.advanceTimersByTimeAsync(ms);
export const picture = (headers) => new Response(GRID_TILE, { headers });
export const status = (code, headers) => new Response(null, { status: code, headers });

/** Stands in for the network under fake timers: a fixed grid image, or what `answer` gives or throws. */
export function fakeTileServer() {
  const server = { asked: [], requests: [], delayMs: 10, answer: () => picture() };
  jest.spyOn(global, "fetch").mockImplementation(async (address, request) => {
    const key = new URL(address).pathname.slice(1);
    server.asked.push(key);
    server.requests.push(request);
    await new Promise((resolve, reject) => {
      setTimeout(resolve, server.delayMs);
      request.signal.addEventListener("abort", () => reject(new Error("Aborted")));
    });
    return server.answer(parseInt(key));
  });
  return server;
}

/** A map just opened on a range of tiles. */
export function mapOn(baseMap, range) {
  const map = { drawn: [], undisposed: 0 };
  map.loader = createTileLoader(baseMap, {
    decode: () => ++map.undisposed,
    dispose: () => map.undisposed--,
    onTiles: (drawn) => (map.drawn = drawn.map(({ z, x, y }) => `${z}/${x}/${y}`)),
    onFit: (fit) => (map.fit = fit),
    onTrouble: (trouble) => (map.trouble = trouble),
  });
  map.loader.show(range);
  return map;
}

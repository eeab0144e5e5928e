import { pngOf, rgbOf } from "./pictures";
import { serve } from "./servers";

export const TILE_COLOR = "#C9BDA0";
export const GRID_TILE = pngOf(256, 256, (x, y) =>
  x === 0 || y === 0 ? [180, 168, 140] : rgbOf(TILE_COLOR),
);

export const answers = {
  picture: (response) => response.writeHead(200, { "Content-Type": "image/png" }).end(GRID_TILE),
  status: (code) => (response) => response.writeHead(code).end(),
  signInPage: (response) =>
    response.writeHead(200, { "Content-Type": "text/html" }).end("<h1>Hotel wifi</h1>"),
  cutOff: (response) => response.writeHead(200).end(GRID_TILE.subarray(0, GRID_TILE.length >> 1)),
  blocked: (response) => response.writeHead(200, { "X-Blocked": "policy" }).end(GRID_TILE),
  endless: (response) => response.writeHead(200).write(Buffer.concat([GRID_TILE], 5e6)),
  silence: () => {},
};

/** A tile server on loopback. Set `answer` to change how it behaves. */
export async function serveTiles() {
  const tiles = { answer: answers.picture, requests: [] };
  const server = await serve((request, response) => {
    const [, style, z, x, y] = request.url.replace(".png", "").split("/");
    const tile = { style, z: Number(z), x: Number(x), y: Number(y), headers: request.headers };
    tiles.requests.push(tile);
    response.setHeader("Access-Control-Allow-Origin", "*").setHeader("Cache-Control", "no-store");
    tiles.answer(response, tile);
  });
  return Object.assign(tiles, server, {
    templateOf: (style) => `${server.url}/${style}/{z}/{x}/{y}.png`,
  });
}

import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { answers, GRID_TILE, serveTiles } from "../../../../../e2e/support/tile-server";
import { createMemoryFiles } from "../../files/memory-files";
import { createHttpTileSource } from "../http/http-tile-source";
import { createTileCache } from "../http/tile-cache";
import { templateProblem } from "../http/tile-providers";

let server;
beforeAll(async () => (server = await serveTiles()));
afterAll(() => server.close());

function getTileWhen(answer) {
  server.answer = answer;
  const cache = createTileCache(createMemoryFiles());
  const source = createHttpTileSource(server.templateOf, cache, "OutcropNotebook/1");
  return source.getTile("street", 3, 4, 5);
}

test("a tile is asked for by its key, under the app's own name", async () => {
  expect(Buffer.from(await getTileWhen(answers.picture))).toEqual(GRID_TILE);
  expect(server.requests.at(-1)).toMatchObject({
    style: "street",
    z: 3,
    x: 4,
    y: 5,
    headers: { "user-agent": "OutcropNotebook/1" },
  });
});

test.each([
  ["401", answers.status(401), "refused access (401). Check the address and its key"],
  ["403", answers.status(403), "refused access (403). Check the address and its key"],
  ["404", answers.status(404), "no map here"],
  ["429", answers.status(429), "busy"],
  ["500", answers.status(500), "has a fault"],
  ["a blocked picture", answers.blocked, "blocked"],
  ["a sign-in page", answers.signInPage, "not a whole picture"],
  ["half a picture", answers.cutOff, "not a whole picture"],
  ["a picture with no end", answers.endless, "larger than 4 MB"],
])("an answer of %s is no tile, and is named", async (_, answer, message) => {
  await expect(getTileWhen(answer)).rejects.toThrow(message);
});

test.each([
  ["https://tiles.example/{z}/{y}/{x}", true],
  ["http://tiles.example/{z}/{x}/{y}", false],
  ["https://tiles.example/{z}/{x}", false],
  ["https://{s}.example/{z}/{x}/{y}", false],
  ["", false],
])("the tile address %p is accepted: %p", (template, isAccepted) => {
  expect(templateProblem(template) === undefined).toBe(isAccepted);
});

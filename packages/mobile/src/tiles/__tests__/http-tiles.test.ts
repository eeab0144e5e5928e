import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { answers, GRID_TILE, serveTiles } from "../../../../../e2e/support/tile-server";
import { createHttpTileSource } from "../http-tile-source";
import { templateProblem } from "../tile-providers";
import { NoSuchTileError } from "../tile-source";

let server;
beforeAll(async () => (server = await serveTiles()));
afterAll(() => server.close());

function getTileWhen(answer) {
  server.answer = answer;
  return createHttpTileSource(server.templateOf, "OutcropNotebook/1").getTile("street", 3, 4, 5);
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
  ["404", answers.status(404), NoSuchTileError],
  ["429", answers.status(429), "refused"],
  ["500", answers.status(500), "refused"],
  ["a blocked picture", answers.blocked, "refused"],
  ["a sign-in page", answers.signInPage, "not a whole picture"],
  ["half a picture", answers.cutOff, "not a whole picture"],
  ["silence, after eight seconds,", answers.silence, "aborted"],
])("an answer of %s is no tile", async (_, answer, error) => {
  await expect(getTileWhen(answer)).rejects.toThrow(error);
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

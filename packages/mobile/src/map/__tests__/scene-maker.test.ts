/** @jest-environment <rootDir>/jest/skia-environment.js */
import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import { panned } from "../camera";
import { createSceneMaker } from "../render/scene-maker";
import { createSpriteAtlas } from "../render/sprite-atlas";
import { isOutOfDate } from "../render/symbol-scene";
import { cameraAt, HERE, metresFrom, numbered, TYPES } from "./support/ground";
import { typeface } from "./support/render";

jest.mock("react-native", () => ({ Platform: { OS: "web" } }));
jest.mock("react-native-worklets", () => ({ scheduleOnUI: (work) => work() }));

const START = cameraAt(HERE, 17);
const CONTENTS = {
  records: numbered(
    Array.from({ length: 100 }, (_, index) => ({
      ...metresFrom(HERE, (index - 50) * 40, 0),
      typeId: "bedding",
      dipAmount: 40,
      dipDirection: 90,
    })),
  ),
  types: TYPES,
  formations: new Map(),
  atlas: createSpriteAtlas(typeface, 2, 1),
  symbolSize: "medium",
  viewport: { width: 800, height: 800 },
};

let frames;

/** Each look at the clock takes longer than a slice. */
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["performance"] });
  let now = 0;
  jest.spyOn(performance, "now").mockImplementation(() => (now += 100));
  frames = new Set();
  globalThis.requestAnimationFrame = (work) => frames.add(work) && work;
  globalThis.cancelAnimationFrame = (work) => frames.delete(work);
});
afterEach(() => jest.useRealTimers().restoreAllMocks());

function runFrames(most = Infinity) {
  let count = 0;
  for (const work of frames) {
    if (count++ === most) break;
    frames.delete(work);
    work();
  }
  return count;
}

const shared = (value) => ({ get: () => value, set: (next) => (value = next) });

function openMap() {
  const [live, scene] = [shared(START), shared()];
  const maker = createSceneMaker({ live, restingZoom: shared(START.zoom) }, scene, shared());
  const isCurrent = () => !isOutOfDate(scene.get(), live.get(), false);
  /** As the UI thread does, it asks for a scene only when the last has run out. */
  function pan(rightDp) {
    live.set(panned(live.get(), rightDp, 0));
    if (!isCurrent()) maker.refresh();
  }
  maker.show(CONTENTS);
  jest.runAllTimers();
  runFrames();
  return { maker, live, scene, pan, isCurrent };
}

test("a map that has been open a moment can be nudged with no new scene", () => {
  const { pan, isCurrent } = openMap();
  pan(50);
  expect([isCurrent(), runFrames()]).toEqual([true, 0]);
});

test("the scene for a pan is made over several frames, and the last one stands in meanwhile", () => {
  const { scene, pan, isCurrent } = openMap();
  const first = scene.get();
  pan(150);
  expect(scene.get()).toBe(first);
  expect(runFrames()).toBeGreaterThan(1);
  expect(isCurrent()).toBe(true);
});

test("a steady pan of 700 dp needs at most six scenes", () => {
  const { scene, pan } = openMap();
  const scenes = new Set();
  for (let step = 0; step < 70; step++) {
    pan(10);
    runFrames();
    scenes.add(scene.get());
  }
  expect(scenes.size).toBeLessThanOrEqual(6);
});

test("a fling that outruns the slices leaves no more than 60 dp of the view bare", () => {
  const { live, scene, maker } = openMap();
  let asked;
  for (let frame = 0; frame < 30; frame++) {
    live.set(panned(live.get(), 45, 0));
    const isNew = scene.get() !== asked;
    asked = scene.get();
    if (isNew) maker.refresh();
    runFrames(1);
    const { camera, size } = scene.get();
    const behindDp = (camera.x - live.get().x) * 256 * 2 ** 17;
    expect(behindDp - (size.width - 800) / 2).toBeLessThanOrEqual(60);
  }
});

test("a filter shows at once, and a half-made scene never brings its records back", () => {
  const { maker, scene, pan } = openMap();
  pan(150);
  runFrames(2);
  maker.show({ ...CONTENTS, records: [] });
  expect(scene.get().symbols).toEqual([]);
  runFrames();
  expect(scene.get().symbols).toEqual([]);
});

test("a jump gets its symbols at once, even in the middle of another scene", () => {
  const { live, scene, pan } = openMap();
  pan(1200);
  expect(scene.get().camera).toEqual(live.get());
  pan(20);
  live.set(START);
  runFrames(1);
  expect(scene.get().camera).toEqual(START);
  expect(scene.get().symbols).not.toEqual([]);
});

test.each([150, 1200])(
  "a map that is left after a pan of %p dp makes no more scenes",
  (rightDp) => {
    const { maker, pan } = openMap();
    pan(rightDp);
    maker.stop();
    jest.runAllTimers();
    expect(runFrames()).toBe(0);
  },
);

import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { toWorld } from "../camera";
import { createSymbolLayout, placeRecords } from "../placement";
import { cameraAt, HERE, metresFrom, numbered, TYPES } from "./support/ground";
import { touchingPairs } from "./support/ink";

const between = (min, max) =>
  fc.noBias(fc.nat(1e6)).map((part) => min + ((max - min) * part) / 1e6);
const maybe = (...values) => fc.constantFrom(undefined, ...values);
const some = (item, maxLength) => fc.array(item, { minLength: 1, maxLength, size: "max" });

const reading = fc.record({
  typeId: fc.constantFrom("bedding", "bedding", "fault", ...TYPES.map(({ id }) => id)),
  dipAmount: fc.nat(90),
  dipDirection: between(0, 359.9),
  plunge: fc.nat(90),
  trend: between(0, 359.9),
  rake: maybe(0, 45, 100),
  sense: maybe("normal", "reverse", "dextral"),
  wayUp: maybe("upright", "overturned"),
});
/** Stations, outcrops and loose scatters, all within 250 m. */
const clump = fc.record({
  east: between(-150, 150),
  north: between(-150, 150),
  spreadM: fc.constantFrom(0, 0, 4, 100),
  readings: fc.oneof(
    ...[4, 30].map((most) => some(fc.tuple(reading, between(-1, 1), between(-1, 1)), most)),
  ),
});
const map = fc
  .record({
    middle: fc.constantFrom(HERE, { lat: -16.8, lon: 179.9999 }, { lat: 0, lon: 0 }),
    clumps: some(clump, 20),
    zoom: between(12, 21),
    symbolSize: fc.constantFrom("small", "medium", "large"),
    showsNames: fc.boolean(),
    selected: fc.option(fc.nat(), { freq: 2 }),
  })
  .map(({ middle, clumps, zoom, selected, ...settings }) => {
    const records = numbered(
      clumps.flatMap(({ east, north, spreadM, readings }) =>
        readings.map(([values, right, up]) => ({
          ...values,
          ...metresFrom(middle, east + right * spreadM, north + up * spreadM),
        })),
      ),
    );
    const { lat, lon, id: recordId } = records[selected % records.length];
    const focus = selected === null ? undefined : { lat, lon, recordId };
    return {
      contents: { records, types: TYPES, focus, ...settings },
      camera: cameraAt(middle, zoom),
    };
  });

/** Wide enough for 600 m, and for the fans round it. */
const viewOfAll = ({ zoom }) => ({
  width: 800 + 2 ** (zoom - 7.4),
  height: 800 + 2 ** (zoom - 7.4),
});
const placeAll = (contents, camera) => placeRecords(contents, camera, viewOfAll(camera));

function check(...property) {
  fc.assert(fc.property(...property), { seed: 10, numRuns: 40, endOnFailure: true });
}

test("nothing that is drawn touches anything else", () => {
  check(map, ({ contents, camera }) => {
    expect(touchingPairs(placeAll(contents, camera))).toEqual([]);
  });
});

test("every record is drawn once or lies under one thing drawn, and each count is of those", () => {
  check(map, ({ contents, camera }) => {
    const layout = createSymbolLayout();
    const { symbols, specks, counts } = layout.place(contents, camera, viewOfAll(camera));
    const tap = (point) =>
      layout.recordsAt({ ...camera, ...toWorld(point, camera, viewOfAll(camera)) });
    const drawn = [...symbols, ...specks].map(({ record }) => record);
    const taps = [...symbols, ...specks].map(tap);
    const hiddenAmong = (records) => records.filter((record) => !drawn.includes(record));
    const idsOf = (records) => records.map(({ id }) => id);

    expect(idsOf(taps.map(([first]) => first))).toEqual(idsOf(drawn));
    expect(idsOf([...drawn, ...hiddenAmong(taps.flat())]).sort()).toEqual(
      idsOf(contents.records).sort(),
    );
    expect(counts.map((count) => `+${hiddenAmong(tap(count)).length}`)).toEqual(
      counts.map(({ text }) => text),
    );
    if (contents.focus)
      expect(idsOf(symbols.map(({ record }) => record))).toContain(contents.focus.recordId);
  });
});

test("a pan changes nothing", () => {
  const view = { width: 400, height: 400 };
  check(map, fc.nat(300), ({ contents, camera: { zoom } }, rightDp) => {
    const camera = cameraAt(contents.records[0], zoom);
    const inBothViews = (shiftDp) => {
      const x = camera.x + shiftDp / (256 * 2 ** zoom);
      const { symbols, specks, counts, names } = placeRecords(contents, { ...camera, x }, view);
      return [symbols, specks, counts, names].map((things) =>
        things
          .filter((thing) => thing.x + shiftDp > rightDp + 0.123 && thing.x + shiftDp < 400)
          .filter(({ y }) => y > 0 && y < 400)
          .map(
            (thing) =>
              `${thing.text ?? thing.record.id} ${Math.round(thing.x + shiftDp + 0.123)} ${Math.round(thing.y + 0.123)}`,
          )
          .sort(),
      );
    };
    expect(inBothViews(rightDp)).toEqual(inBothViews(0));
  });
});

test("zooming in takes no symbol from its own place", () => {
  check(map, between(0, 1), ({ contents, camera }, part) => {
    const atOwnPlace = (zoom) =>
      placeAll(contents, { ...camera, zoom }).symbols.flatMap(({ leaderFrom, record }) =>
        leaderFrom ? [] : record.id,
      );
    const closer = atOwnPlace(camera.zoom + part ** 2);
    expect(atOwnPlace(camera.zoom).filter((id) => !closer.includes(id))).toEqual([]);
  });
});

test("in a pinch, the symbols that still hold further out are apart there", () => {
  check(map, between(0, 0.9), ({ contents, camera }, levelsOut) => {
    const bare = { ...contents, focus: undefined };
    const { symbols } = createSymbolLayout().place(bare, camera, viewOfAll(camera), true);
    const zoom = camera.zoom - levelsOut;
    const idsOf = (placed) => placed.map(({ record }) => record.id).sort();
    expect(idsOf(symbols.filter(({ fromZoom }) => fromZoom <= zoom))).toEqual(
      idsOf(placeAll(bare, { ...camera, zoom }).symbols.filter(({ leaderFrom }) => !leaderFrom)),
    );
  });
});

test("a map kept up through saves, edits and deletes equals one made afresh", () => {
  const change = fc.record({
    at: fc.nat(),
    removes: fc.nat(1),
    adds: fc.nat(1),
    isLast: fc.boolean(),
  });
  check(
    map,
    some(fc.tuple(change, reading, between(0, 40)), 4),
    ({ contents, camera }, changes) => {
      const layout = createSymbolLayout();
      let { records } = contents;
      const placed = (place) => {
        const { symbols, specks, counts } = place(
          { ...contents, records, focus: undefined },
          camera,
          viewOfAll(camera),
        );
        return [...symbols, ...specks, ...counts].map(
          ({ record, text, x, y }) => `${text ?? record.id} ${x} ${y}`,
        );
      };
      placed(layout.place);
      changes.forEach(([{ at, removes, adds, isLast }, values, eastM], step) => {
        const near = contents.records[at % contents.records.length];
        const added = {
          ...values,
          ...metresFrom(near, Math.max(0, eastM - 10), 0),
          id: `new ${step}`,
          name: "New",
        };
        records = records.toSpliced(
          isLast ? records.length : at % records.length,
          removes,
          ...(adds ? [added] : []),
        );
        expect(placed(layout.place)).toEqual(placed(placeRecords));
      });
    },
  );
});

import { expect, test } from "@jest/globals";
import * as fc from "fast-check";
import { panned } from "../camera";
import { createSymbolLayout, placeRecords } from "../placement";
import { cameraAt, HERE, metresFrom, numbered, TYPES } from "./support/ground";

const VIEW = { width: 900, height: 900 };
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const some = (item, maxLength) => fc.array(item, { minLength: 1, maxLength, size: "max" });

const reading = fc.record({
  typeId: fc.constantFrom("bedding", "bedding", ...TYPES.map(({ id }) => id)),
  dipAmount: between(0, 90),
  dipDirection: between(0, 359),
  right: between(-100, 100),
  up: between(-100, 100),
});
const spread = fc.constantFrom(0, 0, 5, 80);
const near = (place, spreadM, { right, up, ...values }) => ({
  ...values,
  ...metresFrom(place, (right * spreadM) / 100, (up * spreadM) / 100),
});
const clump = fc
  .tuple(
    between(-300, 300),
    between(-300, 300),
    spread,
    fc.oneof(some(reading, 4), some(reading, 60)),
  )
  .map(([east, north, spreadM, readings]) =>
    readings.map((each) => near(metresFrom(HERE, east, north), spreadM, each)),
  );

test("a map revised round each draft, save and delete, with pans between, equals one made afresh", () => {
  const property = fc.property(
    some(clump, 25),
    between(150, 185),
    fc.boolean(),
    some(fc.tuple(fc.nat(), spread, reading, between(-500, 500)), 3),
    (clumps, zoomTenths, showsNames, saves) => {
      const layout = createSymbolLayout();
      let camera = cameraAt(HERE, zoomTenths / 10);
      let records = numbered(clumps.flat());
      function expectAsAfresh(focus) {
        const contents = { records, types: TYPES, symbolSize: "medium", showsNames, focus };
        const [revised, afresh] = [layout.place, placeRecords].map((place) => {
          const { symbols, specks, counts, names } = place(contents, camera, VIEW);
          return [symbols, specks, counts, names].map((things) =>
            things.map(({ record, text, x, y }) => `${text ?? record.id} ${x} ${y}`),
          );
        });
        expect(revised).toEqual(afresh);
      }

      saves.forEach(([at, spreadM, values, rightDp], step) => {
        const neighbour = records[at % records.length];
        const saved = { ...near(neighbour, spreadM, values), id: `new ${step}`, name: "New" };
        const { lat, lon, id: recordId } = saved;
        expectAsAfresh({ lat, lon, isDraft: true });
        records = [...records, saved];
        camera = panned(camera, rightDp, 0);
        expectAsAfresh({ lat, lon, recordId });
        records = records.filter((record) => record !== neighbour);
        expectAsAfresh();
      });
    },
  );
  fc.assert(property, { seed: 10, numRuns: 15, endOnFailure: true });
});

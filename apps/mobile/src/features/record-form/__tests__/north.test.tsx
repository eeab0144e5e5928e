import { beforeEach, expect, test } from "@jest/globals";
import { gps } from "../../../../../../jest/fakes/location";
import { changeSettings } from "../../../state/settings";
import { startApp, wait } from "./support/outcrop";

let app;
beforeEach(async () => {
  await changeSettings({ north: "true" });
  app = await startApp();
  // NOAA's test value for 80, 0 at the start of 2025 is 1.28° east.
  gps.fix(80, 0);
  app.form.openNew();
  app.form.setClock(Date.UTC(2025, 0, 2));
});

test("a setting of north that arrives while the form is open applies to its reading, and not to one in Edit", async () => {
  app.measure("30", "120");
  await changeSettings({ north: "magnetic" });
  await app.save();
  app.form.openEdit(app.records()[0]);
  await changeSettings({ north: "true" });
  await app.save();
  expect(app.records()).toMatchObject([{ dipDirection: 121.3, declinationDeg: 1.3 }]);
});

test.each([
  ["", 121.3],
  ["120", 120],
])(
  "a form left with the direction %p, and brought back under magnetic north, stores %p",
  async (direction, dipDirection) => {
    app.measure("30", direction);
    await wait(300);
    app = await startApp({ whileClosed: () => changeSettings({ north: "magnetic" }) });
    app.measure("30", "120");
    await app.save();
    expect(app.records()).toMatchObject([{ dipDirection }]);
  },
);

import { expect, test } from "@jest/globals";
import fs from "node:fs";
import { join } from "node:path";
import { disk, tabletOn } from "./support/tablet";

/** Never change these files: users have backups like them. */
const FROZEN = join(__dirname, "backup-format-1");

const STAMPS = { createdAt: "2027-06-14T15:05:00.000Z", updatedAt: "2027-06-14T16:20:30.400Z" };
const ENTITIES = {
  area: { id: "ridge", name: "North Ridge", ...STAMPS },
  formations: [
    { id: "u", areaId: "ridge", name: "Mancos", colorHex: "#2E9E5B", sortOrder: 0 },
    {
      id: "l",
      areaId: "ridge",
      name: "Dakota",
      colorHex: "#E4502A",
      sortOrder: 1,
      description: "Grès",
    },
  ],
  types: [
    {
      id: "hinge",
      name: "Fold hinge",
      builtIn: false,
      kind: "custom",
      planar: false,
      symbol: "hinge",
      mark: "F2",
      areaId: null,
      fields: [
        { id: "a", typeId: "hinge", slot: 1, label: "Wavelength", kind: "number" },
        { id: "b", typeId: "hinge", slot: 3, label: "Shape", kind: "choice", choices: ["S", "Z"] },
      ],
    },
  ],
  records: [
    {
      id: "c",
      name: "NR-001",
      typeId: "fault",
      locationSource: "gps",
      accuracyM: 4,
      elevationM: 1520,
      elevationDatum: "sea level",
      observedAt: "2027-06-14T15:04:00.000Z",
      utcOffsetMinutes: -360,
      dipAmount: 60,
      dipDirection: 129.8,
      declinationDeg: 9.8,
      sense: "normal",
      rake: 45,
      certainty: "observed",
      formationId: "u",
      notes: 'Gouge, 2" thick.\nWet.',
      photos: [
        {
          id: "one",
          recordId: "c",
          localUri: "first.jpg",
          takenAt: STAMPS.createdAt,
          width: 4,
          height: 3,
        },
      ],
    },
    {
      id: "b",
      name: "NR-002",
      typeId: "contact",
      locationSource: "manual",
      dipAmount: 80,
      dipDirection: 0,
      contactKind: "unconformity",
      wayUp: "overturned",
      upperFormationId: "u",
      lowerFormationId: "l",
    },
    {
      id: "a",
      name: "NR-003",
      typeId: "hinge",
      locationSource: "none",
      plunge: 20,
      trend: 357,
      custom1: "2.50",
      custom3: "Z",
      origin: { kind: "import", name: "folds.csv" },
    },
  ].map((record) => ({ areaId: "ridge", lat: 38.734121, lon: -109.5221, ...record, ...STAMPS })),
};

test("a backup of format 1 restores whole", async () => {
  for (const name of fs.readdirSync(FROZEN))
    disk.files.set(`drive:/${name}`, fs.readFileSync(join(FROZEN, name)));
  const tablet = tabletOn();
  await tablet.restore();
  expect((await tablet.everything()).areas).toEqual([
    { ...ENTITIES, pictures: ["picture-first.jpg"] },
  ]);
});

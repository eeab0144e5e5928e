import { expect, test } from "@jest/globals";
import { looksLikeFormations } from "..";
import { importFormations, tableFrom } from "./support/importing";

test("formations of the same name take the file's colour, description and order", async () => {
  const formations = [
    { id: "own", name: "Own", colorHex: "#111111", sortOrder: 0 },
    { id: "dakota", name: "Dakota", colorHex: "#222222", sortOrder: 1 },
  ];
  const plan = await importFormations(
    'name,areafillrgb,description,order\ndakota,"226;184;084",Sandstone,2\nMancos,#2e9e5b,,1\nMANCOS,#000000,,3\n,#000000,,4',
    { formations },
  );
  expect(plan).toMatchObject({
    importedCount: 2,
    formations: [
      { name: "Mancos", colorHex: "#2E9E5B", sortOrder: 0 },
      { id: "dakota", name: "Dakota", colorHex: "#E2B854", description: "Sandstone", sortOrder: 1 },
      { id: "own", colorHex: "#111111", sortOrder: 2 },
    ],
    warnings: [expect.stringContaining("Row 3 (line 4): Mancos is in the file already")],
    errors: ["Row 4 (line 5): Name is required"],
  });
});

test("two long names that begin alike stay two formations, also when imported again", async () => {
  const [upper, lower] = ["upper", "lower"].map((part) => `${"Very long name ".repeat(5)}${part}`);
  const text = `name,description\n${upper},Top\n${lower},Base`;
  const { formations } = await importFormations(text);
  expect(formations.map(({ description }) => description)).toEqual([
    `${upper}\nTop`,
    `${lower}\nBase`,
  ]);
  expect(new Set(formations.map(({ name }) => name).filter((name) => name.length <= 60)).size).toBe(
    2,
  );
  expect((await importFormations(text, { formations })).formations).toEqual(formations);
});

test("a colour that is unreadable or missing is pointed out", async () => {
  const { warnings } = await importFormations("name,colour\nMancos,greenish\nDakota,");
  expect(warnings).toEqual([
    expect.stringMatching(/^Row 1 \(line 2\): Colour must be .* found greenish/),
    expect.stringContaining("found nothing. Dakota is #"),
  ]);
});

test("a row of totals is listed, and makes no formation", async () => {
  expect(await importFormations("name,colour,km2\nMancos,#112233,4\nTOTAL,,4")).toMatchObject({
    formations: [{ name: "Mancos" }],
    errors: ["Row 2 (line 3): It is a total, and not a formation"],
  });
});

test("columns with no place are added to the description once, or named as left out", async () => {
  const text = "name,code,Age\nMancos,Km,Cretaceous";
  const mine = { id: "m", name: "Mancos", colorHex: "#111111", description: "Shale", sortOrder: 0 };
  const { formations } = await importFormations(text, { formations: [mine] });
  expect(formations[0].description).toBe("Shale\ncode: Km\nAge: Cretaceous");
  expect((await importFormations(text, { formations })).formations).toEqual(formations);
  expect(await importFormations(text, { formations: [mine] }, new Map([[1, false]]))).toMatchObject(
    {
      formations: [{ description: "Shale\nAge: Cretaceous" }],
      remarks: ["Left out: code"],
    },
  );
});

test.each([
  ["name,order\nC,7", "ABDC"],
  ["name,order\nD,2", "ADBC"],
  ["name,color\nC,#112233\nNew,#445566", "ABCDNew"],
  ["name,order\nC,10\nB,20", "ACBD"],
  ["name,order\nD,1\nC,2\nNew,3\nB,4\nA,5", "DCNewBA"],
])("%j leaves the order %s", async (text, order) => {
  const formations = [..."ABCD"].map((name, sortOrder) => ({
    id: name,
    name,
    colorHex: "#111111",
    sortOrder,
  }));
  const plan = await importFormations(text, { formations });
  expect(plan.formations.map(({ name }) => name).join("")).toBe(order);
});

test("a colour may be in three columns, and an automatic one never repeats the file's", async () => {
  const { formations } = await importFormations("name,R,G,B\nMancos,,,\nDakota,228,80,42");
  expect(formations.map(({ colorHex }) => colorHex)).toEqual(["#F2C12E", "#E4502A"]);
});

test.each([
  ["name,colour\nDakota,#112233", true],
  ["name,colour,Breite,Länge\nP1,#112233,47.10,11.10", false],
  ["name,color,trend,plunge\nP1,#112233,10,20", false],
])("%j is taken as formations: %p", async (text, isFormations) => {
  expect(looksLikeFormations(await tableFrom(text))).toBe(isFormations);
});

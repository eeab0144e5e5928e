import { expect, test } from "@jest/globals";
import { importFormations } from "./support/importing";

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
  const { warnings } = await importFormations("name,colour\nMancos,greenish\nTotal,");
  expect(warnings).toEqual([
    expect.stringMatching(/^Row 1 \(line 2\): Colour must be .* found greenish/),
    expect.stringContaining("found nothing. Total is #"),
  ]);
});

import { expect, test } from "./support/fixtures";

const COLORS = {
  Jacobsville: "#E4502A",
  "Nonesuch Formation": "#2E9E5B",
  "Freda Formation": "#8E4EC6",
  "Copper Harbor Conglomerate": "#D6219B",
};

/** Swanson-Hysell, Ramezani, Fairchild and Rose (2019), doi:10.1130/B31944.1, CC BY 4.0. */
const PUBLISHED = [
  ["Bedding", "Jacobsville", 46.692414, -89.166158, 6, 267, "177"],
  ["Bedding", "Nonesuch Formation", 46.461304, -90.52961, 82, 308, "218"],
  ["Bedding", "Nonesuch Formation", 46.670222, -89.940415, 19, 8, "278"],
  ["Bedding", "Freda Formation", 46.813538, -89.569041, 14, 128, "038"],
  ["Fault", "Copper Harbor Conglomerate", 46.663804, -89.941036, 21, 73, "343"],
];

test.use({ deviceScaleFactor: 2 });

test("published measurements show their published strikes, are drawn within 1°, and last", async ({
  user,
}) => {
  test.slow();
  await user.createArea("Oronto Group");
  await user.addFormations(COLORS);
  for (const [Type, Formation, Latitude, Longitude, Dip, dipDirection, strike] of PUBLISHED) {
    await user.record({ Type, Formation, Latitude, Longitude, Dip, "Dip direction": dipDirection });
    await user.seesSymbol({ color: COLORS[Formation], strike: Number(strike), dipDirection });
  }
  await user.restart("Oronto Group");
  for (const [index, [, formation, , , , , strike]] of PUBLISHED.entries()) {
    await user.row(`OG-00${index + 1}`).click();
    await expect(user.fact("Strike")).toContainText(strike);
    await expect(user.fact("Formation")).toContainText(formation);
    await user.press("Close");
  }
});

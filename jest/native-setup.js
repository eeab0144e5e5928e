const { beforeEach } = require("@jest/globals");

jest.mock("expo-file-system", () => require("./fakes/file-system"));
jest.mock("expo-location", () => require("./fakes/location"));
jest.mock("expo-image-picker", () => require("./fakes/image-picker"));
jest.mock("expo-sharing", () => require("./fakes/sharing"));
jest.mock("expo-sqlite", () => require("./fakes/sqlite"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-crypto", () => require("./fakes/crypto"));
jest.mock("expo-network", () => ({ useNetworkState: () => ({ isConnected: false }) }));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

// The router's test helper swaps in this mock, which runs no worklets and is a second copy to load.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

for (const dialog of ["Date", "Time", "MaterialDate", "MaterialTime"]) {
  jest.doMock(
    `@react-native-community/datetimepicker/src/specs/NativeModule${dialog}Picker`,
    () => ({}),
  );
}

// Class names and theme colours come from Metro's CSS step, which Jest does not run.
jest.mock("uniwind", () => ({
  withUniwind: (component) => component,
  useCSSVariable: () => "#808080",
}));

jest.mock("@shopify/react-native-skia", () => {
  const skia = require("./headless-skia");
  const path = require("node:path").join(
    __dirname,
    "../node_modules/@expo-google-fonts/source-sans-3/700Bold/SourceSans3_700Bold.ttf",
  );
  const font = skia.Skia.Data.fromBytes(new Uint8Array(require("node:fs").readFileSync(path)));
  return { ...skia, Canvas: () => null, loadData: async (_source, make) => make(font) };
});

// The preset's views lack this method of the New Architecture's, and Jest lays nothing out.
require("react-native").View.prototype.getBoundingClientRect = () => ({
  x: 0,
  y: 0,
  width: 0,
  height: 0,
});

beforeEach(() => {
  global.fetch = () => Promise.reject(new Error("The tablet is offline"));
  require("./fakes/file-system").disk.reset();
  require("./fakes/location").gps.reset();
  require("./fakes/image-picker").camera.reset();
  require("./fakes/sharing").shareSheet.reset();
});

import { beforeAll, expect, test } from "@jest/globals";
import { execSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

const ROOT = join(__dirname, "../../../..");

const ANDROID_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: "Android asks for it together with the fine one",
  ACCESS_FINE_LOCATION: "places each record",
  ACCESS_NETWORK_STATE: "the offline banner",
  ACCESS_WIFI_STATE: "the offline banner",
  CAMERA: "Take Photo",
  INTERNET: "map tiles",
  READ_EXTERNAL_STORAGE: "Choose from Library, on older Android",
  VIBRATE: "the keypad's click",
  WRITE_EXTERNAL_STORAGE: "Take Photo, on older Android",
};

let config;
let infoPlist;
let manifest;
beforeAll(() => {
  config = JSON.parse(
    execSync("npm run --silent expo -- config --type introspect --json", {
      cwd: join(ROOT, "apps/mobile"),
    }),
  );
  ({ infoPlist } = config._internal.modResults.ios);
  ({ manifest } = config._internal.modResults.android.manifest);
});

test("the app runs on tablets, either way up", () => {
  expect(config.ios.supportsTablet).toBe(true);
  expect(infoPlist["UISupportedInterfaceOrientations~ipad"]).toHaveLength(4);
  expect(manifest.application[0].activity[0].$["android:screenOrientation"]).toBe("unspecified");
});

test("iOS gets a reason of our own for each permission, and no more permissions than these", () => {
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringContaining("outcrop photos"),
    NSLocationWhenInUseUsageDescription: expect.stringContaining("places each record"),
    NSMotionUsageDescription: expect.stringContaining("does not read your motion"),
    NSPhotoLibraryUsageDescription: expect.stringContaining("attach photos"),
  });
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test("Android gets no permission beyond the list, from the app or from any library", () => {
  const own = manifest["uses-permission"].map(({ $ }) => $);
  const blocked = own
    .filter((permission) => permission["tools:node"] === "remove")
    .map((permission) => permission["android:name"]);
  const ofLibraries = Object.keys(
    JSON.parse(readFileSync(join(ROOT, "package-lock.json"))).packages,
  )
    .map((folder) => join(ROOT, folder, "android/src/main/AndroidManifest.xml"))
    .filter((path) => existsSync(path))
    .flatMap((path) =>
      [...readFileSync(path, "utf8").matchAll(/<uses-permission\s+android:name="(.+?)"/g)].map(
        ([, name]) => name,
      ),
    );
  const merged = [...own.map((permission) => permission["android:name"]), ...ofLibraries].filter(
    (name) => !blocked.includes(name),
  );
  expect(
    [...new Set(merged)].map((name) => name.replace("android.permission.", "")).sort(),
  ).toEqual(Object.keys(ANDROID_PERMISSIONS));
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

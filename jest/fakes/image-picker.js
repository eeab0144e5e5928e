/* expo-image-picker as its Swift and Kotlin behave. Its results lie in the cache. */
const { Platform } = require("react-native");
const { File, Paths } = require("./file-system");

const camera = {
  /** `status` is "granted", "denied", or "lapsed" once Android's "Only this time" has run out. */
  reset: () =>
    Object.assign(camera, {
      status: "granted",
      pending: null,
      shots: 0,
      exif: undefined,
      answer: camera.shoot,
    }),
  /** Below full quality iOS encodes the picture again. It then reports the EXIF, but the file has none. */
  shoot(options = {}) {
    const file = new File(Paths.cache, `shot${++camera.shots}.jpeg`);
    const keepsExif = camera.exif && (Platform.OS !== "ios" || options.quality >= 1);
    file.write(`picture ${camera.shots}${keepsExif ? " with EXIF" : ""}`);
    const exif = options.exif ? camera.exif : null;
    return {
      canceled: false,
      assets: [{ uri: file.uri, type: "image", width: 4032, height: 3024, exif }],
    };
  },
};

async function getCameraPermissionsAsync() {
  const granted = camera.status === "granted";
  return {
    status: granted ? "granted" : "denied",
    granted,
    canAskAgain: camera.status !== "denied",
  };
}

module.exports = {
  camera,
  CameraType: { back: "back" },
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
  getCameraPermissionsAsync,
  requestCameraPermissionsAsync() {
    if (camera.status === "lapsed") camera.status = "granted";
    return getCameraPermissionsAsync();
  },
  launchCameraAsync: async (options) => camera.answer(options),
  launchImageLibraryAsync: async (options) => camera.answer(options),
  async getPendingResultAsync() {
    const { pending } = camera;
    camera.pending = null;
    return pending;
  },
};

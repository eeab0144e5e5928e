/* expo-image-picker, whose results lie in the cache. */
const { File, Paths } = require("./file-system");

const camera = {
  reset: () =>
    Object.assign(camera, { status: "granted", pending: null, shots: 0, answer: camera.shoot }),
  shoot() {
    const file = new File(Paths.cache, `shot${++camera.shots}.jpeg`);
    file.write(`picture ${camera.shots}`);
    return { canceled: false, assets: [{ uri: file.uri, width: 4032, height: 3024 }] };
  },
};

const permission = async () => ({ status: camera.status, granted: camera.status === "granted" });

module.exports = {
  camera,
  CameraType: { back: "back" },
  PermissionStatus: { DENIED: "denied" },
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
  getCameraPermissionsAsync: permission,
  requestCameraPermissionsAsync: permission,
  launchCameraAsync: async () => camera.answer(),
  launchImageLibraryAsync: async () => camera.answer(),
  async getPendingResultAsync() {
    const { pending } = camera;
    camera.pending = null;
    return pending;
  },
};

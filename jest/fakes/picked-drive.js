/* A folder that the user picks outside the app, and how each system addresses what is in it. */
const DRIVE = "drive:";

const STICK = "content://com.android.externalstorage.documents/tree/1A2B-3C4D%3ABackups";
const CLOUD = "content://com.example.cloud.documents/tree/root";

const KINDS = {
  ios: {
    uriOf: (inside) => `file:///private/var/mobile/LiveFiles/Backups${encodeURI(inside)}`,
    cancelCode: "ERR_FILE_PICKING_CANCELLED",
    noSpaceMessage: "You can’t save the file because the volume “Backups” is out of space.",
  },
  "android-stick": {
    uriOf: (inside) =>
      inside ? `${STICK}/document/${encodeURIComponent(`1A2B-3C4D:Backups${inside}`)}` : STICK,
  },
  "android-cloud": {
    uriOf: (inside, serial) => (inside ? `${CLOUD}/document/doc%3D${serial}` : CLOUD),
  },
};

function createDrive(kind) {
  const uris = new Map();
  const paths = new Map();
  const drive = {
    ...KINDS[kind],
    isPluggedIn: true,
    isGranted: false,
    freeBytes: Infinity,
    /** Called with `list`, `create`, `write`, `read` or `delete` and the path, before each. */
    onOperation: () => {},
    /** Android keeps its grant to a picked folder, and iOS does not. */
    restartApp: () => void (drive.isGranted &&= kind !== "ios"),
    pathOf: (uri) => paths.get(uri),
    uriOf(path) {
      if (!uris.has(path)) {
        uris.set(path, KINDS[kind].uriOf(path.slice(DRIVE.length), uris.size));
        paths.set(uris.get(path), path);
      }
      return uris.get(path);
    },
  };
  return drive;
}

module.exports = { createDrive, DRIVE };

const withCanvasKit = require("./with-canvaskit");

const NativeEnvironment = withCanvasKit(require("@react-native/jest-preset/jest/react-native-env"));

module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    // A tree that unmounts after its test has timed out clears a fake immediate with the real
    // function. Node then miscounts its immediates, and every later file in the worker hangs.
    const { clearImmediate } = this.global;
    this.global.clearImmediate = (handle) => {
      if (handle?.constructor.name === "Immediate") clearImmediate(handle);
    };
  }
};

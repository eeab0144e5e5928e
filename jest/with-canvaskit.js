const loadCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");

/** A Jest environment in which Skia really draws. */
module.exports = (Environment) =>
  class extends Environment {
    async setup() {
      await super.setup();
      // CanvasKit ignores colours that come in another realm's typed arrays.
      Object.assign(this.global, { Float32Array, Uint32Array });
      this.global.CanvasKit = await loadCanvasKit();
    }
  };

const types = require("@shopify/react-native-skia/lib/commonjs/skia/types");
const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web");

module.exports = { ...types, Skia: JsiSkApi(global.CanvasKit) };

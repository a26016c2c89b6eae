const { Buffer } = require("node:buffer");
const { stored } = require("expo-file-system");
const { isAndroid } = require("./native/module");

// Jest draws nothing, so a one-pixel PNG stands for the captured view.
const PNG =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==";
const PATH = "/cache/snapshot.png";
// iOS answers with a bare path.
const CAPTURE = isAndroid ? `file://${PATH}` : PATH;

module.exports = {
  async captureRef() {
    stored.set(`file://${PATH}`, Buffer.from(PNG, "base64"));
    return CAPTURE;
  },
  releaseCapture: (capture) => void (capture === CAPTURE && stored.delete(`file://${PATH}`)),
};

const { stored } = require("expo-file-system");
const { JPEG } = require("../__tests__/support/files");

/** What has been saved, as `{ format, width, height }`. Every source is a 4000 × 3000 photo. */
const saved = [];

/** The decoded pictures that have not been let go of. */
const held = new Set();

function manipulate(source) {
  let size = { width: 4000, height: 3000 };
  return {
    resize({ width, height }) {
      size = { width: width ?? (height * 4) / 3, height: height ?? (width * 3) / 4 };
    },
    async renderAsync() {
      if (!stored.get(source)?.length) throw new Error("Could not load the image");
      const image = {
        ...size,
        release: () => void held.delete(image),
        async saveAsync({ format }) {
          const uri = `file:///cache/redrawn-${saved.push({ format, ...size })}.${format}`;
          stored.set(uri, JPEG);
          return { uri, ...size };
        },
      };
      held.add(image);
      return image;
    },
    release() {},
  };
}

module.exports = {
  ImageManipulator: { manipulate },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
  saved,
  held,
};

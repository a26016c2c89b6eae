jest.mock("../../node_modules/expo-file-system/src/ExpoFileSystem", () =>
  require("./native/fileSystem"),
);

module.exports = {
  ...jest.requireActual("expo-file-system"),
  stored: require("./native/fileSystem").stored,
};

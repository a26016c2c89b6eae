const { stored } = require("expo-file-system");

module.exports = {
  shareAsync: jest.fn(async (uri) => {
    if (!stored.has(uri)) throw new Error("Only a file on the phone can be shared");
  }),
};

const { stored } = require("expo-file-system");

jest.doMock("expo-print/build/ExponentPrint", () => ({
  async print({ uri }) {
    if (uri && !stored.get(uri)?.includes("%PDF")) throw new Error("Only a PDF prints by address");
  },
}));

module.exports = { printAsync: jest.fn(jest.requireActual("expo-print").printAsync) };

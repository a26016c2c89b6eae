module.exports = {
  printAsync: jest.fn(async ({ uri, html }) => {
    if (!uri === !html) throw new Error("Must provide exactly one of `html` and `uri`");
  }),
};

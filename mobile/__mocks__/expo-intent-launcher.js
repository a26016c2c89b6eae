const { isAndroid } = require("./native/module");

module.exports = {
  startActivityAsync: jest.fn(async (_action, { data }) => {
    if (!isAndroid) throw new Error("IntentLauncher.startActivityAsync is not available on iOS");
    if (data.startsWith("file:")) throw new Error(`${data} exposed beyond app`);
    return { resultCode: 0 };
  }),
};

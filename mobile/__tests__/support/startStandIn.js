const { fork } = require("node:child_process");
const { join } = require("node:path");

module.exports = async () => {
  const host = fork(join(__dirname, "../../../server/test/standIn/host.ts"), {
    execArgv: ["--import", "tsx"],
  });
  globalThis.standInHost = host;
  process.env.STAND_IN_URL = await new Promise((resolve, reject) => {
    host
      .once("message", resolve)
      .once("exit", () => reject(new Error("The stand-in did not start.")));
  });
  // The Nation's own zone, so that "your time" shows only where a test asks for it.
  process.env.TZ = "America/Vancouver";
};

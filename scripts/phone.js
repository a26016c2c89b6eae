// Expo's development server, pointed at the API on this computer unless EXPO_PUBLIC_API_URL names another.
import { networkInterfaces } from "node:os";
import { EXPO_ENV, MOBILE, run } from "./project.js";

const onNetwork = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === "IPv4" && !internal);
const local = `http://${onNetwork?.address ?? "127.0.0.1"}:${process.env.PORT || 8080}`;
const api = process.env.EXPO_PUBLIC_API_URL || local;

console.log(`The app will call ${api}`);
if (api === local) console.log("For a phone to reach it, start it with: HOST=0.0.0.0 npm start");
// Headless would hide the code that a phone scans.
const headless = process.stdout.isTTY ? undefined : "1";
const env = {
  ...EXPO_ENV,
  EXPO_UNSTABLE_HEADLESS: headless,
  EXPO_PUBLIC_API_URL: api,
  NODE_ENV: "development",
};
const command = ["npx expo start", ...process.argv.slice(2)].join(" ");
process.exitCode = run(command, { cwd: MOBILE, env }) ? 0 : 1;

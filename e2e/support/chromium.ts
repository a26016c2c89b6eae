import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const onPath = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
  process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
);

/** Launch options for the machine's own Chromium. `executablePath` is undefined when there is none. */
export const CHROMIUM = {
  executablePath: process.env.CHROMIUM_PATH ?? onPath.find(existsSync),
  args: ["--disable-gpu", "--disable-quic", "--disable-background-networking"],
};

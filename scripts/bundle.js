import { build } from "esbuild";
import { readJson, ROOT } from "./project.js";

/** Bundles the command line and the contract into one file. The package's dependencies stay outside. */
export async function bundleServer(outfile) {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ["server/src/cli.ts"],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    external: Object.keys(readJson("package.json").dependencies),
    define: {
      "process.env.BUILT_IN_SENTRY_DSN": JSON.stringify(process.env.EXPO_PUBLIC_SENTRY_DSN ?? ""),
    },
  });
}

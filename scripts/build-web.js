// Builds the web app, its service worker and compressed copies: node scripts/build-web.js [outDir]
import { execFileSync } from "node:child_process";
import { copyFile, mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import sharp from "sharp";
import { generateSW } from "workbox-build";

const require = createRequire(import.meta.url);
const mobile = fileURLToPath(new URL("../mobile", import.meta.url));
const out = resolve(process.argv[2] ?? join(mobile, "../dist/web"));

execFileSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), "export", "-p", "web", "--output-dir", out],
  {
    cwd: mobile,
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      NODE_ENV: "production",
      WEB_BASE_URL: "/app",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  },
);

await mkdir(join(out, "fonts"));
for (const font of ["BCSans-Regular.woff2", "BCSans-Bold.woff2"]) {
  await copyFile(require.resolve(`@bcgov/bc-sans/fonts/${font}`), join(out, "fonts", font));
}
for (const size of [192, 512]) {
  await sharp(join(mobile, "assets/icon.png"))
    .resize(size)
    .toFile(join(out, `icon-${size}.png`));
}

// The shell alone: phones are shared, so nothing from the API is kept where a sign-out cannot reach.
await generateSW({
  globDirectory: out,
  globPatterns: ["**/*.{html,js,png,ttf,woff2}", "manifest.json"],
  // Workbox skips node_modules by default, and the icon font is exported under that name.
  globIgnores: [],
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  swDest: join(out, "sw.js"),
  navigateFallback: "index.html",
  inlineWorkboxRuntime: true,
  clientsClaim: true,
  sourcemap: false,
});

const texts = (await readdir(out, { recursive: true })).filter((name) =>
  /\.(js|html|ttf)$/.test(name),
);
await Promise.all(
  texts.map(async (name) => {
    const bytes = await readFile(join(out, name));
    await writeFile(join(out, `${name}.br`), await promisify(brotliCompress)(bytes));
    await writeFile(join(out, `${name}.gz`), await promisify(gzip)(bytes, { level: 9 }));
  }),
);

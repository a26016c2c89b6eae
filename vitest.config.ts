import { defineConfig } from "vitest/config";
import { findPostgres } from "./server/test/support/postgresCluster.ts";

const server = { include: ["server/test/**/*.test.ts"], testTimeout: 60_000, hookTimeout: 60_000 };
const onPostgres = {
  ...server,
  name: "postgres",
  globalSetup: "server/test/support/postgresSetup.ts",
};

export default defineConfig({
  test: {
    projects: [
      { test: { name: "contract", include: ["contract/test/**/*.test.ts"], testTimeout: 60_000 } },
      { test: { ...server, name: "sqlite", exclude: ["**/*.postgres.test.ts"] } },
      ...(findPostgres() ? [{ test: onPostgres }] : []),
    ],
  },
});

import { SECOND } from "@tribal-news/contract";
import { CompiledQuery, type Dialect, PostgresDialect } from "kysely";
import pg from "pg";

export function connectionOptions(connectionString: string): pg.ClientConfig {
  return {
    connectionString,
    application_name: "tribal-news",
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  };
}

export function openPool(connectionString: string): pg.Pool {
  const types = new pg.TypeOverrides();
  // Times and counts are bigint, and all fit a double.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...connectionOptions(connectionString),
    types,
    // A server that loses power in the middle of a write must not keep the others from writing.
    idle_in_transaction_session_timeout: 30 * SECOND,
  });
  // A dropped connection fails the query that uses it; unheard, its event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}

export function postgresDialect(pool: pg.Pool): Dialect {
  return new PostgresDialect({
    pool,
    // Every query here is short, and compiling one that the planner overrates takes many times as long.
    async onCreateConnection(connection) {
      await connection.executeQuery(CompiledQuery.raw("set jit = off"));
    },
  });
}

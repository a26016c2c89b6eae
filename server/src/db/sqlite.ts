import Database from "better-sqlite3";
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type LimitNode,
  type QueryCompiler,
  SqliteDialect,
  type SqliteDialectConfig,
  SqliteDriver,
  SqliteQueryCompiler,
  type TransactionSettings,
  ValueNode,
} from "kysely";
import { LRUCache } from "lru-cache";

class QueuedSqliteDriver extends SqliteDriver {
  #connection?: Promise<DatabaseConnection>;
  #lastInLine: Promise<void> = Promise.resolve();
  #release = (): void => {};

  // Kysely's own lock wakes every waiter at each release, which is quadratic in a crowd.
  override async acquireConnection(): Promise<DatabaseConnection> {
    const ahead = this.#lastInLine;
    let release = this.#release;
    this.#lastInLine = new Promise((resolve) => (release = resolve));
    await ahead;
    this.#release = release;
    return (this.#connection ??= super.acquireConnection());
  }

  override async releaseConnection(): Promise<void> {
    this.#release();
  }

  // A plain BEGIN fails at once, without waiting, when another process writes first.
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    const begin = settings?.accessMode === "read only" ? "begin" : "begin immediate";
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

/** SQLite plans a statement afresh each time that its limit is bound, at many times the cost of a run. */
class LiteralLimitCompiler extends SqliteQueryCompiler {
  protected override visitLimit(node: LimitNode): void {
    const { limit } = node;
    super.visitLimit(
      ValueNode.is(limit) ? { ...node, limit: ValueNode.createImmediate(limit.value) } : node,
    );
  }
}

export function sqliteDialect(path: string): Dialect {
  const database = new Database(path);
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  // What a deleted account held is overwritten, not left in the file's free pages.
  database.pragma("secure_delete = ON");
  const statements = new LRUCache<string, Database.Statement>({
    max: 500,
    memoMethod: (sql) => database.prepare(sql),
  });
  const config: SqliteDialectConfig = {
    database: {
      close: () => database.close(),
      prepare: (sql) => statements.memo(sql),
      get inTransaction() {
        return database.inTransaction;
      },
    },
  };
  return new (class extends SqliteDialect {
    override createDriver(): Driver {
      return new QueuedSqliteDriver(config);
    }
    override createQueryCompiler(): QueryCompiler {
      return new LiteralLimitCompiler();
    }
  })(config);
}

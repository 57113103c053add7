import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import type { Sql, SqlValue } from '../ports';

/** The store's queue keeps transactions apart, so Kysely need not make one read wait for another. */
class QueuedAdapter extends SqliteAdapter {
  override get supportsMultipleConnections(): boolean {
    return true;
  }
}

function driverOn(sql: Sql): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const { rows, changes } = await sql.execute(query.sql, query.parameters as SqlValue[]);
      return { rows: rows as Row[], numAffectedRows: BigInt(changes) };
    },
    streamQuery(): never {
      throw new Error('Results are not streamed; read them a page at a time.');
    },
  };
  const run = (statement: string) => async (): Promise<void> => {
    await connection.executeQuery(CompiledQuery.raw(statement));
  };
  return {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: run('BEGIN IMMEDIATE'),
    commitTransaction: run('COMMIT'),
    // On a full disk SQLite has rolled back already, and its complaint about that would hide the cause.
    rollbackTransaction: () => run('ROLLBACK')().catch(() => {}),
    destroy: () => sql.close(),
  };
}

export function kyselyOn<Schema>(sql: Sql): Kysely<Schema> {
  return new Kysely<Schema>({
    dialect: {
      createAdapter: () => new QueuedAdapter(),
      createDriver: () => driverOn(sql),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}

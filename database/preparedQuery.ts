import { fillPlaceholders, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { SQLiteSyncDialect } from 'drizzle-orm/sqlite-core';
import type { SQLiteBindValue } from 'expo-sqlite';
import type { Database } from './connection';

/** A value, or a placeholder that a prepared query fills. */
export type Parameter<Value> = Value | Placeholder;

/** By placeholder name. */
type Values = Record<string, SQLiteBindValue>;

interface Statement<Row> {
  all: (values: Values) => Row[];
}

export type PreparedQuery<Row> = (database: Database, values?: Values) => Row[];

export const CAR_ID = sql.placeholder('carId');
export const TODAY = sql.placeholder('today');

function cacheStatement<Row>(prepare: (database: Database) => Statement<Row>): PreparedQuery<Row> {
  const statements = new WeakMap<Database, Statement<Row>>();
  return (database, values = {}) => {
    const statement = statements.get(database) ?? prepare(database);
    statements.set(database, statement);
    return statement.all(values);
  };
}

/**
 * Keeps a query compiled for as long as its database is open. Use it for the small queries of daily
 * screens, which take several times longer to build and compile than to run. Write a limit as an SQL
 * literal: Drizzle's `limit` binds it, and SQLite then compiles the query again on each run.
 */
export function prepareQuery<Row>(
  buildQuery: (database: Database) => { prepare: () => Statement<Row> },
): PreparedQuery<Row> {
  return cacheStatement((database) => buildQuery(database).prepare());
}

/** Like `prepareQuery`, for raw SQL. A row has the values that SQLite returns, by column name. */
export function prepareSql<Row>(query: SQL): PreparedQuery<Row> {
  return cacheStatement((database) => {
    const { sql: source, params } = new SQLiteSyncDialect({ casing: 'snake_case' }).sqlToQuery(
      query,
    );
    const statement = database.$client.prepareSync(source);
    return {
      all: (values) =>
        statement
          .executeSync<Row>(fillPlaceholders(params, values) as SQLiteBindValue[])
          .getAllSync(),
    };
  });
}

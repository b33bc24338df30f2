import { sql, type Column, type SQL } from 'drizzle-orm';

/** Like `inArray`, but binds one parameter, since `values` can exceed SQLite's limit on them. */
export function inJsonArray(column: Column, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

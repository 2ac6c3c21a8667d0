import { sql, type AnyColumn, type SQL } from "drizzle-orm";
import { iso } from "@shared/rules/time";

/**
 * A few child rows as one column of their parent, which saves a round trip. `source` is the rest of
 * the subquery, from `from` on.
 */
export function jsonRows<Row>(columns: { [Name in keyof Row]: AnyColumn }, source: SQL): SQL<Row[]> {
  const entries = Object.entries<AnyColumn>(columns);
  const times = entries
    .filter(([, column]) => column.getSQLType().startsWith("timestamp"))
    .map(([name]) => name);
  const pairs = entries.map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`);
  return sql`(select coalesce(json_agg(json_build_object(${sql.join(pairs, sql`, `)})), '[]') ${source})`.mapWith(
    (rows: Record<string, unknown>[]) => {
      for (const row of rows) for (const name of times) row[name] &&= iso(Date.parse(String(row[name])));
      return rows as Row[];
    },
  );
}

import { sql, type SQL } from "drizzle-orm";

/** A parameter of a prepared query. It reaches the driver as given, null included. */
export function slot<T = unknown>(name: string): SQL<T> {
  return sql<T>`${sql.placeholder(name)}`;
}

/** Parameters named after the columns they fill. */
export function slots<const Name extends string>(...names: Name[]): Record<Name, SQL> {
  return Object.fromEntries(names.map((name) => [name, slot(name)])) as Record<Name, SQL>;
}

/** The named members of an object: of a table's columns, or of a row. */
export function pick<Source, const Name extends keyof Source>(
  source: Source,
  names: readonly Name[],
): Pick<Source, Name> {
  const picked = {} as Pick<Source, Name>;
  for (const name of names) picked[name] = source[name];
  return picked;
}

/** The row of a query that always has one. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("The query found no row");
  return row;
}

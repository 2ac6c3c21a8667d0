import { Column, getTableName, is, SQL, type DriverValueDecoder } from "drizzle-orm";
import type { Db } from "./database";

type Row = Record<string, unknown>;
type Field = Column | SQL | SQL.Aliased;
type Decoder = DriverValueDecoder<unknown, unknown>;

/** The parts of a Drizzle statement that turn the driver's rows into objects. Its types keep them private. */
interface Selection {
  fields?: { path: [string, string?]; field: Field }[];
  joinsNotNullableMap?: Record<string, boolean>;
  customResultMapper?: (rows: unknown[][]) => Row[];
}

function decoderOf(field: Field): Decoder {
  if (is(field, SQL.Aliased)) return decoderOf(field.sql);
  return is(field, Column) ? field : (field as SQL & { decoder: Decoder }).decoder;
}

/**
 * Drizzle works out each value's place and decoder again for every row, a tenth of a call's time. This
 * does so once, for selections of columns and SQL, nested at most one deep.
 */
function planRowReading(statement: Selection): void {
  const { fields, joinsNotNullableMap: alwaysJoined = {} } = statement;
  if (!fields) return;
  const cells = fields.map(({ path: [outer, inner], field }) => ({
    outer,
    inner,
    decoder: decoderOf(field),
    // As in Drizzle, a left-joined table is absent when the first of its columns is null.
    optional: is(field, Column) && alwaysJoined[getTableName(field.table)] === false,
  }));
  statement.customResultMapper = (rows) =>
    rows.map((values) => {
      const row: Row = {};
      cells.forEach(({ outer, inner, decoder, optional }, at) => {
        const value = values[at] === null ? null : decoder.mapFromDriverValue(values[at]);
        if (inner === undefined) return void (row[outer] = value);
        if (row[outer] === undefined) row[outer] = optional && value === null ? null : {};
        if (row[outer]) (row[outer] as Row)[inner] = value;
      });
      return row;
    });
}

let statementCount = 0;

/** A query that is built and planned once for each connection. It must be short: others may queue behind it. */
export function prepared<Statement extends object>(
  build: (db: Db) => { prepare(name: string): Statement },
): (db: Db) => Statement {
  const name = `s${++statementCount}`;
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    let statement = statements.get(db);
    if (!statement) {
      statement = build(db).prepare(name);
      planRowReading(statement);
      statements.set(db, statement);
    }
    return statement;
  };
}
